import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RoadClass, type Road } from '../../graph/types';
import type { RouteStep } from '../../maneuvers/types';
import { chineseAmount, chineseNumber } from '../../text/numerals';
import { PHRASES } from '../../text/phrases';
import { labelOf } from '../../text/roadNames';
import { shieldOf } from '../../text/shields';
import { spokenNotice, spokenPrompt, type Notice } from '../../text/spoken';
import { bannerText } from '../../text/written';

const { motorway, trunk, primary, secondary, tertiary } = RoadClass;

const label = (roadClass: RoadClass, ref: string, zh?: string, en = 'Name') =>
  labelOf({ roadClass, refs: ref ? [ref] : [], name: zh && { zh, en } } as Road);

function stepOnto(road: ReturnType<typeof label>, more: Partial<RouteStep> = {}): RouteStep {
  const place = { instruction: '', distanceM: 0, atM: 0, arcIndex: 1, lat: 25, lon: 121 };
  const names = { roadName: road.written, spokenRoad: road.spoken, shield: road.shield };
  return { ...place, ...names, maneuver: 'right', form: 'turn', side: 'right', ...more };
}

const xinyi = stepOnto(label(primary, '', '信義路五段', 'Xinyi Road Section 5'));
const arrival = stepOnto(label(primary, ''), { form: 'arrive', maneuver: 'arrive' });

it.each([
  [motorway, '1', '中山高速公路', '國道1號', '國道一號', 'Freeway 1'],
  [motorway, '3甲', '台北聯絡線', '國道3甲', '國道三甲', 'Freeway 3A'],
  [motorway, '10', undefined, '國道10號', '國道十號', 'Freeway 10'],
  [motorway, '1', '五股楊梅高架道路', '五股楊梅高架道路', '五股楊梅高架道路', 'Name'],
  [trunk, '61', '西部濱海快速公路', '台61線', '台六十一線', 'Expressway 61'],
  [primary, '2', undefined, '台2線', '台二線', 'Highway 2'],
  [primary, '19甲', undefined, '台19甲線', '台十九甲線', 'Highway 19A'],
  [primary, '9', '臺9線(舊線)', '臺9線', '臺九線', 'Name'],
  [secondary, '110', undefined, '縣道110', '縣道一一〇', 'County Road 110'],
  [tertiary, '高52-1', undefined, '高52-1線', '高五十二之一線', 'District Road 52 dash 1'],
  [tertiary, '', '振英街 Zhenying Street', '振英街', '振英街', 'Name'],
  [tertiary, '高52-1', '大埤路', '大埤路', '大埤路', 'Name'],
])('writes and says class %i, %s %s', (roadClass, ref, name, written, zh, en) => {
  expect(label(roadClass, ref, name)).toMatchObject({ written, spoken: { zh, en } });
});

describe('shields', () => {
  it.each([
    [motorway, 'Fwy 3', { kind: 'freeway', ref: '3' }],
    [trunk, '1', { kind: 'provincial', ref: '1' }],
    [primary, '台17線', { kind: 'provincial', ref: '17' }],
    [trunk, '62甲', { kind: 'expressway', ref: '62甲' }],
    [secondary, '106乙', { kind: 'county', ref: '106乙' }],
    [tertiary, '北100', undefined],
    [primary, '0', undefined],
  ])('class %i, %s', (roadClass, ref, shield) => expect(shieldOf(roadClass, ref)).toEqual(shield));

  it('are well formed or absent, whatever the tag holds', () => {
    const tag = fc.string({ unit: fc.constantFrom(...'0169台國道甲線號 -;Hwy') });
    const holds = fc.property(tag, (ref) =>
      /^([1-9]\d{0,2}甲?)?$/.test(shieldOf(primary, ref)?.ref ?? '')
    );
    fc.assert(holds, { seed: 1, numRuns: 2000 });
  });
});

it('counts as Taiwan does', () => {
  expect([2, 10, 15, 20, 100, 105, 110].map(chineseNumber).join(' ')).toBe(
    '二 十 十五 二十 一百 一百零五 一百一十'
  );
  expect([2, 2.5, 12, 200, 250].map(chineseAmount).join(' ')).toBe('兩 二點五 十二 兩百 兩百五十');
});

