import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { ConfirmDialog, Toggle, ValueRow } from '../../components';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectAreNotificationsEnabled,
  setNotificationsEnabled,
} from '../../store/preferencesSlice';

function useNotificationPermission() {
  const { notifier } = useServices();
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);

  // The user can change the permission in the phone's settings while the app is open.
  useEffect(() => {
    const readPermission = () =>
      notifier.hasPermission().then(setHasPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifier]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await notifier.requestPermission();
    setHasPermission(isGranted);
    return isGranted;
  }

  return { hasPermission, requestPermission };
}

export function NotificationsRow() {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectAreNotificationsEnabled);
  const { hasPermission, requestPermission } = useNotificationPermission();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function changePreference(isOn: boolean) {
    dispatch(setNotificationsEnabled(isOn));
    if (isOn && !(await requestPermission())) {
      setIsDialogOpen(true);
    }
  }

  return (
    <>
      <ValueRow
        label="Alerts"
        value="When a song is ready"
        trailing={
          hasPermission !== null && (
            <Toggle
              label="Alert me when a song is ready"
              isOn={isEnabled && hasPermission}
              onChange={changePreference}
            />
          )
        }
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Alerts are off"
        message="Allow notifications for Earmark in your phone’s settings. Your library shows when a song is ready either way."
        confirmLabel="Open phone settings"
        cancelLabel="Not now"
        onConfirm={() => {
          setIsDialogOpen(false);
          Linking.openSettings();
        }}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
