import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { GradientPanel } from '@/components/GradientPanel';
import { Column, Row } from '@/components/layout';
import { ProportionBar } from '@/components/ProportionBar';
import { Text } from '@/components/Text';
import { FREE_HISTORY_MONTHS, FREE_PLAYER_LIMIT } from '@/domain/limits';
import { useDatabase } from '@/store/appContext';
import { selectTier } from '@/store/selectors';
import { spacing, useTheme } from '@/theme';

export function PlanCard() {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const isPaid = useDatabase(selectTier) === 'paid';
  const playerCount = useDatabase((state) => state.players.size);
  return (
    <GradientPanel gradient="scoreboard" style={styles.panel}>
      <Row gap="md">
        <Column fill>
          <Text role="heading" variant="heading" colour="onFill">
            {isPaid ? 'Paid plan' : 'Free plan'}
          </Text>
          <Text variant="caption" colour="onFillMuted">
            {isPaid ? 'No limits and full stats' : `${FREE_HISTORY_MONTHS} months of history`}
          </Text>
        </Column>
        <Button
          label={isPaid ? 'Details' : 'Upgrade'}
          variant={isPaid ? 'onFill' : 'accent'}
          size="small"
          onPress={() => navigation.navigate('Upgrade')}
        />
      </Row>
      {!isPaid && (
        <Row gap="md">
          <Column fill>
            <ProportionBar
              segments={[
                { weight: playerCount, colour: colours.accent },
                { weight: FREE_PLAYER_LIMIT - playerCount, colour: colours.onFillTint },
              ]}
            />
          </Column>
          <Text variant="captionStrong" colour="onFill">
            {playerCount} of {FREE_PLAYER_LIMIT} players
          </Text>
        </Row>
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, padding: spacing.lg } });
