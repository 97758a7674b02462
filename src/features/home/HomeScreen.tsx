import { useState } from 'react';

import { OfflineBanner, Screen } from '../../components';
import { formatCount } from '../../formatting/text';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectDownloadedCount } from '../downloads/downloadsSlice';
import { LibraryTab } from '../library/LibraryTab';
import { SearchResults } from '../library/SearchResults';
import { PlaylistsTab } from '../playlists/PlaylistsTab';
import { QuizTab } from '../quiz/QuizTab';
import { HomeTabBar } from './HomeTabBar';
import { SearchBar } from './SearchBar';

const TAB_COMPONENTS = {
  library: LibraryTab,
  playlists: PlaylistsTab,
  quiz: QuizTab,
};

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>) {
  const [searchText, setSearchText] = useState<string | null>(null);
  const downloadedCount = useAppSelector(selectDownloadedCount);
  const offlineBanner = (
    <OfflineBanner
      detail={
        downloadedCount > 0
          ? `${formatCount(downloadedCount, 'song')} downloaded`
          : undefined
      }
    />
  );

  if (searchText !== null) {
    return (
      <Screen>
        <SearchBar
          text={searchText}
          onChangeText={setSearchText}
          onCancel={() => setSearchText(null)}
        />
        {offlineBanner}
        <SearchResults searchText={searchText} />
      </Screen>
    );
  }

  const activeTab = route.params?.tab ?? 'library';
  const ActiveTab = TAB_COMPONENTS[activeTab];
  return (
    <Screen>
      <HomeTabBar
        activeTab={activeTab}
        onSelectTab={tab => navigation.setParams({ tab })}
        onSearch={() => setSearchText('')}
      />
      {offlineBanner}
      <ActiveTab />
    </Screen>
  );
}
