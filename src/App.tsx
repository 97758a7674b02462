import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { Services } from './services';
import { type AppStore, createAppStore } from './store/createStore';

const storesByServices = new WeakMap<Services, AppStore>();

/** Android mounts App again when it recreates the activity, while the store's listeners keep running. */
function getStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
}

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services} store={getStore(services)}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <NavigationRoot />
      </ErrorBoundary>
    </AppProviders>
  );
}
