import { AppState, Linking } from 'react-native';

import { parseShareToken } from '../navigation/links';
import { openShareLink, openSongNotification } from '../navigation/linksSlice';
import { restoreCache } from './cache/cacheListeners';
import { probeApi } from './connectivityListeners';
import { setOffline } from './connectivitySlice';
import { enterBackground, enterForeground } from './lifecycleActions';
import { restoreSession } from './sessionThunks';
import type { AppThunk } from './types';

function restoreOrResume(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().session.status === 'restoring') {
      await dispatch(restoreCache());
      await dispatch(restoreSession());
    } else {
      dispatch(enterForeground());
    }
  };
}

/**
 * Restores the cache and the session, and forwards system events to the store.
 * Returns a function that stops forwarding.
 */
export function startApp(): AppThunk<() => void> {
  return (dispatch, _getState, { network, notifier }) => {
    const restoration = dispatch(restoreOrResume());

    async function handleUrl(url: string | null | undefined) {
      const token = parseShareToken(url ?? '');
      // Restoring would otherwise replace this link with a stored one.
      await restoration;
      if (token) {
        dispatch(openShareLink(token));
      }
    }

    Linking.getInitialURL().then(handleUrl);
    const urlSubscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          dispatch(enterForeground());
        } else if (appState === 'background') {
          dispatch(enterBackground());
        }
      },
    );
    const removeConnectionListener = network.addConnectionListener(
      isConnected =>
        isConnected ? dispatch(probeApi()) : dispatch(setOffline(true)),
    );
    const removePressListener = notifier.addPressListener(songId =>
      dispatch(openSongNotification(songId)),
    );

    return () => {
      urlSubscription.remove();
      appStateSubscription.remove();
      removeConnectionListener();
      removePressListener();
    };
  };
}