describe('a prompt', () => {
  it.each([
    [
      1000,
      '一公里後，右轉進入信義路五段。',
      'In 1 kilometre, turn right onto Xinyi Road Section 5.',
    ],
    [
      978,
      '一公里後，右轉進入信義路五段。',
      'In 1 kilometre, turn right onto Xinyi Road Section 5.',
    ],
    [
      288,
      '三百公尺後，右轉進入信義路五段。',
      'In 300 metres, turn right onto Xinyi Road Section 5.',
    ],
    [undefined, '右轉進入信義路五段。', 'Turn right onto Xinyi Road Section 5.'],
  ])('at %s m', (distanceM, zh, en) => {
    expect(spokenPrompt({ step: xinyi, distanceM, language: 'zh' })).toBe(zh);
    expect(spokenPrompt({ step: xinyi, distanceM, language: 'en' })).toBe(en);
  });

  it('joins a close manoeuvre with 接著', () => {
    const then = stepOnto(label(secondary, '110'), { side: 'left' });
    expect(spokenPrompt({ step: xinyi, then, language: 'zh' })).toBe(
      '右轉進入信義路五段，接著左轉進入縣道一一〇。'
    );
    expect(spokenPrompt({ step: then, then: arrival, language: 'en' })).toBe(
      'Turn left onto County Road 110, then your destination is on the right.'
    );
  });

  it('says the arrival ahead and on the spot', () => {
    expect(spokenPrompt({ step: arrival, distanceM: 200, language: 'zh' })).toBe(
      '兩百公尺後，抵達目的地，在您的右側。'
    );
    expect(spokenPrompt({ step: { ...arrival, side: undefined }, language: 'en' })).toBe(
      'You have arrived.'
    );
  });

  it('says the signposted places ahead of the junction, but not in it', () => {
    const toward = [
      { zh: '石碇', en: 'Shiding' },
      { zh: '宜蘭', en: 'Yilan' },
    ];
    const step = stepOnto(label(motorway, '5'), {
      form: 'exit',
      sharpness: 'slight',
      bound: 'south',
      toward,
    });
    expect(spokenPrompt({ step, distanceM: 300, language: 'zh' })).toBe(
      '三百公尺後，靠右，接國道五號南下，往石碇、宜蘭。'
    );
    expect(spokenPrompt({ step, language: 'zh' })).toBe('靠右，接國道五號南下。');
    expect(bannerText(step, 'zh')).toEqual({ title: '國道5號 往宜蘭' });
  });

  it('names a road once, though two manoeuvres lead to it', () => {
    const fork = { ...xinyi, form: 'fork', sharpness: 'slight', headsFor: true } as const;
    expect(spokenPrompt({ step: fork, then: xinyi, language: 'zh' })).toBe(
      '靠右，接著右轉進入信義路五段。'
    );
    const corner = { ...xinyi, side: 'left', staysOnRoad: true } as const;
    expect(spokenPrompt({ step: xinyi, then: corner, language: 'zh' })).toBe(
      '右轉進入信義路五段，接著左轉。'
    );
  });

  it('names a place once, though its exit is named after it', () => {
    const step = stepOnto(label(tertiary, ''), {
      form: 'exit',
      sharpness: 'slight',
      interchange: { name: { zh: '南州交流道', en: 'Nanzhou Interchange' }, exitNumber: '424' },
      toward: [{ zh: '南州', en: 'Nanzhou' }],
    });
    expect(spokenPrompt({ step, language: 'zh' })).toBe('靠右下南州交流道。');
    expect(bannerText(step, 'zh')).toEqual({ title: '往南州', detail: '出口 424' });
  });

  it("keeps a road's name as text", () => {
    const step = stepOnto(label(primary, '', '{road}$&路'));
    expect(spokenPrompt({ step, distanceM: 300, language: 'zh' })).toBe(
      '三百公尺後，右轉進入{road}$&路。'
    );
  });
});

it('never leaves the banner empty', () => {
  expect(bannerText(stepOnto(label(tertiary, '')), 'en')).toEqual({ title: 'Turn right' });
  expect(bannerText(arrival, 'zh')).toEqual({ title: '目的地在右側' });
});

it.each<[Notice, string, string]>([
  [{ type: 'rerouting' }, '重新規劃路線。', 'Rerouting.'],
  [{ type: 'signalLost' }, '衛星訊號中斷。', 'Satellite signal lost.'],
  [
    { type: 'fasterRoute', savedS: 700 },
    '已改走較快的路線，可節省十二分鐘。',
    'Taking a faster route, which saves 12 minutes.',
  ],
  [
    { type: 'camera', limitKmh: 110 },
    '前方有測速照相，速限一百一十公里。',
    'Speed camera ahead. The limit is 110.',
  ],
  [{ type: 'averageZone', limitKmh: 0 }, '前方進入區間測速路段。', 'Average speed zone ahead.'],
  [
    { type: 'longStretch', road: label(secondary, '110').spoken, distanceM: 12_300 },
    '沿縣道一一〇繼續行駛十二公里。',
    'Continue on County Road 110 for 12 kilometres.',
  ],
])('says the notice %o', (notice, zh, en) => {
  expect([spokenNotice(notice, 'zh'), spokenNotice(notice, 'en')]).toEqual([zh, en]);
});

it('has no phrase in which one number could run into another', () => {
  const numeric =
    '\\{(road|distance|number|places|limit|amount|instruction|action|next|interchange)\\}';
  const phrases = Object.values(PHRASES).flatMap((groups) =>
    Object.values(groups).flatMap(Object.values)
  );
  expect(phrases.length).toBeGreaterThan(100);
  expect(phrases.filter((phrase) => new RegExp(`${numeric} ?${numeric}`).test(phrase))).toEqual([]);
});
