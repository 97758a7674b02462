import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../api/generated';
import { Artwork, BRAND_FIGURE } from '../../components';
import { getSubjectAccent } from '../../theme';

const WIDTH_RATIO = 1.5;

interface PlaylistCoverProps {
  songs: SongSummary[];
  height: number;
}

/** The artwork of the first two songs, overlapping; an outline stands for a missing song. */
export function PlaylistCover({ songs, height }: PlaylistCoverProps) {
  const readySongs = songs.filter(song => song.status === 'ready');
  return (
    <View style={{ width: height * WIDTH_RATIO, height }}>
      {[readySongs.at(1), readySongs.at(0)].map((song, index) => (
        <View key={index} style={index === 0 && styles.backFigure}>
          {song ? (
            <Artwork
              genre={song.genre}
              seed={song.seed}
              size={height}
              accent={getSubjectAccent(song.subject)}
            />
          ) : (
            <Artwork {...BRAND_FIGURE} size={height} color="textDisabled" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backFigure: { position: 'absolute', right: 0 },
});
