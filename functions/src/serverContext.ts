import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { PurchaseVerifier } from './purchaseVerifier';

export interface MailSettings {
  /** A nodemailer connection URL, such as `smtps://user:password@smtp.example.com:465`. */
  smtpUrl: string;
  /** The From header. */
  sender: string;
}

/**
 * The dependencies that an entry point hands to the functions. Settings are getters because
 * Firebase resolves parameters and secrets only at request time.
 */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  purchaseVerifier: PurchaseVerifier;
  /** The `secrets` option of every function that calls `getMailSettings`. */
  mailSecrets: string[];
  getMailSettings(): MailSettings;
  /** The origin of the website, without a trailing slash. */
  getWebsiteUrl(): string;
  getNow(): number;
}
