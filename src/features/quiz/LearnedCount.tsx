import { Text } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { type Deck, selectDecks } from './quizSelectors';

export function formatLearnedCount({ learnedCount, cards }: Deck): string {
  return `${learnedCount} of ${cards.length} learned`;
}

export function LearnedCount({ songId }: { songId: string }) {
  const deck = useAppSelector(state =>
    selectDecks(state).find(({ id }) => id === songId),
  );
  return deck ? (
    <Text variant="caption" color="textMuted">
      {formatLearnedCount(deck)}
    </Text>
  ) : null;
}
