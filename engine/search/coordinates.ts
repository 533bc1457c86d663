import type { LatLon } from '../geo/point';

/** A link that spells out a Chinese name takes nine characters for each of the name's. */
const MAX_LINK_LENGTH = 1000;

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const MARKED = `${NUMBER} ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?`;
const ANGLES = [MARKED, NUMBER, `\\d{1,3}[ :]${NUMBER}`, `\\d{1,3}[ :]\\d{1,2}[ :]${NUMBER}`];

/** Both angles are written alike, with their compass letters either before or after. */
const PAIRS = ANGLES.flatMap((angle) =>
  [`([nsew] ?${angle})`, `([+-]?${angle}(?: ?[nsew])?)`].map(
    (half) => new RegExp(`^${half}(?![\\d.]) ?[,;/]? ?${half}$`)
  )
);

/** The pin of a link to a place. The position after its @ is only the middle of the view. */
const PIN_IN_LINK = /^https?:.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
/** A link shared from another map app, or a `geo:` address. */
const IN_LINK = /^(?:https?:.*?[@=]|geo:)(-?\d+\.\d+)(?:,|%2c)(-?\d+\.\d+)/;

const SPELLINGS: [RegExp, string][] = [
  [/北[緯纬]/g, 'n'],
  [/南[緯纬]/g, 's'],
  [/[東东][經经]/g, 'e'],
  [/西[經经]/g, 'w'],
  [/([緯纬經经]度|lat(itude)?|lo?ng(itude)?|lon)[:=]?|[()[\]]/g, ' '],
  [/′′|''|[”“秒]/g, '"'],
  [/[′’‘分]/g, "'"],
  [/度/g, '°'],
  [/、/g, ','],
  [/\s+/g, ' '],
];

function degreesOf(half: string): number {
  const [degrees, minutes = 0, seconds = 0] = (half.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (/[-sw]/.test(half) ? -1 : 1);
}

/** Reads decimal degrees in either order, or degrees, minutes and seconds. */
export function parseCoordinates(text: string): LatLon | undefined {
  if (text.length > MAX_LINK_LENGTH || !/[\d０-９][^\d０-９]+[\d０-９]/.test(text))
    return undefined;
  const plain = SPELLINGS.reduce(
    (typed, [spelling, usual]) => typed.replace(spelling, usual),
    text.replace(/[º˚]/g, '°').normalize('NFKC').toLowerCase()
  ).trim();
  const halves = [PIN_IN_LINK, IN_LINK, ...PAIRS].find((pair) => pair.test(plain))?.exec(plain);
  if (!halves) return undefined;

  const [first, second] = [degreesOf(halves[1]), degreesOf(halves[2])];
  const isLonFirst = /[ew]/.test(halves[1]) || /[ns]/.test(halves[2]) || Math.abs(first) > 90;
  const [lat, lon] = isLonFirst ? [second, first] : [first, second];
  // Two small whole numbers are more likely a name, such as 7 11.
  const isPlausible = /[.,°:nsew]/.test(plain) || (lat > 20 && lon > 110);
  return isPlausible && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
