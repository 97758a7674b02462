import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { registerDownloadsListeners } from '../features/downloads/downloadsListeners';
import { registerGeneratingListeners } from '../features/generating/generatingListeners';
import { registerPlansListeners } from '../features/plans/plansListeners';
import { registerPlayerListeners } from '../features/player/playerListeners';
import { registerQuizListeners } from '../features/quiz/quizListeners';
import type { Services } from '../services';
import { registerCacheListeners } from './cache/cacheListeners';
import { registerConnectivityListeners } from './connectivityListeners';
import { reportError } from './reportError';
import { reduceRootState } from './rootReducer';
import { registerSessionListeners } from './sessionListeners';
import type { AppDispatch, RootState } from './types';

export function createAppStore(services: Services) {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    Services
  >({
    extra: services,
    onError: error => reportError(services, error),
  });
  registerCacheListeners(startListening);
  registerConnectivityListeners(startListening);
  registerSessionListeners(startListening);
  registerGeneratingListeners(startListening);
  registerPlayerListeners(startListening);
  registerDownloadsListeners(startListening);
  registerQuizListeners(startListening);
  registerPlansListeners(startListening);

  return configureStore({
    reducer: reduceRootState,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, which stalls a large library.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
