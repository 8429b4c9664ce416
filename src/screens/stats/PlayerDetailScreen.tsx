import { useMemo } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { SectionHeader } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { filterPlayerMatches } from '@/domain/pairStats';
import { formatPercent } from '@/domain/playerStats';
import { POSITION_LABELS } from '@/domain/positions';
import type { Player } from '@/domain/records';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import type { ScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/appContext';
import { selectMatches, selectPlayerStats } from '@/store/selectors';
import { useSquads } from '@/store/squads';
import { createThemedStyles, radii, spacing } from '@/theme';

import { MatchListScreen } from './MatchListScreen';
import { FigurePanel, formatStreak, FormStrip, RecordBar } from './ResultViews';
import { TopPairs } from './TopPairs';

const MAX_LARGE_NAME_LENGTH = 14;
const MIN_LARGE_NAME_WIDTH = 360;

function PlayerIdentity({ player }: { player: Player }) {
  const styles = useStyles();
  const squads = useSquads().filter(({ id }) => player.squadIds.includes(id));
  const isWide = useScaledWidth() >= MIN_LARGE_NAME_WIDTH;
  const isNameLarge = isWide && player.name.length <= MAX_LARGE_NAME_LENGTH;
  const details = [POSITION_LABELS[player.position], ...squads.map(({ name }) => name)];
  return (
    <Row gap="md">
      <Avatar name={player.name} size={isWide ? 62 : 48} />
      <Column fill>
        <Text role="heading" variant={isNameLarge ? 'title' : 'heading'} align="left">
          {player.name}
        </Text>
        <Text variant={isWide ? 'body' : 'caption'} colour="textMuted">
          {details.join(' · ')}
        </Text>
      </Column>
      <View accessible role="img" aria-label={`Rating ${player.rating}`} style={styles.rating}>
        <Text variant="heading" colour="primaryText">
          {player.rating}
        </Text>
      </View>
    </Row>
  );
}

export function PlayerDetailScreen({ navigation, route }: ScreenProps<'PlayerDetail'>) {
  const { playerId } = route.params;
  const player = useDatabase((state) => state.players.get(playerId));
  const allMatches = useFocusedDatabase(selectMatches);
  const matches = useMemo(() => filterPlayerMatches(allMatches, playerId), [allMatches, playerId]);
  const stats = useFocusedDatabase((state) => selectPlayerStats(state).get(playerId));
  if (!player) return <MissingRecordScreen noun="Player" />;

  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit player"
      onPress={() => navigation.navigate('PlayerEditor', { playerId })}
    />
  );
  return (
    <MatchListScreen header={<StackHeader title="Player" actions={editButton} />} matches={matches}>
      <PlayerIdentity player={player} />
      <FigurePanel
        figures={[
          { label: 'Games', value: stats?.gameCount ?? 0 },
          { label: 'Win rate', value: stats ? formatPercent(stats.winRate) : '–' },
          { label: 'Streak', value: formatStreak(stats?.streak ?? null) },
        ]}
      />
      {stats ? (
        <>
          <Card>
            <SectionHeader title="Last five" action={<FormStrip form={stats.form} />} />
            <RecordBar counts={stats} />
          </Card>
          <TopPairs
            title="Best partners"
            playerId={playerId}
            matches={matches}
            relation="partners"
          />
          <TopPairs title="Rivals" playerId={playerId} matches={matches} relation="rivals" />
        </>
      ) : (
        <EmptyState
          isCompact
          icon="football"
          title="No games yet"
          message="Form, partners and rivals appear once their first match has a score."
        />
      )}
    </MatchListScreen>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  rating: {
    minWidth: 52,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colours.primaryTint,
  },
}));
