import type { TeamSheet } from '@/domain/teamSheet';

import { StatusSummary } from './StatusSummary';

function formatResult({ teamA, teamB, scoreA, scoreB }: TeamSheet) {
  if (scoreA === scoreB) return 'It finished level';
  const winner = Number(scoreA) > Number(scoreB) ? teamA : teamB;
  return (
    <>
      <bdi>{winner.name}</bdi> won
    </>
  );
}

/** Replaces the reply form once the match is played or called off. */
export function OutcomeCard({ sheet }: { sheet: TeamSheet }) {
  return (
    <section className="card">
      {sheet.status === 'cancelled' ? (
        <StatusSummary
          icon="out"
          title="This match is off"
          message="The organiser called it off, so replies are closed."
        />
      ) : (
        <StatusSummary
          icon="flag"
          title={formatResult(sheet)}
          message="This match has been played, so replies are closed."
        />
      )}
    </section>
  );
}
