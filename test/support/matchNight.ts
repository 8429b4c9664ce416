import {
  buildLineup,
  buildLink,
  buildMatch,
  buildPlayers,
  buildRsvp,
  buildSquad,
} from './factories';

export const MATCH_ID = 'match-tonight';

/**
 * Returns the records of a squad with one match: the players are dealt to the sides in turn, and
 * the last one is on the bench. Every rating is 7.5, which no date or score contains.
 */
export function buildMatchNight({ size = 5, ...fields } = {}) {
  const players = buildPlayers(Array(2 * size + 1).fill(7.5), 2);
  const getSide = (sideIndex) => players.slice(0, -1).filter((_, index) => index % 2 === sideIndex);
  const lineup =
    fields.status === 'draft'
      ? buildLineup([], [])
      : buildLineup(getSide(0), getSide(1), players.slice(-1));
  return {
    squads: [buildSquad()],
    players,
    matches: [buildMatch({ id: MATCH_ID, size, lineup, ...fields })],
  };
}

export function buildPayments(players, amountPence) {
  return players.map(({ id, name }) => ({ id, name, amountPence }));
}

/** Returns the link of the match and a reply for each name in `{ in, maybe, out }`. */
export function buildReplyRecords(namesByAnswer = {}, linkFields = {}) {
  return {
    links: [buildLink({ id: MATCH_ID, ...linkFields })],
    rsvps: Object.entries(namesByAnswer).flatMap(([answer, names]) =>
      names.map((displayName) => buildRsvp({ matchId: MATCH_ID, displayName, answer })),
    ),
  };
}
