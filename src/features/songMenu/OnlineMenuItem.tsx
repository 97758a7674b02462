import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuItem, OfflineBanner } from '../../components';
import { useIsOffline } from '../../store/hooks';
import { PAGE_MARGIN } from '../../theme';

/** A MenuItem that needs the server. Its sheet shows a MenuOfflineBanner as the reason. */
export function OnlineMenuItem(props: ComponentProps<typeof MenuItem>) {
  return useIsOffline() ? (
    <MenuItem
      {...props}
      disabled
      aria-label={`${props.label}, You’re offline`}
    />
  ) : (
    <MenuItem {...props} />
  );
}

export function MenuOfflineBanner() {
  return (
    <View style={styles.banner}>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: -PAGE_MARGIN },
});
