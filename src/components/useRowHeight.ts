import { useWindowDimensions } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from '../theme';
import { getMaxFontScale } from './Text';

const VERTICAL_PADDING = 30;

function getLineHeight(variant: TextVariant, fontScale: number): number {
  return (
    TYPOGRAPHY[variant].lineHeight *
    Math.min(fontScale, getMaxFontScale(variant))
  );
}

/** The height of a ListRow at the current font scale, for `getItemLayout`. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  const textHeight =
    getLineHeight('heading', fontScale) + getLineHeight('caption', fontScale);
  return VERTICAL_PADDING + Math.ceil(textHeight);
}
