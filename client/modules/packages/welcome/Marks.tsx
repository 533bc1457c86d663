import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

interface MarkProps {
  /** An SVG transform from the mark's own origin to its place in the drawing. */
  at: string;
}

/** The car, as the map shows it. */
export function Puck({ at }: MarkProps) {
  const { colors } = useTheme();
  return (
    <G transform={at}>
      <Circle cy={3} r={21} fill={colors.signBlack} opacity={0.2} />
      <Circle r={20} fill={colors.signWhite} />
      <Path d="M0-13 10 11 0 6-10 11Z" fill={colors.route} />
    </G>
  );
}

/** A destination, with its tip at the origin. */
export function Pin({ at }: MarkProps) {
  const { colors } = useTheme();
  return (
    <G transform={at}>
      <Path
        d="M0 0C-5-9-12-14-12-23a12 12 0 0 1 24 0C12-14 5-9 0 0Z"
        fill={colors.accentMark}
        stroke={colors.signWhite}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-23} r={4.5} fill={colors.signWhite} />
    </G>
  );
}
