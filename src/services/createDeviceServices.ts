import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { createNetworkMonitor } from './createNetworkMonitor';
import { createShareService } from './createShareService';
import type { DeviceServices } from './services';

export function createDeviceServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    network: createNetworkMonitor(),
    foreground: {
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (status) => {
          if (status === 'active') listener();
        });
        return () => subscription.remove();
      },
    },
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      async writeText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    share: createShareService(),
    getNow: () => Date.now(),
    random: Math.random,
    createId: randomUUID,
  };
}
