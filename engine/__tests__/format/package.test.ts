import { packPackage } from '@shunlu/mapmaker/packages/pack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PackageError, memorySource } from '../../format/bytes';
import { openColumns, packColumns } from '../../format/columns';
import { mapAt, openPackage } from '../../format/regionMap';
import { packStrings, stringAt } from '../../format/strings';

const LAYOUT = { levels: 'i8', starts: 'u32', bytes: 'u8' } as const;
const names = packColumns(LAYOUT, { levels: [0, -1, 2], ...packStrings(['市民大道', '', 'A1']) });
const counts = {
  roadSegments: 3,
  addresses: 0,
  pois: 0,
  attractions: 0,
  junctionPictures: 0,
  speedCameras: 0,
  landmarks: 0,
};
const header = {
  mapVersion: '2027.01.04',
  region: 'penghu',
  bounds: [0, 0, 1, 1],
  counts,
  sources: [],
};
const whole = () =>
  new Uint8Array(Buffer.concat(packPackage(header, { names, extra: new Uint8Array(3) })));

function faultOf(bytes) {
  try {
    const columns = openColumns(LAYOUT, openPackage(memorySource(bytes)).section('names'));
    for (const index of [0, 1, 2]) stringAt(columns.starts, columns.bytes, index);
  } catch (error) {
    if (error instanceof PackageError) return error.fault;
    throw error;
  }
}

describe('a package', () => {
  it('gives back what was packed', () => {
    const map = openPackage(memorySource(whole()));
    const columns = openColumns(LAYOUT, map.section('names'));
    expect(map.header.mapVersion).toBe('2027.01.04');
    expect([...columns.levels.read(1)]).toEqual([-1, 2]);
    expect(stringAt(columns.starts, columns.bytes, 0)).toBe('市民大道');
  });

  it('refuses a value that its column would wrap', () => {
    expect(() => packColumns({ limit: 'u8' }, { limit: [256] })).toThrow('256 does not fit');
  });

  it('names a wrong file, a cut-off one and a newer format', () => {
    expect(faultOf(Buffer.from('<html>Wi-Fi login</html>'))).toBe('not-a-package');
    expect(faultOf(whole().subarray(0, -1))).toBe('cut-off');
    expect(faultOf(whole().fill(2, 8, 9))).toBe('newer-format');
  });

  it('answers any changed byte with a result or a named error', () => {
    const change = fc.tuple(fc.nat(whole().length - 1), fc.nat(255));
    const faults = [undefined, 'not-a-package', 'cut-off', 'damaged', 'newer-format'];
    fc.assert(
      fc.property(change, ([at, byte]) => faults.includes(faultOf(whole().fill(byte, at, at + 1)))),
      { seed: 1, numRuns: 1000 }
    );
  });
});

describe('coverage', () => {
  const penghu = openPackage(memorySource(whole()));

  it.each([
    ['Magong', 23.566, 119.566, penghu],
    ['Taipei', 25.048, 121.517, 'region-not-installed'],
    ['Orchid Island', 22.04, 121.55, 'region-not-installed'],
    ['Lieyu', 24.43, 118.24, 'region-not-installed'],
    ['Dongyin', 26.367, 120.49, 'region-not-installed'],
    ['Xiamen', 24.48, 118.09, 'outside-coverage'],
    ["Xiamen's east shore", 24.46, 118.18, 'outside-coverage'],
    ['Dadeng', 24.55, 118.33, 'outside-coverage'],
    ['Huangqi', 26.32, 119.88, 'outside-coverage'],
    ['Yonaguni', 24.46, 123.0, 'outside-coverage'],
  ])('places %s', (_, lat, lon, expected) => {
    expect(mapAt([penghu], { lat, lon })).toBe(expected);
  });
});
