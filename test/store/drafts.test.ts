import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { ServerError } from '@/domain/serverApi';
import {
  adoptDraft,
  createLinkedDraft,
  selectOpenDraft,
  tickConfirmedPlayers,
} from '@/store/drafts';
import { selectPickState, updatePickState } from '@/store/pick';

import { buildMatch, NOW, SQUAD_ID } from '../support/factories';
import { buildMatchNight, buildReplyRecords, MATCH_ID } from '../support/matchNight';
import { openTestApp } from '../support/openTestApp';
import { createSharingServices } from '../support/sharingServices';

const openApp = (records) => openTestApp({ services: createSharingServices({ records }) });
const listMatches = ({ database }) => [...database.getState().matches.values()];
const getPickState = ({ database }) => selectPickState(database.getState(), SQUAD_ID);

describe('createLinkedDraft', () => {
  const records = { ...buildMatchNight(), matches: [] };
  const chosenKickoff = { squadId: SQUAD_ID, kickoff: NOW + HOUR_MS, pitch: 'Riverside', size: 5 };
  const occurrence = { ...chosenKickoff, fixtureId: 'fixture-1', fixtureDate: '2027-01-14' };

  function failNextLink({ services }) {
    services.functions.createLink.mockRejectedValueOnce(
      new ServerError('unavailable', 'Needs connection'),
    );
  }

  test('stores a draft with its link', async () => {
    const app = await openApp(records);

    const { id } = await createLinkedDraft(app, occurrence);

    expect(app.services.server.getDocument('matches', id)).toMatchObject({
      ...occurrence,
      status: 'draft',
    });
    expect(app.database.getState().links.has(id)).toBe(true);
  });

  test.each([
    ['fixture occurrence', occurrence],
    ['chosen kick-off', chosenKickoff],
  ])('concurrent and repeated calls for one %s create one draft', async (_, request) => {
    const app = await openApp(records);

    await Promise.all([createLinkedDraft(app, request), createLinkedDraft(app, request)]);
    await createLinkedDraft(app, request);

    expect(listMatches(app)).toHaveLength(1);
  });

  test('a stale device keeps the teams that another device saved for the occurrence', async () => {
    const draft = await createLinkedDraft(await openApp(records), occurrence);
    const staleApp = await openApp(records);
    const { server, connection } = staleApp.services;
    connection.isReachable = false;
    server.setDocument('matches', { ...draft, status: 'saved', updatedAt: NOW - HOUR_MS });
    connection.isReachable = true;

    await createLinkedDraft(staleApp, occurrence);

    expect(server.listDocuments('matches', draft.ownerId)).toMatchObject([{ status: 'saved' }]);
  });

  test('links the saved match at the chosen kick-off instead of adding a draft', async () => {
    const app = await openApp(buildMatchNight(chosenKickoff));

    await createLinkedDraft(app, chosenKickoff);

    expect(listMatches(app)).toMatchObject([{ id: MATCH_ID, status: 'saved' }]);
  });

  test('leaves no draft when the link fails', async () => {
    const app = await openApp(records);
    failNextLink(app);

    await expect(createLinkedDraft(app, occurrence)).rejects.toThrow('Needs connection');

    expect(listMatches(app)).toEqual([]);
  });

  test('succeeds after a failed attempt', async () => {
    const app = await openApp(records);
    failNextLink(app);
    await createLinkedDraft(app, occurrence).catch(() => undefined);

    await createLinkedDraft(app, occurrence);

    expect(listMatches(app)).toHaveLength(1);
  });

  test('keeps an existing draft when the link fails', async () => {
    const app = await openApp(buildMatchNight({ ...occurrence, status: 'draft' }));
    failNextLink(app);

    await expect(createLinkedDraft(app, occurrence)).rejects.toThrow();

    expect(listMatches(app)).toHaveLength(1);
  });
});

test('selectOpenDraft returns the earliest draft whose game is not over', async () => {
  const matches = [-DAY_MS, -HOUR_MS, DAY_MS].map((offset) =>
    buildMatch({ status: 'draft', kickoff: NOW + offset }),
  );
  const { database } = await openApp({ matches });

  expect(selectOpenDraft(database.getState(), SQUAD_ID, NOW).id).toBe(matches[1].id);
});

describe('Pick', () => {
  const records = {
    ...buildMatchNight({ status: 'draft' }),
    ...buildReplyRecords({ in: ['dev', 'Luka M', 'Jordan'], maybe: ['Marcus'], out: ['Sam'] }),
  };
  const [draft] = records.matches;
  const playerIds = records.players.map(({ id }) => id);

  test('adoptDraft points Balance at the draft', async () => {
    const app = await openApp(records);

    await adoptDraft(app.database, draft, NOW);

    expect(getPickState(app).details.id).toBe(MATCH_ID);
  });

  test('adoptDraft keeps the details of another game', async () => {
    const app = await openApp(records);
    await updatePickState(app.database, SQUAD_ID, { details: { kickoff: NOW } });

    await adoptDraft(app.database, draft, NOW);

    expect(getPickState(app).details).toEqual({ kickoff: NOW });
  });

  test('adoptDraft does not restore details that the organiser cleared', async () => {
    const app = await openApp(records);
    await adoptDraft(app.database, draft, NOW);
    await updatePickState(app.database, SQUAD_ID, { details: null });

    await adoptDraft(app.database, draft, NOW);

    expect(getPickState(app).details).toBeNull();
  });

  test('tickConfirmedPlayers ticks exactly the matched players who replied In', async () => {
    const app = await openApp(records);
    await updatePickState(app.database, SQUAD_ID, { playerIds });

    await tickConfirmedPlayers(app.database, draft, NOW);

    expect(getPickState(app)).toMatchObject({
      playerIds: playerIds.slice(0, 2),
      details: { id: MATCH_ID },
    });
  });
});
