import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseDirection } from '../../cameras/direction';

describe("a camera list's direction", () => {
  // prettier-ignore
  it.each<[number[], string[]]>([
    [[180], ['北向南', '北往南', '由北往南', '南向', '往南', '南下', '南下車道', '往南下方向', '往南方向', '南下兼科技執法偵測']],
    [[0], ['南向北', '北向', ' 往北', '北上方向', '介壽路往北', '北向(區間測速)', '南向北（超速闖紅燈）']],
    [[270], ['東往西向', '東向西方向', '向西']],
    [[45], ['西南向東北']],
    [[135], ['西北向東南']],
    [[180, 0], ['南北雙向', '南北向', '南北', '往南北', '南北相向', '南北雙向兼南下闖紅燈']],
    [[90, 270], ['東西向', '往東西向', '東西雙向(超速、闖紅燈)']],
    [[0, 180], ['南向北(區間測速) 北向南(區間測速)']],
    [[], ['', '雙向', '多向', '東往西(雙向)', '高鐵北路上雙向', '南往西', '東、西向南', '往下山']],
    [[], ['往大溪方向', '往南崁方向', '往南桃園交流道方向', '往西勢湖路方向', '往台北市', '往環南路方向', '西濱路上往新豐方向']],
  ])('is %j for %j', (headings, texts) => {
    for (const text of texts) {
      expect(parseDirection(text).map(({ headingDeg }) => headingDeg), text).toEqual(headings);
    }
  });

  it('can give each way its own limit', () => {
    expect(parseDirection('南向60北向70')).toEqual([
      { headingDeg: 180, limitKmh: 60 },
      { headingDeg: 0, limitKmh: 70 },
    ]);
  });

  it('gives compass points or nothing for any text', () => {
    const text = fc.string({
      unit: fc.constantFrom(...'東西南北向往上下雙由方路()（、 /607\n'),
      maxLength: 30,
    });
    const property = fc.property(text, (written) =>
      parseDirection(written).every(({ headingDeg }) => headingDeg % 45 === 0 && headingDeg < 360)
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
