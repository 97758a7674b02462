import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Catalog, TierLimits } from '../../api/generated';
import {
  FieldGroup,
  FieldMessage,
  FieldRow,
  Input,
  Spinner,
  Text,
  TextButton,
} from '../../components';
import { TIER_LABELS } from '../../formatting/labels';
import { formatNumber } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import {
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
  useSizeClass,
} from '../../theme';
import { findLowestTier, getNotesLengthError } from './draftRules';
import {
  type EditError,
  importNotes,
  pasteNotes,
  setNotes,
} from './draftThunks';

interface NotesActionsProps {
  catalog: Catalog;
  onResult: (error: EditError) => void;
}

function NotesActions({ catalog, onResult }: NotesActionsProps) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [isImporting, setIsImporting] = useState(false);

  async function startImport() {
    onResult(null);
    setIsImporting(true);
    onResult(await dispatch(importNotes(catalog.importLimits)));
    setIsImporting(false);
  }

  return (
    <View style={styles.actions}>
      {isImporting ? (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      ) : (
        <TextButton
          variant="label"
          label="Import"
          aria-label="Import a file"
          disabled={isOffline}
          onPress={startImport}
        />
      )}
      <TextButton
        variant="label"
        label="Paste"
        onPress={async () => onResult(await dispatch(pasteNotes()))}
        style={styles.lastAction}
      />
    </View>
  );
}

interface NotesFieldProps {
  notes: string;
  characterCount: number;
  limits: TierLimits;
  catalog: Catalog;
  serverError: string | null;
  onUseExample: () => void;
  /** Called with the field's offset when the keyboard would cover it. */
  onScrollRequest: (offset: number) => void;
}

export function NotesField({
  notes,
  characterCount,
  limits,
  catalog,
  serverError,
  onUseExample,
  onScrollRequest,
}: NotesFieldProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { hasLargeText, isNarrow, isShort } = useSizeClass();
  const offsetRef = useRef(0);
  const [editError, setEditError] = useState<EditError>(null);

  const isEmpty = characterCount === 0;
  // The example link takes its space from the input, so typing moves nothing.
  const inputHeight =
    (isShort && !hasLargeText ? 5 : 7) * TYPOGRAPHY.body.lineHeight -
    (isEmpty ? TOUCH_TARGET_SIZE : 0);
  const lengthError = isEmpty
    ? null
    : getNotesLengthError(characterCount, limits);
  const largerTier = findLowestTier(
    catalog,
    ({ maxNotesLength }) => maxNotesLength > limits.maxNotesLength,
  );

  return (
    <FieldGroup
      onLayout={event => {
        offsetRef.current = event.nativeEvent.layout.y;
      }}
    >
      <FieldRow label="Notes">
        <Input
          aria-label="Notes"
          placeholder="Type or paste your revision notes"
          value={notes}
          onChangeText={text => setEditError(dispatch(setNotes(text)))}
          multiline
          onFocus={() => isShort && onScrollRequest(offsetRef.current)}
          style={{ height: inputHeight, minHeight: inputHeight }}
        />
        {isEmpty && (
          <TextButton
            label="Use example notes"
            color="textMuted"
            onPress={onUseExample}
            style={styles.link}
          />
        )}
        <View style={isNarrow ? styles.stackedToolbar : styles.toolbar}>
          <Text
            variant="compactLabel"
            color={lengthError ? 'text' : 'textMuted'}
          >
            {formatNumber(characterCount)} /{' '}
            {formatNumber(limits.maxNotesLength)}
          </Text>
          <NotesActions catalog={catalog} onResult={setEditError} />
        </View>
        <FieldMessage error={editError ?? lengthError ?? serverError} />

        {characterCount > limits.maxNotesLength && largerTier && (
          <TextButton
            label={`${TIER_LABELS[largerTier]} takes longer notes`}
            onPress={() => navigation.navigate('Plans')}
            style={styles.link}
          />
        )}
      </FieldRow>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stackedToolbar: { alignItems: 'flex-start', paddingTop: SPACING.sm },
  actions: { flexDirection: 'row', gap: 12 },
  lastAction: { alignItems: 'flex-end' },
  spinner: { width: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  link: { alignSelf: 'flex-start' },
});
