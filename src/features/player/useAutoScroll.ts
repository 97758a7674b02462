import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The current line's distance from the top, as a fraction of the viewport. */
const ANCHOR_RATIO = 0.3;
const SCROLL_ANIMATION = { duration: 300, easing: Easing.out(Easing.cubic) };
/** A screen reader or a mouse scrolls without a drag; this much counts as manual. */
const MANUAL_SCROLL_DISTANCE = 32;

/** Keeps line `currentIndex` at the anchor until the user scrolls. */
export function useAutoScroll(lineCount: number, currentIndex: number) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isFollowing, setIsFollowing] = useState(true);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [lineHeights, setLineHeights] = useState<number[]>(() =>
    Array(lineCount).fill(0),
  );
  const lastLayout = useRef({ lineHeights, viewportHeight });
  const actualY = useSharedValue(0);
  const animatedY = useSharedValue(0);
  const targetY = useSharedValue(0);

  const lineY = lineHeights
    .slice(0, Math.max(currentIndex, 0))
    .reduce((sum, height) => sum + height, 0);
  const anchoredY = Math.max(0, lineY - viewportHeight * ANCHOR_RATIO);
  const isMeasured = viewportHeight > 0 && !lineHeights.includes(0);

  useEffect(() => {
    if (isFollowing && isMeasured) {
      const hasLayoutChanged =
        lastLayout.current.lineHeights !== lineHeights ||
        lastLayout.current.viewportHeight !== viewportHeight;
      lastLayout.current = { lineHeights, viewportHeight };
      targetY.set(anchoredY);
      animatedY.set(actualY.get());
      animatedY.set(
        hasLayoutChanged ? anchoredY : withTiming(anchoredY, SCROLL_ANIMATION),
      );
    }
  }, [
    actualY,
    anchoredY,
    animatedY,
    isFollowing,
    isMeasured,
    lineHeights,
    targetY,
    viewportHeight,
  ]);

  useAnimatedReaction(
    () => animatedY.get(),
    offsetY => scrollTo(scrollRef, 0, offsetY, false),
  );

  const handleScroll = useAnimatedScrollHandler({
    onBeginDrag() {
      cancelAnimation(animatedY);
      scheduleOnRN(setIsFollowing, false);
    },
    onScroll({ contentOffset }) {
      const distance = Math.abs(contentOffset.y - targetY.get());
      const previousDistance = Math.abs(actualY.get() - targetY.get());
      actualY.set(contentOffset.y);
      const isAnimating = animatedY.get() !== targetY.get();
      if (
        !isAnimating &&
        distance > Math.max(previousDistance, MANUAL_SCROLL_DISTANCE)
      ) {
        scheduleOnRN(setIsFollowing, false);
      }
    },
  });

  return {
    isFollowing,
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
    recordLineHeight: useCallback((lineIndex: number, height: number) => {
      setLineHeights(heights =>
        heights.map((oldHeight, index) =>
          index === lineIndex ? height : oldHeight,
        ),
      );
    }, []),
    /** Lets the last line reach the anchor. */
    bottomPadding: viewportHeight * (1 - ANCHOR_RATIO),
    scrollViewProps: {
      ref: scrollRef,
      onScroll: handleScroll,
      onLayout: (event: LayoutChangeEvent) =>
        setViewportHeight(event.nativeEvent.layout.height),
    },
  };
}
