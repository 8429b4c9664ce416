import type { SheetPlayer, SheetTeam, TeamSheet } from '@/domain/teamSheet';

import { Shirt } from './Shirt';

function PlayerList({ players, label }: { players: SheetPlayer[]; label: string }) {
  return (
    <ul className="players" aria-label={label}>
      {players.map(({ name, isGoalkeeper }, index) => (
        <li key={index}>
          <bdi>{name}</bdi>
          {isGoalkeeper && (
            <abbr className="goalkeeper-badge" title="Goalkeeper">
              GK
            </abbr>
          )}
        </li>
      ))}
    </ul>
  );
}

function TeamColumn({ team }: { team: SheetTeam }) {
  return (
    <div>
      <h3 className="lineup-title">
        <Shirt colour={team.colour} />
        <bdi>{team.name}</bdi>
      </h3>
      <PlayerList players={team.players} label={team.name} />
    </div>
  );
}

/** Lists the full names, which the pitch shortens. */
export function LineupCard({ sheet }: { sheet: TeamSheet }) {
  return (
    <section className="card lineup">
      <h2 className="visually-hidden">Line-ups</h2>
      <TeamColumn team={sheet.teamA} />
      <TeamColumn team={sheet.teamB} />
      {sheet.bench.length > 0 && (
        <div className="lineup-bench">
          <h3 className="lineup-title">Bench</h3>
          <PlayerList players={sheet.bench} label="Bench" />
        </div>
      )}
    </section>
  );
}
