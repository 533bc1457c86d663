import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawPicture } from '../../junctions/picture/draw';
import type {
  Branch,
  CarriagewayScene,
  IntersectionScene,
  Scene,
  Sign,
} from '../../junctions/scene/types';
import { SETTINGS } from '../../junctions/types';

const sign = (more: Partial<Sign> = {}): Sign => ({
  title: '石碇 宜蘭',
  caption: '16 南港系統',
  arrowDeg: 45,
  taken: true,
  ...more,
});

function fork(
  takenAt: number,
  curve = [0],
  more: Partial<CarriagewayScene> = {},
  ramp: Partial<Branch> = {}
): CarriagewayScene {
  const branches = [0, 1].map((index): Branch =>
    index === takenAt
      ? { lanes: 1, main: false, taken: true, curve, rise: 0, ...ramp }
      : { lanes: 3, main: true, taken: false, curve, rise: 0 }
  );
  const road = { lanes: 3, highway: true, deck: 'ground', oncoming: 'divided' } as const;
  return { kind: 'ramp', seed: 1, setting: 'hills', signs: [sign()], ...road, branches, ...more };
}

function crossroads(takenDeg: number, more: Partial<IntersectionScene> = {}): IntersectionScene {
  const streets = [-180, -90, 0, 90].map((angleDeg) => ({
    angleDeg,
    lanesIn: 2,
    lanesOut: 2,
    divided: angleDeg % 180 === 0,
    taken: angleDeg === takenDeg,
    curve: [0],
  }));
  return {
    kind: 'intersection',
    seed: 1,
    setting: 'town',
    signs: [sign()],
    signals: true,
    streets,
    ...more,
  };
}

async function pixelsOf(scene: Scene, night = false) {
  const { svg } = drawPicture(scene, { aspect: 2, night });
  const { data, info } = await sharp(Buffer.from(svg)).raw().toBuffer({ resolveWithObject: true });
  return Array.from({ length: info.width * info.height }, (_, i) => {
    const [red, green, blue, alpha] = data.subarray(i * 4, i * 4 + 4);
    return { x: i % info.width, red, green, blue, alpha };
  });
}

/** How far right of its foot the route's arrow ends, in pixels of 400. */
async function arrowLean(scene: Scene) {
  const arrow = (await pixelsOf(scene)).filter(({ red, blue }) => red < 60 && blue > 250);
  return arrow[0].x - arrow[arrow.length - 10].x;
}

describe("the route's arrow", () => {
  it('points to the side of the exit, even where the whole road bends the other way', async () => {
    expect(await arrowLean(fork(1, [0, -20, -40]))).toBeGreaterThan(15);
    expect(await arrowLean(fork(0, [0, 20, 40]))).toBeLessThan(-15);
  });

  it('turns into the street that the route takes', async () => {
    expect(await arrowLean(crossroads(90))).toBeGreaterThan(30);
    expect(await arrowLean(crossroads(-90))).toBeLessThan(-30);
  });
});

it('fills its box, and is dark at night', async () => {
  const [day, night] = [await pixelsOf(fork(1)), await pixelsOf(fork(1), true)];
  const light = (pixels: typeof day) => pixels.reduce((sum, { green }) => sum + green, 0);
  expect(day.every(({ alpha }) => alpha === 255)).toBe(true);
  expect(light(night)).toBeLessThan(light(day) / 2);
});

describe('any picture', () => {
  const text = fc.string({ unit: fc.constantFrom(...'中山北路 61<&'), maxLength: 24 });
  const shield = fc.record({
    kind: fc.constantFrom('freeway', 'expressway', 'provincial', 'county'),
    ref: fc.constantFrom('1', '149甲'),
  });
  const signs = fc.array(
    fc.record({
      title: text,
      caption: text,
      shield,
      bound: fc.constantFrom('南', undefined),
      arrowDeg: fc.constantFrom(-180, -90, 0, 45),
      taken: fc.boolean(),
    }),
    { minLength: 1, maxLength: 4 }
  );
  const common = fc.record({ signs, seed: fc.nat(), setting: fc.constantFrom(...SETTINGS) });
  const curve = fc.array(fc.integer({ min: -200, max: 200 }), { minLength: 1 });
  const ramp = fc.record({
    rise: fc.constantFrom(-1, 0, 1),
    tunnelAtM: fc.constantFrom(undefined, 120),
  });
  const scenes = fc.oneof(
    fc
      .tuple(common, curve, fc.nat(1), fc.constantFrom('ground', 'elevated', 'tunnel'), ramp)
      .map(([more, bend, side, deck, way]) => fork(side, bend, { ...more, deck }, way)),
    common.map((more) =>
      fork(0, [0], { ...more, kind: 'toll', branches: fork(0).branches.slice(0, 1) })
    ),
    fc
      .tuple(common, fc.constantFrom(-180, -90, 0, 90), fc.integer({ min: -180, max: 180 }))
      .map(([more, taken, viaductDeg]) =>
        crossroads(taken, { ...more, viaductDeg, laneArrows: [['left'], ['straight', 'right']] })
      )
  );
  const options = fc.record({ aspect: fc.constantFrom(1, 1.4, 1.8, 2.2), night: fc.boolean() });
  const cases = fc.sample(fc.tuple(scenes, options), { seed: 1, numRuns: 60 });
  const pictures = cases.map(([scene, box]) => drawPicture(scene, box));

  it('uses only the SVG that both phones can decode, and no text', () => {
    const svg = pictures.map((picture) => picture.svg).join('');
    const used = (pattern: RegExp) => [...new Set(svg.match(pattern))].sort().join(' ');
    expect(used(/(?<=<)\w+/g)).toBe('defs linearGradient path stop svg');
    expect(used(/(?<= )[a-z][\w-]*(?==)/g)).toBe(
      'd fill fill-opacity gradientUnits height id offset stop-color stroke stroke-linejoin stroke-width viewBox width x1 x2 xmlns y1 y2'
    );
    expect(used(/NaN|Infinity|undefined|[^ -~]/g)).toBe('');
  });

  it('keeps every word of its signs inside the upper half of the box', () => {
    for (const { labels, width, height } of pictures) {
      expect(labels.length).toBeGreaterThan(0);
      const outside = labels.filter(
        (label) =>
          label.left < 0 ||
          label.top < 0 ||
          label.left + label.width > width ||
          label.top + label.height > height / 2
      );
      expect(outside).toEqual([]);
    }
  });

  it('is the same every time', () => expect(drawPicture(...cases[0])).toEqual(pictures[0]));
});
