import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';

import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  SPACING,
  useColors,
} from '../theme';
import { Button } from './Button';
import { runAfterModalDismissal } from './runAfterModalDismissal';
import { Text } from './Text';

export interface DialogProps {
  isOpen: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called once the dialog has left the screen and another can be presented. */
  onClosed?: () => void;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  onClosed,
  isBusy,
  isConfirmDisabled,
  children,
}: DialogProps) {
  const styles = useStyles();
  const colors = useColors();
  function cancelUnlessBusy() {
    if (!isBusy) {
      onCancel();
    }
  }
  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      onBackdropPress={cancelUnlessBusy}
      onBackButtonPress={cancelUnlessBusy}
      onModalHide={() => onClosed && runAfterModalDismissal(onClosed)}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View onAccessibilityEscape={cancelUnlessBusy} style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {children}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                isBusy={isBusy}
                disabled={isConfirmDisabled}
                onPress={() => onConfirm()}
              />
              <Button
                label={cancelLabel}
                variant="secondary"
                disabled={isBusy}
                onPress={() => onCancel()}
              />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  keyboardArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 342,
    flexShrink: 1,
    marginVertical: SPACING.xxl,
    backgroundColor: colors.background,
  },
  content: { padding: SPACING.lg, gap: 12 },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
