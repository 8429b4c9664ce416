import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { MatchCard } from '@/components/MatchCard';
import { SectionHeader } from '@/components/Section';
import { formatMatchCount, type HistoryItem } from '@/domain/history';
import { DELETED_SQUAD_NAME } from '@/domain/historyCsv';
import { useDatabase } from '@/store/appContext';
import { spacing } from '@/theme';

export function HistoryRow({ item, showsSquad }: { item: HistoryItem; showsSquad: boolean }) {
  const squads = useDatabase((state) => state.squads);
  if (item.kind === 'month') {
    return (
      <View style={styles.month}>
        <SectionHeader
          title={dayjs(item.monthStart).format('MMMM YYYY')}
          detail={formatMatchCount(item.matchCount)}
        />
      </View>
    );
  }
  const squadName = squads.get(item.match.squadId)?.name ?? DELETED_SQUAD_NAME;
  return (
    <View style={styles.match}>
      <MatchCard
        match={item.match}
        squadName={showsSquad ? squadName : undefined}
        hasMonthHeading
      />
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  match: { paddingBottom: spacing.md },
});
