import { useState } from 'react';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { Services } from './services';
import { createAppStore } from './store/createStore';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <NavigationRoot />
      </ErrorBoundary>
    </AppProviders>
  );
}
