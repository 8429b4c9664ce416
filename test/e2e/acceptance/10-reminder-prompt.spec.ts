import { buildFixture, buildPlayers, buildSquad } from '../../support/factories';
import { createReminderProject } from '../../support/reminderProject';
import { expect, test } from '../support/fixtures';

const BEFORE_TITLE = 'Time to pick the teams';
const AFTER_TITLE = 'What was the score?';

/** London is on UTC in January. */
const toTimestamp = (time) => Date.parse(`2027-01-14T${time}Z`);

async function fireJobsAt(page, time) {
  await page.clock.setSystemTime(toTimestamp(time));
  return page.evaluate((now) => globalThis.pushGateway.fireDueJobs(now), toTimestamp(time));
}

function tapJob(page, job) {
  return page.evaluate((tappedJob) => globalThis.pushGateway.tapJob(tappedJob), job);
}

function readNextJob(page) {
  return page.evaluate(async () => (await globalThis.pushGateway.listScheduledJobs())[0]);
}

test('acceptance check 10: the gateway notifies at 18:00 and at 20:30', async ({ app, page }) => {
  const players = buildPlayers([5, 5, 5, 5, 5, 5, 5, 5, 5, 5]);
  await app.openAsGuest({
    records: { squads: [buildSquad()], players },
    now: toTimestamp('12:00'),
  });
  await app.tap(/Play every week/);
  await app.tap('Thursday', 'radio');
  await page.getByLabel('Kick-off', { exact: true }).fill('19:00');
  await page.getByRole('textbox', { name: 'Pitch' }).fill('Riverside 3G');
  await expect(page.getByText('1 hour before')).toBeVisible();
  expect(await page.evaluate(() => globalThis.pushGateway.calls)).toEqual([]);
  await app.tap('Save fixture');
  await expect.poll(() => readNextJob(page)).toBeDefined();

  expect(await fireJobsAt(page, '17:59')).toEqual([]);
  const beforeJobs = await fireJobsAt(page, '18:00');
  expect(beforeJobs).toMatchObject([
    { title: BEFORE_TITLE, body: 'Tonight, 19:00 · Riverside 3G' },
  ]);

  await tapJob(page, beforeJobs[0]);
  await expect(page.getByText('Picking for tonight, 19:00')).toBeVisible();
  await app.tap('Select all');
  await app.tap('Balance');
  await app.tap('Save match');
  await page.waitForURL(/\/matches\/.+/);
  const matchId = new URL(page.url()).pathname.split('/').at(-1);
  await expect.poll(() => readNextJob(page)).toMatchObject({ matchId });

  expect(await fireJobsAt(page, '20:29')).toEqual([]);
  const afterJobs = await fireJobsAt(page, '20:30');
  expect(afterJobs).toMatchObject([{ title: AFTER_TITLE, matchId }]);

  await tapJob(page, afterJobs[0]);
  await expect(page.getByRole('button', { name: 'Save score' })).toBeVisible();
});

test('acceptance check 10: the server sweep emails at 18:00 and at 20:30', async () => {
  const project = await createReminderProject({ now: toTimestamp('12:00') });
  await project.saveRecords({
    fixtures: [buildFixture({ kickoffTime: '19:00', reminderMinutes: 60, emailReminders: true })],
  });

  const expectedSubjectsByTime = {
    '17:59': [],
    '18:00': [BEFORE_TITLE],
    '20:29': [BEFORE_TITLE],
    '20:30': [BEFORE_TITLE, AFTER_TITLE],
    '20:31': [BEFORE_TITLE, AFTER_TITLE],
  };
  for (const [time, expectedSubjects] of Object.entries(expectedSubjectsByTime)) {
    await project.sweepAt(toTimestamp(time));
    expect(await project.readSubjects(), time).toEqual(expectedSubjects);
  }
});
