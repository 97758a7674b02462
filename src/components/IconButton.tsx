import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../theme';
import { Icon, type IconProps } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends IconProps, TouchableProps {
  label: string;
}

export function IconButton({
  icon,
  size,
  color,
  label,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        size={size}
        color={touchableProps.disabled ? 'textDisabled' : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
