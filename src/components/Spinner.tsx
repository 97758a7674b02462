import { ActivityIndicator } from 'react-native';

import { type ColorName, useColors } from '../theme';

export function Spinner({ color = 'text' }: { color?: ColorName }) {
  const colors = useColors();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
