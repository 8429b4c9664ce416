import type { ComponentProps } from 'react';

import { getWinningSide, hasScore } from '@/domain/matchState';
import type { TeamSheet } from '@/domain/teamSheet';

import { StatusSummary } from './StatusSummary';

function formatResult(sheet: TeamSheet) {
  const winningSide = hasScore(sheet) && getWinningSide(sheet);
  if (!winningSide) return 'It finished level';
  return (
    <>
      <bdi>{sheet[winningSide].name}</bdi> won
    </>
  );
}

function describeOutcome(sheet: TeamSheet): ComponentProps<typeof StatusSummary> {
  if (sheet.status === 'cancelled') {
    const message = 'The organiser called it off, so replies are closed.';
    return { icon: 'out', title: 'This match is off', message };
  }
  if (sheet.status === 'played') {
    const message = 'This match has been played, so replies are closed.';
    return { icon: 'flag', title: formatResult(sheet), message };
  }
  const message = 'To reply for the next one, ask the organiser for its link.';
  return { icon: 'flag', title: 'This match is over', message };
}

/** Replaces the reply form once the match has ended or is called off. */
export function OutcomeCard({ sheet }: { sheet: TeamSheet }) {
  return (
    <section className="card">
      <StatusSummary {...describeOutcome(sheet)} />
    </section>
  );
}
