import { useWindowDimensions } from 'react-native';

import { TYPOGRAPHY } from '../theme';
import { getMaxFontScale } from './Text';

const VERTICAL_PADDING = 30;
const TEXT_HEIGHT =
  TYPOGRAPHY.heading.lineHeight + TYPOGRAPHY.caption.lineHeight;

/** The height of a ListRow at the current font scale, for `getItemLayout`. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, getMaxFontScale('heading'));
  return VERTICAL_PADDING + Math.ceil(TEXT_HEIGHT * textScale);
}
