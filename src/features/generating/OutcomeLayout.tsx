import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../api/generated';
import {
  Artwork,
  Divider,
  ScrollContent,
  StatusChip,
  Text,
  useAnnouncement,
} from '../../components';
import { SPACING, useSizeClass } from '../../theme';

interface OutcomeLayoutProps {
  song: SongSummary;
  heading: string;
  explanation: string;
  children?: ReactNode;
}

/** Explains why a song has no audio. */
export function OutcomeLayout({
  song,
  heading,
  explanation,
  children,
}: OutcomeLayoutProps) {
  const { isShort } = useSizeClass();
  useAnnouncement(heading);
  return (
    <ScrollContent
      contentContainerStyle={isShort ? styles.compactContent : styles.content}
    >
      <View style={styles.song}>
        <Artwork
          genre={song.genre}
          seed={song.seed}
          size={isShort ? 48 : 72}
          color="textMuted"
        />
        <View style={styles.songTexts}>
          <Text
            variant="heading"
            numberOfLines={isShort ? 1 : 2}
            style={styles.songTitle}
          >
            {song.title}
          </Text>
          <StatusChip status={song.status} />
        </View>
      </View>
      <Divider />
      <View style={styles.message}>
        <Text role="heading" variant={isShort ? 'subtitle' : 'title'}>
          {heading}
        </Text>
        <Text color="textMuted">{explanation}</Text>
      </View>
      <View>{children}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
  compactContent: { gap: 12, paddingTop: SPACING.xs },
  song: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  songTexts: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  songTitle: { alignSelf: 'stretch' },
  message: { gap: SPACING.sm },
});
