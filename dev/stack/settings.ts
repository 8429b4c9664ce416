import path from 'node:path';

import { FUNCTIONS_REGION } from '@/domain/serverApi';

/** The Firebase CLI contacts no real service for a project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-evensides';
export const LOOPBACK_HOST = '127.0.0.1';
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const DEVELOPMENT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hosting: 5002,
  smtp: 2525,
  // The Firebase CLI opens these for its own use.
  firestoreWebSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

type Ports = typeof DEVELOPMENT_PORTS;

/** A stack is the Firebase emulators plus the SMTP inbox. */
export interface StackSettings {
  /** The address on which the app reaches the emulators. */
  host: string;
  ports: Ports;
  /** Holds generated files only: configuration, bundles and logs. */
  buildDirectory: string;
  inboxDirectory: string;
  /** Where emulator data is kept between runs; null discards it. */
  dataDirectory: string | null;
}

export const DEVELOPMENT_STACK: StackSettings = {
  host: LOOPBACK_HOST,
  ports: DEVELOPMENT_PORTS,
  // Not under dev/.data: the Functions emulator ignores changes below a dot directory.
  buildDirectory: path.join(ROOT_DIRECTORY, 'dist/development'),
  inboxDirectory: path.join(ROOT_DIRECTORY, 'dev/.data/inbox'),
  dataDirectory: path.join(ROOT_DIRECTORY, 'dev/.data/emulators'),
};

/** Uses other ports and directories, so that tests can run beside `npm run dev`. */
export const TEST_STACK: StackSettings = {
  host: LOOPBACK_HOST,
  ports: Object.fromEntries(
    Object.entries(DEVELOPMENT_PORTS).map(([name, port]) => [name, port + 10_000]),
  ) as Ports,
  buildDirectory: path.join(ROOT_DIRECTORY, 'dist/test'),
  inboxDirectory: path.join(ROOT_DIRECTORY, 'dist/test/inbox'),
  dataDirectory: null,
};

export function getHostingDirectory({ buildDirectory }: StackSettings): string {
  return path.join(buildDirectory, 'website');
}

export function getHostingUrl({ host, ports }: StackSettings): string {
  return `http://${host}:${ports.hosting}`;
}

export function getFunctionUrl({ host, ports }: StackSettings, functionName: string): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

export function getSmtpUrl({ ports }: StackSettings): string {
  return `smtp://${LOOPBACK_HOST}:${ports.smtp}`;
}

/** Returns the variables that point dev/index.tsx at the stack. */
export function getAppEnvironment({ host, ports }: StackSettings): Record<string, string> {
  return {
    EXPO_PUBLIC_EMULATOR_HOST: host,
    EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
    EXPO_PUBLIC_HOSTING_PORT: String(ports.hosting),
  };
}
