import { formatDate, formatKickoff, formatTime, toCalendarDate, toTimestamp } from '../dates';
import { getWinningSide, hasScore } from '../matchState';
import type { SaveWarning, WarningContext, WarningFix } from './types';

const MAX_LIKELY_MARGIN = 20;

function createTodayFix({ match, now }: WarningContext): WarningFix {
  const kickoff = toTimestamp(toCalendarDate(now), formatTime(match.kickoff));
  return { label: 'Change to today', match: { ...match, kickoff } };
}

export function findPastKickoffWithoutScore(context: WarningContext): SaveWarning[] {
  const { match, now } = context;
  const isPast = toCalendarDate(match.kickoff) < toCalendarDate(now);
  if (!isPast || hasScore(match) || match.status === 'cancelled') return [];
  return [
    {
      kind: 'pastKickoffWithoutScore',
      title: 'The date has passed',
      message: `Kick-off was on ${formatDate(match.kickoff, now)} and there’s no score.`,
      fix: createTodayFix(context),
    },
  ];
}

export function findFutureKickoffWithScore(context: WarningContext): SaveWarning[] {
  const { match, now } = context;
  if (!hasScore(match) || toCalendarDate(match.kickoff) <= toCalendarDate(now)) return [];
  return [
    {
      kind: 'futureKickoffWithScore',
      title: 'A score before kick-off',
      message: `The score is ${match.scoreA}–${match.scoreB}, but the match isn’t until ${formatDate(match.kickoff, now)}.`,
      fix: createTodayFix(context),
    },
  ];
}

export function findUnlikelyScore({ match, teams }: WarningContext): SaveWarning[] {
  if (!hasScore(match)) return [];
  const { scoreA, scoreB } = match;
  const margin = Math.abs(scoreA - scoreB);
  const winningSide = getWinningSide(match);
  if (!winningSide || margin <= MAX_LIKELY_MARGIN) return [];
  return [
    {
      kind: 'unlikelyScore',
      subject: `${scoreA}-${scoreB}`,
      title: `Was it really ${scoreA}–${scoreB}?`,
      message: `That has ${teams[winningSide].name} winning by ${margin} goals, which is often a typing slip.`,
      fix: null,
    },
  ];
}

export function findDuplicateMatch({ match, otherMatches, now }: WarningContext): SaveWarning[] {
  const otherMatch = otherMatches.find(
    ({ id, squadId, kickoff, status }) =>
      kickoff === match.kickoff &&
      squadId === match.squadId &&
      id !== match.id &&
      status !== 'cancelled',
  );
  if (!otherMatch || match.status === 'cancelled') return [];
  const location = otherMatch.pitch ? ` at ${otherMatch.pitch}` : '';
  return [
    {
      kind: 'duplicateMatch',
      subject: otherMatch.id,
      otherMatchId: otherMatch.id,
      title: 'Already saved?',
      message: `This squad has another match on ${formatKickoff(match.kickoff, now)}${location}.`,
      fix: null,
    },
  ];
}
