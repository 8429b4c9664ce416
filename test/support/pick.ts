import { SQUAD_ID } from './factories';
import { buildSeason } from './season';

export const LONGEST_NAME = 'Alexander Featherstonehaugh-Cholmondeley';

/** Returns the preferences in which `players` are ticked in the default test squad. */
export function buildPickPreferences(players, fields = {}) {
  const pickState = { playerIds: players.map(({ id }) => id), size: 5, details: null, ...fields };
  return { pickStates: { [SQUAD_ID]: pickState } };
}

/** Builds a season whose first player, a goalkeeper, has a 40-character name. */
export function buildLongSquad(playerCount = 24) {
  const season = buildSeason({ playerCount });
  season.players[0].name = LONGEST_NAME;
  return season;
}
