// Joins files of `npm run screenshots` into the README's images. Run with `npm run screenshots:readme`.
import path from 'node:path';

import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
/** In pixels, at twice the 390 × 844 pt of the large phone. */
const SCREEN = { width: 780, height: 1688, cornerRadius: 88, gap: 48 };

const SCREENSHOT_NAMES_BY_SCHEME = {
  light: ['Home', 'ChatThread-photo', 'Ride-workout', 'LiveGroup-riding'],
  dark: ['RouteDetail', 'Performance', 'TeamPlans', 'Leaderboards'],
};

function createRoundedRectangle(attributes: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN.width}" height="${SCREEN.height}">
      <rect width="100%" height="100%" rx="${SCREEN.cornerRadius}" ${attributes}/>
    </svg>`);
}

/** Rounds the corners and adds an outline that is visible on light and dark pages. */
function frameScreenshot(fileName: string): Promise<Buffer> {
  return sharp(path.join(ROOT_DIRECTORY, 'screenshots', fileName))
    .composite([
      { input: createRoundedRectangle('fill="none" stroke="#8E8794" stroke-width="8"') },
      { input: createRoundedRectangle('fill="black"'), blend: 'dest-in' },
    ])
    .toBuffer();
}

for (const [scheme, names] of Object.entries(SCREENSHOT_NAMES_BY_SCHEME)) {
  const frames = await Promise.all(
    names.map((name) => frameScreenshot(`${name}.${scheme}-390.png`)),
  );
  const stride = SCREEN.width + SCREEN.gap;
  const width = frames.length * stride - SCREEN.gap;
  await sharp({ create: { width, height: SCREEN.height, channels: 4, background: 'transparent' } })
    .composite(frames.map((input, index) => ({ input, left: index * stride, top: 0 })))
    .webp({ quality: 82, effort: 6, smartSubsample: true })
    .toFile(path.join(ROOT_DIRECTORY, `docs/images/screens-${scheme}.webp`));
}
