import { Skia } from '@shopify/react-native-skia';

import { type ArtworkOptions, drawArtwork } from './drawArtwork';

const MAX_CACHED_IMAGE_COUNT = 400;

interface RasterOptions extends ArtworkOptions {
  pixelRatio: number;
  /** Defaults to transparent. */
  backgroundColor?: string;
}

/** Returns the artwork as a base64-encoded PNG. */
export function renderArtworkPng(options: RasterOptions): string {
  const pixelSize = Math.round(options.size * options.pixelRatio);
  // A CPU surface avoids a GPU read-back for each small image.
  const surface = Skia.Surface.Make(pixelSize, pixelSize);
  if (!surface) {
    throw new Error(`Cannot create a Skia surface with pixelSize ${pixelSize}`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(options.backgroundColor ?? 'transparent'));
  canvas.scale(pixelSize / options.size, pixelSize / options.size);
  drawArtwork(canvas, options);
  const image = surface.makeImageSnapshot();
  const base64Png = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return base64Png;
}

const cachedUris = new Map<string, string>();

/** Returns a PNG data URI, from a least-recently-used cache. */
export function getArtworkUri(options: RasterOptions): string {
  const key = JSON.stringify(options);
  const uri =
    cachedUris.get(key) ?? `data:image/png;base64,${renderArtworkPng(options)}`;
  cachedUris.delete(key);
  cachedUris.set(key, uri);
  if (cachedUris.size > MAX_CACHED_IMAGE_COUNT) {
    const [oldestKey] = cachedUris.keys();
    cachedUris.delete(oldestKey);
  }
  return uri;
}
