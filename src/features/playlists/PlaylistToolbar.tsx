import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOffline } from '../../store/hooks';
import { createThemedStyles, SPACING, TOUCH_TARGET_SIZE } from '../../theme';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, disabled, onPress }: ToolbarButtonProps) {
  const styles = useStyles();
  const color = disabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PlaylistToolbarProps {
  playlistId: string;
  onAddSongs: () => void;
  onEditSongs: () => void;
}

export function PlaylistToolbar({
  playlistId,
  onAddSongs,
  onEditSongs,
}: PlaylistToolbarProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon={Plus}
        label="Add"
        disabled={isOffline}
        onPress={onAddSongs}
      />
      <ToolbarButton
        icon={ArrowDownUp}
        label="Edit"
        disabled={isOffline}
        onPress={onEditSongs}
      />
      <ToolbarButton
        icon={GraduationCap}
        label="Quiz"
        onPress={() => navigation.navigate('Quiz', { playlistId })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
}));
