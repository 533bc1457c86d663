import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { INK } from './inks';

// Scenes are 360 by 160, with their subject in the middle half so that a thumbnail can crop them.

interface Spot {
  x: number;
  y: number;
  size?: number;
}

const at = ({ x, y, size = 1 }: Spot) => `translate(${x} ${y}) scale(${size})`;

export const Ridge = () => (
  <Path d="M0 104 46 66l40 30 52-44 58 50 44-32 46 34 36-24 38 22v58H0Z" fill={INK.haze} />
);

export const Lawn = () => <Path d="M0 128q90-16 180-4t180-2v38H0Z" fill={INK.leaf} />;

export const Paving = () => <Rect y={134} width={360} height={26} fill={INK.sand} />;

export const Cloud = (spot: Spot) => (
  <Path
    transform={at(spot)}
    d="M0 0a8 8 0 0 1 5-14 12 12 0 0 1 22-3 9 9 0 0 1 13 6A6 6 0 0 1 40 0Z"
    fill={INK.white}
    opacity={0.8}
  />
);

export const Pine = (spot: Spot) => (
  <Path transform={at(spot)} d="M0-40 9-24H5l9 14H2V0h-4v-10h-12l9-14h-4Z" fill={INK.pine} />
);

export const Banyan = (spot: Spot) => (
  <G transform={at(spot)}>
    <Path d="M-4 0q3-12 1-26h6Q1-12 4 0Z" fill={INK.timber} />
    <Circle cx={-14} cy={-30} r={14} fill={INK.pine} />
    <Circle cx={14} cy={-30} r={14} fill={INK.pine} />
    <Circle cy={-40} r={17} fill={INK.hill} />
  </G>
);

export const Lantern = (spot: Spot) => (
  <G transform={at(spot)}>
    <Rect x={-2.5} width={5} height={15} rx={1} fill={INK.gold} />
    <Ellipse cy={7.5} rx={6.5} ry={5.8} fill={INK.brick} />
  </G>
);

/** A tiled roof with a swallowtail ridge, standing on its eaves. */
export const Roof = (spot: Spot) => (
  <G transform={at(spot)}>
    <Path d="M-66-10q20 3 28-14h76q8 17 28 14Q60 0 48 0h-96q-12 0-18-10Z" fill={INK.tile} />
    <Path d="M-52-36q14 10 52 10t52-10q-4 15-20 15h-64q-16 0-20-15Z" fill={INK.wine} />
  </G>
);
