import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakePushGateway } from '../../dev/fakePushGateway';
import { NOW } from '../support/factories';
import { createSeededRandom } from '../support/seededRandom';
import { createFakeFirebaseServices } from './fakeFirebaseServices';
import { createMemoryStorage } from './memoryStorage';

function createEmitter() {
  const listeners = new Set<(value?) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value?) => listeners.forEach((listener) => listener(value)),
  };
}

let idCount = 0;

/** In-memory `Services`. `firebase` holds the options of `createFakeFirebaseServices`. */
export function createFakeServices({
  firebase = {},
  now = NOW,
  isOnline = true,
  storage = createMemoryStorage(),
} = {}) {
  const firebaseServices = createFakeFirebaseServices(firebase);
  firebaseServices.connection.isReachable = isOnline;
  const networkEmitter = createEmitter();
  const clock = { now };
  const clipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText: async (text) => void (clipboard.text = text),
  };
  const createId = () => `id-${++idCount}`;
  return {
    ...firebaseServices,
    storage,
    clock,
    clipboard,
    createId,
    getNow: () => clock.now,
    random: createSeededRandom(1),
    foreground: createEmitter(),
    network: {
      subscribe(listener) {
        listener(firebaseServices.connection.isReachable);
        return networkEmitter.subscribe(listener);
      },
      setOnline(value) {
        firebaseServices.connection.isReachable = value;
        networkEmitter.emit(value);
      },
    },
    share: {
      shareText: jest.fn().mockResolvedValue('shared'),
      shareTextFile: jest.fn().mockResolvedValue('shared'),
      shareImage: jest.fn().mockResolvedValue('shared'),
    },
    pushGateway: createFakePushGateway('granted'),
    billing: createFakeBilling({ storage, createId }),
    websiteUrl: 'https://evensides.example',
  };
}
