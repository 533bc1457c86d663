import path from 'node:path';
import sharp from 'sharp';

// Draws the app's icons into client/assets: npx tsx dev/brand/drawIcons.ts

/** The 川 of 順 as a road that bends away, with the car's arrow on it. On a 1,024 square. */
const MARK = `
  <g fill="#fff">
    <path d="M150 812C262 560 396 352 664 204c12-6 22 10 11 18C448 380 338 580 252 848c-22 62-130 28-102-36Z"/>
    <path d="M772 846C690 620 668 420 782 226c8-12 26-4 20 10-72 186-26 372 72 570 28 64-76 102-102 40Z"/>
    <path d="M694 250c9-10 23 1 16 12l-34 50c-10 14-31 0-21-15ZM613 352c12-16 35-2 27 16l-36 74c-11 21-42 6-32-16Z"/>
    <path d="M512 540 628 826 512 764 396 826Z" stroke="#fff" stroke-width="36" stroke-linejoin="round"/>
  </g>`;

const ground = (radius: number) => `
  <linearGradient id="wine" x2="0" y2="1"><stop stop-color="#9C3546"/><stop offset="1" stop-color="#6B222F"/></linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#wine)"/>`;

const mark = (scale: number) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -545)">${MARK}</g>`;

const ICONS: [file: string, size: number, drawing: string][] = [
  ['icon.png', 1024, ground(0) + mark(0.88)],
  // Android may crop all but the middle 61% of an adaptive icon.
  ['adaptive-icon.png', 1024, mark(0.58)],
  ['splash.png', 600, mark(1)],
  ['notification.png', 96, mark(1.25)],
  ['badge.png', 216, ground(230) + mark(0.88)],
  ['favicon.png', 64, ground(230) + mark(1)],
];

for (const [file, size, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .toFile(path.join(import.meta.dirname, '../../client/assets', file));
}
