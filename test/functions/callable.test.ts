import { callableRequestSchemas, type CallableName } from '@/domain/serverApi';

import { getDeletionReference } from '../../functions/src/accounts';
import { callFunctionAs, createTestAccount, getAdminFirestore } from '../support/emulators';

const CALLABLE_NAMES = Object.keys(callableRequestSchemas) as CallableName[];

test.each(CALLABLE_NAMES)('%s rejects a signed-out caller', async (name) => {
  await expect(callFunctionAs(null, name, {})).rejects.toMatchObject({ reason: 'unauthenticated' });
});

test('an account with a deletion marker is rejected', async () => {
  const account = await createTestAccount();
  await getDeletionReference(getAdminFirestore(), account.id).set({ requestedAt: Date.now() });

  await expect(callFunctionAs(account, 'createPlayer', {})).rejects.toMatchObject({
    reason: 'accountDeleted',
  });
});

test("an invalid request gets the schema's user-facing message", async () => {
  const request = { id: 'style', name: 'a'.repeat(21), colour: '#112233' };

  await expect(
    callFunctionAs(await createTestAccount(), 'saveTeamStyle', request),
  ).rejects.toMatchObject({
    reason: 'invalidRequest',
    message: 'A team name can be up to 20 characters.',
  });
});

test.each([null, 'text', { id: 'a/b', name: 'Tigers', colour: '#112233' }])(
  'the malformed request %j gets a message without schema terms',
  async (request) => {
    await expect(
      callFunctionAs(await createTestAccount(), 'saveTeamStyle', request),
    ).rejects.toMatchObject({
      reason: 'invalidRequest',
      message: 'Some of those details aren’t valid. Check them and try again.',
    });
  },
);
