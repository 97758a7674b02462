import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { StyleSheet, View } from 'react-native';

import type { SongStatus } from '../api/generated';
import { STATUS_LABELS } from '../formatting/labels';
import { SPACING } from '../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusChipProps {
  status: SongStatus;
  isDownloaded?: boolean;
}

export function StatusChip({ status, isDownloaded }: StatusChipProps) {
  if (status !== 'ready') {
    return <Badge label={STATUS_LABELS[status]} />;
  }
  return (
    <View style={styles.row}>
      {isDownloaded && (
        <Icon icon={ArrowDownToLine} size={13} color="textMuted" />
      )}
      <Text variant="compactLabel" color="textMuted">
        {STATUS_LABELS.ready}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
