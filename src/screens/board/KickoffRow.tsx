import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatKickoff } from '@/domain/dates';
import type { MatchInput } from '@/domain/records';
import { useNow } from '@/hooks/useNow';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export const KICKOFF_ROW_HEIGHT = MIN_TOUCH_SIZE;

interface KickoffRowProps {
  match: MatchInput;
  hasWarning: boolean;
  onPress(): void;
}

export function KickoffRow({ match, hasWarning, onPress }: KickoffRowProps) {
  const kickoffLabel = formatKickoff(match.kickoff, useNow());
  const pitchLabel = match.pitch || 'Add a pitch';
  return (
    <Touchable
      aria-label={`When and where: ${kickoffLabel}, ${pitchLabel}`}
      feedback="fade"
      style={styles.row}
      onPress={onPress}
    >
      <Icon
        name={hasWarning ? 'alert-circle' : 'calendar-outline'}
        size={18}
        colour={hasWarning ? 'warning' : 'primaryText'}
      />
      <Text
        variant="caption"
        colour="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={layoutStyles.fill}
      >
        <Text
          variant="captionStrong"
          colour={hasWarning ? 'warning' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {kickoffLabel}
        </Text>
        {` · ${pitchLabel}`}
      </Text>
      <Text variant="captionStrong" colour="primaryText" maxFontSizeMultiplier={1.5}>
        Edit
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: KICKOFF_ROW_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
});
