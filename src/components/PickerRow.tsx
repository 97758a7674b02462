import { Picker } from '@react-native-picker/picker';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { createThemedStyles, FONTS } from '../theme';
import { BottomSheet, useCloseSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { ValueRow } from './ValueRow';

const NO_SELECTION = '';

interface PickerRowProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  error?: string | null;
  onChange: (value: Value) => void;
}

function OptionPicker<Value extends string>({
  label,
  options,
  value,
  placeholder,
  onChange,
  isOverlay,
}: PickerRowProps<Value> & { isOverlay?: boolean }) {
  const styles = useStyles();
  return (
    <Picker<Value | typeof NO_SELECTION>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? NO_SELECTION}
      onValueChange={selectedValue => {
        if (selectedValue !== NO_SELECTION) {
          onChange(selectedValue);
        }
      }}
      itemStyle={styles.wheelItem}
      style={isOverlay && styles.overlay}
    >
      {value === null && (
        <Picker.Item label={placeholder} value={NO_SELECTION} />
      )}
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

function DoneButton() {
  const closeSheet = useCloseSheet();
  return <Button label="Done" onPress={() => closeSheet()} />;
}

/** A ValueRow that opens the system picker: a wheel on iOS, a dialog on Android. */
export function PickerRow<Value extends string>(props: PickerRowProps<Value>) {
  const { label, options, value, error, placeholder = '' } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const rowProps = {
    label,
    error,
    value: selectedOption?.label ?? placeholder,
    color: selectedOption ? 'text' : 'textMuted',
    trailing: <Icon icon={ChevronRight} size={16} color="textMuted" />,
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <>
        <ValueRow
          {...rowProps}
          accessibilityLabel={`${label}, ${rowProps.value}`}
          onPress={() => setIsSheetOpen(true)}
        />
        <BottomSheet
          label={`${label} options`}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          <OptionPicker {...props} />
          <DoneButton />
        </BottomSheet>
      </>
    );
  }
  // The closed Android picker cannot take the app's font, so it lies
  // transparent over the row and only receives the press.
  return (
    <View>
      <View aria-hidden>
        <ValueRow {...rowProps} />
      </View>
      <OptionPicker {...props} isOverlay />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.001,
  },
  wheelItem: { fontFamily: FONTS.body, color: colors.text },
}));
