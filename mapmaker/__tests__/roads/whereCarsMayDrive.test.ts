import { isActive } from '@shunlu/engine/graph/schedule';
import { NodeFlag, RoadClass, RoadFlag } from '@shunlu/engine/graph/types';
import { expect, it } from 'vitest';
import { RAMP, STREET, drawRoads, freeway, moment, profile } from './support';

it.each([
  { motor_vehicle: 'yes', motorcar: 'no' },
  { access: 'designated', motorcycle: 'yes' },
  { access: 'no', motorcycle: 'yes' },
  { access: 'no', motor_vehicle: 'yes', motorcar: 'no', motorcycle: 'yes' },
  { vehicle: 'no', motorcycle: 'yes' },
  { motor_vehicle: 'no', moped: 'yes' },
  { motorcycle: 'designated' },
  { moped: 'designated' },
  { name: '機車專用道(往橋頭方向)' },
  { name: '惠民機車地下道', motor_vehicle: 'yes' },
  { name: '台北大橋 (機慢車道)' },
  { name: '羅斯福路公車專用道' },
  { access: 'no', bus: 'designated' },
  { maxwidth: '1.5' },
  { highway: 'footway' },
  { highway: 'construction', construction: 'primary' },
  { highway: 'proposed' },
  { construction: 'yes' },
  { opening_date: '2026-01-06' },
  { opening_date: '2026-02' },
  { highway: 'service', service: 'emergency_access' },
  { oneway: 'reversible' },
  { 'access:conditional': 'no @ (2025 Dec 1-2026 Mar 31)' },
])('keeps cars off %j', (tags) => {
  expect(profile(tags)).toBeUndefined();
});

it.each([
  { motorcycle: 'yes' },
  { motor_vehicle: 'designated', motorcycle: 'no' },
  { access: 'no', motorcar: 'yes' },
  { access: 'private', motorcar: 'yes' },
  { motorcycle: 'designated', motorcar: 'yes' },
  { name: '暨大入口汽車道（禁行機車）' },
  { opening_date: '2026-01-05' },
  { opening_date: '2026' },
  { construction: 'minor' },
  { highway: 'primary', construction: 'primary' },
  { maxheight: 'default' },
  { 'access:conditional': 'no @ (weight>7.5)' },
  { 'access:conditional': 'no @ (2024 Dec 1-2025 Mar 31)' },
])('lets any car use %j at any time', (tags) => {
  expect(profile(tags)).toMatchObject({
    flags: RoadFlag.forward | RoadFlag.backward,
    closed: [undefined, undefined],
  });
});

it.each([
  [{ access: 'private' }, 'endsOnly'],
  [{ access: 'permit' }, 'endsOnly'],
  [{ motor_vehicle: 'destination' }, 'endsOnly'],
  [{ name: '台8臨37線 (中橫便道)' }, 'endsOnly'],
  [{ name: '中橫便道', motorcar: 'yes' }, 'endsOnly'],
  [{ highway: 'service', service: 'parking_aisle' }, 'premises'],
  [{ name: '湖口服務區北上入口' }, 'premises'],
  [{ width: '2' }, 'narrow'],
  [{ surface: 'gravel' }, 'unpaved'],
])('marks %j as %s', (tags, flag) => {
  expect(profile(tags).flags).toBe(RoadFlag.forward | RoadFlag.backward | RoadFlag[flag]);
});

it('takes 巷 and 弄 for alleys, unless they are through roads', () => {
  expect(profile({ highway: 'service', service: 'alley' }).roadClass).toBe(RoadClass.alley);
  expect(profile({ name: '中山北路二段27巷' }).roadClass).toBe(RoadClass.alley);
  expect(profile({ highway: 'tertiary', name: '大竹巷' }).roadClass).toBe(RoadClass.tertiary);
});

it.each([
  [{ oneway: 'yes' }, RoadFlag.forward],
  [{ oneway: '-1' }, RoadFlag.backward],
  [{ junction: 'roundabout' }, RoadFlag.forward],
  [{ highway: 'motorway' }, RoadFlag.forward],
  [{ oneway: 'yes', 'oneway:moped': 'no' }, RoadFlag.forward],
  [{ 'motor_vehicle:backward': 'no' }, RoadFlag.forward],
])('drives %j one way', (tags, direction) => {
  expect(profile(tags).flags & (RoadFlag.forward | RoadFlag.backward)).toBe(direction);
});

it('turns a tidal lane round for the morning rush', async () => {
  const { graph, arc } = await drawRoads('A--B', {
    ways: { AB: { ...STREET, oneway: 'yes', 'oneway:conditional': '-1 @ (07:00-09:00; PH off)' } },
  });
  const shutAt = (time: string) =>
    graph.closures
      .filter(({ schedule }) => isActive(schedule, moment('Tu', time)))
      .map((c) => c.arc);
  expect(shutAt('08:00')).toEqual([arc('AB')]);
  expect(shutAt('09:00')).toEqual([arc('BA')]);
});

it('shuts a street for the hours of its market', () => {
  const [closed] = profile({ 'motorcar:conditional': 'no @ (12:00-22:00)' }).closed;
  expect(closed).toEqual([{ days: 127, fromMinute: 720, toMinute: 1320 }]);
});

it.each([
  [{ barrier: 'bollard' }, STREET, NodeFlag.blocked],
  [{ barrier: 'block', access: 'yes' }, STREET, NodeFlag.blocked],
  [{ barrier: 'gate', access: 'no' }, STREET, NodeFlag.blocked],
  [{ barrier: 'lift_gate' }, STREET, NodeFlag.gate],
  [{ barrier: 'gate', access: 'permit' }, { highway: 'primary' }, NodeFlag.gate],
  [{ barrier: 'gate' }, { highway: 'primary' }, 0],
  [{ barrier: 'bollard', motorcar: 'yes' }, STREET, 0],
  [{ barrier: 'toll_booth' }, STREET, 0],
])('reads %j on %j', async (B, ABC, flag) => {
  const { graph } = await drawRoads('A-B-C', { ways: { ABC }, nodes: { B } });
  expect(Math.max(...graph.nodeFlags)).toBe(flag);
});

it('never lets an untagged ramp lead against the traffic', async () => {
  const link = { highway: 'motorway_link' };
  const { graph, arc } = await drawRoads(
    `
    A---B-------C---D
          E   F
            G`,
    { ways: { ABCD: freeway('1'), BE: link, CF: link, EG: RAMP, GF: RAMP } }
  );
  const drivable = ['BE', 'EB', 'CF', 'FC'].filter((ends) => graph.isDrivable(arc(ends)));
  expect(drivable).toEqual(['BE', 'FC']);
});
