import { randomUUID } from 'node:crypto';

import type { Tier } from '@/domain/fields';
import { ServerError, type CallableName, type CallableResponses } from '@/domain/serverApi';

import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier';
import { connectAdmin, createAccount, type RecordLists } from '../../dev/stack/admin';
import { readMessages } from '../../dev/stack/inbox';
import {
  DEVELOPMENT_STACK,
  getFunctionUrl,
  getHostingUrl,
  getSmtpUrl,
  PROJECT_ID,
  TEST_STACK,
} from '../../dev/stack/settings';
import type { Caller } from '../../functions/src/callable';
import type { ServerContext } from '../../functions/src/serverContext';

/** `npm test` selects its own stack; a test file that is run directly uses that of `npm run dev`. */
export const STACK = process.env.EVENSIDES_STACK === 'test' ? TEST_STACK : DEVELOPMENT_STACK;
export const HOSTING_URL = getHostingUrl(STACK);

/** The argument of `createFirebaseServices` that connects it to the emulators. */
export const FIREBASE_SETTINGS = {
  options: { projectId: PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app' },
  emulators: {
    host: STACK.host,
    authPort: STACK.ports.auth,
    firestorePort: STACK.ports.firestore,
    functionsPort: STACK.ports.functions,
  },
};

export interface TestAccount {
  id: string;
  email: string;
  password: string;
}

const admin = connectAdmin(STACK);
const idTokens = new Map<string, Promise<string>>();

export function getAdminFirestore() {
  return admin.firestore;
}

export function getAdminAuth() {
  return admin.auth;
}

/** Record ids are global in Firestore, so those in `records` must be unique across all tests. */
export async function createTestAccount(
  options: { tier?: Tier; emailVerified?: boolean; records?: RecordLists } = {},
): Promise<TestAccount> {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'test-password' };
  const id = await createAccount(admin, { ...credentials, emailVerified: true, ...options });
  return { id, ...credentials };
}

/** Returns the documents of `collection` that `account` owns. */
export async function readOwnedDocuments(account: { id: string }, collection: string) {
  const query = admin.firestore.collection(collection).where('ownerId', '==', account.id);
  return (await query.get()).docs.map((document) => document.data());
}

/** Returns a context for calling function handlers in the test's own process. */
export function createTestContext(overrides: Partial<ServerContext> = {}): ServerContext {
  return {
    ...admin,
    purchaseVerifier: fakePurchaseVerifier,
    mailSecrets: [],
    getMailSettings: () => ({ smtpUrl: getSmtpUrl(STACK), sender: 'teams@example.com' }),
    getWebsiteUrl: () => HOSTING_URL,
    getNow: Date.now,
    ...overrides,
  };
}

export function toCaller({ id, email }: TestAccount, overrides: Partial<Caller> = {}): Caller {
  return { id, email, emailVerified: true, signedInAt: Date.now(), ...overrides };
}

function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Signs in with the account's password and returns a new ID token. */
export async function signIn({ email, password }: TestAccount): Promise<string> {
  const response = await postJson(
    `http://${STACK.host}:${STACK.ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-key`,
    { email, password, returnSecureToken: true },
  );
  const body = await response.json();
  if (!response.ok) throw new Error(`Sign-in failed: ${body.error.message}`);
  return body.idToken;
}

function getIdToken(account: TestAccount): Promise<string> {
  const idToken = idTokens.get(account.id) ?? signIn(account);
  idTokens.set(account.id, idToken);
  return idToken;
}

/** Calls a function over HTTP, signed out when `account` is null. Rejects with `ServerError`. */
export async function callFunctionAs<Name extends CallableName>(
  account: TestAccount | null,
  name: Name,
  request: unknown,
): Promise<CallableResponses[Name]> {
  const response = await postJson(
    getFunctionUrl(STACK, name),
    { data: request },
    account ? { Authorization: `Bearer ${await getIdToken(account)}` } : {},
  );
  const { result, error } = await response.json();
  if (error) throw new ServerError(error.details?.reason ?? 'unavailable', error.message);
  return result;
}

/** Returns the parsed messages that the SMTP inbox accepted for `recipient`, oldest first. */
export function readInbox(recipient: string) {
  return readMessages(STACK.inboxDirectory, recipient);
}
