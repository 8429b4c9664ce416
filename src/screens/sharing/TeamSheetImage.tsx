import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Column, layoutStyles, Row } from '@/components/layout';
import { PitchView } from '@/components/PitchView';
import { Shirt } from '@/components/Shirt';
import { Text, type TextProps } from '@/components/Text';
import { formatDate, formatTime } from '@/domain/dates';
import { computePitchLayout } from '@/domain/formation';
import {
  formatSheetPlayer,
  type SheetPlayer,
  type SheetTeam,
  type TeamSheet,
} from '@/domain/teamSheet';
import { useNow } from '@/hooks/useNow';
import { spacing, useTheme } from '@/theme';

/** The picture is the same whatever the sender's text size. */
function ImageText(props: TextProps) {
  return <Text allowFontScaling={false} colour="onFill" align="center" {...props} />;
}

function TeamHeading({ team }: { team: SheetTeam }) {
  return (
    <Column fill gap="xs" style={layoutStyles.centred}>
      <Shirt colour={team.colour} size={48} isOnFill />
      <ImageText variant="number" style={styles.teamName}>
        {team.name}
      </ImageText>
    </Column>
  );
}

function NameList({ players, align }: { players: SheetPlayer[]; align: 'left' | 'right' }) {
  return (
    <Column fill>
      {players.map((player, index) => (
        <ImageText key={index} variant="captionStrong" align={align}>
          {formatSheetPlayer(player)}
        </ImageText>
      ))}
    </Column>
  );
}

const STATUS_LABELS: Record<TeamSheet['status'], string> = {
  draft: 'KICK-OFF',
  saved: 'KICK-OFF',
  played: 'FULL TIME',
  cancelled: 'CALLED OFF',
};

/** The line-up or result picture. It takes a `TeamSheet`, which holds no ratings. */
export function TeamSheetImage({ sheet }: { sheet: TeamSheet }) {
  const { kickoff, pitch, status, scoreA, scoreB, teamA, teamB, bench } = sheet;
  const now = useNow();
  const { gradients } = useTheme();
  // Under an upright pitch, the full names would make the picture too tall for a chat.
  const showsFullNames = computePitchLayout(sheet).orientation === 'landscape';
  return (
    <LinearGradient colors={gradients.scoreboard} style={styles.image}>
      <Column>
        <ImageText variant="strong">{formatDate(kickoff, now)}</ImageText>
        {!!pitch && (
          <ImageText variant="caption" colour="onFillMuted">
            {pitch}
          </ImageText>
        )}
      </Column>
      <Row gap="xs" style={styles.topAligned}>
        <TeamHeading team={teamA} />
        <Column>
          <ImageText variant="numberLarge" style={status === 'cancelled' && styles.struck}>
            {status === 'played' ? `${scoreA} – ${scoreB}` : formatTime(kickoff)}
          </ImageText>
          <ImageText variant="micro" colour="accent" style={styles.status}>
            {STATUS_LABELS[status]}
          </ImageText>
        </Column>
        <TeamHeading team={teamB} />
      </Row>
      <PitchView sheet={sheet} />
      {showsFullNames && (
        <Row gap="md" style={styles.topAligned}>
          <NameList players={teamA.players} align="left" />
          <NameList players={teamB.players} align="right" />
        </Row>
      )}
      {bench.length > 0 && (
        <ImageText variant="caption" colour="onFillMuted">
          {`Bench: ${bench.map(({ name }) => name).join(', ')}`}
        </ImageText>
      )}
      <ImageText variant="caption" colour="onFillMuted">
        Teams picked with{' '}
        <ImageText variant="captionStrong" colour="accent">
          Evensides
        </ImageText>
      </ImageText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  image: { gap: spacing.md, padding: spacing.lg },
  topAligned: { alignItems: 'flex-start' },
  teamName: { alignSelf: 'stretch' },
  status: { letterSpacing: 1 },
  struck: { textDecorationLine: 'line-through' },
});
