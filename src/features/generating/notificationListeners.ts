import { isAnyOf } from '@reduxjs/toolkit';

import type { SongSummary } from '../../api/generated';
import {
  isUnfinished,
  selectSong,
  selectSongs,
  songsApi,
} from '../../api/songsApi';
import { navigationRef } from '../../navigation/navigationRef';
import type { SongNotification } from '../../services/notifier/types';
import { enterBackground, enterForeground } from '../../store/lifecycleActions';
import {
  recordPermissionRequest,
  selectAreNotificationsEnabled,
} from '../../store/preferencesSlice';
import { showToast } from '../../store/toastSlice';
import type { AppStartListening, AppThunk } from '../../store/types';

const REMINDER_DELAY_MS = 90_000;

function buildResultNotification({
  id: songId,
  title,
  status,
}: SongSummary): SongNotification {
  return status === 'ready'
    ? { songId, title: 'Song ready', body: `“${title}” is ready to play.` }
    : {
        songId,
        title: 'Song not made',
        body: `We couldn’t make “${title}”. Open it to see why.`,
      };
}

function buildReminder(songId: string): SongNotification {
  return {
    songId,
    title: 'Check on your song',
    body: 'It should be finished by now.',
  };
}

function isGeneratingScreenOpen(songId: string): boolean {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  return route?.name === 'Generating' && route.params.songId === songId;
}

function requestPermissionOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    if (!getState().preferences.hasRequestedPermission) {
      dispatch(recordPermissionRequest());
      await notifier.requestPermission();
    }
  };
}

function announceResult(
  song: SongSummary,
  isInForeground: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { haptics, notifier }) => {
    if (isInForeground && isGeneratingScreenOpen(song.id)) {
      haptics.playFeedback(song.status === 'ready' ? 'success' : 'impact');
      return;
    }
    if (!selectAreNotificationsEnabled(getState())) {
      return;
    }
    const notification = buildResultNotification(song);
    if (await notifier.hasPermission()) {
      await notifier.showNotification(notification);
    } else if (isInForeground) {
      dispatch(showToast(notification.body));
    }
  };
}

/** Tells the user the result of each song that was submitted since the app started. */
export function registerNotificationListeners(
  startListening: AppStartListening,
): void {
  const pendingSongIds = new Set<string>();
  let isInForeground = true;

  startListening({
    matcher: isAnyOf(
      songsApi.endpoints.createSong.matchFulfilled,
      songsApi.endpoints.retrySong.matchFulfilled,
    ),
    async effect(
      { payload: song },
      { dispatch, getState, extra: { notifier } },
    ) {
      if (!isUnfinished(song)) {
        return;
      }
      pendingSongIds.add(song.id);
      if (selectAreNotificationsEnabled(getState())) {
        // Android only starts a foreground service while the app is visible.
        await Promise.all([
          notifier.startBackgroundTask(),
          dispatch(requestPermissionOnce()),
        ]);
      }
    },
  });

  // The reminder is for a job that outlasts the app's background time.
  startListening({
    matcher: isAnyOf(enterForeground, enterBackground),
    async effect(action, { getState, extra: { notifier } }) {
      isInForeground = enterForeground.match(action);
      if (isInForeground) {
        await notifier.cancelScheduledNotifications();
      } else if (selectAreNotificationsEnabled(getState())) {
        const reminders = [...pendingSongIds].map(buildReminder);
        await Promise.all(
          reminders.map(reminder =>
            notifier.scheduleNotification(reminder, REMINDER_DELAY_MS),
          ),
        );
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      pendingSongIds.size > 0 &&
      selectSongs(state) !== selectSongs(previousState),
    async effect(
      _action,
      { dispatch, getOriginalState, getState, extra: { notifier } },
    ) {
      const previousState = getOriginalState();
      for (const songId of pendingSongIds) {
        const song = selectSong(getState(), songId);
        const hasEnded = song
          ? !isUnfinished(song)
          : selectSong(previousState, songId) !== undefined;
        if (hasEnded) {
          pendingSongIds.delete(songId);
          await notifier.cancelScheduledNotifications([songId]);
          await (song && dispatch(announceResult(song, isInForeground)));
        }
      }
      if (pendingSongIds.size === 0) {
        await notifier.stopBackgroundTask();
      }
    },
  });
}
