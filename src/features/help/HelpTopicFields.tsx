import type { HelpCategory } from '../../api/generated';
import { selectSongs } from '../../api/songsApi';
import {
  Chip,
  ChipGroup,
  FieldGroup,
  FieldRow,
  PickerRow,
} from '../../components';
import { useAppSelector } from '../../store/hooks';

const CATEGORY_OPTIONS: { value: HelpCategory; label: string }[] = [
  { value: 'question', label: 'Question' },
  { value: 'bug', label: 'Bug' },
  { value: 'song_review', label: 'Song review' },
];
const NO_SONG_OPTION = { value: 'none', label: 'Not about a song' };

interface HelpTopicFieldsProps {
  category: HelpCategory;
  songId: string | null;
  onCategoryChange: (category: HelpCategory) => void;
  onSongChange: (songId: string | null) => void;
}

export function HelpTopicFields({
  category,
  songId,
  onCategoryChange,
  onSongChange,
}: HelpTopicFieldsProps) {
  const songs = useAppSelector(selectSongs);
  return (
    <FieldGroup>
      <FieldRow label="About">
        <ChipGroup label="About">
          {CATEGORY_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === category}
              onPress={() => onCategoryChange(value)}
            />
          ))}
        </ChipGroup>
      </FieldRow>
      {songs.length > 0 && (
        <PickerRow
          label="Song"
          options={[
            NO_SONG_OPTION,
            ...songs.map(({ id, title }) => ({ value: id, label: title })),
          ]}
          value={songId ?? NO_SONG_OPTION.value}
          onChange={value =>
            onSongChange(value === NO_SONG_OPTION.value ? null : value)
          }
        />
      )}
    </FieldGroup>
  );
}
