import { RoadClass, type Road } from '../graph/types';
import type { Shield } from '../maneuvers/types';
import type { Name } from './language';
import { chineseDigits, chineseNumber } from './numerals';
import { shieldOf } from './shields';

/** What a driver knows a road by. */
export interface RoadLabel {
  /** As signed; empty for a road with neither name nor number. */
  written: string;
  spoken?: Name;
  shield?: Shield;
}

/** Mappers' remarks: 民族路匝道(限往國道一號南下方向), 基隆港西岸聯外道路／忠孝隧道. */
const REMARK = /(?!^)\s*[(（／/;].*$/;
export const ELEVATED_NAME = /高架(道路)?$/;
const DISTRICT_ROAD = /^(\p{Script=Han}{1,2})(\d{1,3})(?:-(\d{1,2}))?$/u;

/** A translation typed into the name: 振英街 Zhenying Street. */
const TRANSLATION = /(\p{Script=Han}) [A-Z][a-z][ -~]*$/u;

export function withoutRemark(name: string): string {
  return name.replace(REMARK, '').replace(TRANSLATION, '$1');
}

export function numberLabel(shield: Shield): RoadLabel {
  const number = parseInt(shield.ref, 10);
  const branch = shield.ref.slice(String(number).length);
  const said = chineseNumber(number) + branch;
  // English signs letter the branches: 3甲 is 3A.
  const lettered = number + (branch && 'ABCDEFGH'['甲乙丙丁戊己庚辛'.indexOf(branch)]);
  const label = (written: string, zh: string, en: string) => ({
    written,
    spoken: { zh, en: `${en} ${lettered}` },
    shield,
  });
  if (shield.kind === 'freeway') {
    const suffix = branch ? '' : '號';
    return label(`國道${shield.ref}${suffix}`, `國道${said}${suffix}`, 'Freeway');
  }
  if (shield.kind === 'county') {
    return label(`縣道${shield.ref}`, `縣道${chineseDigits(shield.ref)}`, 'County Road');
  }
  const en = shield.kind === 'expressway' ? 'Expressway' : 'Highway';
  return label(`台${shield.ref}線`, `台${said}線`, en);
}

function districtRoadLabel(ref = ''): RoadLabel {
  const [, county, number, spur] = DISTRICT_ROAD.exec(ref) ?? [];
  if (!county) return { written: '' };
  const en = `District Road ${number}${spur ? ` dash ${spur}` : ''}`;
  return { written: `${ref}線`, spoken: { zh: sayRouteNumbers(`${ref}線`), en } };
}

/** Spells out route numbers inside a name, which voices read as amounts: 國道2號 as 國道兩號. */
export function sayRouteNumbers(text: string): string {
  return text
    .replace(/(國道?|[台臺])(\d{1,2})(?!\d)/g, (_, kind, n) => kind + chineseNumber(Number(n)))
    .replace(/[縣市]道\d{3}/g, chineseDigits)
    .replace(/\b(\d{1,3})(?:-(\d{1,2}))?(?=線)/, (_, n, spur) => {
      const said = n.length > 2 ? chineseDigits(n) : chineseNumber(Number(n));
      return spur ? `${said}之${chineseNumber(Number(spur))}` : said;
    });
}

const labels = new WeakMap<Road, RoadLabel>();

export function labelOf(road: Road): RoadLabel {
  let label = labels.get(road);
  if (!label) labels.set(road, (label = makeLabel(road)));
  return label;
}

function makeLabel({ name, refs, roadClass }: Road): RoadLabel {
  let shield: Shield | undefined;
  for (const ref of refs) shield ??= shieldOf(roadClass, ref);
  if (!name) return shield ? numberLabel(shield) : districtRoadLabel(refs[0]);
  // Nobody says 福爾摩沙高速公路, but 五股楊梅高架 has to be told from the freeway below it.
  const goesByNumber =
    (shield?.kind === 'freeway' && !ELEVATED_NAME.test(name.zh)) ||
    (shield?.kind === 'expressway' && roadClass === RoadClass.trunk);
  if (shield && goesByNumber) return numberLabel(shield);
  const written = withoutRemark(name.zh);
  return { written, spoken: { zh: sayRouteNumbers(written), en: withoutRemark(name.en) }, shield };
}

/** As on an exit sign: 南港系統 for 南港系統交流道. */
export function shortInterchange({ zh, en }: Name): Name {
  return {
    zh: withoutRemark(zh).replace(/(?!^)(交流道|出口).*$/, ''),
    en: withoutRemark(en).replace(/(?!^)\s+(Interchange|IC|Exit)\b.*$/i, ''),
  };
}
