import { View } from 'react-native';

import { joinDetails } from '../formatting/text';
import { useIsOffline } from '../store/hooks';
import { createThemedStyles, PAGE_MARGIN } from '../theme';
import { Text } from './Text';

/** Goes directly below the header. Renders nothing while online. */
export function OfflineBanner({ detail }: { detail?: string }) {
  const styles = useStyles();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Text aria-live="polite" variant="compactLabel" color="background">
        {joinDetails('You’re offline', detail)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 7,
    backgroundColor: colors.text,
  },
}));
