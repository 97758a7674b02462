import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuizCard, SongSummary } from '../../api/generated';
import { Artwork, Text, useAnnouncement } from '../../components';
import { getSubjectAccent, SPACING, useSizeClass } from '../../theme';
import { containsKeyTerm, groupWords, splitPunctuation } from './cardText';

interface CardFaceProps {
  card: QuizCard;
  song: SongSummary;
  isRevealed: boolean;
}

// Every blank has one width, so it gives no hint of the term's length.
const BLANK = '\u00a0'.repeat(10);
const MAX_LARGE_TEXT_WORD_COUNT = 16;

export function CardFace({ card, song, isRevealed }: CardFaceProps) {
  const { isShort } = useSizeClass();
  const accent = getSubjectAccent(song.subject);
  const groups = groupWords(card.words);
  const variant =
    isShort || card.words.length > MAX_LARGE_TEXT_WORD_COUNT
      ? 'lyric'
      : 'title';
  const label = [song.title, song.subject].find(
    text => isRevealed || !containsKeyTerm(text, card.words),
  );
  const spokenText = groups
    .map(({ text, isKeyTerm }) => (isKeyTerm && !isRevealed ? 'blank' : text))
    .join(' ');
  useAnnouncement(spokenText);

  function renderKeyTerm(text: string) {
    const { prefix, term, suffix } = splitPunctuation(text);
    return (
      <>
        {prefix}
        {isRevealed ? (
          <Text
            testID="key-term"
            variant={variant}
            color="onAccent"
            style={{ backgroundColor: accent }}
          >
            {term}
          </Text>
        ) : (
          <Text variant={variant} style={styles.blank}>
            {BLANK}
          </Text>
        )}
        {suffix}
      </>
    );
  }

  return (
    <View testID="quiz-card" style={styles.card}>
      <View style={styles.song}>
        <Artwork
          genre={song.genre}
          seed={song.seed}
          size={40}
          accent={accent}
        />
        <Text
          variant="label"
          color="textMuted"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      <Text role="heading" aria-label={spokenText} variant={variant}>
        {groups.map(({ text, isKeyTerm }, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {isKeyTerm ? renderKeyTerm(text) : text}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  song: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  blank: { textDecorationLine: 'underline' },
});
