import { randomUUID } from 'node:crypto';

import {
  callFunctionAs,
  createTestAccount,
  readOwnedDocuments,
  type TestAccount,
} from '../support/emulators';

function callSaveTeamStyle(account: TestAccount, fields = {}) {
  const request = { id: randomUUID(), name: 'Tigers', colour: '#F59E0B', ...fields };
  return callFunctionAs(account, 'saveTeamStyle', request);
}

test('stores the style of a paid account with a normalised name', async () => {
  const account = await createTestAccount({ tier: 'paid' });

  const { teamStyle } = await callSaveTeamStyle(account, { name: '  Red   Lions ' });

  expect(teamStyle).toMatchObject({ name: 'Red Lions', colour: '#F59E0B', ownerId: account.id });
  expect(await readOwnedDocuments(account, 'teamStyles')).toEqual([teamStyle]);
});

test('replaces a style and keeps its createdAt', async () => {
  const account = await createTestAccount({ tier: 'paid' });
  const { teamStyle } = await callSaveTeamStyle(account);

  await callSaveTeamStyle(account, { id: teamStyle.id, name: 'Wolves' });

  expect(await readOwnedDocuments(account, 'teamStyles')).toEqual([
    { ...teamStyle, name: 'Wolves' },
  ]);
});

test.each([undefined, 'free'] as const)('rejects an account whose tier is %s', async (tier) => {
  await expect(callSaveTeamStyle(await createTestAccount({ tier }))).rejects.toMatchObject({
    reason: 'paidTierRequired',
  });
});

test("rejects the id of another account's style", async () => {
  const { teamStyle } = await callSaveTeamStyle(await createTestAccount({ tier: 'paid' }));

  await expect(
    callSaveTeamStyle(await createTestAccount({ tier: 'paid' }), { id: teamStyle.id }),
  ).rejects.toMatchObject({ reason: 'permissionDenied' });
});

test('rejects the id of a preset', async () => {
  await expect(
    callSaveTeamStyle(await createTestAccount({ tier: 'paid' }), { id: 'reds' }),
  ).rejects.toMatchObject({ reason: 'invalidRequest' });
});
