import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import type { Services } from '@/services/services';

import { createFakeBilling } from './fakeBilling';
import { createFakePushGateway } from './fakePushGateway';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';
const deviceServices = createDeviceServices();
const pushGateway = createFakePushGateway();

const services: Services = {
  ...deviceServices,
  ...createFirebaseServices({
    options: { projectId: 'demo-evensides', apiKey: 'demo-api-key' },
    emulators: {
      host,
      authPort: Number(process.env.EXPO_PUBLIC_AUTH_PORT ?? 9099),
      firestorePort: Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT ?? 8080),
      functionsPort: Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT ?? 5001),
    },
  }),
  pushGateway,
  billing: createFakeBilling(deviceServices),
  websiteUrl: `http://${host}:${process.env.EXPO_PUBLIC_HOSTING_PORT ?? 5002}`,
};

// Lets the JavaScript console and the end-to-end tests inspect and fire reminders.
Object.assign(globalThis, { pushGateway });

registerRootComponent(() => <App services={services} />);
