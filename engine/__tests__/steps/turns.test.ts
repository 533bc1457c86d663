import { describe, expect, it } from 'vitest';
import { draw, oneWay, road } from './drive';

describe('a crossroads', async () => {
  const { says, drive, turns } = await draw(
    `
      .   D   .
        1 |
      A---B---C
        2 |
      .   E   .`,
    { gridM: 25, ways: { ABC: road('tertiary', '民生路'), DBE: road('tertiary', '中山路') } }
  );

  it('says each turn with its road', () => {
    expect(says('ABD')).toEqual(['左轉進入中山路']);
    expect(says('ABE', 'en')).toEqual(['Turn right onto 中山路']);
    expect(turns('ABE')).toMatchObject([{ maneuver: 'right', roadName: '中山路', arcIndex: 1 }]);
  });

  it('does not say "go straight" for nothing', () => expect(says('ABC')).toEqual([]));

  it('sets off, arrives, and has distances that add up', () => {
    const { steps, path } = drive('ABD');
    expect(steps.map((step) => step.maneuver)).toEqual(['straight', 'left', 'arrive']);
    expect(steps[0].instruction).toBe('沿民生路向東出發');
    expect(steps.map((step) => step.distanceM)).toEqual([100, 50, 0]);
    expect(steps[2].atM).toBe(path.arcEndM.at(-1));
  });

  it('says a U-turn where the route turns back on its own road', () => {
    expect(turns('ABA')).toMatchObject([{ maneuver: 'uturn', instruction: '迴轉，繼續走民生路' }]);
  });
});

it('says on which side the destination is', async () => {
  const { drive } = await draw(
    `
      .   1
      A---B 3
      .   2`,
    { gridM: 15, ways: { AB: road('residential', '永康街') } }
  );
  const arrival = (mark: string) => drive('AB', 'zh', mark).steps[1].instruction;
  expect(['1', '2', '3', 'B'].map(arrival)).toEqual([
    '抵達目的地，在您的左側',
    '抵達目的地，在您的右側',
    '抵達目的地',
    '抵達目的地',
  ]);
});

it('says nothing for a bend or a change of name', async () => {
  const { says } = await draw(
    `
      A---B---C
          |   |
          E   D`,
    {
      gridM: 30,
      ways: {
        AB: road('primary', '中正路'),
        BCD: road('primary', '中華路'),
        BE: road('residential'),
      },
    }
  );
  expect(says('ABCD')).toEqual([]);
});

it('tells slight and sharp turns from square ones', async () => {
  const side = (name: string) => road('tertiary', name);
  const { says } = await draw(
    `
      .     C    D
      .
      .
      .
      .
      .
      .     B
      .
      .
      .   E
      .     A`,
    { gridM: 15, ways: { ABC: side('大同路'), BD: side('光復路'), BE: side('後港路') } }
  );
  expect(says('ABD')).toEqual(['靠右進入光復路']);
  expect(says('ABE')).toEqual(['向左後方轉，進入後港路']);
});

describe('a main road that turns a corner', () => {
  const corner = (ahead: Record<string, string>) =>
    draw(
      `
        A---B---C
            |
            D`,
      { gridM: 60, ways: { ABD: road('primary', '中豐路', { ref: '3' }), BC: ahead } }
    );

  it('is said where a street goes straight on', async () => {
    const { says } = await corner(road('residential', '文化街'));
    expect(says('ABD')).toEqual(['右轉，繼續走中豐路']);
    expect(says('ABC')).toEqual(['直行進入文化街']);
  });

  it('is not said for a driveway', async () => {
    const { says } = await corner(road('service', undefined, { service: 'driveway' }));
    expect(says('ABD')).toEqual([]);
  });
});

it('says the turn at the end of a road, even where it is the only way on', async () => {
  const { says } = await draw(
    `
      C---B---D
          |
          A`,
    { gridM: 30, ways: { AB: road('residential', '永康街'), CBD: oneWay('secondary', '信義路') } }
  );
  expect(says('ABD')).toEqual(['右轉進入信義路']);
});

it('says nothing on a hairpin with a farm road at its tip', async () => {
  const { says } = await draw(
    `
      A---B.
      .    .C-----G
      .     .D
      .    .E
      H---F`,
    { gridM: 12, ways: { ABCDEFH: road('primary', '北宜公路', { ref: '9' }), CG: road('track') } }
  );
  expect(says('ABCDEFH')).toEqual([]);
});

it('says which branch of a fork to keep to', async () => {
  const { says } = await draw(
    `
      .         C
      A----B----.D
      .         E`,
    {
      gridM: 25,
      ways: {
        AB: road('tertiary', '中央路'),
        BC: road('tertiary', '山腳路'),
        BD: road('tertiary', '田中路'),
        BE: road('tertiary', '海邊路'),
      },
    }
  );
  expect(['ABC', 'ABD', 'ABE'].flatMap((marks) => says(marks))).toEqual([
    '靠左進入山腳路',
    '走中間進入田中路',
    '靠右進入海邊路',
  ]);
});

describe('a staggered crossing', () => {
  const staggered = (gridM: number) =>
    draw(
      `
        .       E
        A-------B
        .       C-------D
        .       F`,
      {
        gridM,
        ways: {
          AB: road('residential', '青田街'),
          CD: road('residential', '青田街'),
          EBCF: road('tertiary', '和平路'),
        },
      }
    );

  it('is straight on when the street is in sight across it', async () => {
    expect((await staggered(8)).says('ABCD')).toEqual([]);
  });

  it('is two turns when it is not', async () => {
    expect((await staggered(24)).says('ABCD')).toEqual(['右轉進入和平路', '左轉進入青田街']);
  });
});

it('names the road beyond a small bridge, and a nameless road by its number', async () => {
  const { says } = await draw(
    `
      F---BC---D
          |
          A`,
    {
      gridM: 40,
      ways: {
        AB: road('tertiary', '溪邊路'),
        BC: road('secondary', '八號橋', { bridge: 'yes' }),
        CD: road('secondary', '大湖路'),
        BF: road('secondary', undefined, { ref: '149甲' }),
      },
    }
  );
  expect([...says('ABCD'), ...says('ABF')]).toEqual(['右轉進入大湖路', '左轉進入縣道149甲']);
});

it('marks the street before the turn, so that no prompt sends the driver into it', async () => {
  const { turns } = await draw(
    `
      .       G
      A---B-C-D
      .   E   F
      .     H`,
    {
      gridM: 40,
      ways: {
        ABCD: road('secondary', '復興路'),
        BE: road('residential', '一街'),
        GDF: road('residential', '二街'),
        CH: road('service', undefined, { service: 'driveway' }),
      },
    }
  );
  expect(turns('ABCDF')[0].lanesFromM).toBeCloseTo(160, 0);
  expect(turns('ABCDG')[0].lanesFromM).toBeUndefined();
});

it('says where a nameless road leads', async () => {
  const { says } = await draw(
    `
      A---B---C
      .   |
      .   D---E`,
    {
      gridM: 100,
      ways: {
        ABC: road('tertiary', '民生路'),
        BD: { highway: 'residential' },
        DE: road('tertiary', '勝利路'),
      },
    }
  );
  expect(says('ABDE')).toEqual(['右轉，往勝利路']);
});
