import { describe, expect, it } from 'vitest';
import type { RouteStep } from '../../maneuvers/types';
import { draw, freeway, oneWay, ramp, road } from './drive';

/** Such as `left | straight;[right]`, with the lit arrow in brackets. */
const strip = ({ lanes }: RouteStep) =>
  lanes
    ?.map(({ arrows, use }) =>
      arrows.map((arrow) => (arrow === use ? `[${arrow}]` : arrow)).join(';')
    )
    .join(' | ');

describe('painted arrows', () => {
  const street = (first: Record<string, string>, second: Record<string, string>) =>
    draw(
      `
        .   E   F
        A---B---C---D
        .       G`,
      {
        gridM: 40,
        ways: {
          AB: oneWay('primary', '信義路', first),
          BC: oneWay('primary', '信義路', second),
          CD: oneWay('primary', '信義路'),
          BE: road('residential', '通化街'),
          FCG: road('primary', '基隆路'),
        },
      }
    );
  const painted = { 'turn:lanes': 'left|left;through|through;right' };

  it('light every lane that makes the turn', async () => {
    const { turns } = await street({}, painted);
    expect(strip(turns('ABCF')[0])).toBe('[left] | [left];straight | straight;right');
    expect(strip(turns('ABCG')[0])).toBe('left | left;straight | straight;[right]');
  });

  it("are never an earlier junction's", async () => {
    expect((await street(painted, {})).turns('ABCF')[0].lanes).toBeUndefined();
  });

  it("are never a later junction's", async () => {
    expect((await street(painted, painted)).turns('ABE')[0].lanes).toBeUndefined();
  });

  it('never offer a bus lane', async () => {
    const { turns } = await street({}, { ...painted, 'access:lanes': 'no||' });
    expect(turns('ABCF')[0].lanes?.map((lane) => lane.use)).toEqual([undefined, 'left', undefined]);
  });

  it('are not invented from a lane count, nor shown when none makes the turn', async () => {
    expect((await street({}, { lanes: '3' })).turns('ABCF')[0].lanes).toBeUndefined();
    expect(
      (await street({}, { 'turn:lanes': 'through|right' })).turns('ABCF')[0].lanes
    ).toBeUndefined();
  });
});

describe('an exit with no painted arrows', () => {
  const exit = async (before = {}, after = {}, own = {}) => {
    const { turns } = await draw(
      `
        A---B--------C
        .       D--E`,
      {
        gridM: 50,
        ways: {
          AB: freeway('1', before),
          BC: freeway('1', after),
          BD: ramp(own),
          DE: road('primary'),
        },
      }
    );
    return turns('ABDE')[0];
  };

  it('lights the right-hand lane', async () => {
    const step = await exit({ lanes: '3' });
    expect(strip(step)).toBe('straight | straight | straight;[slightRight]');
    expect(step.moreLanes).toBeUndefined();
  });

  it('lights the lanes that leave, where the counts add up', async () => {
    const step = await exit({ lanes: '4' }, { lanes: '2' }, { lanes: '2' });
    expect(strip(step)).toBe('straight | straight | [slightRight] | [slightRight]');
  });

  it('does not claim a lane count that it does not know', async () => {
    const step = await exit();
    expect(strip(step)).toBe('straight | straight;[slightRight]');
    expect(step.moreLanes).toBe('left');
  });
});

describe('a one-lane underpass off a street that keeps its lanes', async () => {
  const street = (lanes: string, more = {}) => oneWay('primary', '忠孝西路', { lanes, ...more });
  const { turns } = await draw(
    `
      .         D---E
      A---B---------C`,
    { gridM: 30, ways: { ABC: street('3'), BDE: street('1', { tunnel: 'yes', layer: '-1' }) } }
  );

  it('shows the street’s lanes as going straight on, whichever is taken', () => {
    expect(strip(turns('ABDE')[0])).toBe('[slightLeft];straight | straight | straight');
    expect(strip(turns('ABC')[0])).toBe('slightLeft;[straight] | [straight] | [straight]');
  });
});
