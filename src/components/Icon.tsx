import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, ICON_STROKE_WIDTH, useColors } from '../theme';

export interface IconProps {
  /** Imported from `lucide-react-native/icons/<name>`: Metro does not tree-shake. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={ICON_STROKE_WIDTH}
        absoluteStrokeWidth
      />
    </View>
  );
}
