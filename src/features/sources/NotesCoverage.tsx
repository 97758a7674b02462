import { StyleSheet, View } from 'react-native';

import type { SongNotes, SongSummary } from '../../api/generated';
import {
  Button,
  Divider,
  FieldMessage,
  Footer,
  ScrollContent,
  Text,
} from '../../components';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getSubjectAccent, SPACING } from '../../theme';
import { HighlightedNotes } from './HighlightedNotes';
import { LyricSource } from './LyricSource';
import { splitNotesIntoSegments } from './segments';

/** The server writes this before a passage that it cannot sing as written. */
const ELISION_MARK = '[…]';

interface NotesCoverageProps {
  song: SongSummary;
  notes: SongNotes;
  lineIndex?: number;
}

export function NotesCoverage({ song, notes, lineIndex }: NotesCoverageProps) {
  const navigation = useAppNavigation();
  const { title, subject, level, genre } = song;
  const { lines, remainingNotes } = notes;
  const notesText = notes.text ?? '';
  const accent = getSubjectAccent(subject);
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        {lineIndex !== undefined && (
          <LyricSource
            songId={song.id}
            lineIndex={lineIndex}
            notesText={notesText}
            spans={
              lines.find(line => line.lineIndex === lineIndex)?.spans ?? []
            }
            accent={accent}
          />
        )}
        <View>
          <Text role="heading" variant="subtitle">
            {song.coveredFactCount} of{' '}
            {formatCount(song.factCount ?? 0, 'fact')} in this song
          </Text>
          <Text variant="caption" color="textMuted">
            The highlighted parts are sung in {title}.
          </Text>
        </View>
        <Divider />
        <HighlightedNotes
          lines={splitNotesIntoSegments(
            notesText,
            lines.flatMap(line => line.spans),
          )}
          accent={accent}
        />
      </ScrollContent>
      {remainingNotes ? (
        <Footer>
          {remainingNotes.includes(ELISION_MARK) && (
            <FieldMessage
              hint={`To hear a part marked ${ELISION_MARK}, reword it and delete the mark.`}
            />
          )}
          <Button
            label="Make a song from the rest"
            onPress={() =>
              navigation.navigate('NewSong', {
                prefill: {
                  title,
                  subject,
                  level,
                  genre,
                  notes: remainingNotes,
                },
              })
            }
          />
        </Footer>
      ) : (
        <Footer note="No facts left out" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
});
