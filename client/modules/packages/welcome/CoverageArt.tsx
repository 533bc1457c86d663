import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { REGION_SHAPES } from '../regionShapes';
import type { ByRegion } from '../slice';
import { useArtColors } from './artColors';
import { Pin, Puck } from './Marks';

/** The outer islands are drawn larger and nearer than they are, as a road atlas's insets are. */
const PLACES: Record<Region, { x: number; y: number; scale: number }> = {
  taiwan: { x: 60, y: 52, scale: 2.7 },
  penghu: { x: 58, y: 196, scale: 0.5 },
  kinmen: { x: 26, y: 122, scale: 0.5 },
  matsu: { x: 96, y: 58, scale: 0.46 },
};

/** Kaohsiung to Taipei, and the central range, in the main island's own square. */
const ROUTE = 'M33 70C30 58 32 50 36 42S42 28 47 21 54 11 63 9';
const PEAKS = [
  [59, 27, 5],
  [55, 38, 6.5],
  [53, 49, 7],
  [48, 60, 8],
  [46, 71, 5.5],
];
const RANGE = PEAKS.map(([x, y, r]) => `M${x - r} ${y}l${r} ${-1.3 * r} ${r} ${1.3 * r}Z`).join('');
const SHADES = PEAKS.map(
  ([x, y, r]) => `M${x + r / 5} ${y}L${x} ${y - 1.3 * r} ${x + r} ${y}Z`
).join('');

const WAVES = [
  [286, 214],
  [262, 282],
  [36, 282],
  [122, 148],
  [30, 76],
]
  .map(([x, y]) => `M${x} ${y}q4 4 8 0q4 4 8 0q4 4 8 0`)
  .join('');

/** The mountains, and a route once the map is there to plan it on. */
function MainIsland({ share }: { share: number }) {
  const art = useArtColors();
  const { colors } = useTheme();
  return (
    <>
      <Path d={RANGE} fill={art.peak} />
      <Path d={SHADES} fill={art.peakShade} />
      {share === 1 && (
        <>
          <G fill="none" strokeLinecap="round">
            <Path d={ROUTE} stroke={colors.signWhite} strokeWidth={3} />
            <Path d={ROUTE} stroke={colors.route} strokeWidth={1.8} />
          </G>
          <Puck at="translate(33 70) rotate(-12) scale(.22)" />
          <Pin at="translate(63 9) scale(.36)" />
        </>
      )}
    </>
  );
}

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
            {region === 'taiwan' && <MainIsland share={shares.taiwan ?? 0} />}
          </G>
        );
      })}
    </Svg>
  );
}
