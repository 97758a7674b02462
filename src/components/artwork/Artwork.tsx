import { Image, PixelRatio } from 'react-native';

import type { Genre } from '../../api/generated';
import { type ColorName, useColors } from '../../theme';
import { getArtworkUri } from './raster';

export interface ArtworkProps {
  genre: Genre;
  seed: number;
  size: number;
  /** The disc's colour. Omit it for a song that is not ready. */
  accent?: string;
  color?: ColorName;
}

/** Static artwork, as a cached image: lists mount no Skia canvas. */
export function Artwork({
  genre,
  seed,
  size,
  accent,
  color = 'text',
}: ArtworkProps) {
  const lineColor = useColors()[color];
  const pixelRatio = PixelRatio.get();
  const uri = getArtworkUri({
    genre,
    seed,
    size,
    accent,
    lineColor,
    pixelRatio,
  });
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
