import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, [selected: IconName, unselected: IconName]> = {
  Pick: ['shirt', 'shirt-outline'],
  Matches: ['calendar', 'calendar-outline'],
  Players: ['people', 'people-outline'],
  Stats: ['stats-chart', 'stats-chart-outline'],
  Settings: ['settings', 'settings-outline'],
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const [selectedIcon, unselectedIcon] = tabIcons[name as keyof TabParamList];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(name);
            }}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon
                name={isSelected ? selectedIcon : unselectedIcon}
                colour={isSelected ? 'onFill' : 'textMuted'}
              />
            </View>
            <Text
              variant="micro"
              colour={isSelected ? 'primaryText' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7, borderRadius: radii.card },
  // Android drops the radius of a view whose background is added later.
  icon: {
    width: 44,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colours.surface,
  },
  selectedIcon: { backgroundColor: colours.primary },
}));
