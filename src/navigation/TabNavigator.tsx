import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { Layer } from '@/components/Layer';
import { layoutStyles } from '@/components/layout';
import { MatchesScreen } from '@/screens/matches/MatchesScreen';
import { PickScreen } from '@/screens/pick/PickScreen';
import { PlayersScreen } from '@/screens/players/PlayersScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function TabLayer({ children }: PropsWithChildren) {
  return (
    <Layer isCovered={!useIsFocused()} style={layoutStyles.fill}>
      {children}
    </Layer>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabLayer>{children}</TabLayer>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Pick" component={PickScreen} />
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="Players" component={PlayersScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
