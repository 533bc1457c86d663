import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { INK } from './inks';
import { Banyan, Lawn, Pine, Ridge, Roof } from './parts';

export const Mountains = () => (
  <>
    <Ridge />
    <Path d="M70 140 168 30l42 52 20-18 78 76Z" fill={INK.hill} />
    <Path d="m168 30-8 40 16 22-14 48H70Zm62 34-4 30-16-12Z" fill={INK.leaf} />
    <Path
      d="M96 102h70m26 10h84M60 114h62"
      stroke={INK.white}
      strokeWidth={7}
      strokeLinecap="round"
      opacity={0.7}
    />
    <Path d="M0 122q80 0 170 16t190-14v36H0Z" fill={INK.pine} />
    <Pine x={34} y={128} />
    <Pine x={108} y={136} size={0.8} />
    <Pine x={250} y={146} size={0.9} />
    <Pine x={322} y={138} size={1.1} />
  </>
);

export const HotSpring = () => (
  <>
    <Ridge />
    <Path d="M0 100q70-26 150 4t210-12v68H0Z" fill={INK.hill} />
    <Rect x={250} y={84} width={44} height={28} fill={INK.cream} />
    <Rect x={265} y={92} width={14} height={20} fill={INK.wine} />
    <Roof x={272} y={86} size={0.55} />
    <Pine x={52} y={118} size={1.2} />
    <Pine x={80} y={112} size={0.8} />
    <Ellipse cx={178} cy={130} rx={104} ry={25} fill={INK.stone} />
    <Ellipse cx={178} cy={129} rx={92} ry={18} fill={INK.shallows} />
    {[88, 116, 226, 256, 276].map((x, index) => (
      <Ellipse
        key={x}
        cx={x}
        cy={152 - Math.abs(x - 178) ** 2 / 520}
        rx={15}
        ry={9}
        fill={index % 2 ? INK.stone : INK.slate}
      />
    ))}
    <Path
      d="M150 120q-12-14 0-26t0-26m28 54q-13-17 0-34t0-36m28 68q-12-14 0-26t0-26"
      fill="none"
      stroke={INK.white}
      strokeWidth={6}
      strokeLinecap="round"
    />
  </>
);

export const Shore = () => (
  <>
    <Rect y={96} width={360} height={64} fill={INK.water} />
    <Path d="M0 132q70-14 150 2t210-6v32H0Z" fill={INK.shallows} />
    <Path d="M0 146q80-14 170 2t190-6v18H0Z" fill={INK.sand} stroke={INK.white} strokeWidth={3} />
    <Path d="M0 70q60-4 96 20h52l22 22H0Z" fill={INK.hill} />
    <Path d="m118 92 4-46h12l4 46Z" fill={INK.white} />
    <Path d="m120 72 1-11h14l1 11Zm-2-26v-3h4v-7l6-6 6 6v7h4v3Z" fill={INK.wine} />
    <Path d="M222 104V68l22 36Zm-3 0h-14l14-26Z" fill={INK.white} />
    <Path d="M202 107h46l-8 8h-32Z" fill={INK.wine} />
    <Path
      d="M270 110h26m-118 12h22m108 0h30"
      stroke={INK.white}
      strokeWidth={2}
      strokeLinecap="round"
    />
  </>
);

export const Garden = () => (
  <>
    <Ridge />
    <Lawn />
    <Path d="M172 128q-6 18-52 32h70q8-18 2-32Z" fill={INK.sand} />
    <Ellipse cx={272} cy={146} rx={52} ry={9} fill={INK.shallows} />
    <Path d="M160 90v36m42-36v36m-42-11h42" stroke={INK.wine} strokeWidth={4} />
    <Rect x={152} y={124} width={58} height={5} rx={2} fill={INK.cream} />
    <Roof x={181} y={92} size={0.62} />
    <Banyan x={106} y={132} size={1.3} />
    <Banyan x={250} y={130} />
    <Banyan x={32} y={128} size={0.8} />
    <Pine x={320} y={130} size={1.1} />
    {[48, 62, 78].map((x) => (
      <Circle key={x} cx={x} cy={142 + (x % 5)} r={3} fill={INK.cream} />
    ))}
  </>
);

export const Terraces = () => (
  <>
    <Ridge />
    <Path d="M0 112q180-44 360 4v44H0Z" fill={INK.leaf} />
    <Path
      d="M0 126q180-44 360 4M0 143q180-44 360 4M0 160q180-44 360 4M60 165q120-22 240 2"
      fill="none"
      stroke={INK.pine}
      strokeWidth={8}
      opacity={0.7}
    />
    <Rect x={152} y={70} width={58} height={25} fill={INK.cream} />
    <Path d="m144 72 14-19h46l14 19Z" fill={INK.brick} />
    <Path d="M175 78h12v17h-12Zm-16 0h9v8h-9Zm35 0h9v8h-9Z" fill={INK.timber} />
    <Banyan x={238} y={98} size={0.8} />
    <Banyan x={120} y={97} size={0.55} />
  </>
);

export const Footbridge = () => (
  <>
    <Ridge />
    <Rect y={130} width={360} height={30} fill={INK.water} />
    <Path d="M0 88q80 0 122 22l22 50H0Zm360 0q-80 0-122 22l-22 50h144Z" fill={INK.hill} />
    <Path
      d="m80 98 38-42q62 76 124 0l38 42M138 76v32m21-19v18m21-13v12m21-17v18m21-31v32"
      fill="none"
      stroke={INK.white}
      strokeWidth={2}
    />
    <Path
      d="M118 54v58m124-58v58m-132-1q70-9 140 0"
      fill="none"
      stroke={INK.wine}
      strokeWidth={6}
      strokeLinecap="round"
    />
    <Pine x={34} y={102} size={1.1} />
    <Pine x={62} y={126} />
    <Pine x={304} y={128} />
    <Pine x={332} y={102} size={1.1} />
  </>
);

export const Lake = () => (
  <>
    <Ridge />
    <Path d="M0 78q80-6 170 34H0Zm360-6q-90 0-160 40h160Z" fill={INK.hill} />
    <Rect y={110} width={360} height={50} fill={INK.water} />
    <Path
      d="M110 120h44m52 2h50m-96 26h60"
      stroke={INK.shallows}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Path d="M172 133v-5a11 8 0 0 1 22 0v5Z" fill={INK.cream} />
    <Path d="M156 130q26 5 52 0l-9 10h-34Z" fill={INK.wine} />
    <Path d="M0 134q60 0 110 26H0Z" fill={INK.leaf} />
    <Pine x={34} y={144} size={1.3} />
    <Pine x={312} y={88} size={0.7} />
  </>
);

export const Waterfall = () => (
  <>
    <Ridge />
    <Path d="m120 136 20-92h80l20 92Z" fill={INK.slate} />
    <Rect y={130} width={360} height={30} fill={INK.water} />
    <Path d="M166 44h28l6 92h-40Z" fill={INK.shallows} />
    <Path
      d="M173 48v34m13-22v44m-16-6v28m20-12v14"
      stroke={INK.white}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Ellipse cx={180} cy={136} rx={34} ry={7} fill={INK.white} />
    <Path
      d="M0 76q90-46 156-38l-30 104-60 18H0Zm360 4q-90-46-154-40l30 102 58 18h66Z"
      fill={INK.hill}
    />
    <Pine x={64} y={120} size={1.1} />
    <Pine x={112} y={92} size={0.9} />
    <Pine x={252} y={112} />
    <Pine x={310} y={132} size={1.2} />
  </>
);
