import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { GradientPanel } from '@/components/GradientPanel';
import { Column, layoutStyles } from '@/components/layout';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { SectionHeader } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getShortNames } from '@/domain/names';
import { filterPairMatches, type Relation } from '@/domain/pairStats';
import { computePlayerStats, createEmptyStats, formatPercent } from '@/domain/playerStats';
import type { Player } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import type { ScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/appContext';
import { selectScopedMatches } from '@/store/selectors';
import { spacing } from '@/theme';

import { MatchListScreen } from './MatchListScreen';
import { describeLead } from './PairRow';
import { relationSettings } from './PairsView';
import { FormStrip, RecordBar } from './ResultViews';

const RELATIONS = [
  { value: 'partners', label: 'Together' },
  { value: 'rivals', label: 'Against' },
] as const;

interface PlayerColumnProps {
  player: Player;
  shortName?: string;
  onPress(playerId: string): void;
}

function PlayerColumn({ player, shortName, onPress }: PlayerColumnProps) {
  return (
    <Touchable aria-label={player.name} style={styles.player} onPress={() => onPress(player.id)}>
      <Avatar name={player.name} size={60} />
      <Text
        variant="label"
        colour="onFill"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.name}
      >
        {shortName}
      </Text>
    </Touchable>
  );
}

export function HeadToHeadScreen({ navigation, route }: ScreenProps<'HeadToHead'>) {
  const { playerId, otherPlayerId, squadId } = route.params;
  // The parameter can come from a URL, so any other value means partners.
  const relation = route.params.relation === 'rivals' ? 'rivals' : 'partners';
  const player = useDatabase((state) => state.players.get(playerId));
  const otherPlayer = useDatabase((state) => state.players.get(otherPlayerId));
  const scopedMatches = useFocusedDatabase((state) => selectScopedMatches(state, squadId));
  const matches = useMemo(
    () => filterPairMatches(scopedMatches, { playerId, otherPlayerId }, relation),
    [scopedMatches, playerId, otherPlayerId, relation],
  );
  const stats = useMemo(
    () => computePlayerStats(matches).get(playerId) ?? createEmptyStats(),
    [matches, playerId],
  );
  if (!player || !otherPlayer) return <MissingRecordScreen noun="Player" />;

  const [name, otherName] = getShortNames([player, otherPlayer]).values();
  const openPlayer = (id: string) => navigation.push('PlayerDetail', { playerId: id });
  const summary =
    relation === 'partners'
      ? {
          figure: formatPercent(stats.winRate),
          caption: 'won together',
          formTitle: 'Last five together',
        }
      : {
          figure: `${stats.wins}–${stats.losses}`,
          caption: describeLead(stats, name, otherName),
          formTitle: `${name}’s last five`,
        };

  return (
    <MatchListScreen header={<StackHeader title="Head to head" />} matches={matches}>
      <GradientPanel gradient="scoreboard" style={styles.panel}>
        <PlayerColumn player={player} shortName={name} onPress={openPlayer} />
        <Column fill accessible style={[layoutStyles.centred, styles.summary]}>
          <Text variant="numberLarge" colour="onFill" numberOfLines={1} adjustsFontSizeToFit>
            {matches.length > 0 ? summary.figure : '–'}
          </Text>
          <Text variant="captionStrong" colour="accent" align="center" numberOfLines={2}>
            {matches.length > 0 ? summary.caption : formatCount(0, 'game')}
          </Text>
        </Column>
        <PlayerColumn player={otherPlayer} shortName={otherName} onPress={openPlayer} />
      </GradientPanel>
      <SegmentedControl<Relation>
        label="Games"
        options={RELATIONS}
        value={relation}
        onChange={(value) => navigation.setParams({ relation: value })}
      />
      {matches.length > 0 ? (
        <Card>
          <SectionHeader title={summary.formTitle} action={<FormStrip form={stats.form} />} />
          <RecordBar counts={stats} />
        </Card>
      ) : (
        <EmptyState
          isCompact
          icon="people"
          title="No games yet"
          message={`They haven’t played ${relationSettings[relation].sides}.`}
        />
      )}
    </MatchListScreen>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  player: { flex: 1, alignItems: 'center', gap: spacing.sm },
  name: { maxWidth: '100%' },
  summary: { flex: 1.3, paddingTop: spacing.sm },
});
