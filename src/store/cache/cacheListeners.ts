import { baseApi } from '../../api/baseApi';
import type { Services } from '../../services';
import { clearAccountData } from '../lifecycleActions';
import { reportError } from '../reportError';
import { endSession, startSession } from '../sessionSlice';
import type { AppStartListening, AppThunk, RootState } from '../types';
import { finishCacheRestoration } from './actions';
import { CACHE_DEFINITIONS } from './registry';
import { readEntries, removeAccountEntries, writeEntries } from './storage';
import type { CacheDefinition, Entries } from './types';

/** Never fails: the app starts without whatever cannot be read. */
export function restoreCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const storedKeys = services.keyValueStorage.getAllKeys();
    await Promise.all(
      CACHE_DEFINITIONS.map(async definition => {
        try {
          const entries = await readEntries(
            services.keyValueStorage,
            definition,
            await storedKeys,
          );
          if (Object.keys(entries).length > 0) {
            dispatch(definition.createRestoreAction(entries));
          }
        } catch (error) {
          reportError(services, error);
        }
      }),
    );
    dispatch(finishCacheRestoration());
  };
}

/** Writes are serialised, and each stores the latest state, so a burst costs one write. */
function createCacheWriter(services: Services, getState: () => RootState) {
  const storedEntries = new Map<CacheDefinition, Entries<unknown> | undefined>(
    CACHE_DEFINITIONS.map(definition => [
      definition,
      definition.selectEntries(getState()),
    ]),
  );
  let lastTask = Promise.resolve();

  function enqueueTask(task: () => Promise<void>) {
    lastTask = lastTask.then(task).catch(error => reportError(services, error));
  }

  async function writeDefinition(definition: CacheDefinition) {
    const entries = definition.selectEntries(getState());
    if (entries) {
      await writeEntries(
        services.keyValueStorage,
        definition,
        storedEntries.get(definition) ?? {},
        entries,
      );
      storedEntries.set(definition, entries);
    }
  }

  async function clearAccount() {
    await removeAccountEntries(services.keyValueStorage);
    CACHE_DEFINITIONS.filter(({ scope }) => scope !== 'device').forEach(
      definition => storedEntries.delete(definition),
    );
  }

  return {
    scheduleWrite: (definition: CacheDefinition) =>
      enqueueTask(() => writeDefinition(definition)),
    scheduleAccountRemoval: () => enqueueTask(clearAccount),
  };
}

function registerCacheWriter(
  startListening: AppStartListening,
  writer: ReturnType<typeof createCacheWriter>,
): void {
  startListening({
    actionCreator: clearAccountData,
    effect(_action, { dispatch }) {
      writer.scheduleAccountRemoval();
      dispatch(baseApi.util.resetApiState());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state !== previousState,
    effect(_action, { getState, getOriginalState }) {
      const previousState = getOriginalState();
      CACHE_DEFINITIONS.filter(
        definition =>
          definition.selectEntries(previousState) !==
          definition.selectEntries(getState()),
      ).forEach(writer.scheduleWrite);
    },
  });
}

export function registerCacheListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: finishCacheRestoration,
    effect(_action, { extra, getState, unsubscribe }) {
      unsubscribe();
      registerCacheWriter(startListening, createCacheWriter(extra, getState));
    },
  });

  startListening({
    actionCreator: startSession,
    async effect(_action, { dispatch, take }) {
      const subscriptions = CACHE_DEFINITIONS.map(definition =>
        definition.subscribe?.(dispatch),
      );
      await take(endSession.match);
      subscriptions.forEach(subscription => subscription?.unsubscribe());
    },
  });
}
