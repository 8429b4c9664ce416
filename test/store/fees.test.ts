import { DAY_MS } from '@/domain/dates';
import { selectLastCost, setFeeTotal, setPaid, setPayer, settleAdjustments } from '@/store/fees';

import { buildFee, buildMatch, NOW } from '../support/factories';
import { buildMatchNight, MATCH_ID } from '../support/matchNight';
import { openTestApp } from '../support/openTestApp';

const records = { ...buildMatchNight(), fees: [buildFee({ id: MATCH_ID })] };
const [dev, luka] = records.players;
const benchPlayer = records.players.at(-1);
let database;

const getFee = () => database.getState().fees.get(MATCH_ID);
const getPaidAmounts = () => getFee().payments.map(({ amountPence }) => amountPence);

beforeEach(async () => {
  ({ database } = await openTestApp({ records }));
});

test('concurrent ticks are all stored, each player once', async () => {
  await Promise.all([dev, luka, dev].map((player) => setPaid(database, MATCH_ID, player, true)));

  expect(getPaidAmounts()).toEqual([500, 500]);
});

test('unticking removes the payment', async () => {
  await setPaid(database, MATCH_ID, dev, true);
  await setPaid(database, MATCH_ID, dev, false);

  expect(getFee().payments).toEqual([]);
});

test('a fee write leaves the match record unchanged', async () => {
  await setPaid(database, MATCH_ID, dev, true);

  expect(database.getState().matches.get(MATCH_ID)).toEqual(records.matches[0]);
});

test('setPayer exempts a team player and adds a bench player', async () => {
  await setPayer(database, MATCH_ID, dev, false);
  await setPayer(database, MATCH_ID, benchPlayer, true);

  expect(getFee()).toMatchObject({
    exemptPlayerIds: [dev.id],
    extraPayers: [{ id: benchPlayer.id, name: benchPlayer.name }],
  });
});

test('settling raises only the chosen payment to the new share', async () => {
  await Promise.all([dev, luka].map((player) => setPaid(database, MATCH_ID, player, true)));
  await setFeeTotal(database, MATCH_ID, 6000);
  await settleAdjustments(database, MATCH_ID, [dev.id]);

  expect(getPaidAmounts()).toEqual([600, 500]);
});

test('settling removes the payment of a former payer', async () => {
  await setPaid(database, MATCH_ID, dev, true);
  await setPayer(database, MATCH_ID, dev, false);
  await settleAdjustments(database, MATCH_ID, [dev.id]);

  expect(getFee().payments).toEqual([]);
});

test('selectLastCost returns the latest non-zero cost of another match of the squad', async () => {
  const matches = [{}, { squadId: 'other' }, {}, {}, {}].map((fields, index) =>
    buildMatch({ kickoff: NOW - index * DAY_MS, ...fields }),
  );
  const fees = [100, 200, 0, 400, 500].map((totalPence, index) =>
    buildFee({ id: matches[index].id, totalPence }),
  );
  const app = await openTestApp({ records: { matches, fees } });

  expect(selectLastCost(app.database.getState(), matches[0])).toBe(400);
});
