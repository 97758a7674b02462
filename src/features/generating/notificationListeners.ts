import { isAnyOf } from '@reduxjs/toolkit';

import type { SongSummary } from '../../api/generated';
import { isUnfinished, selectSongs, songsApi } from '../../api/songsApi';
import { navigationRef } from '../../navigation/navigationRef';
import type { SongNotification } from '../../services/notifier/types';
import { enterBackground, enterForeground } from '../../store/lifecycleActions';
import {
  recordPermissionRequest,
  selectAreNotificationsEnabled,
} from '../../store/preferencesSlice';
import { showToast } from '../../store/toastSlice';
import type { AppStartListening, AppThunk, RootState } from '../../store/types';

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

function buildReminder({ id: songId, title }: SongSummary): SongNotification {
  return {
    songId,
    title: 'Check on your song',
    body: `“${title}” should be finished by now.`,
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
    await notifier.cancelScheduledNotifications([song.id]);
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

interface NotificationState {
  /** Unfinished songs that were submitted since the app started. */
  pendingSongIds: Set<string>;
  isInForeground: boolean;
}

/** Omits a pending song that has left the library. */
function selectPendingSongs(
  state: RootState,
  pendingSongIds: Set<string>,
): SongSummary[] {
  return selectSongs(state).filter(song => pendingSongIds.has(song.id));
}

function registerSubmissionListener(
  startListening: AppStartListening,
  { pendingSongIds }: NotificationState,
): void {
  const { createSong, retrySong } = songsApi.endpoints;
  const isAcceptedSubmission = isAnyOf(
    createSong.matchFulfilled,
    retrySong.matchFulfilled,
  );
  startListening({
    matcher: isAcceptedSubmission,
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
}

/** The reminder is for a job that outlasts the app's background time. */
function registerReminderListener(
  startListening: AppStartListening,
  state: NotificationState,
): void {
  startListening({
    matcher: isAnyOf(enterForeground, enterBackground),
    async effect(action, { getState, extra: { notifier } }) {
      state.isInForeground = enterForeground.match(action);
      if (state.isInForeground) {
        await notifier.cancelScheduledNotifications();
      } else if (selectAreNotificationsEnabled(getState())) {
        const reminders = selectPendingSongs(
          getState(),
          state.pendingSongIds,
        ).map(buildReminder);
        await Promise.all(
          reminders.map(reminder =>
            notifier.scheduleNotification(reminder, REMINDER_DELAY_MS),
          ),
        );
      }
    },
  });
}

function registerResultListener(
  startListening: AppStartListening,
  state: NotificationState,
): void {
  const { pendingSongIds } = state;
  startListening({
    predicate: (_action, currentState, previousState) =>
      pendingSongIds.size > 0 &&
      selectSongs(currentState) !== selectSongs(previousState),
    async effect(
      _action,
      { dispatch, getOriginalState, getState, extra: { notifier } },
    ) {
      const hadPendingSongs =
        selectPendingSongs(getOriginalState(), pendingSongIds).length > 0;
      const finishedSongs = selectPendingSongs(
        getState(),
        pendingSongIds,
      ).filter(song => !isUnfinished(song));
      finishedSongs.forEach(song => pendingSongIds.delete(song.id));
      await Promise.all(
        finishedSongs.map(song =>
          dispatch(announceResult(song, state.isInForeground)),
        ),
      );
      const wasWaiting = hadPendingSongs || finishedSongs.length > 0;
      if (
        wasWaiting &&
        selectPendingSongs(getState(), pendingSongIds).length === 0
      ) {
        await notifier.stopBackgroundTask();
      }
    },
  });
}

export function registerNotificationListeners(
  startListening: AppStartListening,
): void {
  const state = { pendingSongIds: new Set<string>(), isInForeground: true };
  registerSubmissionListener(startListening, state);
  registerReminderListener(startListening, state);
  registerResultListener(startListening, state);
}
