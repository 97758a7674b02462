import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Text } from './Text';

export function Badge({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="compactLabel" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: { borderWidth: 1, borderColor: colors.text, paddingHorizontal: 5 },
  label: { fontSize: 10 },
}));
