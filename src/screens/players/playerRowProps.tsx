import { Avatar } from '@/components/Avatar';
import { GoalkeeperBadge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { isGoalkeeper } from '@/domain/lineup';
import type { LineupPlayer } from '@/domain/records';

/** Returns the props that show `player` in a `ListRow` or a `ChoiceRow`. */
export function getPlayerRowProps(player: Omit<LineupPlayer, 'id'>) {
  const { name, rating } = player;
  return {
    title: name,
    'aria-label': `${name}, ${isGoalkeeper(player) ? 'goalkeeper, ' : ''}rated ${rating}`,
    leading: <Avatar name={name} />,
    titleAccessory: isGoalkeeper(player) && <GoalkeeperBadge />,
    trailing: (
      <Text variant="number" colour="textMuted">
        {rating}
      </Text>
    ),
  };
}
