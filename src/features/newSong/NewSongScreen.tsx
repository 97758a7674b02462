import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useGetAccountQuery, useGetCatalogQuery } from '../../api/generated';
import {
  ConfirmDialog,
  FieldMessage,
  Header,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScrollContent,
  TextButton,
} from '../../components';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { hasContent } from './draftRules';
import { resetDraft, selectDraft } from './draftSlice';
import { EXAMPLE_DRAFT } from './exampleDraft';
import { SongForm } from './SongForm';
import { useDraftPrefill } from './useDraftPrefill';

function ClearDraftButton() {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(state => hasContent(selectDraft(state)));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isVisible && (
        <TextButton
          variant="label"
          label="Clear"
          color="textMuted"
          onPress={() => setIsConfirming(true)}
          style={styles.headerAction}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Clear this draft?"
        message="Its title and notes will be deleted."
        confirmLabel="Clear draft"
        onConfirm={() => {
          dispatch(resetDraft());
          setIsConfirming(false);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function PurgedNotesNotice() {
  const hasNotes = useAppSelector(state => selectDraft(state).notes !== '');
  return hasNotes ? null : (
    <View style={styles.notice}>
      <FieldMessage error={getErrorMessage({ code: 'notes_purged' })} />
    </View>
  );
}

export function NewSongScreen({ navigation, route }: ScreenProps<'NewSong'>) {
  const accountQuery = useGetAccountQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const catalogQuery = useGetCatalogQuery();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isConfirming, keepDraft, replaceDraft } = useDraftPrefill(
    route.params,
  );

  return (
    <Screen>
      <Header title="New song" leading="close">
        {isKeyboardVisible ? (
          <TextButton
            variant="label"
            label="Done"
            onPress={Keyboard.dismiss}
            style={styles.headerAction}
          />
        ) : (
          <ClearDraftButton />
        )}
      </Header>
      <OfflineBanner />
      {route.params?.areNotesPurged && <PurgedNotesNotice />}
      {accountQuery.data && catalogQuery.data ? (
        <SongForm
          account={accountQuery.data}
          catalog={catalogQuery.data}
          hasFooter={!isKeyboardVisible}
          onUseExample={() =>
            navigation.replaceParams({ prefill: EXAMPLE_DRAFT })
          }
        />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={accountQuery.data ? catalogQuery : accountQuery}
          />
        </ScrollContent>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Replace your draft?"
        message="You’ve already started a song. Its title and notes will be deleted."
        confirmLabel="Replace"
        cancelLabel="Keep my draft"
        onConfirm={replaceDraft}
        onCancel={keepDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the text with the page margin without moving the centred title.
  headerAction: { right: SPACING.sm },
  notice: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
});
