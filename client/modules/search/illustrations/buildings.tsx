import { Circle, G, Path, Rect } from 'react-native-svg';
import { INK } from './inks';
import { Banyan, Lantern, Lawn, Paving, Pine, Ridge, Roof } from './parts';

export const Temple = () => (
  <>
    <Ridge />
    <Paving />
    <Banyan x={52} y={138} size={1.2} />
    <Banyan x={310} y={138} size={1.1} />
    <Rect x={152} y={54} width={56} height={20} fill={INK.cream} />
    <Roof x={180} y={56} size={0.78} />
    <Rect x={122} y={96} width={116} height={38} fill={INK.cream} />
    <Path d="M126 96v38m30-38v38m48-38v38m30-38v38" stroke={INK.wine} strokeWidth={6} />
    <Rect x={168} y={106} width={24} height={28} fill={INK.timber} />
    <Roof x={180} y={98} size={1.28} />
    <Lantern x={141} y={99} />
    <Lantern x={219} y={99} />
    <Path d="M114 132h132v5h8v6H106v-6h8Z" fill={INK.stone} />
  </>
);

export const CityGate = () => (
  <>
    <Ridge />
    <Banyan x={60} y={118} size={1.1} />
    <Banyan x={304} y={120} />
    <Rect y={106} width={360} height={30} fill={INK.stone} />
    <Path d="M0 103h360" stroke={INK.stone} strokeWidth={8} strokeDasharray="14 6" />
    <Paving />
    <Rect x={142} y={56} width={76} height={28} fill={INK.cream} />
    <Path d="M145 56v26m23-26v26m24-26v26m23-26v26" stroke={INK.wine} strokeWidth={5} />
    <Roof x={180} y={58} size={0.95} />
    <Path d="m118 138 6-56h112l6 56Z" fill={INK.brick} />
    <Path d="M124 79h112" stroke={INK.brick} strokeWidth={7} strokeDasharray="12 8" />
    <Path
      d="M163 138v-22a17 17 0 0 1 34 0v22"
      fill={INK.timber}
      stroke={INK.cream}
      strokeWidth={3}
    />
  </>
);

export const Gallery = () => (
  <>
    <Lawn />
    <Paving />
    <Banyan x={44} y={134} size={1.1} />
    <Banyan x={316} y={134} size={1.1} />
    <Rect x={90} y={84} width={180} height={50} fill={INK.cream} />
    <Rect x={86} y={79} width={188} height={6} fill={INK.stone} />
    <Path d="M154 60a26 28 0 0 1 52 0Z" fill={INK.hill} />
    <Rect x={134} y={78} width={92} height={54} fill={INK.slate} />
    <Path d="M138 78v54m21-54v54m21-54v54m21-54v54m21-54v54" stroke={INK.white} strokeWidth={9} />
    <Path d="M126 82v-7l54-25 54 25v7Z" fill={INK.white} />
    <Circle cx={180} cy={68} r={5} fill={INK.gold} />
    <Path d="M104 90h16v34l-8-6-8 6Zm136 0h16v34l-8-6-8 6Z" fill={INK.wine} />
    <Path d="M126 130h108v6h8v6H118v-6h8Z" fill={INK.stone} />
  </>
);

export const Stalls = () => (
  <>
    <Path d="M0 60h44V44h50v26h40V52h60v20h44V40h52v24h70v76H0Z" fill={INK.haze} />
    <Paving />
    {[INK.hill, INK.wine, INK.tile, INK.water].map((awning, index) => (
      <G key={awning} transform={`translate(${12 + index * 88} 78)`}>
        <Rect x={4} width={64} height={60} fill={INK.cream} />
        <Rect x={2} y={42} width={68} height={20} fill={INK.timber} />
        <Path
          d="M12 42a7 7 0 0 1 14 0Zm17 0a7 7 0 0 1 14 0Zm17 0a7 7 0 0 1 14 0Z"
          fill={INK.gold}
        />
        <Rect x={-3} width={78} height={19} rx={5} fill={awning} />
        <Path d="M8 9.5h56" stroke={INK.white} strokeWidth={19} strokeDasharray="11.2" />
      </G>
    ))}
    <Path d="M0 18q180 56 360 0" fill="none" stroke={INK.timber} strokeWidth={1.5} />
    {[-4, -3, -2, -1, 0, 1, 2, 3, 4].map((step) => (
      <Lantern key={step} x={180 + step * 38} y={46 - step * step * 1.25} size={1.25} />
    ))}
  </>
);

