import { baseApi } from '../api/baseApi';
import { generatedApi } from '../api/generated';
import { selectIsOffline } from './connectivitySlice';
import { enterForeground, restoreConnection } from './lifecycleActions';
import type { AppStartListening, AppThunk } from './types';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 10_000;

/** While offline, sends a request whose response, if any, ends the offline state. */
export function probeApi(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      await dispatch(
        generatedApi.endpoints.getHealth.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    }
  };
}

export function registerConnectivityListeners(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(state) !== selectIsOffline(previousState),
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) {
      cancelActiveListeners();
      if (!selectIsOffline(getState())) {
        dispatch(baseApi.internalActions.onOnline());
        dispatch(restoreConnection());
        return;
      }
      let delayMs = FIRST_PROBE_DELAY_MS;
      while (selectIsOffline(getState())) {
        await delay(delayMs);
        await dispatch(probeApi());
        delayMs = Math.min(delayMs * 2, MAX_PROBE_DELAY_MS);
      }
    },
  });

  startListening({
    actionCreator: enterForeground,
    effect(_action, { dispatch }) {
      dispatch(baseApi.internalActions.onFocus());
    },
  });
}
