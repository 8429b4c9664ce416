import type { Side } from './lineup';
import type { Match, TeamStyle } from './records';

export type TeamAppearance = Pick<TeamStyle, 'id' | 'name' | 'colour'>;

export interface MatchTeams {
  teamA: TeamAppearance;
  teamB: TeamAppearance;
}

const REDS = { id: 'reds', name: 'Reds', colour: '#DC2F33' };
const BLUES = { id: 'blues', name: 'Blues', colour: '#2F6FED' };

export const PRESET_TEAM_STYLES: readonly TeamAppearance[] = [
  REDS,
  BLUES,
  { id: 'bibs', name: 'Bibs', colour: '#FF8A1F' },
  { id: 'shirts', name: 'Shirts', colour: '#14A39A' },
  { id: 'lights', name: 'Lights', colour: '#F1F5FB' },
  { id: 'darks', name: 'Darks', colour: '#2B3448' },
  { id: 'home', name: 'Home', colour: '#8B5CF6' },
  { id: 'away', name: 'Away', colour: '#EC5FA8' },
];

export const DEFAULT_STYLE_IDS = { teamAStyleId: REDS.id, teamBStyleId: BLUES.id };

export type TeamStyleIds = Pick<Match, 'teamAStyleId' | 'teamBStyleId'>;

/** Resolves both style ids. An id that is neither a preset nor in `customStyles` gets the default. */
export function resolveTeams(
  { teamAStyleId, teamBStyleId }: TeamStyleIds,
  customStyles: ReadonlyMap<string, TeamAppearance>,
): MatchTeams {
  const findStyle = (id: string) =>
    PRESET_TEAM_STYLES.find((style) => style.id === id) ?? customStyles.get(id);
  const teamA = findStyle(teamAStyleId) ?? (teamBStyleId === REDS.id ? BLUES : REDS);
  const teamB = findStyle(teamBStyleId) ?? (teamA === BLUES ? REDS : BLUES);
  return { teamA, teamB };
}

/** Gives `styleId` to `side`. When the other side has it, the two sides exchange styles. */
export function assignTeamStyle(
  { teamAStyleId, teamBStyleId }: TeamStyleIds,
  side: Side,
  styleId: string,
): TeamStyleIds {
  return side === 'teamA'
    ? {
        teamAStyleId: styleId,
        teamBStyleId: teamBStyleId === styleId ? teamAStyleId : teamBStyleId,
      }
    : {
        teamAStyleId: teamAStyleId === styleId ? teamBStyleId : teamAStyleId,
        teamBStyleId: styleId,
      };
}
