import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Piano from 'lucide-react-native/icons/piano';
import { View } from 'react-native';

import type { StemFile, StemKind } from '../../api/generated';
import { Icon, Text, Touchable } from '../../components';
import {
  createThemedStyles,
  SPACING,
  TOUCH_TARGET_SIZE,
  useSizeClass,
} from '../../theme';
import { formatFileSize } from '../downloads/formatFileSize';

const STEM_APPEARANCES = {
  vocals: { label: 'Vocals', icon: MicVocal },
  drums: { label: 'Drums', icon: Drum },
  bass: { label: 'Bass', icon: Guitar },
  music: { label: 'Music', icon: Piano },
};

interface FileButtonProps {
  file: StemFile;
  isSaved: boolean;
  disabled: boolean;
  onPress: () => void;
}

function FileButton({ file, isSaved, disabled, onPress }: FileButtonProps) {
  const styles = useStyles();
  const name = `${STEM_APPEARANCES[file.kind].label} as ${file.format.toUpperCase()}`;
  const size = formatFileSize(file.sizeBytes);
  const color = disabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      aria-label={`Save ${name}, ${size}${isSaved ? ', saved' : ''}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.fileButton}
    >
      <View style={styles.format}>
        <Text variant="compactLabel" color={color}>
          {file.format}
        </Text>
        <Icon
          icon={isSaved ? Check : ArrowDownToLine}
          size={14}
          color={color}
        />
      </View>
      <Text variant="caption" color={disabled ? 'textDisabled' : 'textMuted'}>
        {size}
      </Text>
    </Touchable>
  );
}

interface StemRowProps {
  kind: StemKind;
  files: StemFile[];
  savedFileNames: string[];
  disabled: boolean;
  onSave: (file: StemFile) => void;
}

export function StemRow({
  kind,
  files,
  savedFileNames,
  disabled,
  onSave,
}: StemRowProps) {
  const styles = useStyles();
  const { isNarrow, isShort } = useSizeClass();
  const { label, icon } = STEM_APPEARANCES[kind];
  return (
    <View style={[styles.row, isShort && styles.compactRow]}>
      <View style={styles.name}>
        {!isNarrow && <Icon icon={icon} size={22} />}
        <Text variant="heading">{label}</Text>
      </View>
      <View style={styles.files}>
        {files.map(file => (
          <FileButton
            key={file.format}
            file={file}
            isSaved={savedFileNames.includes(file.fileName)}
            disabled={disabled}
            onPress={() => onSave(file)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  compactRow: { paddingVertical: SPACING.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  files: { flexDirection: 'row', gap: SPACING.sm },
  fileButton: {
    minWidth: 88,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
  },
  format: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
}));
