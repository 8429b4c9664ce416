import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { FREE_PLAYER_LIMIT } from '@/domain/limits';
import { formatCount } from '@/domain/text';
import { useDatabase } from '@/store/appContext';
import { selectReadOnlyPlayerIds } from '@/store/players';
import { spacing } from '@/theme';

/** Explains the read-only players after a subscription lapsed. Renders nothing without any. */
export function PlayerLimitNotice() {
  const navigation = useNavigation();
  const readOnlyCount = useDatabase((state) => selectReadOnlyPlayerIds(state).size);
  if (readOnlyCount === 0) return null;
  return (
    <View style={styles.container}>
      <Notice
        icon="lock-closed"
        tone="warning"
        title={`${formatCount(readOnlyCount, 'player is', 'players are')} read-only`}
        message={`The free plan edits your first ${FREE_PLAYER_LIMIT}. The others can still be picked or deleted.`}
        action={{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
