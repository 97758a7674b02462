import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, LoadingState, Text } from '../../components';
import { formatCount } from '../../formatting/text';
import { SPACING } from '../../theme';
import { MiniPlayer } from '../player/MiniPlayer';
import { SongList } from './SongList';
import { useSongSearch } from './useSongSearch';

export function SearchResults({ searchText }: { searchText: string }) {
  const query = useDeferredValue(searchText.trim());
  const { matches, isSearching, isLocalOnly } = useSongSearch(query);

  function renderEmptyState() {
    if (!query) {
      return (
        <EmptyState message="Find a song by its title or a word in its lyrics." />
      );
    }
    if (isSearching) {
      return <LoadingState isList />;
    }
    return (
      <EmptyState
        message={`Nothing matches “${query}”.`}
        detail={
          isLocalOnly
            ? 'Right now we can only search titles and downloaded lyrics.'
            : 'Try another word or spelling.'
        }
      />
    );
  }

  const matchCount = (
    <Text
      aria-live="polite"
      variant="label"
      color="textMuted"
      style={styles.matchCount}
    >
      {formatCount(matches.length, 'song')}
    </Text>
  );
  return (
    <>
      <SongList
        songs={matches}
        header={matches.length > 0 ? matchCount : undefined}
        emptyState={renderEmptyState()}
      />
      <MiniPlayer />
    </>
  );
}

const styles = StyleSheet.create({ matchCount: { marginTop: SPACING.md } });
