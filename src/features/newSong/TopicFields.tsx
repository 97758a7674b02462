import type { Catalog, Level } from '../../api/generated';
import { FieldGroup, PickerRow, TextField } from '../../components';
import { LEVEL_LABELS } from '../../formatting/labels';
import { useAppDispatch } from '../../store/hooks';
import { getTitleError } from './draftRules';
import { type Draft, editDraft } from './draftSlice';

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
        variant="subtitle"
        placeholder="Your topic"
        error={getTitleError(draft.title, catalog.maxTitleLength, hasSubmitted)}
        value={draft.title}
        onChangeText={title => dispatch(editDraft({ title }))}
        returnKeyType="done"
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
