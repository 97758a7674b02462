import type { ReactNode } from 'react';
import {
  type StyleProp,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import {
  createThemedStyles,
  SPACING,
  TOUCH_TARGET_SIZE,
  useSizeClass,
} from '../theme';
import { Text } from './Text';

const LABEL_COLUMN_WIDTH = 72;
const TICK_WIDTH = 4;

interface FieldRowProps {
  /** Text of at most eight characters a line, or an icon. */
  label?: ReactNode;
  /** The height of the content's first line, on which the label is centred. */
  labelHeight?: number;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A label and its content, on either side of a vertical rule. */
export function FieldRow({
  label,
  labelHeight = TOUCH_TARGET_SIZE,
  children,
  style,
}: FieldRowProps) {
  const styles = useStyles();
  // An enlarged label does not fit its column, so it moves above the content.
  const isStacked = useSizeClass().hasLargeText;
  const labelElement =
    typeof label === 'string' ? (
      <Text
        variant="compactLabel"
        color="textMuted"
        align={isStacked ? 'left' : 'right'}
      >
        {label}
      </Text>
    ) : (
      label
    );
  return (
    <View style={styles.row}>
      {!isStacked && (
        <View style={[styles.labelColumn, { height: labelHeight }]}>
          {labelElement}
          <View style={styles.tick} />
        </View>
      )}
      <View style={[styles.content, style]}>
        {isStacked && label ? (
          <View style={styles.stackedLabel}>{labelElement}</View>
        ) : null}
        {children}
      </View>
    </View>
  );
}

/** Rows that share one unbroken rule. */
export function FieldGroup({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  group: { marginBottom: SPACING.md },
  row: { flexDirection: 'row' },
  labelColumn: {
    width: LABEL_COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  stackedLabel: { paddingTop: SPACING.sm },
  tick: { width: TICK_WIDTH, height: 1, backgroundColor: colors.border },
  content: {
    flex: 1,
    paddingLeft: 14,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
