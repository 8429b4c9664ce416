import { buildPlayer } from '../../support/factories';
import { buildLongSquad, buildPickPreferences } from '../../support/pick';
import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

const CHAT_LIST = `Thursday 7pm, Riverside ⚽
1. Dev 🧤
2. Sam
3. Marcus ✅
4. Jess (GK)
5. Priya Shah
6. Owen

Reserves
1. Hugo

Out
1. Kofi`;

async function pasteList({ app, page }, text, options = {}) {
  await app.openAsGuest(options);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await app.tap(/^Paste (list|names)/);
  await page.getByRole('button', { name: /Edit text|Find the names/ }).waitFor();
}

export const scenes: Scenes = {
  'text-box': (context) => pasteList(context, ''),
  questions: (context) => {
    const records = buildSeason({ matchCount: 0 });
    records.players.push(buildPlayer({ name: 'Sam Price', rating: 4 }));
    return pasteList(context, CHAT_LIST, { records });
  },
  matched: (context) => {
    const records = buildSeason({ matchCount: 0 });
    const preferences = buildPickPreferences(records.players);
    return pasteList(context, 'Tonight 7pm\nDev\nPriya Shah\nOwen maybe\nKofi ❌', {
      records,
      preferences,
    });
  },
  'over-limit': (context) =>
    pasteList(context, 'Jess (GK)\nMaximiliana Wolfeschlegelstein-Hausen\nRaf\nMo maybe', {
      records: buildLongSquad(23),
    }),
};
