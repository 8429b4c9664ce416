import { StyleSheet, View, type ViewProps } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/layout';
import { Shirt } from '@/components/Shirt';
import { Text } from '@/components/Text';
import type { TeamAppearance } from '@/domain/teamStyles';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { radii, spacing, useTheme } from '@/theme';
import { ensureGraphicContrast, mixColours } from '@/theme/contrast';

import { MAX_CELL_FONT_SCALE } from './boardLayout';

/** In a narrower window, "11 of 11" would truncate the team name. */
const MIN_WIDE_HEADING_WIDTH = 380;

/** A card tinted with the shirt `colour`; without one, the plain card of the bench. */
export function TeamPanel({ colour, style, ...props }: ViewProps & { colour?: string }) {
  const { colours } = useTheme();
  // A white or black shirt would otherwise leave no tint on one of the themes.
  const tint = colour && ensureGraphicContrast(colour, colours.background);
  const panelColours = tint
    ? {
        backgroundColor: mixColours(colours.background, tint, 0.1),
        borderColor: mixColours(colours.background, tint, 0.28),
      }
    : { backgroundColor: colours.surface, borderColor: colours.border };
  return <View style={[styles.panel, panelColours, style]} {...props} />;
}

interface TeamHeadingProps {
  team: TeamAppearance;
  playerCount: number;
  size: number;
  isEditable?: boolean;
}

export function TeamHeading({ team, playerCount, size, isEditable }: TeamHeadingProps) {
  const isNarrow = useScaledWidth() < MIN_WIDE_HEADING_WIDTH;
  const countLabel = isNarrow ? `${playerCount}/${size}` : `${playerCount} of ${size}`;
  return (
    <Row fill gap="xs" style={styles.heading}>
      <Shirt colour={team.colour} size={26} />
      <Row fill style={styles.name}>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={layoutStyles.shrink}
        >
          {team.name}
        </Text>
        {isEditable && <Icon name="chevron-down" size={13} colour="textMuted" />}
      </Row>
      {playerCount === size ? (
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {countLabel}
        </Text>
      ) : (
        <Badge label={countLabel} tone="caution" isCompact />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, borderWidth: 1 },
  heading: { paddingHorizontal: spacing.sm },
  name: { gap: 1 },
});
