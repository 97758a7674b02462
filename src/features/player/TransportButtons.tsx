import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';

import { Icon, IconButton, Spinner, Touchable } from '../../components';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme';
import {
  selectHasNextSong,
  selectIsTrackHidden,
  selectIsWaitingForAudio,
  selectSettings,
  selectShouldPlay,
} from './playerSelectors';
import { updateSettings } from './playerSlice';
import { playNextSong, playPreviousSong, togglePlayback } from './playerThunks';
import { REPEAT_MODES, type RepeatMode } from './types';

const REPEAT_LABELS: Record<RepeatMode, string> = {
  off: 'Repeat: off',
  playlist: 'Repeat: playlist',
  one: 'Repeat: this song',
};

interface PlayButtonProps {
  size: number;
  isFilled?: boolean;
}

export function PlayButton({ size, isFilled }: PlayButtonProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const shouldPlay = useAppSelector(selectShouldPlay);
  const isWaiting = useAppSelector(selectIsWaitingForAudio);
  const isDisabled = useAppSelector(selectIsTrackHidden);
  const color = isFilled ? 'background' : 'text';
  return (
    <Touchable
      aria-label={shouldPlay ? 'Pause' : 'Play'}
      aria-busy={isWaiting}
      disabled={isDisabled}
      onPress={() => dispatch(togglePlayback())}
      style={[
        styles.playButton,
        { width: size, height: size, borderRadius: size / 2 },
        isFilled && styles.filled,
        isDisabled && styles.disabled,
      ]}
    >
      {isWaiting ? (
        <Spinner color={color} />
      ) : (
        <Icon
          icon={shouldPlay ? Pause : Play}
          size={isFilled ? 24 : 20}
          color={color}
        />
      )}
    </Touchable>
  );
}

export function PreviousButton() {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon={SkipBack}
      label="Previous"
      onPress={() => dispatch(playPreviousSong())}
    />
  );
}

export function NextButton({ iconSize }: { iconSize?: number }) {
  const dispatch = useAppDispatch();
  const hasNextSong = useAppSelector(selectHasNextSong);
  return (
    <IconButton
      icon={SkipForward}
      size={iconSize}
      label="Next"
      disabled={!hasNextSong}
      onPress={() => dispatch(playNextSong())}
    />
  );
}

export function RepeatButton() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { repeatMode } = useAppSelector(selectSettings);

  function cycleRepeatMode() {
    const nextIndex =
      (REPEAT_MODES.indexOf(repeatMode) + 1) % REPEAT_MODES.length;
    haptics.playFeedback('selection');
    dispatch(updateSettings({ repeatMode: REPEAT_MODES[nextIndex] }));
  }

  return (
    <View>
      <IconButton
        icon={repeatMode === 'one' ? RepeatOne : Repeat}
        size={20}
        color={repeatMode === 'off' ? 'textMuted' : 'text'}
        label={REPEAT_LABELS[repeatMode]}
        onPress={cycleRepeatMode}
      />
      {repeatMode !== 'off' && <View style={styles.activeDot} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  playButton: { alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.text },
  disabled: { opacity: 0.25 },
  activeDot: {
    position: 'absolute',
    bottom: 4,
    alignSelf: 'center',
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
