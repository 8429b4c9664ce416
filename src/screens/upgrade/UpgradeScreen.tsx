import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ShirtsArt } from '@/components/EmptyState';
import { GradientPanel } from '@/components/GradientPanel';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/appContext';
import { selectTier } from '@/store/selectors';
import { spacing } from '@/theme';

import { PlanComparison } from './PlanComparison';
import { PurchaseActions } from './PurchaseActions';

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>) {
  const isPaid = useDatabase(selectTier) === 'paid';
  const goBack = useGoBack();
  return (
    <Screen
      header={<StackHeader title={isPaid ? 'Your plan' : 'Upgrade'} />}
      footer={
        isPaid ? (
          <Button label="Done" onPress={goBack} />
        ) : (
          <PurchaseActions onSignIn={() => navigation.navigate('SignIn')} />
        )
      }
    >
      <GradientPanel gradient="scoreboard" style={styles.hero}>
        <ShirtsArt icon={isPaid ? 'checkmark' : 'trophy'} size={68} />
        <Text role="heading" variant="title" colour="onFill" align="center">
          {isPaid ? 'You’re on the paid plan' : 'Keep every season'}
        </Text>
        <Text colour="onFillMuted" align="center">
          {isPaid
            ? 'Manage or cancel it in your app store’s subscriptions.'
            : 'For whoever runs the game each week.'}
        </Text>
      </GradientPanel>
      <PlanComparison />
      <Text variant="caption" colour="textMuted" align="center">
        If a subscription ends, nothing is deleted. No adverts on either plan.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { padding: spacing.xl, gap: spacing.xs } });
