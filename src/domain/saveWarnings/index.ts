import { listLineupPlayers } from '../lineup';
import { hasScore } from '../matchState';
import { getShortNames } from '../names';
import type { MatchInput } from '../records';
import { resolveTeams, type MatchTeams } from '../teamStyles';
import {
  findDuplicateMatch,
  findFutureKickoffWithScore,
  findPastKickoffWithoutScore,
  findUnlikelyScore,
} from './matchWarnings';
import {
  findBenchedGoalkeepers,
  findDeclinedPlayers,
  findDuplicatePlayers,
  findGoalkeepersOnOneSide,
} from './playerWarnings';
import { findRatingGap, findSizeMismatch, findUnevenSides } from './sideWarnings';
import type { SaveWarning, SaveWarningKind, WarningContext } from './types';

export { MAX_FAIR_GAP } from './sideWarnings';
export type { SaveWarning, SaveWarningKind, WarningFix } from './types';

export interface SaveWarningOptions {
  match: MatchInput;
  /** May include `match` and the matches of other squads. */
  otherMatches: readonly MatchInput[];
  now: number;
  /** Defaults to the preset teams that `match` names. */
  teams?: MatchTeams;
  declinedPlayerIds?: ReadonlySet<string>;
}

// In display order: who plays, then how many, then how strong, since each fix affects the next.
const LINEUP_RULES = [
  findDuplicatePlayers,
  findDeclinedPlayers,
  findUnevenSides,
  findSizeMismatch,
  findGoalkeepersOnOneSide,
  findBenchedGoalkeepers,
  findRatingGap,
];
const MATCH_RULES = [
  findUnlikelyScore,
  findFutureKickoffWithScore,
  findPastKickoffWithoutScore,
  findDuplicateMatch,
];

/** Advice on picking teams, which comes too late once the match has been played. */
const PRE_MATCH_KINDS: readonly SaveWarningKind[] = [
  'declinedPlayer',
  'goalkeepersOnOneSide',
  'benchedGoalkeeper',
  'ratingGap',
];

/** Returns everything that looks wrong with `match`. */
export function findSaveWarnings({
  match,
  otherMatches,
  now,
  teams = resolveTeams(match, new Map()),
  declinedPlayerIds = new Set(),
}: SaveWarningOptions): SaveWarning[] {
  const shortNames = getShortNames(listLineupPlayers(match.lineup));
  const context: WarningContext = {
    match,
    otherMatches,
    now,
    teams,
    declinedPlayerIds,
    getShortName: ({ id, name }) => shortNames.get(id) ?? name,
  };
  const rules = match.status === 'draft' ? MATCH_RULES : [...LINEUP_RULES, ...MATCH_RULES];
  return rules.flatMap((findWarnings) => findWarnings(context));
}

/** Identifies the same problem in two versions of a match. */
export function getWarningKey({ kind, subject = '' }: SaveWarning): string {
  return `${kind}:${subject}`;
}

/**
 * Returns the warnings to raise when `match` replaces `previousMatch`: those that the edit introduced
 * or made worse. A played match records what happened, so no fix rearranges its teams.
 */
export function findNewSaveWarnings(
  options: SaveWarningOptions,
  previousMatch: MatchInput | undefined,
): SaveWarning[] {
  // A draft's warnings were never confirmed for its teams, and its date may have passed since.
  const completesDraft = previousMatch?.status === 'draft' && options.match.status !== 'draft';
  const previousWarnings =
    previousMatch && !completesDraft ? findSaveWarnings({ ...options, match: previousMatch }) : [];
  const newWarnings = findSaveWarnings(options).filter(
    (warning) =>
      !previousWarnings.some(
        (previous) =>
          getWarningKey(previous) === getWarningKey(warning) &&
          (previous.severity ?? 0) >= (warning.severity ?? 0),
      ),
  );
  if (!hasScore(options.match)) return newWarnings;
  return newWarnings
    .filter(({ kind }) => !PRE_MATCH_KINDS.includes(kind))
    .map((warning) => (warning.kind === 'unevenSides' ? { ...warning, fix: null } : warning));
}
