import { type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components';
import { type Services, ServicesContext } from './services';
import type { AppStore } from './store/createStore';
import { startApp } from './store/startApp';
import { createThemedStyles, useIsDarkTheme } from './theme';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  const styles = useStyles();
  const isDarkTheme = useIsDarkTheme();
  useEffect(() => store.dispatch(startApp()), [store]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            {children}
            <ToastHost />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
