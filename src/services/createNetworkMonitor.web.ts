import type { NetworkMonitor } from './services';

/** NetInfo's web build listens only to `navigator.connection`, which can miss these events. */
export function createNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      reportState();
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      return () => {
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
  };
}
