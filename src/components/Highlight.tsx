import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { DEFAULT_ACCENT, SPACING } from '../theme';
import { Text, type TextProps } from './Text';

interface HighlightProps extends Omit<TextProps, 'color' | 'style'> {
  accent?: string;
  style?: StyleProp<ViewStyle>;
}

/** A block of black text on an accent colour. */
export function Highlight({
  accent = DEFAULT_ACCENT,
  style,
  ...textProps
}: HighlightProps) {
  return (
    <View style={[styles.highlight, { backgroundColor: accent }, style]}>
      <Text color="onAccent" {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: { paddingHorizontal: SPACING.xs },
});
