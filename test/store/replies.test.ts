import { PlayerLimitError, updatePlayer } from '@/store/players';
import { deleteRecord } from '@/store/recordActions';
import {
  addReplyToPool,
  assignReply,
  selectDeclinedPlayerIds,
  selectReplies,
  selectResolvedReplies,
} from '@/store/replies';

import {
  buildMatch,
  buildPlayer,
  buildPlayers,
  buildRsvp,
  buildSquad,
  SQUAD_ID,
} from '../support/factories';
import { openTestApp } from '../support/openTestApp';

const MATCH_ID = 'match-1';
const sam = buildPlayer({ name: 'Sam' });

function openApp(players, rsvps) {
  const matches = [buildMatch({ id: MATCH_ID })];
  return openTestApp({
    tier: 'free',
    records: { squads: [buildSquad()], matches, players, rsvps },
  });
}

const getReplies = ({ database }) => selectResolvedReplies(database.getState(), MATCH_ID);
const getDeclinedIds = ({ database }) => [
  ...selectDeclinedPlayerIds(database.getState(), MATCH_ID),
];

describe('matching', () => {
  test('"sam " is matched to Sam', async () => {
    const app = await openApp([sam], [buildRsvp({ displayName: 'sam ' })]);

    expect(getReplies(app)).toMatchObject([{ kind: 'matched', player: { id: sam.id } }]);
  });

  test('a squad member takes precedence over a namesake in another squad', async () => {
    const app = await openApp(
      [buildPlayer({ name: 'Sam', squadIds: ['other'] }), sam],
      [buildRsvp()],
    );

    expect(getReplies(app)[0].player.id).toBe(sam.id);
  });

  test('a player of another squad is matched and not offered as new', async () => {
    const app = await openApp([buildPlayer({ name: 'Sam', squadIds: ['other'] })], [buildRsvp()]);

    expect(getReplies(app)[0].kind).toBe('matched');
  });

  test('an ambiguous Out declines nobody until it is assigned', async () => {
    const players = ['Sam Okafor', 'Sam Reid'].map((name) => buildPlayer({ name }));
    const reply = buildRsvp({ answer: 'out' });
    const app = await openApp(players, [reply]);
    expect(getDeclinedIds(app)).toEqual([]);

    await assignReply(app.database, reply.id, players[1].id);

    expect(getDeclinedIds(app)).toEqual([players[1].id]);
  });

  test('a second reply for one player is flagged', async () => {
    const app = await openApp([sam], [buildRsvp(), buildRsvp()]);

    expect(getReplies(app).map(({ isRepeated }) => isRepeated)).toEqual([false, true]);
  });

  test('the most recently updated of two replies counts', async () => {
    const app = await openApp([sam], [buildRsvp({ answer: 'out', updatedAt: 9e6 }), buildRsvp()]);

    expect(getDeclinedIds(app)).toEqual([sam.id]);
  });

  test('replies to another match are excluded', async () => {
    const app = await openApp([sam], [buildRsvp({ matchId: 'last-week' })]);

    expect(selectReplies(app.database.getState(), MATCH_ID)).toEqual([]);
  });
});

describe('addReplyToPool', () => {
  const reply = buildRsvp();

  test('two concurrent calls add one player', async () => {
    const app = await openApp([], [reply]);

    await Promise.all([1, 2].map(() => addReplyToPool(app, reply, SQUAD_ID)));

    expect([...app.database.getState().players.values()]).toMatchObject([
      { name: 'Sam', squadIds: [SQUAD_ID] },
    ]);
  });

  test('two devices assign the same player id', async () => {
    const devices = [await openApp([], [reply]), await openApp([], [reply])];

    const [firstId, secondId] = await Promise.all(
      devices.map((app) => addReplyToPool(app, reply, SQUAD_ID)),
    );

    expect(firstId).toBe(secondId);
  });

  test('the reply stays matched after its player is renamed', async () => {
    const app = await openApp([], [reply]);

    await updatePlayer(app.database, await addReplyToPool(app, reply, SQUAD_ID), { name: 'Jones' });

    expect(getReplies(app)[0].player.name).toBe('Jones');
  });

  test('a player who was deleted can be added again', async () => {
    const app = await openApp([], [reply]);
    await deleteRecord(app.database, 'players', await addReplyToPool(app, reply, SQUAD_ID));

    await addReplyToPool(app, reply, SQUAD_ID);

    expect(app.database.getState().players.size).toBe(1);
  });

  test('an earlier reply with the same name is flagged and not merged silently', async () => {
    const laterReply = buildRsvp();
    const app = await openApp([], [reply, laterReply]);

    await addReplyToPool(app, laterReply, SQUAD_ID);

    expect(getReplies(app)[0].isRepeated).toBe(true);
  });

  test('rejects at the free player limit', async () => {
    const app = await openApp(buildPlayers(Array(25).fill(5)), [reply]);

    await expect(addReplyToPool(app, reply, SQUAD_ID)).rejects.toThrow(PlayerLimitError);
  });
});
