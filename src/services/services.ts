import type { Random } from '@/domain/random';

import type { AuthService } from './authService';
import type { Billing } from './billing';
import type { PushGateway } from './pushGateway';
import type { RemoteDatabase } from './remoteDatabase';
import type { ServerApi } from './serverApi';
import type { ShareService } from './shareService';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ForegroundMonitor {
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Services that depend only on the device. */
export interface DeviceServices {
  storage: KeyValueStorage;
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  clipboard: ClipboardService;
  share: ShareService;
  getNow(): number;
  random: Random;
  createId(): string;
}

/** Services that one Firebase app provides. */
export interface FirebaseServices {
  auth: AuthService;
  remoteDatabase: RemoteDatabase;
  serverApi: ServerApi;
}

/** All I/O of the app. An entry point creates it and passes it to `App`. */
export interface Services extends DeviceServices, FirebaseServices {
  pushGateway: PushGateway;
  billing: Billing;
  /** The origin that serves public match pages, without a trailing slash. */
  websiteUrl: string;
}
