import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { REGION_SHAPES } from '../regionShapes';
import type { ByRegion } from '../slice';
import { useArtColors } from './artColors';

/** The outer islands are drawn larger and nearer than they are, as a road atlas's insets are. */
const PLACES: Record<Region, { x: number; y: number; scale: number }> = {
  taiwan: { x: 60, y: 52, scale: 2.7 },
  penghu: { x: 58, y: 196, scale: 0.5 },
  kinmen: { x: 26, y: 122, scale: 0.5 },
  matsu: { x: 96, y: 58, scale: 0.46 },
};

/** The freeways, the east coast road and two crossings, in the main island's own square. */
const ROADS =
  'M68 7C56 8 50 15 44 25S33 44 31 56 31 72 34 78M62 9C54 16 48 28 43 40S36 66 39 80l5 9' +
  'M64 8l5 9C69 28 64 36 62 48S56 70 49 78l-5 11M41 33c8-3 14 5 23 3M31 66c8-4 14-3 25 1';

const WAVES = [
  [286, 214],
  [262, 282],
  [36, 282],
  [122, 148],
  [30, 76],
]
  .map(([x, y]) => `M${x} ${y}q4 4 8 0q4 4 8 0q4 4 8 0`)
  .join('');

interface CoverageArtProps {
  /** How much of each region is on the phone, from 0 to 1. */
  shares: ByRegion<number>;
}

/** The four regions, which fill with colour from north to south as their maps arrive. */
export function CoverageArt({ shares }: CoverageArtProps) {
  const art = useArtColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 330 360">
      <Defs>
        <LinearGradient id="sea" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="360">
          <Stop offset="0" stopColor={art.seaTop} />
          <Stop offset="1" stopColor={art.seaLow} />
        </LinearGradient>
        {REGIONS.map((region) => (
          <ClipPath key={region} id={`arrived-${region}`}>
            <Rect x={-5} y={-5} width={110} height={110 * (shares[region] ?? 0)} />
          </ClipPath>
        ))}
      </Defs>
      <Rect x={-1000} y={-1000} width={2330} height={2360} fill="url(#sea)" />
      <Path d={WAVES} fill="none" stroke={art.wave} strokeWidth={1.5} strokeLinecap="round" />
      {REGIONS.map((region) => {
        const { x, y, scale } = PLACES[region];
        const land = (color: string, width: number) => ({
          d: REGION_SHAPES[region],
          fill: color,
          stroke: color,
          strokeWidth: width / scale,
        });
        return (
          <G key={region} transform={`translate(${x} ${y}) scale(${scale})`} strokeLinejoin="round">
            <Path {...land(art.wave, 30)} opacity={0.16} />
            <Path {...land(art.wave, 15)} opacity={0.24} />
            <Path {...land(art.island, 3)} />
            <G clipPath={`url(#arrived-${region})`}>
              <Path {...land(art.islandFilled, 3)} />
            </G>
            {region === 'taiwan' && (
              <Path
                d={ROADS}
                fill="none"
                stroke={art.islandRoad}
                strokeWidth={0.7}
                strokeLinecap="round"
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
