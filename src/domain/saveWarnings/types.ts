import type { LineupPlayer, MatchInput } from '../records';
import type { MatchTeams } from '../teamStyles';

export interface WarningFix {
  label: string;
  /** The match with the fix applied. */
  match: MatchInput;
}

interface WarningDetails {
  title: string;
  message: string;
  fix: WarningFix | null;
  /** Distinguishes warnings of one kind, within a match and between two versions of it. */
  subject?: string;
  /** The size of the problem, where an edit can make it worse. */
  severity?: number;
  /** The players that the board marks. */
  playerIds?: string[];
}

export type SaveWarning = WarningDetails &
  (
    | { kind: 'duplicateMatch'; otherMatchId: string }
    | {
        kind:
          | 'unevenSides'
          | 'benchedGoalkeeper'
          | 'ratingGap'
          | 'duplicatePlayer'
          | 'pastKickoffWithoutScore'
          | 'goalkeepersOnOneSide'
          | 'sizeMismatch'
          | 'futureKickoffWithScore'
          | 'unlikelyScore'
          | 'declinedPlayer';
      }
  );

export type SaveWarningKind = SaveWarning['kind'];

export interface WarningContext {
  match: MatchInput;
  otherMatches: readonly MatchInput[];
  now: number;
  teams: MatchTeams;
  declinedPlayerIds: ReadonlySet<string>;
  getShortName(player: LineupPlayer): string;
}
