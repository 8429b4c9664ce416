import { randomUUID } from 'node:crypto';

import { rejectingPurchaseVerifier } from '../../functions/src/purchaseVerifier';
import { verifyPurchase } from '../../functions/src/verifyPurchase';
import {
  callFunctionAs,
  createTestAccount,
  createTestContext,
  readOwnedDocuments,
  toCaller,
} from '../support/emulators';

const createRequest = () => ({ receipt: `dev-receipt-${randomUUID()}` });

test('a verified receipt sets the paid tier', async () => {
  const account = await createTestAccount();

  expect(await callFunctionAs(account, 'verifyPurchase', createRequest())).toEqual({
    tier: 'paid',
  });
  expect(await readOwnedDocuments(account, 'users')).toMatchObject([
    { id: account.id, email: account.email, tier: 'paid' },
  ]);
});

test('an unverified receipt grants nothing, whatever tier the request names', async () => {
  const account = await createTestAccount();

  await expect(
    callFunctionAs(account, 'verifyPurchase', { receipt: 'unknown', tier: 'paid' }),
  ).rejects.toMatchObject({ reason: 'invalidReceipt' });
  expect(await readOwnedDocuments(account, 'users')).toEqual([]);
});

test('the same account can restore its receipt', async () => {
  const account = await createTestAccount();
  const request = createRequest();
  await callFunctionAs(account, 'verifyPurchase', request);

  expect(await callFunctionAs(account, 'verifyPurchase', request)).toEqual({ tier: 'paid' });
});

test('a receipt that is bound to one account is rejected for another', async () => {
  const request = createRequest();
  await callFunctionAs(await createTestAccount(), 'verifyPurchase', request);

  await expect(
    callFunctionAs(await createTestAccount(), 'verifyPurchase', request),
  ).rejects.toMatchObject({ reason: 'invalidReceipt' });
});

test('the production verifier rejects a development receipt', async () => {
  const context = createTestContext({ purchaseVerifier: rejectingPurchaseVerifier });

  await expect(
    verifyPurchase(context, toCaller(await createTestAccount()), createRequest()),
  ).rejects.toMatchObject({ reason: 'invalidReceipt' });
});
