import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';
import { DEFAULT_STYLE_IDS, resolveTeams, type MatchTeams } from '@/domain/teamStyles';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Shirt } from './Shirt';
import { Text } from './Text';

const DEFAULT_TEAMS = resolveTeams(DEFAULT_STYLE_IDS, new Map());

interface ShirtsArtProps {
  icon?: IconName;
  size?: number;
  teams?: MatchTeams;
}

/** Two shirts either side of a lime disc that holds `icon`, by default an equals sign. */
export function ShirtsArt({
  icon = 'reorder-two',
  size = 92,
  teams = DEFAULT_TEAMS,
}: ShirtsArtProps) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.art}>
      <View style={styles.leftShirt}>
        <Shirt colour={teams.teamA.colour} size={size} />
      </View>
      <View style={[styles.disc, { width: size / 2, height: size / 2 }]}>
        <Icon name={icon} size={size * 0.27} colour="onAccent" />
      </View>
      <View style={styles.rightShirt}>
        <Shirt colour={teams.teamB.colour} size={size} />
      </View>
    </Row>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  message: string;
  /** Smaller art and title, for use inside a panel or below other content. */
  isCompact?: boolean;
}

/** Art, a title, one sentence, and the actions in `children`. */
export function EmptyState({ icon, title, message, isCompact, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, !isCompact && styles.regular]}>
      <ShirtsArt icon={icon} size={isCompact ? 64 : 92} />
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text variant={isCompact ? 'body' : 'bodyLarge'} colour="textMuted" align="center">
        {message}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  regular: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxxl },
  art: { alignSelf: 'center', marginBottom: spacing.sm },
  leftShirt: { transform: [{ rotate: '-9deg' }] },
  rightShirt: { transform: [{ rotate: '9deg' }] },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
}));
