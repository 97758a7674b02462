import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuizCard, ReviewRating, SongSummary } from '../../api/generated';
import { Button, Footer, ScrollContent, Text } from '../../components';
import { formatCount } from '../../formatting/text';
import { useAppSelector } from '../../store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { CardFace } from './CardFace';
import { HearLineButton } from './HearLineButton';
import { getNextIntervalDays } from './scheduling';

interface CardPromptProps {
  card: QuizCard;
  song: SongSummary;
  onAnswer: (rating: ReviewRating) => void;
}

function AnswerFooter({ card, onAnswer }: Omit<CardPromptProps, 'song'>) {
  const progress = useAppSelector(
    state => state.quiz.progressByCardId[card.id],
  );
  const intervalDays = getNextIntervalDays(progress, Date.now());
  const answers = [
    {
      rating: 'again',
      label: 'Not yet',
      variant: 'secondary',
      note: 'Again today',
    },
    {
      rating: 'good',
      label: 'Got it',
      variant: 'primary',
      note: `In ${formatCount(intervalDays, 'day')}`,
    },
  ] as const;
  return (
    <Footer>
      <View style={styles.answers}>
        {answers.map(({ rating, label, variant, note }) => (
          <View key={rating} style={styles.answer}>
            <Button
              label={label}
              variant={variant}
              onPress={() => onAnswer(rating)}
            />
            <Text variant="label" color="textMuted" align="center">
              {note}
            </Text>
          </View>
        ))}
      </View>
    </Footer>
  );
}

export function CardPrompt({ card, song, onAnswer }: CardPromptProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <CardFace card={card} song={song} isRevealed={isRevealed} />
        <View style={styles.playback}>
          {isRevealed && <HearLineButton card={card} />}
        </View>
      </ScrollContent>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.question}
      >
        {isRevealed ? 'Did you remember it?' : 'What goes in the gap?'}
      </Text>
      {isRevealed ? (
        <AnswerFooter card={card} onAnswer={onAnswer} />
      ) : (
        <Footer note="Say it or sing it first">
          <Button label="Reveal" onPress={() => setIsRevealed(true)} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  // Reserved before the reveal, so that the fact does not move.
  playback: { minHeight: TOUCH_TARGET_SIZE },
  question: { paddingBottom: 12 },
  answers: { flexDirection: 'row', gap: 12 },
  answer: { flex: 1, gap: SPACING.sm },
});
