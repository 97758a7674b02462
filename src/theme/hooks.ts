import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsDarkTheme } from './ThemeProvider';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.05;

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds one style sheet per theme and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}

/** Sizes are divided by the font scale, so large text counts as a small window. */
export function useSizeClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
