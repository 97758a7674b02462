import { View } from 'react-native';

import type { ReportReason } from '../../api/generated';
import { FieldGroup, FieldRow, Text, Touchable } from '../../components';
import { useServices } from '../../services';
import { createThemedStyles, SPACING, TOUCH_TARGET_SIZE } from '../../theme';

const REASON_OPTIONS: { value: ReportReason; label: string }[] = [
  { value: 'harmful', label: 'Harmful' },
  { value: 'inaccurate_facts', label: 'Inaccurate facts' },
  { value: 'offensive_lyrics', label: 'Offensive lyrics' },
  { value: 'other', label: 'Other' },
];
const RADIO_SIZE = 20;

interface ReasonFieldProps {
  reason: ReportReason | null;
  onChange: (reason: ReportReason) => void;
}

export function ReasonField({ reason, onChange }: ReasonFieldProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <FieldGroup role="radiogroup" aria-label="Reason">
      {REASON_OPTIONS.map(({ value, label }, index) => (
        <FieldRow key={value} label={index === 0 ? 'Reason' : undefined}>
          <Touchable
            role="radio"
            aria-checked={value === reason}
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(value);
            }}
            style={styles.option}
          >
            <Text style={styles.label}>{label}</Text>
            <View style={styles.radio}>
              {value === reason && <View style={styles.radioFill} />}
            </View>
          </Touchable>
        </FieldRow>
      ))}
    </FieldGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    padding: 3,
    borderRadius: RADIO_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
  radioFill: {
    flex: 1,
    borderRadius: RADIO_SIZE / 2,
    backgroundColor: colors.text,
  },
}));
