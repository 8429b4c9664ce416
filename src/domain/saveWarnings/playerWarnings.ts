import {
  getOppositeSide,
  isGoalkeeper,
  LINEUP_GROUPS,
  SIDES,
  type LineupGroup,
  type Side,
} from '../lineup';
import {
  findBestMove,
  findSideWithAllGoalkeepers,
  getEmptySlot,
  listOccupiedSlots,
  movePlayer,
  setSlot,
  type OccupiedSlot,
} from '../lineupEdits';
import { formatList, toNameKey } from '../text';
import { createLineupFix, listSubstitutes } from './fixes';
import type { SaveWarning, WarningContext, WarningFix } from './types';

function formatNames({ getShortName }: WarningContext, slots: readonly OccupiedSlot[]): string {
  return formatList(slots.map(({ player }) => getShortName(player)));
}

function listIds(slots: readonly OccupiedSlot[]): string[] {
  return slots.map(({ player }) => player.id);
}

/** Swaps one of `goalkeepers` with a player of `side`, or moves them there when it is empty. */
function findGoalkeeperFix(
  context: WarningContext,
  goalkeepers: readonly OccupiedSlot[],
  side: Side,
): WarningFix | null {
  const { lineup } = context.match;
  const targets =
    lineup[side].length > 0 ? listOccupiedSlots(lineup, [side]) : [getEmptySlot(lineup, side)];
  const move = findBestMove(lineup, goalkeepers, targets);
  if (!move) return null;
  const name = context.getShortName(move.player);
  const preposition = goalkeepers[0]?.group === 'bench' ? 'in for' : 'with';
  const label = move.swappedPlayer
    ? `Swap ${name} ${preposition} ${context.getShortName(move.swappedPlayer)}`
    : `Move ${name} to ${context.teams[side].name}`;
  return createLineupFix(context, label, move.lineup);
}

export function findBenchedGoalkeepers(context: WarningContext): SaveWarning[] {
  const { lineup } = context.match;
  const goalkeepers = listSubstitutes(context, lineup).filter(({ player }) => isGoalkeeper(player));
  const description =
    goalkeepers.length === 1 ? 'is a goalkeeper and is' : 'are goalkeepers and are';
  return SIDES.filter((side) => !lineup[side].some(isGoalkeeper))
    .slice(0, goalkeepers.length)
    .map((side) => ({
      kind: 'benchedGoalkeeper',
      subject: side,
      playerIds: listIds(goalkeepers),
      title: `${context.teams[side].name} have no goalkeeper`,
      message: `${formatNames(context, goalkeepers)} ${description} on the bench.`,
      fix: findGoalkeeperFix(context, goalkeepers, side),
    }));
}

export function findGoalkeepersOnOneSide(context: WarningContext): SaveWarning[] {
  const { match, teams } = context;
  const side = findSideWithAllGoalkeepers(match.lineup);
  if (!side) return [];
  const otherSide = getOppositeSide(side);
  const goalkeepers = listOccupiedSlots(match.lineup, [side]).filter(({ player }) =>
    isGoalkeeper(player),
  );
  return [
    {
      kind: 'goalkeepersOnOneSide',
      playerIds: listIds(goalkeepers),
      title: `${teams[side].name} have ${goalkeepers.length === 2 ? 'both' : 'all the'} goalkeepers`,
      message: `${formatNames(context, goalkeepers)} are together, and ${teams[otherSide].name} have none.`,
      fix: findGoalkeeperFix(context, goalkeepers, otherSide),
    },
  ];
}

/** Returns each group of two or more slots that share a player id or a name. */
function groupDuplicates(slots: readonly OccupiedSlot[]): Map<string, OccupiedSlot[]> {
  const keysById = new Map<string, string>();
  const groups = new Map<string, OccupiedSlot[]>();
  for (const slot of slots) {
    const key = keysById.get(slot.player.id) ?? toNameKey(slot.player.name);
    keysById.set(slot.player.id, key);
    groups.set(key, [...(groups.get(key) ?? []), slot]);
  }
  return new Map([...groups].filter(([, group]) => group.length > 1));
}

export function findDuplicatePlayers(context: WarningContext): SaveWarning[] {
  const { match, teams } = context;
  const { lineup } = match;
  // The first slot of a group is kept: a side's before the bench's, and the short side's first.
  const sides = [...SIDES].sort((first, second) => lineup[first].length - lineup[second].length);
  const groupOrder: readonly LineupGroup[] = [...sides, 'bench'];

  return [...groupDuplicates(listOccupiedSlots(lineup, groupOrder))].map(([subject, slots]) => {
    const ids = listIds(slots);
    const locations = LINEUP_GROUPS.filter((group) =>
      slots.some((slot) => slot.group === group),
    ).map((group) => (group === 'bench' ? 'on the bench' : `for ${teams[group].name}`));
    const advice = new Set(ids).size > 1 ? ' If they’re different people, save anyway.' : '';
    // From the last slot backwards, so that the remaining indices stay valid.
    const fixedLineup = slots
      .slice(1)
      .reduceRight((result, slot) => setSlot(result, slot, undefined), lineup);
    return {
      kind: 'duplicatePlayer',
      subject,
      severity: slots.length,
      playerIds: ids,
      title: `${slots[0]?.player.name} is listed ${slots.length === 2 ? 'twice' : `${slots.length} times`}`,
      message: `That name is down ${formatList(locations)}.${advice}`,
      fix: createLineupFix(
        context,
        slots.length === 2 ? 'Remove one' : 'Keep only one',
        fixedLineup,
      ),
    };
  });
}

export function findDeclinedPlayers(context: WarningContext): SaveWarning[] {
  const { match, teams, declinedPlayerIds, getShortName } = context;
  const { lineup } = match;
  return SIDES.flatMap((side) =>
    listOccupiedSlots(lineup, [side])
      .filter(({ player }) => declinedPlayerIds.has(player.id))
      .map((slot): SaveWarning => {
        const name = getShortName(slot.player);
        const move =
          findBestMove(lineup, [slot], listSubstitutes(context, lineup)) ??
          movePlayer(lineup, slot, getEmptySlot(lineup, 'bench'));
        const label = move.swappedPlayer
          ? `Swap ${getShortName(move.swappedPlayer)} in for ${name}`
          : `Move ${name} to the bench`;
        return {
          kind: 'declinedPlayer',
          subject: slot.player.id,
          playerIds: [slot.player.id],
          title: `${name} can’t make it`,
          message: `${slot.player.name} replied Out but is picked for ${teams[side].name}.`,
          fix: createLineupFix(context, label, move.lineup),
        };
      }),
  );
}
