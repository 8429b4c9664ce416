import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/domain/text';
import { useApp } from '@/store/appContext';
import { selectSquadPlayers } from '@/store/selectors';
import { getSquads, setActiveSquad, useActiveSquad } from '@/store/squads';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { layoutStyles } from './layout';
import { openOptionMenu } from './menus';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The `subtitle` of a `TabHeader`: shows and changes the active squad. */
export function SquadSelector() {
  const { database } = useApp();
  const navigation = useNavigation();
  const activeSquad = useActiveSquad();

  function openSquadMenu() {
    openOptionMenu({
      title: 'Squad',
      options: getSquads(database).map(({ id, name }) => ({
        value: id,
        label: name,
        description: formatCount(selectSquadPlayers(database.getState(), id).length, 'player'),
      })),
      value: activeSquad.id,
      onChange: (squadId) => setActiveSquad(database, squadId),
      footer: (
        <Button
          label="Manage squads"
          variant="secondary"
          onPress={() => navigation.navigate('Squads')}
        />
      ),
    });
  }

  return (
    <Touchable
      aria-label={`Squad: ${activeSquad.name}`}
      hitSlop={spacing.md}
      onPress={openSquadMenu}
      style={styles.selector}
    >
      <Text
        variant="label"
        colour="onFillMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={layoutStyles.shrink}
      >
        {activeSquad.name}
      </Text>
      <Icon name="chevron-down" size={16} colour="onFillMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
  },
});
