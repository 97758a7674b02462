import { type ColorName, createThemedStyles, SPACING } from '../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'primary' | 'secondary';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const isDimmed = disabled && !isBusy;
  const contentColor: ColorName = variant === 'primary' ? 'background' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isDimmed && styles[`${variant}Disabled`],
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <Spinner color={contentColor} />
      ) : (
        <Text
          variant="button"
          align="center"
          color={isDimmed ? 'textDisabled' : contentColor}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 54,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.text, borderColor: colors.text },
  primaryDisabled: {
    backgroundColor: colors.divider,
    borderColor: colors.divider,
  },
  secondary: { borderColor: colors.text },
  secondaryDisabled: { borderColor: colors.border },
}));
