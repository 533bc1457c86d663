import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { useArtColors } from './artColors';
import { Pin, Puck } from './Marks';

const BLOCK = 72;
const LINES = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4].map((line) => line * BLOCK);
const STREETS = LINES.map((at) => `M${at}-400V400M-400 ${at}H400`).join('');

/** Four buildings to a block, split at a place that differs from one block to the next. */
const BUILDINGS = LINES.flatMap((x, column) =>
  LINES.map((y, row) => {
    const wide = 16 + ((column * 7 + row * 11) % 18);
    const deep = 16 + ((column * 13 + row * 5) % 18);
    const pair = (top: number, height: number, first: number) =>
      `M${x + 10} ${top}h${first}v${height}h${-first}Z` +
      `M${x + 14 + first} ${top}H${x + 62}v${height}H${x + 14 + first}Z`;
    return pair(y + 10, deep, wide) + pair(y + 14 + deep, 48 - deep, 48 - wide);
  })
).join('');

const ROUTE = 'M0 36V-60q0-12 12-12H60q12 0 12-12V-112';

/** The car on a town's streets, a turn or two from its destination. */
export function LocationArt() {
  const art = useArtColors();
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={400} fill={art.land} />
      <G transform="translate(180 236) rotate(-14)">
        <Path d={BUILDINGS} fill={art.block} />
        <Rect x={-66} y={-138} width={60} height={60} rx={4} fill={art.park} />
        <Rect x={78} y={6} width={132} height={60} rx={4} fill={art.park} />
        <Path d={STREETS} stroke={art.street} strokeWidth={7} />
        <Path
          d="M-40-330C-60-220-150-180-122-70S-200 120-190 260"
          fill="none"
          stroke={art.seaLow}
          strokeWidth={34}
        />
        <Path d="M0-400V400M-400-72H400" stroke={art.avenue} strokeWidth={16} />
        <G fill="none" strokeLinecap="round">
          <Path d={ROUTE} stroke={colors.signWhite} strokeWidth={12} />
          <Path d={ROUTE} stroke={colors.route} strokeWidth={8} />
        </G>
        <Circle cy={36} r={70} fill={colors.route} opacity={0.1} />
        <Circle cy={36} r={44} fill={colors.route} opacity={0.16} />
        <Puck at="translate(0 36)" />
        <Pin at="translate(72 -112) rotate(14)" />
      </G>
    </Svg>
  );
}
