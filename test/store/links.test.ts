import { ServerError } from '@/domain/serverApi';
import { disableLink, enableLink, selectLinkUrl } from '@/store/links';
import { saveRecord } from '@/store/recordActions';
import { sendTeamSheet } from '@/store/teamSheetEmail';

import { buildMatch, SQUAD_ID } from '../support/factories';
import { buildMatchNight, MATCH_ID } from '../support/matchNight';
import { openTestApp } from '../support/openTestApp';
import { createSharingServices } from '../support/sharingServices';

const records = buildMatchNight();
const [match] = records.matches;
const emailRequest = { match, format: 'pdf', recipients: ['dev@example.com'] };
let app;

const getUrl = (matchId) => selectLinkUrl(app.database.getState(), matchId, 'https://x.example');

beforeEach(async () => {
  app = await openTestApp({ services: createSharingServices({ records }) });
});

test('enableLink pushes a queued match before it requests the link', async () => {
  const writeRecord = jest.spyOn(app.services.remoteDatabase, 'writeRecord');
  writeRecord.mockRejectedValueOnce(new ServerError('unavailable', 'Needs connection'));
  await saveRecord(app.database, 'matches', buildMatch({ id: 'queued' }));
  await new Promise(setImmediate);

  await enableLink(app, 'queued');

  expect(getUrl('queued')).toBe('https://x.example/m/aB3dE5gH7j');
});

test('enableLink reports why the server rejected the match', async () => {
  const writeRecord = jest.spyOn(app.services.remoteDatabase, 'writeRecord');
  writeRecord.mockRejectedValue(new ServerError('permissionDenied', 'Not yours.'));
  await saveRecord(app.database, 'matches', match);

  await expect(enableLink(app, MATCH_ID)).rejects.toThrow('This match hasn’t synced. Not yours.');
});

test('disableLink removes the link', async () => {
  await enableLink(app, MATCH_ID);
  await disableLink(app, MATCH_ID);

  expect(getUrl(MATCH_ID)).toBeUndefined();
});

test.each([
  ['enableLink', () => enableLink(app, MATCH_ID)],
  ['disableLink', () => disableLink(app, MATCH_ID)],
  ['sendTeamSheet', () => sendTeamSheet(app, emailRequest)],
])('%s fails offline without a request', async (_, runAction) => {
  const callFunction = jest.spyOn(app.services.serverApi, 'callFunction');
  app.services.network.setOnline(false);

  await expect(runAction()).rejects.toThrow('Needs connection');
  expect(callFunction).not.toHaveBeenCalled();
});

test('sendTeamSheet does not email a version older than the queued edit', async () => {
  const writeRecord = jest.spyOn(app.services.remoteDatabase, 'writeRecord');
  writeRecord.mockRejectedValue(new ServerError('unavailable', 'Needs connection'));
  await saveRecord(app.database, 'matches', { ...match, pitch: 'Moved' });

  await expect(sendTeamSheet(app, emailRequest)).rejects.toThrow();
  expect(app.services.functions.sendTeamSheet).not.toHaveBeenCalled();
});

test('sendTeamSheet stores the recipients on the squad', async () => {
  await sendTeamSheet(app, emailRequest);

  expect(app.database.getState().squads.get(SQUAD_ID).emailRecipients).toEqual(['dev@example.com']);
});
