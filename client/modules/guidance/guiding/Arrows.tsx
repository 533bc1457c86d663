import type { Lane, RouteStep } from '@shunlu/engine/maneuvers/types';
import type { PropsWithChildren } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { ARROW_BOX, laneShape, stepShape, type ArrowShape } from './arrowShapes';

const SHAFT_WIDTH = 7;
const HEAD = 'M-10 0L0-12.5L10 0Z';
const PIN =
  'M24 45C17 36 10 28 10 18a14 14 0 0 1 28 0c0 10-7 18-14 27ZM24 12.5a5.5 5.5 0 1 0 .01 0Z';
const MIRROR = `translate(${ARROW_BOX} 0) scale(-1 1)`;
/** iOS keeps a transform that is merely taken away, and a right turn would still point left. */
const UNMIRRORED = 'scale(1)';
const UNLIT = 0.36;

function Drawing({ size, children }: PropsWithChildren<{ size: number }>) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${ARROW_BOX} ${ARROW_BOX}`} aria-hidden>
      <G fill={colors.onAccent} stroke={colors.onAccent} strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

function Arrow({ shaft, head: [x, y, deg], ghost, weight = 1, mirrored }: ArrowShape) {
  return (
    <G transform={mirrored ? MIRROR : UNMIRRORED} strokeWidth={SHAFT_WIDTH * weight}>
      {ghost && <Path d={ghost} fill="none" opacity={UNLIT} />}
      <Path d={shaft} fill="none" />
      <Path
        d={HEAD}
        strokeWidth={1.5}
        transform={`translate(${x} ${y}) rotate(${deg}) scale(${weight})`}
      />
    </G>
  );
}

interface ManeuverArrowProps {
  step: RouteStep;
  size: number;
}

export function ManeuverArrow({ step, size }: ManeuverArrowProps) {
  return (
    <Drawing size={size}>
      {step.form === 'arrive' ? (
        <Path d={PIN} fillRule="evenodd" stroke="none" />
      ) : (
        <Arrow {...stepShape(step)} />
      )}
    </Drawing>
  );
}

interface LaneArrowsProps {
  lane: Lane;
  size: number;
}

/** A lane with no arrows is not for cars, and stays blank. */
export function LaneArrows({ lane: { arrows, use }, size }: LaneArrowsProps) {
  const unlit = arrows.filter((arrow) => arrow !== use);
  const shared = unlit.length > (use ? 0 : 1);
  return (
    <Drawing size={size}>
      <G opacity={UNLIT}>
        {unlit.map((arrow) => (
          <Arrow key={arrow} {...laneShape(arrow, shared)} />
        ))}
      </G>
      {use && <Arrow {...laneShape(use, shared)} />}
    </Drawing>
  );
}
