// Renders the app's icons and splash image from mark.svg. Run with `npm run icons`.
import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

const IMAGE_DIRECTORY = new URL('../../mobile/assets/images/', import.meta.url);
const CANVAS_SIZE = 1024;

function getImagePath(fileName: string): string {
  return fileURLToPath(new URL(fileName, IMAGE_DIRECTORY));
}

function createSquare(fill: string, cornerRadius = 0): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
      <linearGradient id="brand" x1="1" y1="0" x2="0" y2="1">
        <stop stop-color="#B5128A"/><stop offset="1" stop-color="#66074D"/>
      </linearGradient>
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${fill}"/>
    </svg>`);
}

/** Centres the mark on `background`. `markFraction` is its share of the canvas width. */
async function drawMark(background: Buffer, markFraction: number): Promise<Sharp> {
  const mark = await sharp(getImagePath('mark.svg'))
    .resize(Math.round(CANVAS_SIZE * markFraction))
    .toBuffer();
  return sharp(
    await sharp(background)
      .composite([{ input: mark }])
      .toBuffer(),
  );
}

/** Android tints monochrome and notification icons, and reads only their alpha channel. */
async function drawSilhouette(markFraction: number): Promise<Sharp> {
  return (await drawMark(createSquare('none'), markFraction)).linear(0, 255);
}

const images = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': (await drawMark(createSquare('url(#brand)'), 0.72)).removeAlpha(),
  'adaptive-background.png': sharp(createSquare('url(#brand)')),
  // Launchers may crop everything outside the central circle of 61%.
  'adaptive-foreground.png': await drawMark(createSquare('none'), 0.46),
  'adaptive-monochrome.png': await drawSilhouette(0.46),
  'notification.png': (await drawSilhouette(1)).resize(96),
  'logo.png': (await drawMark(createSquare('url(#brand)', 230), 0.72)).resize(512),
};

for (const [fileName, image] of Object.entries(images)) {
  await image.png({ compressionLevel: 9 }).toFile(getImagePath(fileName));
}
