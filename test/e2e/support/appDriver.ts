import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createTestAccount } from '../../support/emulators';
import { NOW } from '../../support/factories';
import { toStoragePairs } from '../../support/storagePairs';

/** Long enough for the benchmark's 2,000 matches. */
const FIRST_SYNC_TIMEOUT_MS = 90_000;

/** Returns a function that appends one unique suffix to each record id that occurs in a text. */
function createIdRewriter(records) {
  const ids = new Set(Object.values(records).flatMap((list) => list.map(({ id }) => id)));
  const suffix = randomUUID().slice(0, 8);
  return (text) =>
    text.replace(/[\w-]+/g, (token) => (ids.has(token) ? `${token}-${suffix}` : token));
}

/** Opens the app in `page` with given data. `now: null` keeps the real clock. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async openAsGuest({ records, preferences, path = '/', now = NOW } = {}) {
    await this.preparePage(toStoragePairs({ records, preferences }), now);
    await this.openPath(path);
  }

  /**
   * Creates an account that holds `records` and signs in. Firestore ids are global, so each record
   * id gets a suffix, in `path` and `preferences` too; `toServerId` maps an id or a path.
   */
  async openAsOrganiser({
    records = {},
    preferences = {},
    path = '/',
    now = NOW,
    ...options
  } = {}) {
    const toServerId = createIdRewriter(records);
    const rewriteIds = (value) => JSON.parse(toServerId(JSON.stringify(value)));
    const account = await createTestAccount({ ...options, records: rewriteIds(records) });
    await this.preparePage(
      toStoragePairs({ preferences: rewriteIds(preferences), ownerId: account.id }),
      now,
    );
    await this.signIn(account);
    if (path !== new URL(this.page.url()).pathname) await this.openPath(toServerId(path));
    return { account, toServerId };
  }

  /** Signs in through the form, without waiting for the first sync. */
  async submitSignIn({ email, password }) {
    await this.openPath('/sign-in');
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.tap('Sign in');
    await this.page.waitForURL((url) => url.pathname !== '/sign-in');
  }

  /** Signs in through the form and waits for the first sync. */
  async signIn({ id, email, password }) {
    await this.submitSignIn({ email, password });
    const firstSyncKey = `evensides:${id}:preferences:firstSyncComplete`;
    await expect
      .poll(() => this.page.evaluate((key) => localStorage.getItem(key), firstSyncKey), {
        timeout: FIRST_SYNC_TIMEOUT_MS,
      })
      .toBe('true');
  }

  async openPath(path) {
    await this.page.goto(path);
    await this.page.getByRole('heading').or(this.page.getByRole('button')).first().waitFor();
  }

  /** Taps the control whose accessible name is exactly `name`, or matches it as a pattern. */
  tap(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).tap();
  }

  /** Returns the texts that the page has passed to the share sheet since it loaded. */
  getSharedTexts() {
    return this.page.evaluate(() => window.sharedData.map(({ text }) => text));
  }

  private async preparePage(storagePairs, now) {
    if (now !== null) await this.page.clock.setSystemTime(now);
    await this.page.addInitScript((pairs) => {
      // Headless Chromium has no share sheet; a phone's browser does.
      window.sharedData = [];
      navigator.share = async (data) => void window.sharedData.push(data);
      if (location.protocol !== 'http:' || localStorage.getItem('test:seeded')) return;
      localStorage.setItem('test:seeded', 'true');
      pairs.forEach(([key, value]) => localStorage.setItem(key, value));
    }, storagePairs);
  }
}
