import { type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components';
import { PlaybackRoot } from './features/player/PlaybackRoot';
import { type Services, ServicesContext } from './services';
import type { AppStore } from './store/createStore';
import { startApp } from './store/startApp';
import { createThemedStyles, ThemeProvider, useIsDarkTheme } from './theme';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

function RootView({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isDarkTheme = useIsDarkTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {children}
        <PlaybackRoot />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  useEffect(() => store.dispatch(startApp()), [store]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeProvider>
          <RootView>{children}</RootView>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
