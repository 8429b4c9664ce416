import { resolveTeams, type MatchTeams, type TeamStyleIds } from '@/domain/teamStyles';
import { useDatabase } from '@/store/appContext';

/** Returns the name and colour of both teams of a match or fixture. */
export function useTeams(styleIds: TeamStyleIds): MatchTeams {
  return resolveTeams(
    styleIds,
    useDatabase((state) => state.teamStyles),
  );
}
