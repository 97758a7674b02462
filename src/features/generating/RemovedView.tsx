import type { SongSummary } from '../../api/generated';
import { Button, Footer } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OutcomeLayout } from './OutcomeLayout';
import { ReviewRequestRow } from './ReviewRequestRow';

export function RemovedView({ song }: { song: SongSummary }) {
  const navigation = useAppNavigation();
  return (
    <>
      <OutcomeLayout
        song={song}
        heading="Removed after review"
        explanation="A moderator took this song down, so it can’t be played or shared."
      >
        <ReviewRequestRow songId={song.id} />
      </OutcomeLayout>
      <Footer hasRule={false}>
        <Button
          label="Back to library"
          variant="secondary"
          onPress={() => navigation.popTo('Home', { tab: 'library' })}
        />
      </Footer>
    </>
  );
}
