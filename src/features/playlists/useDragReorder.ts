import { useCallback, useEffect, useMemo, useState } from 'react';
import Animated, {
  clamp,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { moveId } from './playlistEdits';

const EDGE_ZONE_HEIGHT = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.7;

export interface DragState {
  /** The order on screen, which changes during a drag. */
  orderedIds: SharedValue<string[]>;
  draggedId: SharedValue<string | null>;
  /** The dragged row's top edge, relative to the viewport. */
  viewportY: SharedValue<number>;
  scrollY: SharedValue<number>;
  rowHeight: number;
}

/** Returns the dragged row's top edge, relative to the content. */
export function getDraggedRowY(drag: DragState): number {
  'worklet';
  const lastRowY = (drag.orderedIds.get().length - 1) * drag.rowHeight;
  return clamp(drag.viewportY.get() + drag.scrollY.get(), 0, lastRowY);
}

export function updateDragOrder(drag: DragState): void {
  'worklet';
  const id = drag.draggedId.get();
  const toIndex = Math.round(getDraggedRowY(drag) / drag.rowHeight);
  if (id !== null && drag.orderedIds.get()[toIndex] !== id) {
    drag.orderedIds.set(moveId(drag.orderedIds.get(), id, toIndex));
  }
}

/** Returns points per millisecond: negative near the top, positive near the bottom. */
function getEdgeScrollSpeed(drag: DragState, viewportHeight: number): number {
  'worklet';
  const topGap = drag.viewportY.get();
  const bottomGap = viewportHeight - topGap - drag.rowHeight;
  const depth =
    clamp(EDGE_ZONE_HEIGHT - bottomGap, 0, EDGE_ZONE_HEIGHT) -
    clamp(EDGE_ZONE_HEIGHT - topGap, 0, EDGE_ZONE_HEIGHT);
  return (depth / EDGE_ZONE_HEIGHT) * MAX_SCROLL_POINTS_PER_MS;
}

/** Holds the state of a drag, and scrolls while the dragged row is near an edge. */
export function useDragReorder(ids: string[], rowHeight: number) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const orderedIds = useSharedValue(ids);
  const draggedId = useSharedValue<string | null>(null);
  const viewportY = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const [activeId, setActiveId] = useState<string | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const drag = useMemo<DragState>(
    () => ({ orderedIds, draggedId, viewportY, scrollY, rowHeight }),
    [draggedId, orderedIds, rowHeight, scrollY, viewportY],
  );

  const maxScrollY = Math.max(0, ids.length * rowHeight - viewportHeight);
  const edgeScroller = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }) => {
        'worklet';
        const distance =
          getEdgeScrollSpeed(drag, viewportHeight) *
          (timeSincePreviousFrame ?? 0);
        if (distance !== 0 && drag.draggedId.get() !== null) {
          drag.scrollY.set(clamp(drag.scrollY.get() + distance, 0, maxScrollY));
          scrollTo(scrollRef, 0, drag.scrollY.get(), false);
          updateDragOrder(drag);
        }
      },
      [drag, maxScrollY, scrollRef, viewportHeight],
    ),
    false,
  );

  useEffect(() => {
    edgeScroller.setActive(activeId !== null);
    if (activeId === null) {
      orderedIds.set(ids);
    }
  }, [activeId, edgeScroller, ids, orderedIds]);

  return { drag, scrollRef, activeId, setActiveId, setViewportHeight };
}
