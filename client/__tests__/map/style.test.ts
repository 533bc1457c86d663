import { Color, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { inkAt } from '@/modules/map/style/inks';
import { mapStyle } from '@/modules/map/style/mapStyle';

const style = mapStyle((section) => `shunlu1://${section}/{z}/{x}/{y}`);
const order = (...ids: string[]) =>
  style.layers.map(({ id }) => id).filter((id) => ids.includes(id));

test('the style is valid, and fetches nothing', () => {
  expect(validateStyleMin(style).map(({ message }) => message)).toEqual([]);
  expect(JSON.stringify(style)).not.toMatch(/https?:|"glyphs"|"sprite"/);
});

test('a viaduct and its shadow lie over the street, and the route over the buildings', () => {
  const upward = [
    'freeway -1',
    'street 0',
    'one way 0',
    'shadow 1',
    'street 1',
    'street 2',
    'building',
    'route',
    'turn',
  ];
  expect(order(...upward)).toEqual(upward);
});

test('no colour of the tiles needs them laid out again when night falls', () => {
  const paints = style.layers
    .filter(({ source }) => source === 'tiles')
    .flatMap(({ paint = {} }) => Object.values(paint).map((value) => JSON.stringify(value)))
    .filter((value) => value.includes('"night"'));
  expect(paints.length).toBeGreaterThan(50);
  expect(paints.filter((value) => /"(get|has)"/.test(value))).toEqual([]);
});

test.each([false, true])('labels have a contrast of 4.5 on the land (night: %s)', (night) => {
  const linear = (level: number) =>
    level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  const light = (name) => {
    const { r, g, b } = Color.parse(inkAt(name, night));
    return 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b) + 0.05;
  };
  for (const kind of ['strong', 'road', 'muted', 'water', 'peak', 'exit', 'accent']) {
    const ratio = light(`${kind}Text`) / light('land');
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThan(4.5);
  }
});
