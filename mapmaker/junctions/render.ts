import type { Picture } from '@shunlu/engine/junctions/picture/draw';
import sharp from 'sharp';

const escaped = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A picture as the app shows it, with its labels set in this machine's fonts. */
export function renderPicture({ svg, width, labels }: Picture, pixels: number): Promise<Buffer> {
  const texts = labels.map(({ text, left, top, width: across, height, fontSize, color }) => {
    const place = `x="${left + across / 2}" y="${top + height / 2 + fontSize * 0.37}" text-anchor="middle"`;
    const font = `font-family="Noto Sans CJK TC, PingFang TC, sans-serif" font-weight="700" font-size="${fontSize}"`;
    return `<text ${place} ${font} fill="${color}">${escaped(text)}</text>`;
  });
  const lettered = svg.replace('</svg>', () => `${texts.join('')}</svg>`);
  // The SVG's own size is a tenth of its view box, at 72 dots an inch.
  return sharp(Buffer.from(lettered), { density: (720 * pixels) / width })
    .png()
    .toBuffer();
}
