import { readFileSync } from 'node:fs';
import path from 'node:path';
import { define } from '@shunlu/mapmaker/commands/junctions';
import { Command } from 'commander';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { scratchDir } from '../../../dev/maps/scratch';
import { junctionsAlong } from '../../junctions/along';
import { imagesOf, packImages } from '../../junctions/images';
import { freewayExit } from './maps';

const plain = await freewayExit();
const drawings = scratchDir();

async function run(...words: string[]) {
  let output = '';
  const command = new Command()
    .exitOverride()
    .configureOutput({ writeOut: (text) => (output += text) });
  define(command);
  await command.parseAsync(words, { from: 'user' });
  return output.trim().split('\n');
}

const { lat, lon } = plain.at('B');
const listed = await run(plain.dir, `${lat},${lon}`, '--within', '50', '--pictures', drawings);
const [imageKey] = listed[1].split(' ');
const png = readFileSync(path.join(drawings, `${imageKey}.png`));

it("lists each way's key for the operator, and draws its picture", async () => {
  expect(listed).toEqual([
    expect.stringMatching(/_90_left +ramp +國道3號 → /),
    expect.stringMatching(/_90_right +ramp +國道3號 → 石碇 宜蘭$/),
  ]);
  expect(await sharp(png).metadata()).toMatchObject({ width: 1280, height: 720 });
  await expect(run(plain.dir, 'Taipei')).rejects.toThrow('Taipei: not a position');
});

it("shows the operator's image for that way alone, also after the junction is redrawn", async () => {
  const { map, drive } = await freewayExit({
    origin: { lat: 25.0501, lon: 121.5202 },
    files: { [`junction-images/${imageKey}.PNG`]: png },
  });
  const exit = junctionsAlong(map, drive('ATBDEFGH'))[1];
  expect(exit.imageKey).toBe(imageKey);
  expect(await sharp(imagesOf(map).webpOf(exit)).metadata()).toMatchObject({
    format: 'webp',
    width: 1280,
  });
  expect(junctionsAlong(map, drive('ATBC'))[1].imageKey).toBeUndefined();
});

it('changes no section but its own', async () => {
  const { map } = await freewayExit({ files: { [`junction-images/${imageKey}.png`]: png } });
  const before = plain.map.header.sections.map(({ sha256 }) => sha256);
  const changed = map.header.sections.filter(({ sha256 }) => !before.includes(sha256));
  expect(changed.map(({ name }) => name).sort()).toEqual(['junctionImageWays', 'junctionImages']);
});

it('keeps the files’ section as it is when the roads are numbered anew', () => {
  const [one, other] = [4, 6].map((arc) =>
    packImages([{ key: imageKey, inArc: arc, outArcs: [arc], webp: png }])
  );
  expect(Buffer.compare(one.junctionImages, other.junctionImages)).toBe(0);
});

it('reports every file that names no junction, and builds without them', async () => {
  const noise = fc.sample(
    fc.string({ unit: fc.constantFrom(...'125._a'), minLength: 1, maxLength: 30 }),
    { seed: 1, numRuns: 40 }
  );
  const names = new Set([
    '25.00000_121.50000_90_left',
    imageKey.replace('right', 'middle'),
    ...noise.map((name) => `2${name}`),
  ]);
  const { map, result } = await freewayExit({
    files: Object.fromEntries([...names].map((name) => [`junction-images/${name}.png`, 'x'])),
  });
  expect(result.rejected.filter(({ file }) => file.includes('junction-images'))).toHaveLength(
    names.size
  );
  expect(map.header.sections).toEqual(plain.map.header.sections);
});

it('refuses an image that is cut off, by name', async () => {
  const files = { [`junction-images/${imageKey}.png`]: png.subarray(0, 2000) };
  await expect(freewayExit({ files })).rejects.toThrow(
    `${imageKey}.png: not a whole PNG, JPEG or WebP image`
  );
});
