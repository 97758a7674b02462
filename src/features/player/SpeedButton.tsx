import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Chip,
  ChipGroup,
  Text,
  Touchable,
  useCloseSheet,
} from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { selectSettings } from './playerSelectors';
import { changePlaybackRate } from './playerThunks';
import { PLAYBACK_RATES } from './types';

function SpeedOptions() {
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const { playbackRate } = useAppSelector(selectSettings);
  return (
    <View style={styles.options}>
      <Text role="heading" variant="heading">
        Speed
      </Text>
      <Text variant="caption" color="textMuted">
        The pitch stays the same.
      </Text>
      <ChipGroup label="Speed" style={styles.chips}>
        {PLAYBACK_RATES.map(rate => (
          <View key={rate} style={styles.chip}>
            <Chip
              label={`${rate}×`}
              isSelected={rate === playbackRate}
              onPress={() => {
                dispatch(changePlaybackRate(rate));
                closeSheet();
              }}
            />
          </View>
        ))}
      </ChipGroup>
    </View>
  );
}

export function SpeedButton() {
  const { playbackRate } = useAppSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Speed: ${playbackRate}×`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="compactLabel" style={styles.label}>
          {playbackRate}×
        </Text>
      </Touchable>
      <BottomSheet
        label="Speed"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <SpeedOptions />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 13, letterSpacing: 0 },
  options: { paddingTop: SPACING.sm },
  chips: { marginTop: SPACING.md, columnGap: SPACING.xs },
  chip: { flexGrow: 1 },
});
