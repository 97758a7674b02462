import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Equal from 'lucide-react-native/icons/equal';
import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SongSummary } from '../../api/generated';
import { Icon, IconButton, Text } from '../../components';
import { GENRE_LABELS } from '../../formatting/labels';
import { joinDetails } from '../../formatting/text';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import {
  type DragState,
  getDraggedRowY,
  updateDragOrder,
} from './useDragReorder';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

interface ReorderableRowProps {
  song: SongSummary;
  index: number;
  rowCount: number;
  drag: DragState;
  isActive: boolean;
  onDragStart: (songId: string) => void;
  onMove: (songId: string, toIndex: number) => void;
  onRemove: (songId: string) => void;
}

function useRowDrag({
  song: { id },
  index,
  drag,
  onDragStart,
  onMove,
}: ReorderableRowProps) {
  const { orderedIds, draggedId, viewportY, scrollY, rowHeight } = drag;
  const startViewportY = useSharedValue(0);
  const gesture = usePanGesture({
    // Activates before the enclosing scroll view can claim the touch.
    minDistance: 0,
    onActivate() {
      'worklet';
      startViewportY.set(
        orderedIds.get().indexOf(id) * rowHeight - scrollY.get(),
      );
      viewportY.set(startViewportY.get());
      draggedId.set(id);
      scheduleOnRN(onDragStart, id);
    },
    onUpdate({ translationY }) {
      'worklet';
      viewportY.set(startViewportY.get() + translationY);
      updateDragOrder(drag);
    },
    onDeactivate() {
      'worklet';
      draggedId.set(null);
      scheduleOnRN(onMove, id, orderedIds.get().indexOf(id));
    },
  });
  const positionStyle = useAnimatedStyle(() => {
    const orderIndex = orderedIds.get().indexOf(id);
    const restingY = (orderIndex < 0 ? index : orderIndex) * rowHeight;
    const translateY =
      draggedId.get() === id
        ? getDraggedRowY(drag)
        : withTiming(restingY, { duration: ANIMATION_DURATION_MS });
    return { transform: [{ translateY }] };
  });
  return { gesture, positionStyle };
}

function ReorderableRowView(props: ReorderableRowProps) {
  const { song, index, rowCount, drag, isActive, onMove, onRemove } = props;
  const styles = useStyles();
  const { gesture, positionStyle } = useRowDrag(props);
  return (
    <Animated.View
      style={[
        styles.row,
        isActive && styles.activeRow,
        { height: drag.rowHeight },
        positionStyle,
      ]}
    >
      <IconButton
        icon={CircleMinus}
        label={`Remove ${song.title}`}
        onPress={() => onRemove(song.id)}
      />
      <View
        accessible
        role="group"
        aria-label={`${song.title}, ${index + 1} of ${rowCount}`}
        accessibilityActions={[
          ...(index > 0 ? [MOVE_UP] : []),
          ...(index < rowCount - 1 ? [MOVE_DOWN] : []),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onMove(song.id, actionName === MOVE_UP.name ? index - 1 : index + 1)
        }
        style={styles.texts}
      >
        <Text variant="heading" numberOfLines={1}>
          {song.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(song.subject, GENRE_LABELS[song.genre])}
        </Text>
      </View>
      <GestureDetector gesture={gesture}>
        <View testID={`drag-handle-${song.id}`} style={styles.handle}>
          <Icon icon={Equal} size={26} />
        </View>
      </GestureDetector>
      {!isActive && <View style={styles.divider} />}
    </Animated.View>
  );
}

export const ReorderableRow = memo(ReorderableRowView);

const useStyles = createThemedStyles(colors => ({
  row: {
    position: 'absolute',
    left: PAGE_MARGIN / 2 - 1,
    right: PAGE_MARGIN / 2 - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  activeRow: { zIndex: 1, borderColor: colors.text },
  texts: { flex: 1 },
  handle: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: {
    position: 'absolute',
    left: PAGE_MARGIN / 2,
    right: PAGE_MARGIN / 2,
    bottom: -1,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
