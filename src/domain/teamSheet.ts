import * as z from 'zod';

import { applyCurrentNames, isGoalkeeper, mapLineupGroups, sortForDisplay } from './lineup';
import { matchSchema, type MatchInput } from './records';
import { resolveTeams, type TeamAppearance } from './teamStyles';

const sheetPlayersSchema = z.array(z.object({ name: z.string(), isGoalkeeper: z.boolean() }));
const sheetTeamSchema = z.object({
  name: z.string(),
  colour: z.string(),
  players: sheetPlayersSchema,
});

/** Everything about a match that may leave the organiser's account: no ratings and no ids. */
export const teamSheetSchema = matchSchema
  .pick({
    kickoff: true,
    timeZone: true,
    pitch: true,
    size: true,
    status: true,
    scoreA: true,
    scoreB: true,
  })
  .extend({ teamA: sheetTeamSchema, teamB: sheetTeamSchema, bench: sheetPlayersSchema });

export type TeamSheet = z.infer<typeof teamSheetSchema>;
export type SheetTeam = TeamSheet['teamA'];
export type SheetPlayer = SheetTeam['players'][number];

/** Returns "Dev Patel (GK)" or "Sam Okafor". */
export function formatSheetPlayer({ name, isGoalkeeper }: SheetPlayer): string {
  return isGoalkeeper ? `${name} (GK)` : name;
}

/** Builds the source of every shared output: chat text, image, attachment and public page. */
export function buildTeamSheet(
  match: MatchInput,
  players: ReadonlyMap<string, { name: string }>,
  customStyles: ReadonlyMap<string, TeamAppearance>,
): TeamSheet {
  const { kickoff, timeZone, pitch, size, status, scoreA, scoreB } = match;
  const { teamA, teamB } = resolveTeams(match, customStyles);
  const groups = mapLineupGroups(applyCurrentNames(match.lineup, players), (group) =>
    sortForDisplay(group).map((player) => ({
      name: player.name,
      isGoalkeeper: isGoalkeeper(player),
    })),
  );
  return {
    kickoff,
    timeZone,
    pitch,
    size,
    status,
    scoreA,
    scoreB,
    teamA: { name: teamA.name, colour: teamA.colour, players: groups.teamA },
    teamB: { name: teamB.name, colour: teamB.colour, players: groups.teamB },
    bench: groups.bench,
  };
}
