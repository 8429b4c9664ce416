import { getDeviceTimeZone } from '@/domain/dates';
import { getPitchTime } from '@/domain/pitchTime';
import type { SheetTeam, TeamSheet } from '@/domain/teamSheet';

import { Header } from './Header';
import { Shirt } from './Shirt';

function Team({ team }: { team: SheetTeam }) {
  return (
    <div className="scoreboard-team">
      <Shirt colour={team.colour} />
      <bdi>{team.name}</bdi>
    </div>
  );
}

export function Scoreboard({ sheet }: { sheet: TeamSheet }) {
  const { day, year, time, zoneName } = getPitchTime(sheet);
  const timeZone = getDeviceTimeZone();
  const isVisitorTime = getPitchTime({ kickoff: sheet.kickoff, timeZone }).time === time;
  const zoneSuffix = isVisitorTime ? '' : ` ${zoneName}`;
  const date = year === String(new Date().getFullYear()) ? day : `${day} ${year}`;
  const isPlayed = sheet.status === 'played';

  return (
    <Header>
      <title>{`${sheet.teamA.name} v ${sheet.teamB.name}, ${date} · Evensides`}</title>
      <h1 className="scoreboard-date">{isPlayed ? `${date}, ${time}${zoneSuffix}` : date}</h1>
      {sheet.pitch && (
        <p className="scoreboard-caption" dir="auto">
          {sheet.pitch}
        </p>
      )}
      <div className="scoreboard">
        <Team team={sheet.teamA} />
        <div>
          <p className="scoreboard-number">
            {isPlayed && `${sheet.scoreA} – ${sheet.scoreB}`}
            {!isPlayed && (sheet.status === 'cancelled' ? <s>{time}</s> : time)}
          </p>
          {sheet.status === 'cancelled' ? (
            <p className="scoreboard-badge">Called off</p>
          ) : (
            <p className="scoreboard-caption">
              {isPlayed ? 'Full time' : `Kick-off${isVisitorTime ? '' : `,${zoneSuffix}`}`}
            </p>
          )}
        </div>
        <Team team={sheet.teamB} />
      </div>
    </Header>
  );
}
