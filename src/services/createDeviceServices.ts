import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { createShareService } from './createShareService';
import type { DeviceServices } from './services';

export function createDeviceServices(): DeviceServices {
  // NetInfo's reachability probe would be a network request on behalf of a guest.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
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
