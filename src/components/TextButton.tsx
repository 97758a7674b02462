import { StyleSheet, View } from 'react-native';

import { type ColorName, TOUCH_TARGET_SIZE, useColors } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  /** `link` is underlined body text; `label` is upper-case monospace. */
  variant?: 'link' | 'label';
  color?: ColorName;
}

export function TextButton({
  label,
  variant = 'link',
  color = 'text',
  style,
  ...touchableProps
}: TextButtonProps) {
  const colors = useColors();
  const textColor = touchableProps.disabled ? 'textDisabled' : color;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {variant === 'label' ? (
        <Text variant="label" color={textColor}>
          {label}
        </Text>
      ) : (
        <View style={[styles.underline, { borderColor: colors[textColor] }]}>
          <Text color={textColor} align="center">
            {label}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: { borderBottomWidth: 1 },
});