export const Fairground = () => (
  <>
    <Ridge />
    <Lawn />
    <Circle cx={180} cy={72} r={48} fill="none" stroke={INK.white} strokeWidth={4} />
    {[0, 45, 90, 135, 180, 225, 270, 315].map((angle) => (
      <G key={angle} transform={`translate(180 72) rotate(${angle + 22})`}>
        <Path d="M0 0h48" stroke={INK.white} strokeWidth={2} />
        <Circle cx={48} r={8} fill={angle % 90 ? INK.gold : INK.brick} />
      </G>
    ))}
    <Path
      d="m156 140 24-68 24 68"
      fill="none"
      stroke={INK.wine}
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Circle cx={180} cy={72} r={7} fill={INK.wine} />
    <Rect x={258} y={112} width={56} height={26} fill={INK.cream} />
    <Path d="M250 114q26-10 36-30 10 20 36 30Zm27 24 9-18 9 18Z" fill={INK.wine} />
    <Banyan x={74} y={138} />
  </>
);

export const Signpost = () => (
  <>
    <Path
      d="M0 104 50 64l46 34V78h22V62h20v26h14V72h22v20h40V58h8V44h6v14h8v26h22v14l42-32 60 38v56H0Z"
      fill={INK.haze}
    />
    <Lawn />
    <Path d="M214 126q-4 16 50 34h84q-96-14-114-33Z" fill={INK.sand} />
    <Banyan x={70} y={132} size={1.2} />
    <Rect x={176} y={30} width={8} height={114} rx={4} fill={INK.timber} />
    <Path d="M156 40h58l12 11-12 11h-58Z" fill={INK.wine} />
    <Path d="M204 67h-58l-12 11 12 11h58Z" fill={INK.gold} />
    <Path d="M160 94h48l11 10-11 10h-48Z" fill={INK.pine} />
    <Path
      d="M166 51h42m-56 27h42m-24 26h32"
      stroke={INK.white}
      strokeWidth={4}
      strokeLinecap="round"
    />
  </>
);

export const OldStreet = () => (
  <>
    <Ridge />
    <Paving />
    {[-2, -1, 0, 1, 2].map((step) => (
      <G key={step} transform={`translate(${180 + step * 70} 138)`}>
        <Path
          d={step % 2 ? 'M-34 0v-72h14v-8h40v8h14V0Z' : 'M-34 0v-78h14a20 18 0 0 1 40 0h14V0Z'}
          fill={step % 2 ? INK.tile : INK.brick}
        />
        <Path d="M-34-40h68M-34-70h68" stroke={INK.cream} strokeWidth={3} />
        <Path d="M-18-47v-16m18 16v-16m18 16v-16" stroke={INK.cream} strokeWidth={10} />
        <Path d="M-23 0v-16a23 17 0 0 1 46 0V0Z" fill={INK.timber} />
        <Lantern x={0} y={-32} />
      </G>
    ))}
  </>
);

export const Homestead = () => (
  <>
    <Ridge />
    <Lawn />
    <Banyan x={52} y={130} size={1.2} />
    <Banyan x={308} y={128} />
    <Path d="M128 122h104l40 38H88Z" fill={INK.sand} />
    <Rect x={126} y={88} width={108} height={36} fill={INK.cream} />
    <Path d="M171 98h18v26h-18Zm-22 2h12v12h-12Zm50 0h12v12h-12Z" fill={INK.timber} />
    <Path d="M168 98v22m24-22v22" stroke={INK.brick} strokeWidth={3} />
    <Roof x={180} y={90} size={1.05} />
    {[116, 244].map((x) => (
      <G key={x} transform={`translate(${x} 140)`}>
        <Path d="M-24 0v-36l16-12a8 8 0 0 1 16 0l16 12V0Z" fill={INK.brick} />
        <Path
          d="m-28-34 20-14a8 8 0 0 1 16 0l20 14"
          fill="none"
          stroke={INK.wine}
          strokeWidth={4}
        />
        <Circle cy={-24} r={7} fill={INK.pine} stroke={INK.cream} strokeWidth={2} />
      </G>
    ))}
  </>
);

export const Church = () => (
  <>
    <Ridge />
    <Lawn />
    <Path d="M170 134h20l14 26h-48Z" fill={INK.sand} />
    <Pine x={96} y={134} size={1.3} />
    <Pine x={268} y={134} size={1.1} />
    <Path d="M132 136v-34l48-24 48 24v34Z" fill={INK.cream} />
    <Path d="m127 104 53-27 53 27" fill="none" stroke={INK.brick} strokeWidth={6} />
    <Rect x={164} y={62} width={32} height={74} fill={INK.white} />
    <Path d="m160 64 20-32 20 32Z" fill={INK.brick} />
    <Path d="M180 34V16m-6 7h12" stroke={INK.wine} strokeWidth={3} />
    <Circle cx={180} cy={84} r={7} fill={INK.gold} />
    <Path d="M171 136v-20a9 9 0 0 1 18 0v20Z" fill={INK.timber} />
    <Path d="M148 110v12m64-12v12" stroke={INK.water} strokeWidth={9} strokeLinecap="round" />
  </>
);
