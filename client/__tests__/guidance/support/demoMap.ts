import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { memorySource } from '@shunlu/engine/format/bytes';
import { openPackage } from '@shunlu/engine/format/regionMap';
import { packagesActions } from '@/modules/packages/slice';
import { carriageway } from '../../../../dev/demo/freeway';
import { toLatLon } from '../../../../dev/demo/plane';

// The builder runs only on plain Node, not under Jest's React Native transform.
const BUILD = "import('./dev/host/maps.ts').then((maps) => maps.demoMaps()).then(console.log)";
const cwd = path.join(__dirname, '../../../..');
const dir =
  process.env.SHUNLU_DEMO_MAPS ??
  execFileSync('node', ['--import=tsx', '-e', BUILD], { cwd, encoding: 'utf8' })
    .trim()
    .split('\n')
    .pop();

export const demoPackage = new Uint8Array(readFileSync(path.join(dir, 'taiwan.shunlu')));
export const demoMap = openPackage(memorySource(demoPackage));

export const install = (store, map = demoMap) =>
  store.dispatch(
    packagesActions.mapOpened({ editionId: 'demo', sizeBytes: 1, installedAt: 0, map })
  );

export const HOT_SPRING = {
  id: 'spring',
  name: '湯泉溫泉公園',
  address: '',
  category: 'hotSpring',
  ...toLatLon([3450, -240]),
};

/** On the viaduct or the freeway, `x` metres east of the town's middle. */
export const eastbound = (x: number) => ({ ...toLatLon(carriageway(1, x)), headingDeg: 90 });

export const freewayStatus = (level: string, atMs: number) => ({
  cameraId: 'N9-004',
  roadName: '國道9號',
  ...eastbound(1000),
  avgSpeedKmh: { free: 95, slow: 45, jam: 12 }[level],
  level,
  updatedAt: new Date(atMs).toISOString(),
});
