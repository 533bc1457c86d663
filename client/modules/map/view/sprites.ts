import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { shieldArt } from '@shunlu/engine/junctions/picture/shields';
import type { Shield } from '@shunlu/engine/maneuvers/types';
import type { PlaceCategory } from '@shunlu/engine/search/types';
import type { IconName } from '@/components/ui/Icon';
import { SAVED_ICONS } from '@/modules/places/savedIcons';
import type { SavedCategory } from '@/modules/places/savedPlace';
import { CATEGORY_ICONS } from '@/modules/search/categoryIcons';
import { SIGN_INKS as INK } from '../style/inks';
import { SPACER_POINTS } from '../style/parts';

// The map's icons are drawn when a tile first names them, such as `shield/freeway/3甲`.

export const SPRITE_PIXEL_RATIO = 2;

type Pen = CanvasRenderingContext2D;

// prettier-ignore
const FAMILIES: [ink: string, categories: PlaceCategory[]][] = [
  [INK.driving, ['fuel', 'charging', 'parking', 'restArea', 'carService', 'station', 'metro',
    'busStation', 'airport', 'port']],
  [INK.food, ['restaurant', 'cafe']],
  [INK.shopping, ['convenience', 'supermarket', 'market', 'mall', 'shop']],
  [INK.lodging, ['hotel']],
  [INK.health, ['hospital', 'clinic', 'pharmacy']],
  [INK.outdoors, ['park', 'nature', 'farm', 'camping', 'sports']],
  [INK.sights, ['museum', 'heritage', 'beach', 'hotSpring', 'attraction', 'entertainment']],
];

/** Draws about the middle of a picture this many points across. */
function picture(width: number, height: number, draw: (pen: Pen) => void): ImageData {
  const canvas = document.createElement('canvas');
  canvas.width = width * SPRITE_PIXEL_RATIO;
  canvas.height = height * SPRITE_PIXEL_RATIO;
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.scale(SPRITE_PIXEL_RATIO, SPRITE_PIXEL_RATIO);
  pen.translate(width / 2, height / 2);
  Object.assign(pen, { textAlign: 'center', lineJoin: 'round', lineCap: 'round' });
  draw(pen);
  return pen.getImageData(0, 0, canvas.width, canvas.height);
}

/** Fills an SVG path, inside a rim if one is given. */
function shape(pen: Pen, path: string, fill: string, rim?: [ink: string, points: number]) {
  const outline = new Path2D(path);
  if (rim) Object.assign(pen, { strokeStyle: rim[0], lineWidth: rim[1] * 2 }).stroke(outline);
  Object.assign(pen, { fillStyle: fill }).fill(outline);
}

const disc = (r: number, x = 0, y = 0) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** Centres text by its ink, since fonts differ in where their middle lies. */
function write(
  pen: Pen,
  text: string,
  font: string,
  fillStyle: string,
  [x, y] = [0, 0],
  room?: number
) {
  Object.assign(pen, { font, fillStyle });
  const { actualBoundingBoxAscent: above, actualBoundingBoxDescent: below } = pen.measureText(text);
  pen.fillText(text, x, y + (above - below) / 2, room);
}

const bold = (points: number) => `700 ${points}px system-ui, sans-serif`;
const iconFont = (points: number) => `${points}px "${MaterialCommunityIcons.getFontFamily()}"`;
const glyph = (name: IconName) =>
  String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));

async function loadIconFont() {
  await MaterialCommunityIcons.loadFont();
  // WebKit fetches a declared font only when asked for it by name.
  await document.fonts.load(iconFont(12), glyph('map'));
}

async function badge(icon: IconName, ink: string, radius: number): Promise<ImageData> {
  await loadIconFont();
  return picture(radius * 2 + 4, radius * 2 + 4, (pen) => {
    shape(pen, disc(radius), ink, [INK.white, 1.3]);
    write(pen, glyph(icon), iconFont(radius * 1.35), INK.white);
  });
}

function shield(sign: Shield): ImageData {
  const { layers, textColor, fontSize, textY } = shieldArt(sign);
  const size = 30;
  return picture(size + 2, size + 2, (pen) => {
    for (const { shapes, color } of layers) {
      const corners = shapes.map((outline) => outline.map(([x, y]) => [x * size, y * size]));
      shape(pen, corners.map((outline) => `M${outline.join('L')}Z`).join(''), color);
    }
    write(pen, sign.ref, bold(fontSize * size), textColor, [0, textY * size], size * 0.75);
  });
}

/** A flag on a short pole, so that it stands beside the route's line and doesn't hide it. */
async function speedCamera(limitKmh: number): Promise<ImageData> {
  await loadIconFont();
  const half = limitKmh > 0 ? 12 : 0;
  return picture(50, 32, (pen) => {
    const flag = `M${-half}-13H${half}a10 10 0 0 1 0 20H${-half}a10 10 0 0 1 0-20ZM5 5L0 13L-5 5Z`;
    shape(pen, flag, INK.danger, [INK.white, 1.4]);
    write(pen, glyph('cctv'), iconFont(15), INK.white, [limitKmh > 0 ? -10 : 0, -3]);
    if (limitKmh > 0) write(pen, String(limitKmh), bold(13), INK.white, [8.5, -3], 19);
  });
}

const SPRITES: Record<string, (...words: string[]) => ImageData | Promise<ImageData>> = {
  shield: (kind, ref) => shield({ kind: kind as Shield['kind'], ref }),
  camera: (limitKmh = '0') => speedCamera(Number(limitKmh)),
  saved: (category) => badge(SAVED_ICONS[category as SavedCategory], INK.accent, 12),
  place(name) {
    const category = name as PlaceCategory;
    const [ink = INK.civic] = FAMILIES.find(([, members]) => members.includes(category)) ?? [];
    return badge(CATEGORY_ICONS[category], ink, 9);
  },
  landmark: () => picture(10, 10, (pen) => shape(pen, disc(3), INK.accent, [INK.white, 1.4])),
  spacer: () => picture(SPACER_POINTS / 2, SPACER_POINTS, () => {}),
  peak: () => picture(10, 10, (pen) => shape(pen, 'M0-4L4.5 3.5H-4.5Z', INK.outdoors)),
  oneWay: () => picture(192, 8, (pen) => shape(pen, 'M-64-.6h6V-2.8l4 2.8-4 2.8V.6h-6Z', INK.grey)),
  arrowhead: () =>
    picture(32, 42, (pen) => {
      shape(pen, 'M0-17L13 1H-13Z', INK.white, [INK.arrowEdge, 1.6]);
      // Opens the rim where the shaft comes in.
      shape(pen, 'M-4 0h8v4h-8Z', INK.white);
    }),
};

export async function drawSprite(id: string): Promise<ImageData> {
  const [kind, ...words] = id.split('/');
  return SPRITES[kind](...words);
}
