import { StyleSheet } from 'react-native';

import type { Catalog, Level } from '../../api/generated';
import { FieldGroup, PickerRow, TextField } from '../../components';
import { LEVEL_LABELS } from '../../formatting/labels';
import { useAppDispatch } from '../../store/hooks';
import { SPACING, TYPOGRAPHY } from '../../theme';
import { getTitleError } from './draftRules';
import { type Draft, editDraft } from './draftSlice';

const MAX_LARGE_TITLE_LENGTH = 32;

const LEVEL_OPTIONS = Object.entries(LEVEL_LABELS).map(([value, label]) => ({
  value: value as Level,
  label,
}));

interface TopicFieldsProps {
  draft: Draft;
  catalog: Catalog;
  /** An empty field is an error only after Generate has been pressed. */
  hasSubmitted: boolean;
}

export function TopicFields({
  draft,
  catalog,
  hasSubmitted,
}: TopicFieldsProps) {
  const dispatch = useAppDispatch();
  return (
    <FieldGroup>
      <TextField
        label="Title"
        variant={
          draft.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'subtitle'
        }
        placeholder="Your topic"
        error={getTitleError(draft.title, catalog.maxTitleLength, hasSubmitted)}
        value={draft.title}
        onChangeText={text =>
          dispatch(editDraft({ title: text.replace(/[\r\n]+/g, ' ') }))
        }
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        multiline
        style={styles.title}
      />
      <PickerRow
        label="Subject"
        placeholder="Choose"
        error={hasSubmitted && !draft.subject ? 'Choose a subject.' : null}
        options={catalog.subjects.map(subject => ({
          value: subject,
          label: subject,
        }))}
        value={draft.subject}
        onChange={subject => dispatch(editDraft({ subject }))}
      />
      <PickerRow
        label="Level"
        options={LEVEL_OPTIONS}
        value={draft.level}
        onChange={level => dispatch(editDraft({ level }))}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TYPOGRAPHY.subtitle.lineHeight,
    maxHeight: 6 * TYPOGRAPHY.heading.lineHeight,
    marginTop: SPACING.sm,
    marginBottom: SPACING.sm,
  },
});
