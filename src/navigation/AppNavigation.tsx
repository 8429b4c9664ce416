import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useState } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetHost } from '@/components/SheetHost';
import { closeSheetsOfOtherRoutes, useSheetStack } from '@/components/sheetStack';
import { AccountEffects } from '@/screens/account/AccountEffects';
import { ReminderEffects } from '@/screens/reminders/ReminderEffects';
import { useTheme } from '@/theme';

import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

/** Converts the route name "MatchDetail" to "Match Detail · Evensides". */
function formatDocumentTitle(_options: unknown, route: { name: string } | undefined): string {
  return route ? `${route.name.replace(/\B(?=[A-Z])/g, ' ')} · Evensides` : 'Evensides';
}

export function AppNavigation() {
  const { colours, isDark } = useTheme();
  const [initialState, setInitialState] = useState<InitialState>();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  // The URL may name the screen that failed, so the navigator restarts from the tabs.
  function resetNavigation() {
    useSheetStack.getState().sheets.forEach((sheet) => sheet.close());
    setIsReady(false);
    setInitialState(HOME_STATE);
  }

  return (
    <ErrorBoundary onReset={resetNavigation}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        initialState={initialState}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colours.background } }}
        documentTitle={{ formatter: formatDocumentTitle }}
        onReady={() => {
          closeSheetsOfOtherRoutes();
          setIsReady(true);
        }}
        onStateChange={closeSheetsOfOtherRoutes}
      >
        <SheetHost>
          <RootNavigator />
        </SheetHost>
        {isReady && (
          <>
            <AccountEffects />
            <ReminderEffects />
          </>
        )}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
