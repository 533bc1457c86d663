import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { useArtColors } from './artColors';
import { Pin, Puck } from './Marks';

const steps = (count: number) => Array.from({ length: count }, (_, index) => index);
const placed = (x: number, y: number, scale = 1) => `translate(${x} ${y}) scale(${scale})`;

/** The road at a share of the way from the foot of the picture to the pass. */
function roadAt(share: number) {
  const depth = (1 - share) ** 2;
  const x = 236 - 50 * depth + Math.sin(share * 8.2) * (46 - 30 * share) * Math.sqrt(share);
  return { x, y: 252 + 168 * depth, halfWidth: 2.5 + 88 * depth };
}

/** A band along the road. `left` and `right` run from -1 at one edge to 1 at the other. */
function band(left: number, right: number, from = 0, to = 1): string {
  const side = (across: number) =>
    steps(61).map((step) => {
      const { x, y, halfWidth } = roadAt(from + ((to - from) * step) / 60);
      return `${(x + across * halfWidth).toFixed(1)} ${y.toFixed(1)}`;
    });
  return `M${[...side(left), ...side(right).reverse()].join('L')}Z`;
}

const CAR_SHARE = 0.24;
const CAR = roadAt(CAR_SHARE);
const PASS = roadAt(1);
const ASPHALT = band(-1, 1);
const EDGES = band(-0.92, -0.87) + band(0.87, 0.92);
const ROUTE = band(-0.27, 0.27, CAR_SHARE);
const DASHES = band(-0.025, 0.025, 0.05, 0.1) + band(-0.025, 0.025, 0.125, 0.16);

/** Taipei 101's eight flared tiers: both faces, and the one in shade. */
const tiers = (left: number) =>
  steps(8)
    .map((tier) => `M${left * 7} ${-34 - tier * 11}H7l3-11H${left * 10}Z`)
    .join('');

const STARS = steps(34).map((n) => ({ cx: (n * 97) % 400, cy: 14 + ((n * n * 23) % 130) }));
const LANTERNS = [placed(186, 104), placed(216, 72, 0.7), placed(166, 58, 0.5)];
const TREES = [
  placed(70, 338, 1.2),
  placed(94, 322, 0.9),
  placed(150, 287, 0.5),
  placed(338, 372, 1.3),
];

/** From Taipei over the hills to the coast, where Turtle Island lies off Yilan. */
export function JourneyArt() {
  const art = useArtColors();
  const { colors, night } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={art.skyTop} />
          <Stop offset="1" stopColor={art.skyLow} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={232} fill="url(#sky)" />
      <Circle cx={290} cy={140} r={night ? 32 : 54} fill={art.sun} opacity={night ? 0.08 : 0.3} />
      <Circle cx={290} cy={140} r={night ? 18 : 32} fill={art.sun} />
      {night ? (
        <>
          {STARS.map((star) => (
            <Circle
              key={star.cx}
              {...star}
              r={star.cx % 3 ? 0.6 : 1}
              fill={art.sun}
              opacity={0.7}
            />
          ))}
          {LANTERNS.map((place) => (
            <G key={place} transform={place} fill={art.lantern}>
              <Circle r={13} opacity={0.14} />
              <Path d="M-3.5 7-6.5-3C-6-9 6-9 6.5-3L3.5 7Z" />
            </G>
          ))}
        </>
      ) : (
        <Path
          d="M168 92h54M186 82h24M286 70h60M304 60h26M40 124h44"
          stroke={art.cloud}
          strokeWidth={12}
          strokeLinecap="round"
          opacity={0.6}
        />
      )}

      <Rect y={222} width={400} height={80} fill={art.seaLow} />
      <Path d="M286 223q5-10 11-5 12-22 27-6 7 8 24 11Z" fill={art.nearRange} />
      <Path
        d="M276 231h30M296 238h26M282 245h14M330 247h18"
        stroke={art.wave}
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={0.8}
      />
      <Path d="M0 168 34 146l26 18 34-30 46 38 34-26 30 30 18-8 54 56H0Z" fill={art.farRange} />
      <Path d="M0 204 44 180l50 28 52-20 30 14 22-8 42 32 34 30H0Z" fill={art.nearRange} />

      <Path
        d="M44 270v-38h14v-10h15v20h6v-30h17v58ZM134 270v-46h15v14h6v-8h14v14h12v26Z"
        fill={art.city}
      />
      <Path
        d="M63 228v24M68 228v24M85 218v36M90 218v36M139 230v26M144 230v26M162 236v22"
        stroke={art.window}
        strokeWidth={2}
        strokeDasharray="2 3.5"
        opacity={0.7}
      />
      <G transform="translate(115 258) scale(1.08)">
        <Path
          d={`M-15 10-9-34H9L15 10Z${tiers(-1)}M-5-122v-8h2v-7h2l1-20 1 20h2v7h2v8Z`}
          fill={art.tower}
        />
        <Path d={`M0 10V-34H9L15 10Z${tiers(0)}`} fill={art.towerShade} />
        <Path d="M0-37V-122" stroke={art.window} strokeWidth={9} strokeDasharray="1 10" />
        <Circle cy={-28} r={3} fill={art.window} />
      </G>

      <Path d="M0 252c60-10 110 12 170 2s90-4 130 6 70 6 100 0V400H0Z" fill={art.farHill} />
      <Path d="M0 284c70-26 130-6 200 6s130-24 200-12V400H0Z" fill={art.hill} />
      <Path
        d="M0 296c56-20 100-14 160-2M0 308c50-17 90-14 140-4M250 300c50-10 100-18 150-10M270 310c40-8 90-14 130-8"
        fill="none"
        stroke={art.terrace}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M0 326c70-14 130 4 200 22s130-14 200-12V400H0Z" fill={art.nearHill} />
      {TREES.map((place) => (
        <Path
          key={place}
          transform={place}
          d="M0-34C7-24 10-16 10-11 10-5 6-2 1.2-2V5h-2.4V-2C-6-2-10-5-10-11-10-16-7-24 0-34Z"
          fill={art.tree}
        />
      ))}

      <Path d={ASPHALT} fill={art.asphalt} />
      <Path d={EDGES + DASHES} fill={art.marking} />
      <Path d={ROUTE} fill={colors.route} />

      <G transform="translate(304 298)">
        <Path d="M-17 0V46M17 0V44" stroke={art.post} strokeWidth={2.5} />
        <Rect x={-29} y={-17} width={58} height={34} rx={5} fill={art.sign} />
        <G fill="none" stroke={colors.signWhite} strokeLinecap="round" strokeLinejoin="round">
          <Rect x={-26.5} y={-14.5} width={53} height={29} rx={3} />
          <Path d="M8 6 19-5M11-6h9v9" strokeWidth={3} />
        </G>
        <G transform="translate(-11 .5)" fill={colors.signWhite}>
          {steps(5).map((petal) => (
            <Circle key={petal} cy={-5} r={5.2} transform={`rotate(${petal * 72})`} />
          ))}
          <Path
            d="M2.6-4.5H-2l-.5 4C4-3 4.5 6-2.8 3.6"
            fill="none"
            stroke={colors.signBlack}
            strokeWidth={1.7}
          />
        </G>
      </G>

      <Pin at={placed(PASS.x, PASS.y, 0.9)} />
      <Puck at={`translate(${CAR.x} ${CAR.y}) scale(1.05 .85)`} />
    </Svg>
  );
}
