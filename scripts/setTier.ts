import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { emailAddressSchema, tierSchema } from '@/domain/fields';

import { createUserRecord, getTier, getUserReference } from '../functions/src/accounts';
import { CommandError, runScript } from './commands';

const argumentsSchema = z.tuple([z.string(), emailAddressSchema, tierSchema]);

// Sets an account's tier with the operator's Application Default Credentials.
runScript(async () => {
  const args = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!args) throw new CommandError('Usage: npm run set-tier -- <project id> <email> <free|paid>');
  const [projectId, email, tier] = args;

  const app = initializeApp({ projectId });
  const [account] = (await getAuth(app).getUsers([{ email }])).users;
  if (!account) throw new CommandError(`Project ${projectId} has no account for ${email}.`);

  const reference = getUserReference(getFirestore(app), account.uid);
  const snapshot = await reference.get();
  const createdAt = snapshot.get('createdAt') ?? Date.now();
  await reference.set(createUserRecord({ id: account.uid, email }, tier, createdAt));
  console.log(`${email}: ${getTier(snapshot)} -> ${tier}`);
});
