import { DAY_MS } from '@/domain/dates';

import {
  callFunctionAs,
  getAdminFirestore,
  HOSTING_URL,
  readOwnedDocuments,
} from '../support/emulators';
import { buildLineup, buildPlayers, NOW } from '../support/factories';
import { createSharedMatch, seedReplies } from '../support/sharedMatches';
import { expect, test } from './support/fixtures';
import { openPublicPage, sendReply } from './support/publicPage';

const NOT_SHARED = 'This match is no longer shared.';

async function openSharedMatch(page, options = {}) {
  const shared = await createSharedMatch(options);
  await openPublicPage(page, shared.url);
  return shared;
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('a reply survives a reload and can be changed', async ({ app, page }) => {
  const { account } = await openSharedMatch(page);
  await sendReply(page, 'Sam', 'In');
  await expect(getHeading(page, 'You’re in, Sam')).toBeVisible();

  await page.reload();
  await app.tap('Change reply');
  await app.tap('Out', 'radio');
  await app.tap('Send reply');

  await expect(getHeading(page, 'You’re out, Sam')).toBeVisible();
  expect(await readOwnedDocuments(account, 'rsvps')).toMatchObject([{ answer: 'out' }]);
});

test('a visitor whose reply was removed is told so and can reply again', async ({ page }) => {
  const { account } = await openSharedMatch(page);
  await sendReply(page, 'Sam', 'In');
  await getHeading(page, 'You’re in, Sam').waitFor();
  const [{ id }] = await readOwnedDocuments(account, 'rsvps');
  await callFunctionAs(account, 'removeRsvp', { rsvpId: id });

  await page.reload();
  await expect(page.getByText('The organiser removed your reply.')).toBeVisible();
  await sendReply(page, 'Sam', 'Maybe');

  await expect(getHeading(page, 'You’re a maybe, Sam')).toBeVisible();
});

test('changing a reply that was removed since the page loaded stores it again', async ({
  app,
  page,
}) => {
  const { account } = await openSharedMatch(page);
  await sendReply(page, 'Sam', 'In');
  await app.tap('Change reply');
  const [{ id }] = await readOwnedDocuments(account, 'rsvps');
  await callFunctionAs(account, 'removeRsvp', { rsvpId: id });

  await sendReply(page, 'Sam', 'Out');

  await expect(getHeading(page, 'You’re out, Sam')).toBeVisible();
});

test('a lost response keeps the form, and sending again stores one reply', async ({
  app,
  page,
}) => {
  const { account } = await openSharedMatch(page);
  await page.route('**/api/submitRsvp', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sendReply(page, 'Sam', 'In');
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await app.tap('Send reply');

  await expect(getHeading(page, 'You’re in, Sam')).toBeVisible();
  expect(await readOwnedDocuments(account, 'rsvps')).toHaveLength(1);
});

test('a reply works when the browser blocks storage', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await openSharedMatch(page);

  await sendReply(page, 'Sam', 'In');

  await expect(getHeading(page, 'You’re in, Sam')).toBeVisible();
});

test('a name over the limit is kept, with the limit named', async ({ page }) => {
  await openSharedMatch(page);

  await sendReply(page, 'a'.repeat(41), 'In');

  await expect(page.getByText('A name can be up to 40 characters.')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('a'.repeat(41));
});

test('markup and formulas in names stay text', async ({ page }) => {
  await openSharedMatch(page, { names: ['<b>Al</b>', '=1+1'] });

  await sendReply(page, '<b>Al</b>', 'In');

  await expect(getHeading(page, 'You’re in, <b>Al</b>')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Reds' })).toContainText('<b>Al</b>');
  await expect(page.getByRole('list', { name: 'Blues' })).toContainText('=1+1');
});

test('a reply to a match that filled up since the page loaded shows the full state', async ({
  page,
}) => {
  const { match } = await openSharedMatch(page);
  await seedReplies(match, 60);

  await sendReply(page, 'Sam', 'In');

  await expect(getHeading(page, 'Replies are full')).toBeVisible();
});

test('a reply to a link that was revoked since the page loaded hides the match', async ({
  page,
}) => {
  const { account, match } = await openSharedMatch(page);
  await callFunctionAs(account, 'revokeLink', { matchId: match.id });

  await sendReply(page, 'Sam', 'In');

  await expect(getHeading(page, NOT_SHARED)).toBeVisible();
  await expect(page.getByText('Dev Patel')).toHaveCount(0);
});

test('a draft counts who is in, and shows the teams when the visitor returns', async ({ page }) => {
  const { match, url } = await createSharedMatch({ status: 'draft', names: [] });
  await seedReplies(match, 7);
  await openPublicPage(page, url);
  await expect(getHeading(page, 'Teams not picked yet')).toBeVisible();
  await expect(page.getByText('7 in · 3 more needed')).toBeVisible();

  const [first, second] = buildPlayers([5, 5]);
  const changes = { status: 'saved', lineup: buildLineup([first], [second]) };
  await getAdminFirestore().doc(`matches/${match.id}`).update(changes);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('list', { name: 'Reds' })).toHaveText(first.name);
});

test('a played match shows the score and no form', async ({ page }) => {
  await openSharedMatch(page, { scoreA: 2, scoreB: 3 });

  await expect(page.getByText('2 – 3')).toBeVisible();
  await expect(getHeading(page, 'Blues won')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveCount(0);
});

test('a match that has ended without a score shows no form', async ({ page }) => {
  await openSharedMatch(page, { kickoff: NOW - 7 * DAY_MS });

  await expect(getHeading(page, 'This match is over')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveCount(0);
});

test('the kick-off is pitch time, with the zone when the visitor is elsewhere', async ({
  page,
}) => {
  await openSharedMatch(page, { timeZone: 'Europe/Athens' });

  await expect(page.getByRole('banner')).toContainText('21:00Kick-off, EET');
});

test('a page that failed to load recovers when the connection returns', async ({ page }) => {
  await page.route('**/api/getPublicMatch*', (route) => route.abort(), { times: 1 });
  await openSharedMatch(page);
  await expect(getHeading(page, 'You’re offline')).toBeVisible();

  await page.context().setOffline(true);
  await page.context().setOffline(false);

  await expect(getHeading(page, 'Are you playing?')).toBeVisible();
});

test('a link with trailing punctuation opens, and a truncated one is not shared', async ({
  page,
}) => {
  const { url } = await createSharedMatch();

  await openPublicPage(page, `${url}).`);
  await expect(getHeading(page, 'Are you playing?')).toBeVisible();
  await openPublicPage(page, url.slice(0, -2));
  await expect(getHeading(page, NOT_SHARED)).toBeVisible();
});

test('the page requests only its own origin and forbids indexing', async ({ page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openSharedMatch(page);

  expect([...origins]).toEqual([HOSTING_URL]);
  await expect(page.locator('meta[name=robots]')).toHaveAttribute('content', 'noindex');
});

test('11 a side with the longest names fits 320 points at 200% text size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const names = Array.from({ length: 24 }, (_, index) => String(index).padStart(40, 'W'));
  await openSharedMatch(page, { size: 11, names, pitch: 'W'.repeat(80) });

  await page.addStyleTag({ content: 'html { font-size: 200% }' });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('a server error offers a retry', async ({ app, page }) => {
  await page.route('**/api/getPublicMatch*', (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await openSharedMatch(page);
  await expect(getHeading(page, 'We couldn’t load this match')).toBeVisible();

  await app.tap('Try again');

  await expect(getHeading(page, 'Are you playing?')).toBeVisible();
});
