import type { SongSummary } from '../../api/generated';
import { BackToLibraryFooter } from './BackToLibraryFooter';
import { OutcomeLayout } from './OutcomeLayout';
import { ReviewRequestRow } from './ReviewRequestRow';

export function RemovedView({ song }: { song: SongSummary }) {
  return (
    <>
      <OutcomeLayout
        song={song}
        heading="Removed after review"
        explanation="A moderator took this song down, so it can’t be played or shared."
      >
        <ReviewRequestRow songId={song.id} />
      </OutcomeLayout>
      <BackToLibraryFooter />
    </>
  );
}
