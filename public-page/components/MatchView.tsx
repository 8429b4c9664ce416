import { shouldAskForReplies, type PublicMatch } from '@/domain/publicApi';

import type { MatchStore } from '../matchStore';
import { DraftCard } from './DraftCard';
import { LineupCard } from './LineupCard';
import { OutcomeCard } from './OutcomeCard';
import { Pitch } from './Pitch';
import { ReplyCard } from './ReplyCard';
import { Scoreboard } from './Scoreboard';

interface MatchViewProps {
  match: PublicMatch;
  loadedAt: number;
  matchStore: MatchStore;
}

export function MatchView({ match, loadedAt, matchStore }: MatchViewProps) {
  const { sheet } = match;
  const hasLineup = sheet.teamA.players.length + sheet.teamB.players.length > 0;
  const isOpen = shouldAskForReplies(sheet, loadedAt);

  if (sheet.status === 'cancelled' || (!isOpen && !hasLineup)) {
    return (
      <>
        <Scoreboard sheet={sheet} />
        <main className="content content-narrow">
          <OutcomeCard sheet={sheet} />
          {hasLineup && <LineupCard sheet={sheet} />}
        </main>
      </>
    );
  }

  return (
    <>
      <Scoreboard sheet={sheet} />
      <main className="content">
        <div className="content-lead">
          {sheet.status === 'draft' ? (
            <DraftCard size={sheet.size} inCount={match.replyCounts.in} />
          ) : (
            <Pitch sheet={sheet} />
          )}
        </div>
        <div className="content-reply">
          {isOpen ? (
            <ReplyCard match={match} matchStore={matchStore} />
          ) : (
            <OutcomeCard sheet={sheet} />
          )}
        </div>
        {hasLineup && <LineupCard sheet={sheet} />}
      </main>
    </>
  );
}
