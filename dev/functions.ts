import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineString } from 'firebase-functions/params';
import { onRequest } from 'firebase-functions/v2/https';

import { FUNCTIONS_REGION } from '@/domain/serverApi';

import { createFunctions } from '../functions/src/createFunctions';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';

const smtpUrl = defineString('SMTP_URL');
const websiteUrl = defineString('WEBSITE_URL');

const app = initializeApp();

const functions = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  purchaseVerifier: fakePurchaseVerifier,
  mailSecrets: [],
  getMailSettings: () => ({ smtpUrl: smtpUrl.value(), sender: 'Evensides <teams@example.com>' }),
  getWebsiteUrl: () => websiteUrl.value(),
  getNow: Date.now,
});

/** Stands in for Cloud Scheduler, which has no emulator; the launcher calls it every minute. */
const runScheduledFunctions = onRequest({ region: FUNCTIONS_REGION }, async (_, response) => {
  const event = { scheduleTime: new Date().toISOString() };
  await functions.retryAccountDeletions.run(event);
  await functions.sweepReminderJobs.run(event);
  response.sendStatus(204);
});

export = { ...functions, runScheduledFunctions };
