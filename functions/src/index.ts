import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { rejectingPurchaseVerifier } from './purchaseVerifier';

const smtpUrl = defineSecret('SMTP_URL');
const mailSender = defineString('MAIL_SENDER', { description: 'The From header of every email' });
const websiteUrl = defineString('WEBSITE_URL', { description: 'The address of the website' });

const app = initializeApp();

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  purchaseVerifier: rejectingPurchaseVerifier,
  mailSecrets: [smtpUrl.name],
  getMailSettings: () => ({ smtpUrl: smtpUrl.value(), sender: mailSender.value() }),
  getWebsiteUrl: () => new URL(websiteUrl.value()).origin,
  getNow: Date.now,
});
