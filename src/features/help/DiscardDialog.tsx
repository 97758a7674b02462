import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmDialog } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Asks before any navigation, gesture or back button removes a screen with unsent text. */
export function DiscardDialog({ hasUnsentText }: { hasUnsentText: boolean }) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const preventedAction = useRef<NavigationAction>(null);

  usePreventRemove(hasUnsentText, ({ data }) => {
    preventedAction.current = data.action;
    setIsOpen(true);
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Leave without sending?"
      message="You’ll lose what you’ve written."
      confirmLabel="Leave"
      cancelLabel="Keep writing"
      onConfirm={() => setIsOpen(false)}
      onCancel={() => {
        preventedAction.current = null;
        setIsOpen(false);
      }}
      onClosed={() =>
        preventedAction.current && navigation.dispatch(preventedAction.current)
      }
    />
  );
}
