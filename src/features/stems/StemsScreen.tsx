import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { getErrorCode } from '../../api/errors';
import { useRequestStemsMutation } from '../../api/generated';
import { selectSong } from '../../api/songsApi';
import {
  EmptyState,
  Header,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScrollContent,
} from '../../components';
import { TIER_LABELS } from '../../formatting/labels';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { StemList } from './StemList';

export function StemsScreen({ route, navigation }: ScreenProps<'Stems'>) {
  const { songId } = route.params;
  const song = useAppSelector(state => selectSong(state, songId));
  const [requestStems, { data: stems, error, isLoading }] =
    useRequestStemsMutation();
  const loadStems = useCallback(() => {
    requestStems({ songId });
  }, [requestStems, songId]);
  // Also runs on return from Plans, where the tier may have changed.
  useFocusEffect(loadStems);

  return (
    <Screen>
      <Header title="Stems" />
      <OfflineBanner />
      {song && stems ? (
        <StemList song={song} stems={stems} />
      ) : (
        <ScrollContent>
          {getErrorCode(error) === 'upgrade_required' ? (
            <EmptyState
              message={`Stems come with ${TIER_LABELS.pro}.`}
              action={{
                label: 'See plans',
                onPress: () => navigation.navigate('Plans'),
              }}
            />
          ) : (
            <QueryFallback
              query={{ error, isFetching: isLoading, refetch: loadStems }}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
