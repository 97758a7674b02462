import {
  ClipOp,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkRect,
  StrokeCap,
} from '@shopify/react-native-skia';

import type { Genre } from '../../api/generated';
import { type ArtworkGeometry, buildArtworkGeometry } from './geometry';

export interface ArtworkOptions {
  genre: Genre;
  seed: number;
  size: number;
  lineColor: string;
  /** The disc's colour. Without it no disc is drawn. */
  accent?: string;
}

const LINE_COLOR_ON_ACCENT = '#000000';

function createPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

function getCircleBounds(x: number, y: number, radius: number): SkRect {
  return Skia.XYWHRect(x - radius, y - radius, radius * 2, radius * 2);
}

function drawLines(
  canvas: SkCanvas,
  geometry: ArtworkGeometry,
  size: number,
  color: string,
): void {
  const center = size / 2;
  const paint = createPaint(color);
  canvas.drawCircle(center, center, geometry.centerDotRadius * size, paint);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeWidth(geometry.strokeWidth * size);
  for (const { radius, startDegrees, sweepDegrees } of geometry.arcs) {
    const bounds = getCircleBounds(center, center, radius * size);
    canvas.drawArc(bounds, startDegrees, sweepDegrees, false, paint);
  }
}

export function drawArtwork(
  canvas: SkCanvas,
  { genre, seed, size, lineColor, accent }: ArtworkOptions,
): void {
  const geometry = buildArtworkGeometry(genre, seed, size);
  drawLines(canvas, geometry, size, lineColor);
  if (!accent) {
    return;
  }
  const { x, y, radius } = geometry.disc;
  const discBounds = getCircleBounds(x * size, y * size, radius * size);
  canvas.save();
  canvas.clipRRect(
    Skia.RRectXY(discBounds, size, size),
    ClipOp.Intersect,
    true,
  );
  canvas.drawPaint(createPaint(accent));
  drawLines(canvas, geometry, size, LINE_COLOR_ON_ACCENT);
  canvas.restore();
}
