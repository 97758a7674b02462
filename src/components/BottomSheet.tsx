import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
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
const SLIDE = { duration: ANIMATION_DURATION_MS };

type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet>(afterClose =>
  afterClose?.(),
);

/** Returns a function that closes the enclosing sheet, then runs its argument. */
export function useCloseSheet(): CloseSheet {
  return useContext(CloseSheetContext);
}

interface SheetSurfaceProps {
  openRatio: SharedValue<number>;
  children: ReactNode;
}

// The library animates a fixed height on the JavaScript thread. This surface
// takes the height of its content and slides on the UI thread instead.
function SheetSurface({ openRatio, children }: SheetSurfaceProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const windowHeight = useWindowDimensions().height;
  const surfaceHeight = useSharedValue(windowHeight);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openRatio.get()) * surfaceHeight.get() }],
  }));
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
        <View style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.scroller,
            {
              maxHeight:
                windowHeight - insets.top - HANDLE_HEIGHT - SPACING.xxl,
            },
          ]}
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

function OpenSheet({ label, onClose, children }: BottomSheetProps) {
  const styles = useStyles();
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  const openRatio = useSharedValue(0);

  // The library's drag handler keeps the `onClose` of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.open();
    openRatio.set(withTiming(1, SLIDE));
  }, [openRatio]);

  const closeSheet = useCallback<CloseSheet>(
    afterClose => {
      afterCloseRef.current = afterClose;
      openRatio.set(withTiming(0, SLIDE));
      setTimeout(() => sheetRef.current?.close(), SLIDE.duration);
    },
    [openRatio],
  );

  function handleClosed() {
    onCloseRef.current();
    if (afterCloseRef.current) {
      runAfterModalDismissal(afterCloseRef.current);
      afterCloseRef.current = undefined;
    }
  }

  return (
    <RawBottomSheet
      ref={sheetRef}
      draggable
      openDuration={0}
      closeDuration={0}
      onClose={handleClosed}
      customStyles={{
        wrapper: styles.wrapper,
        container: styles.container,
        draggableIcon: styles.dragTarget,
      }}
      customModalProps={{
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
  dragTarget: { height: HANDLE_HEIGHT, margin: 0, opacity: 0 },
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  surface: { marginTop: -HANDLE_HEIGHT, pointerEvents: 'box-none' },
  handleArea: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: { width: 36, height: 2, backgroundColor: colors.textDisabled },
  scroller: { backgroundColor: colors.background },
  content: { paddingHorizontal: PAGE_MARGIN },
}));
