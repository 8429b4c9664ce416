import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { BackButton } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { formatKickoff } from '@/domain/dates';
import type { Match } from '@/domain/records';
import { useNow } from '@/hooks/useNow';
import { useStatusBarStyle } from '@/hooks/useStatusBarStyle';
import { spacing, useTheme } from '@/theme';

/** Fits both lines of text at `MAX_FONT_SCALE`. */
const CONTENT_HEIGHT = 60;
const MAX_FONT_SCALE = 1.3;

export function useMatchBarHeight(): number {
  return useSafeAreaInsets().top + CONTENT_HEIGHT;
}

interface MatchBarProps {
  match: Match;
  /** True once content has scrolled beneath the bar. */
  isOpaque: boolean;
  onOpenMenu(): void;
}

/** Overlays the scoreboard, which scrolls away to leave room on a small screen. */
export function MatchBar({ match, isOpaque, onOpenMenu }: MatchBarProps) {
  const [backgroundColor] = useTheme().gradients.scoreboard;
  const height = useMatchBarHeight();
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  useStatusBarStyle('gradient');
  return (
    <Row
      gap="xs"
      style={[
        styles.bar,
        { height, paddingTop: height - CONTENT_HEIGHT },
        isOpaque && { backgroundColor },
      ]}
    >
      <BackButton colour="onFill" />
      <Column fill>
        <Text role="heading" variant="label" colour="onFill" {...textProps}>
          {formatKickoff(match.kickoff, useNow())}
        </Text>
        {!!match.pitch && (
          <Text variant="caption" colour="onFillMuted" {...textProps}>
            {match.pitch}
          </Text>
        )}
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        label="Match options"
        colour="onFill"
        onPress={onOpenMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.xs,
  },
});
