import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  /** Takes precedence over `hint`, and is announced to screen readers. */
  error?: string | null;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);
  if (error) {
    return (
      <View style={styles.error}>
        <View style={styles.icon}>
          <Icon icon={CircleAlert} size={14} />
        </View>
        <Text role="alert" variant="caption" style={styles.errorText}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 3 },
  errorText: { flexShrink: 1 },
});
