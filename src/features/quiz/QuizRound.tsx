import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import type { ReviewRating } from '../../api/generated';
import {
  EmptyState,
  Header,
  ProgressBar,
  ScrollContent,
} from '../../components';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { PAGE_MARGIN } from '../../theme';
import { pausePlayback } from '../player/playerThunks';
import { CardPrompt } from './CardPrompt';
import { selectDueCount, selectRoundCards } from './quizSelectors';
import { answerCard } from './quizSlice';
import { RemoveCardButton } from './RemoveCardButton';
import { advanceRound, createRound } from './round';
import { RoundSummary } from './RoundSummary';

export function QuizRound({ songIds }: { songIds: string[] | undefined }) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  // A round uses a snapshot, so a synchronisation cannot replace the card on screen.
  const { getState } = useStore<RootState>();
  const startRound = () => createRound(selectRoundCards(getState(), songIds));
  const [round, setRound] = useState(startRound);
  const dueCount = useAppSelector(state => selectDueCount(state, songIds));
  const cardCount = round.completedCount + round.queue.length;

  if (round.queue.length === 0) {
    return (
      <>
        <Header title="Quiz" leading="close" />
        {cardCount > 0 ? (
          <RoundSummary
            round={round}
            dueCount={dueCount}
            onContinue={() => setRound(startRound())}
          />
        ) : (
          <ScrollContent>
            <EmptyState
              message="There are no facts to quiz here."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          </ScrollContent>
        )}
      </>
    );
  }

  const [card] = round.queue;

  function recordAnswer(rating: ReviewRating): void {
    haptics.playFeedback('selection');
    dispatch(pausePlayback());
    dispatch(answerCard(card.id, rating));
    setRound(advanceRound(round, rating));
  }

  return (
    <>
      <Header
        title={joinDetails(
          'Quiz',
          `${round.completedCount + 1} of ${cardCount}`,
        )}
        leading="close"
      >
        <RemoveCardButton
          cardId={card.id}
          onRemoved={() => setRound(advanceRound(round, 'removed'))}
        />
      </Header>
      <View style={styles.progress}>
        <ProgressBar
          label="Quiz progress"
          progress={round.completedCount / cardCount}
        />
      </View>
      <CardPrompt
        key={`${card.id}:${round.missedCardIds.length}`}
        card={card}
        song={card.song}
        onAnswer={recordAnswer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: PAGE_MARGIN },
});
