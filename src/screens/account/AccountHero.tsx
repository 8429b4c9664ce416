import { StyleSheet, useWindowDimensions } from 'react-native';

import { ShirtsArt } from '@/components/EmptyState';
import { GradientPanel } from '@/components/GradientPanel';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** Below this height the art would push a form's fields off the screen. */
const MIN_WINDOW_HEIGHT_FOR_ART = 700;

interface AccountHeroProps {
  icon?: IconName;
  title: string;
  message: string;
}

export function AccountHero({ icon, title, message }: AccountHeroProps) {
  const hasArt = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ART;
  return (
    <GradientPanel gradient="scoreboard" style={styles.panel}>
      {hasArt && <ShirtsArt icon={icon} size={64} />}
      <Text variant="heading" colour="onFill" align="center">
        {title}
      </Text>
      <Text colour="onFillMuted" align="center">
        {message}
      </Text>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.xs, padding: spacing.xl } });
