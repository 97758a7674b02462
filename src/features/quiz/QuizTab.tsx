import {
  Badge,
  Button,
  EmptyState,
  Footer,
  QueryFallback,
  ScreenTitle,
  SongRow,
} from '../../components';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { MiniPlayer } from '../player/MiniPlayer';
import { RowList } from '../playlists/RowList';
import { formatLearnedCount } from './LearnedCount';
import { ALL_CARDS, quizApi } from './quizApi';
import { type Deck, selectDecks, selectDueCount } from './quizSelectors';

function DeckRow({ deck }: { deck: Deck }) {
  const navigation = useAppNavigation();
  const dueLabel =
    deck.dueCards.length > 0 ? `${deck.dueCards.length} due` : undefined;
  return (
    <SongRow
      song={deck.song}
      detail={formatLearnedCount(deck)}
      trailing={dueLabel && <Badge label={dueLabel} />}
      trailingLabel={dueLabel}
      onPress={() => navigation.navigate('Quiz', { songId: deck.id })}
    />
  );
}

export function QuizTab() {
  const navigation = useAppNavigation();
  const query = quizApi.useListQuizCardsQuery(ALL_CARDS);
  const decks = useAppSelector(selectDecks);
  const dueCount = useAppSelector(selectDueCount);
  return (
    <>
      <RowList
        data={decks}
        renderItem={({ item }) => <DeckRow deck={item} />}
        ListHeaderComponent={<ScreenTitle title="Your facts" />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              message="No facts yet – every song you make becomes a quiz."
              action={{
                label: 'Make a song',
                onPress: () => navigation.navigate('NewSong'),
              }}
            />
          ) : (
            <QueryFallback query={query} isList />
          )
        }
      />
      <MiniPlayer />
      <Footer
        note={`${dueCount > 0 ? formatCount(dueCount, 'fact') : 'Nothing'} due today`}
      >
        <Button
          label={
            dueCount === 0 && decks.length > 0
              ? 'Practise anyway'
              : 'Start quiz'
          }
          disabled={decks.length === 0}
          onPress={() => navigation.navigate('Quiz')}
        />
      </Footer>
    </>
  );
}
