// Draws the app icons and launch images of both native projects from the artwork's geometry.
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';
import {
  type Arc,
  BRAND_FIGURE,
  buildArtworkGeometry,
} from '../src/components/artwork/geometry';

interface ImageOptions {
  filePath: string;
  sizePx: number;
  /** The figure's diameter as a fraction of the image. */
  figureScale: number;
  /** The size in dp whose level of detail is drawn. */
  detailSize: number;
  lineColor?: string;
  discColor?: string;
  isOpaque?: boolean;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Earmark/Images.xcassets';
const ICON = { detailSize: 52, figureScale: 0.78, isOpaque: true };
// Android masks an adaptive icon and a launch image to their central two thirds.
const ADAPTIVE_ICON = { sizePx: 432, detailSize: 52, figureScale: 0.54 };
const ANDROID_LAUNCH = { sizePx: 1152, detailSize: 180, figureScale: 0.62 };
const IOS_LAUNCH = { sizePx: 600, detailSize: 200, figureScale: 1 };
const IMAGES: ImageOptions[] = [
  {
    ...ICON,
    sizePx: 1024,
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  },
  { ...IOS_LAUNCH, filePath: `${IOS_ASSETS}/LaunchArtwork.imageset/light.png` },
  {
    ...IOS_LAUNCH,
    lineColor: 'white',
    filePath: `${IOS_ASSETS}/LaunchArtwork.imageset/dark.png`,
  },
  {
    ...ICON,
    sizePx: 192,
    filePath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`,
  },
  {
    ...ADAPTIVE_ICON,
    filePath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
  },
  {
    ...ADAPTIVE_ICON,
    discColor: 'none',
    filePath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_monochrome.png`,
  },
  {
    ...ANDROID_LAUNCH,
    filePath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_artwork.png`,
  },
  {
    ...ANDROID_LAUNCH,
    lineColor: 'white',
    filePath: `${ANDROID_RESOURCES}/drawable-night-xxxhdpi/launch_artwork.png`,
  },
  {
    sizePx: 96,
    detailSize: 20,
    figureScale: 0.9,
    discColor: 'none',
    filePath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`,
  },
];

function formatPoint(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${0.5 + radius * Math.cos(radians)} ${0.5 + radius * Math.sin(radians)}`;
}

function formatArc({ radius, startDegrees, sweepDegrees }: Arc): string {
  const start = formatPoint(radius, startDegrees);
  const end = formatPoint(radius, startDegrees + sweepDegrees);
  return `M ${start} A ${radius} ${radius} 0 0 1 ${end}`;
}

function buildSvg({
  figureScale,
  detailSize,
  lineColor = 'black',
  discColor = '#FFE95C',
}: ImageOptions): string {
  const { arcs, disc, centerDotRadius, strokeWidth } = buildArtworkGeometry(
    BRAND_FIGURE.genre,
    BRAND_FIGURE.seed,
    detailSize,
  );
  const viewSize = 1 / figureScale;
  const viewOrigin = (1 - viewSize) / 2;
  const discShape = `<circle cx="${disc.x}" cy="${disc.y}" r="${disc.radius}" fill="${discColor}"/>`;
  const lines = `
    <circle cx="0.5" cy="0.5" r="${centerDotRadius}" fill="currentColor"/>
    <path d="${arcs.map(formatArc).join(' ')}" fill="none" stroke="currentColor"
      stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
  return `
    <svg viewBox="${viewOrigin} ${viewOrigin} ${viewSize} ${viewSize}" display="block">
      <clipPath id="disc">${discShape}</clipPath>
      <g color="${lineColor}">${lines}</g>
      <g color="black" clip-path="url(#disc)">${discShape}${lines}</g>
    </svg>`;
}

async function drawImages(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
    await page.setContent(`<body style="margin: 0">${buildSvg(image)}</body>`);
    await page.screenshot({
      path: image.filePath,
      omitBackground: !image.isOpaque,
    });
  }
  await browser.close();
}

drawImages();
