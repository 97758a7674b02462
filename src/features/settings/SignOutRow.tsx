import { useState } from 'react';

import { ConfirmDialog, ValueRow } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { selectHasPendingReviews } from '../quiz/quizSelectors';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const hasPendingReviews = useAppSelector(selectHasPendingReviews);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <ValueRow
        label="Account"
        value="Sign out"
        trailing={null}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Sign out?"
        message="Your songs stay in your account. Downloads and unfinished notes are removed from this phone."
        error={
          hasPendingReviews
            ? 'Some quiz answers aren’t saved yet. Go online first, or you’ll lose them.'
            : null
        }
        confirmLabel="Yes, sign out"
        isBusy={isSigningOut}
        onConfirm={() => {
          setIsSigningOut(true);
          dispatch(signOut());
        }}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
