import { memo, useId, type ComponentType } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { INK, SKIES } from './inks';
import { Cloud } from './parts';

interface IllustrationProps {
  Subject: ComponentType;
  /** Any whole number. It picks the sky and the side, so that neighbours in a list differ. */
  variety: number;
}

export const Illustration = memo(function Illustration({ Subject, variety }: IllustrationProps) {
  const { night, colors } = useTheme();
  const skyId = useId();
  const [top, horizon] = SKIES[variety % SKIES.length];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 160"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={top} />
          <Stop offset={0.7} stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={160} fill={`url(#${skyId})`} />
      <G transform={variety % 2 ? 'translate(360 0) scale(-1 1)' : 'scale(1)'}>
        <Circle cx={256} cy={36} r={16} fill={INK.white} />
        <Cloud x={62} y={42} />
        <Cloud x={296} y={56} size={0.7} />
        <Subject />
      </G>
      {night && <Rect width={360} height={160} fill={colors.surface} opacity={0.25} />}
    </Svg>
  );
});
