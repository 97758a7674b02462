import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {
  type GestureResponderEvent,
  Keyboard,
  ScrollView,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  PAGE_MARGIN,
  SPACING,
} from '../theme';
import { runAfterModalDismissal } from './runAfterModalDismissal';

const HANDLE_HEIGHT = 24;
const DISMISSAL_DRAG_DISTANCE = 80;
const SLIDE = { duration: ANIMATION_DURATION_MS };

type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet>(afterClose =>
  afterClose?.(),
);

/** Returns a function that closes the enclosing sheet, then runs its argument. */
export function useCloseSheet(): CloseSheet {
  return useContext(CloseSheetContext);
}

function useDragToClose(dragOffset: SharedValue<number>): ViewProps {
  const closeSheet = useCloseSheet();
  const startYRef = useRef(0);
  const getDistance = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - startYRef.current);
  const cancelDrag = () => dragOffset.set(withTiming(0, SLIDE));
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      startYRef.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => dragOffset.set(getDistance(event)),
    onResponderRelease: event =>
      getDistance(event) > DISMISSAL_DRAG_DISTANCE
        ? closeSheet()
        : cancelDrag(),
    onResponderTerminate: cancelDrag,
  };
}

interface SheetSurfaceProps {
  openRatio: SharedValue<number>;
  children: ReactNode;
}

function SheetSurface({ openRatio, children }: SheetSurfaceProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const windowHeight = useWindowDimensions().height;
  const surfaceHeight = useSharedValue(windowHeight);
  const dragOffset = useSharedValue(0);
  const dragHandlers = useDragToClose(dragOffset);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          dragOffset.get() + (1 - openRatio.get()) * surfaceHeight.get(),
      },
    ],
  }));
  const maxHeight = windowHeight - insets.top - HANDLE_HEIGHT - SPACING.xxl;
  return (
    <>
      <Animated.View
        style={[styles.scrim, { height: windowHeight * 2 }, scrimStyle]}
      />
      <Animated.View
        onAccessibilityEscape={() => closeSheet()}
        onLayout={event => surfaceHeight.set(event.nativeEvent.layout.height)}
        style={[styles.surface, slideStyle]}
      >
        <View testID="sheet-handle" style={styles.handleArea} {...dragHandlers}>
          <View style={styles.handle} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </>
  );
}

interface BottomSheetProps {
  /** The sheet's name for screen readers. */
  label: string;
  isOpen: boolean;
  /** Called once the sheet has closed, before the action of a MenuItem. */
  onClose: () => void;
  children: ReactNode;
}

// The library supplies the modal and its backdrop. It animates a fixed height
// on the JavaScript thread, so SheetSurface sizes and slides itself instead.
function OpenSheet({ label, onClose, children }: BottomSheetProps) {
  const styles = useStyles();
  const isClosingRef = useRef(false);
  const openRatio = useSharedValue(0);

  useEffect(() => {
    Keyboard.dismiss();
    openRatio.set(withTiming(1, SLIDE));
  }, [openRatio]);

  function closeSheet(afterClose?: () => void) {
    if (isClosingRef.current) {
      return;
    }
    isClosingRef.current = true;
    openRatio.set(withTiming(0, SLIDE));
    setTimeout(() => {
      onClose();
      if (afterClose) {
        runAfterModalDismissal(afterClose);
      }
    }, SLIDE.duration);
  }

  return (
    <RawBottomSheet
      closeDuration={0}
      onClose={() => closeSheet()}
      customStyles={{ wrapper: styles.wrapper, container: styles.container }}
      customModalProps={{
        visible: true,
        'aria-label': label,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: () => closeSheet(),
      }}
    >
      <CloseSheetContext value={closeSheet}>
        <SheetSurface openRatio={openRatio}>{children}</SheetSurface>
      </CloseSheetContext>
    </RawBottomSheet>
  );
}

export function BottomSheet(props: BottomSheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  wrapper: { backgroundColor: 'transparent', overflow: 'hidden' },
  container: {
    height: 'auto',
    overflow: 'visible',
    backgroundColor: 'transparent',
  },
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  surface: { backgroundColor: colors.background },
  handleArea: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 36, height: 2, backgroundColor: colors.textDisabled },
  content: { paddingHorizontal: PAGE_MARGIN },
}));
