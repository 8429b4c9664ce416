import { readOwnedDocuments } from '../support/emulators';
import { buildFixture, PLAYER_NAMES } from '../support/factories';
import { buildMatchNight } from '../support/matchNight';
import { addReplies } from '../support/sharedMatches';
import { expect, test } from './support/fixtures';

test('the link that asked who is in shows the line-up once the teams are saved', async ({
  app,
  page,
  createDevice,
}) => {
  const records = { ...buildMatchNight(), matches: [], fixtures: [buildFixture()] };
  const { account } = await app.openAsOrganiser({ records });
  await app.tap(/^Ask who’s in/);
  await app.tap('Create link');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Tonight, 19:00/ })
    .tap();
  await expect.poll(() => app.getSharedTexts()).toEqual([expect.stringContaining('Who’s in?')]);
  const [url, slug] = (await app.getSharedTexts())[0].match(/http\S+\/m\/(\w+)/);

  await addReplies(slug, 1, { displayName: 'Jordan' });
  for (const displayName of PLAYER_NAMES.slice(0, 9)) await addReplies(slug, 1, { displayName });
  await addReplies(slug, 1, { displayName: 'Ravi', answer: 'out' });

  await expect(page.getByText('10 in · 1 out')).toBeVisible();
  await app.tap('Tick them');
  await app.tap('Add to pool: Jordan');
  await expect(page.getByRole('heading', { name: '10 ticked' })).toBeVisible();
  await app.tap('Done');
  await app.tap('Balance');
  await app.tap('Save match');

  await expect
    .poll(() => readOwnedDocuments(account, 'matches'))
    .toEqual([expect.objectContaining({ status: 'saved' })]);
  const visitor = await createDevice();
  await visitor.page.goto(url);
  await expect(visitor.page.getByText('Dev Patel')).toBeVisible();
  await expect(visitor.page.getByText('Ravi Nair')).toHaveCount(0);
});
