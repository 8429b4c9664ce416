import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollArea } from '@/components/ScrollArea';
import { ToastHost } from '@/components/ToastHost';
import { NowProvider } from '@/hooks/useNow';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/services';
import { AppContext } from '@/store/appContext';
import { createSession } from '@/store/session';
import { createThemedStyles, MAX_CONTENT_WIDTH, ThemeProvider } from '@/theme';
import { fontSources } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

function StorageFailure({ onRetry }: { onRetry(): void }) {
  return (
    <ScrollArea>
      <EmptyState
        icon="alert"
        title="Couldn’t open your data"
        message="This device’s storage isn’t responding. Nothing has been deleted."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollArea>
  );
}

function AppContent({ services }: { services: Services }) {
  const [session] = useState(() => createSession(services));
  useEffect(() => session.start(), [session]);
  const database = useStore(session.store, (state) => state.database);
  const loadFailed = useStore(session.store, (state) => state.loadFailed);
  const app = useMemo(
    () => database && { services, session, database },
    [services, session, database],
  );

  // Text falls back to the system font when the fonts fail to load.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = (areFontsLoaded || fontError !== null) && (app !== null || loadFailed);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!app) return <StorageFailure onRetry={session.retryLoad} />;
  return (
    <AppContext value={app}>
      <NowProvider services={services}>
        <AppNavigation />
      </NowProvider>
    </AppContext>
  );
}

function AppFrame({ services }: { services: Services }) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <View role="main" style={styles.column}>
          <AppContent services={services} />
          <ToastHost />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <ThemeProvider>
      <AppFrame services={services} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  root: { flex: 1, backgroundColor: colours.background },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colours.border}`,
  },
}));
