import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useDeleteAccountMutation } from '../../api/generated';
import {
  Dialog,
  FieldMessage,
  Text,
  TextButton,
  ValueRow,
} from '../../components';
import { useAppDispatch, useIsOffline, useShowToast } from '../../store/hooks';
import { signOutLocally } from '../../store/sessionThunks';
import { useSubscriptionManagement } from '../plans/useSubscriptionManagement';

export function DeleteAccountRow({ isSubscribed }: { isSubscribed: boolean }) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const showToast = useShowToast();
  const openSubscriptionManagement = useSubscriptionManagement();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [deleteAccount, { isLoading, error, reset }] =
    useDeleteAccountMutation();

  async function confirmDeletion() {
    const result = await deleteAccount();
    if (!result.error) {
      dispatch(signOutLocally());
      showToast('Your account has been deleted.');
    }
  }

  return (
    <>
      <ValueRow
        value="Delete account"
        detail={isOffline ? 'Connect to delete it' : undefined}
        color="textMuted"
        trailing={null}
        disabled={isOffline}
        onPress={() => {
          reset();
          setIsDialogOpen(true);
        }}
      />
      <Dialog
        isOpen={isDialogOpen}
        title="Delete account?"
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isBusy={isLoading}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      >
        <Text color="textMuted">
          Your songs, notes, playlists and quiz progress go too. You can’t undo
          this. Friends keep copies they saved.
        </Text>
        <Text>
          This doesn’t cancel a subscription. Do that in your phone’s
          subscriptions.
        </Text>
        {isSubscribed && (
          <TextButton
            label="Cancel my subscription"
            onPress={openSubscriptionManagement}
            style={styles.link}
          />
        )}
        <FieldMessage error={error && getErrorMessage(error)} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -12 },
});
