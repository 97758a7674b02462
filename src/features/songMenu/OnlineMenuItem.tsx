import type { ComponentProps } from 'react';

import { MenuItem } from '../../components';
import { useIsOffline } from '../../store/hooks';

/** A MenuItem that needs the server: offline, it is disabled and says why. */
export function OnlineMenuItem(props: ComponentProps<typeof MenuItem>) {
  return useIsOffline() ? (
    <MenuItem {...props} disabled detail="You’re offline" />
  ) : (
    <MenuItem {...props} />
  );
}
