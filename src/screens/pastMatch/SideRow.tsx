import { View } from 'react-native';

import { GoalkeeperBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/layout';
import { Shirt } from '@/components/Shirt';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isGoalkeeper, type Side } from '@/domain/lineup';
import type { LineupPlayer } from '@/domain/records';
import type { MatchTeams, TeamAppearance } from '@/domain/teamStyles';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';
import { ensureGraphicContrast, mixColours } from '@/theme/contrast';

interface SideToggleProps {
  playerName: string;
  team: TeamAppearance;
  isChecked: boolean;
  onPress(): void;
}

function SideToggle({ playerName, team, isChecked, onPress }: SideToggleProps) {
  const styles = useStyles();
  const { surface } = useTheme().colours;
  const borderColor = ensureGraphicContrast(team.colour, surface);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${playerName} on ${team.name}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.toggle,
        isChecked && { borderColor, backgroundColor: mixColours(surface, borderColor, 0.14) },
      ]}
    >
      <View style={!isChecked && styles.unchecked}>
        <Shirt colour={team.colour} size={26} />
      </View>
      {isChecked && <Icon name="checkmark" size={14} />}
    </Touchable>
  );
}

interface SideRowProps {
  player: LineupPlayer;
  side: Side | undefined;
  teams: MatchTeams;
  onToggle(side: Side): void;
}

/** A name between both shirts. The name moves towards the side that the player is on. */
export function SideRow({ player, side, teams, onToggle }: SideRowProps) {
  const styles = useStyles();
  const renderToggle = (toggleSide: Side) => (
    <SideToggle
      playerName={player.name}
      team={teams[toggleSide]}
      isChecked={side === toggleSide}
      onPress={() => onToggle(toggleSide)}
    />
  );
  return (
    <Row style={styles.row}>
      {renderToggle('teamA')}
      <Row fill gap="xs" style={styles[side ?? 'unassigned']}>
        <Text
          variant={side ? 'label' : 'body'}
          colour={side ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={layoutStyles.shrink}
        >
          {player.name}
        </Text>
        {isGoalkeeper(player) && <GoalkeeperBadge />}
      </Row>
      {renderToggle('teamB')}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { paddingVertical: 6, marginHorizontal: -spacing.xs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.chip,
    borderWidth: 1.5,
    borderColor: colours.border,
  },
  unchecked: { opacity: 0.35 },
  unassigned: { justifyContent: 'center' },
  teamA: { justifyContent: 'flex-start' },
  teamB: { justifyContent: 'flex-end' },
}));
