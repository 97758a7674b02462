import { StyleSheet, View } from 'react-native';

import type { SongStems, SongSummary } from '../../api/generated';
import {
  Artwork,
  Button,
  FieldMessage,
  Footer,
  ProgressBar,
  ScrollContent,
  Text,
} from '../../components';
import { formatCount, joinDetails } from '../../formatting/text';
import { useServices } from '../../services';
import { useIsOffline } from '../../store/hooks';
import { getSubjectAccent, SPACING, useSizeClass } from '../../theme';
import { formatFileSize } from '../downloads/formatFileSize';
import { StemRow } from './StemRow';
import {
  sumFileSizes,
  type TransferProgress,
  useStemTransfer,
} from './useStemTransfer';

function StemsHeading({ song }: { song: SongSummary }) {
  const { isShort } = useSizeClass();
  return (
    <View style={isShort ? styles.compactHeading : styles.heading}>
      <View style={styles.song}>
        <Artwork
          genre={song.genre}
          seed={song.seed}
          size={isShort ? 48 : 72}
          accent={getSubjectAccent(song.subject)}
        />
        <Text
          variant={isShort ? 'heading' : 'subtitle'}
          numberOfLines={2}
          style={styles.title}
        >
          {song.title}
        </Text>
      </View>
      <Text variant={isShort ? 'caption' : 'body'} color="textMuted">
        Each part on its own, ready to remix. FLAC and WAV sound the same; FLAC
        is smaller.
      </Text>
    </View>
  );
}

interface ProgressFooterProps {
  progress: TransferProgress;
  onCancel: () => void;
}

function ProgressFooter({ progress, onCancel }: ProgressFooterProps) {
  const { receivedBytes, totalBytes } = progress;
  return (
    <Footer
      note={`${formatFileSize(receivedBytes)} of ${formatFileSize(totalBytes)}`}
    >
      <FieldMessage hint="Downloading. Keep this screen open." />
      <ProgressBar
        label="Downloading stems"
        progress={receivedBytes / totalBytes}
      />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Footer>
  );
}

export function StemList({
  song,
  stems,
}: {
  song: SongSummary;
  stems: SongStems;
}) {
  const isOffline = useIsOffline();
  const { canSaveMultipleFiles } = useServices().fileSaver;
  const transfer = useStemTransfer(song.id);
  const kinds = [...new Set(stems.files.map(({ kind }) => kind))];
  const allFiles = canSaveMultipleFiles ? stems.files : [stems.archive];
  return (
    <>
      <ScrollContent>
        <StemsHeading song={song} />
        {kinds.map(kind => (
          <StemRow
            key={kind}
            kind={kind}
            files={stems.files.filter(file => file.kind === kind)}
            savedFileNames={transfer.savedFileNames}
            disabled={isOffline || transfer.progress !== null}
            onSave={file => transfer.startTransfer([file])}
          />
        ))}
      </ScrollContent>
      {transfer.progress ? (
        <ProgressFooter
          progress={transfer.progress}
          onCancel={transfer.cancelTransfer}
        />
      ) : (
        <Footer
          note={joinDetails(
            formatCount(stems.files.length, 'file'),
            formatFileSize(sumFileSizes(allFiles)),
          )}
        >
          <FieldMessage error={transfer.errorMessage} />
          <Button
            label={canSaveMultipleFiles ? 'Save all' : 'Save all as ZIP'}
            disabled={isOffline}
            onPress={() => transfer.startTransfer(allFiles)}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  compactHeading: { gap: SPACING.sm, paddingBottom: 12 },
  song: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
