import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';

import type { QuizCard } from '../../api/generated';
import { Icon, Text, Touchable } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import {
  selectIsExcerptPlaying,
  selectIsSongAvailable,
} from '../player/playerSelectors';
import { pausePlayback, playExcerpt } from '../player/playerThunks';

export function HearLineButton({
  card: { songId, startMs, endMs },
}: {
  card: QuizCard;
}) {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsExcerptPlaying);
  const isAvailable = useAppSelector(state =>
    selectIsSongAvailable(state, songId),
  );
  const color = isAvailable ? 'text' : 'textMuted';
  return (
    <Touchable
      disabled={!isAvailable}
      onPress={() =>
        dispatch(
          isPlaying ? pausePlayback() : playExcerpt({ songId, startMs, endMs }),
        )
      }
      style={styles.button}
    >
      <Icon icon={isPlaying ? Pause : Play} size={18} color={color} />
      <Text color={color} style={styles.label}>
        {isAvailable ? 'Hear the line' : 'Go online to hear this line'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
});
