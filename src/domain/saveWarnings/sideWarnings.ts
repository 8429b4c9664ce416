import { teamSizeSchema } from '../fields';
import { getOppositeSide, getRatingGap, sumRatings, type Side } from '../lineup';
import { findBestMove, getEmptySlot, listOccupiedSlots } from '../lineupEdits';
import type { Lineup } from '../records';
import { formatCount } from '../text';
import { createLineupFix, getClosestLineup, listSubstitutes } from './fixes';
import type { SaveWarning, WarningContext, WarningFix } from './types';

export const MAX_FAIR_GAP = 3;

function isValidSize(size: number): boolean {
  return teamSizeSchema.safeParse(size).success;
}

/** Returns the best single change that brings the sides closer to `targetCount` players each. */
function findEqualisingStep(
  context: WarningContext,
  lineup: Lineup,
  longSide: Side,
  targetCount: number,
) {
  const shortSide = getOppositeSide(longSide);
  const hasSurplus = lineup[longSide].length > targetCount;
  const hasVacancy = lineup[shortSide].length < targetCount;
  if (!hasSurplus && !hasVacancy) return undefined;
  const sources = hasSurplus
    ? listOccupiedSlots(lineup, [longSide])
    : listSubstitutes(context, lineup);
  const move = findBestMove(lineup, sources, [
    getEmptySlot(lineup, hasVacancy ? shortSide : 'bench'),
  ]);
  if (!move) return undefined;

  const name = context.getShortName(move.player);
  const teamName = context.teams[shortSide].name;
  if (!hasSurplus) return { ...move, label: `Bring ${name} on for ${teamName}` };
  return { ...move, label: `Move ${name} to ${hasVacancy ? teamName : 'the bench'}` };
}

/** Evens the sides at the count nearest to the match size that the available players allow. */
function findEqualisingFix(context: WarningContext, longSide: Side): WarningFix | null {
  const { match } = context;
  const longCount = match.lineup[longSide].length;
  const shortCount = match.lineup[getOppositeSide(longSide)].length;
  const availableCount = longCount + shortCount + listSubstitutes(context, match.lineup).length;
  const targetCount = Math.max(
    shortCount,
    Math.min(match.size, longCount, Math.floor(availableCount / 2)),
  );

  const steps = [];
  let step = findEqualisingStep(context, match.lineup, longSide, targetCount);
  while (step) {
    steps.push(step);
    step = findEqualisingStep(context, step.lineup, longSide, targetCount);
  }
  const lastStep = steps.at(-1);
  if (!lastStep || targetCount === 0) return null;

  const size = isValidSize(targetCount) ? targetCount : match.size;
  const { label, lineup } =
    steps.length === 1
      ? lastStep
      : { label: 'Even up and re-balance', lineup: getClosestLineup(lastStep.lineup) };
  return { label, match: { ...match, size, lineup } };
}

export function findUnevenSides(context: WarningContext): SaveWarning[] {
  const { match, teams } = context;
  const [countA, countB] = [match.lineup.teamA.length, match.lineup.teamB.length];
  if (countA === countB) return [];
  return [
    {
      kind: 'unevenSides',
      severity: Math.abs(countA - countB),
      title: 'Uneven sides',
      message: `${teams.teamA.name} have ${formatCount(countA, 'player')} and ${teams.teamB.name} have ${countB}.`,
      fix: findEqualisingFix(context, countA > countB ? 'teamA' : 'teamB'),
    },
  ];
}

export function findSizeMismatch({ match }: WarningContext): SaveWarning[] {
  const count = match.lineup.teamA.length;
  if (count !== match.lineup.teamB.length || count === match.size) return [];
  return [
    {
      kind: 'sizeMismatch',
      subject: `${count}/${match.size}`,
      title: `Not ${match.size}-a-side`,
      message: `Each side has ${formatCount(count, 'player')}, but the match is set to ${match.size}-a-side.`,
      fix: isValidSize(count)
        ? { label: `Make it ${count}-a-side`, match: { ...match, size: count } }
        : null,
    },
  ];
}

export function findRatingGap(context: WarningContext): SaveWarning[] {
  const { lineup } = context.match;
  const gap = getRatingGap(lineup);
  if (gap <= MAX_FAIR_GAP) return [];

  const [totalA, totalB] = [sumRatings(lineup.teamA), sumRatings(lineup.teamB)];
  const closestLineup = getClosestLineup(lineup);
  const closestGap = getRatingGap(closestLineup);
  const canNarrow = closestGap < gap;
  const sentences = [
    `${Math.max(totalA, totalB)} against ${Math.min(totalA, totalB)}, a gap of ${gap}.`,
  ];
  if (!canNarrow) sentences.push('No closer split of these players exists.');
  else if (closestGap > MAX_FAIR_GAP)
    sentences.push(`The closest split has a gap of ${closestGap}.`);
  return [
    {
      kind: 'ratingGap',
      severity: gap,
      title: `${context.teams[totalA > totalB ? 'teamA' : 'teamB'].name} are much stronger`,
      message: sentences.join(' '),
      fix: canNarrow ? createLineupFix(context, 'Re-balance', closestLineup) : null,
    },
  ];
}
