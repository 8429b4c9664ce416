import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createPushGateway } from '@/services/createPushGateway';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { parseProductionSettings } from '@/services/productionSettings';
import type { Services } from '@/services/services';
import { unavailableBilling } from '@/services/unavailableBilling';

// Expo inlines a variable only where it is written out in full.
const { firebaseOptions, websiteUrl } = parseProductionSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_WEBSITE_URL: process.env.EXPO_PUBLIC_WEBSITE_URL,
});

const services: Services = {
  ...createDeviceServices(),
  ...createFirebaseServices({ options: firebaseOptions }),
  pushGateway: createPushGateway(),
  billing: unavailableBilling,
  websiteUrl,
};

registerRootComponent(() => createElement(App, { services }));
