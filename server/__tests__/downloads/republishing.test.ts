import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { camerasOf } from '@shunlu/engine/alerts/cameras';
import type { LatLon } from '@shunlu/engine/geo/point';
import { openInstalled } from '@shunlu/engine/updates/installed';
import { buildMaps } from '@shunlu/mapmaker/build/buildMaps';
import { publishMaps } from '@shunlu/mapmaker/publish/publishMaps';
import { expect, onTestFinished, test } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { faultyLink } from '../support/faultyLink';
import { newPhone } from '../support/phone';
import { testServer } from '../support/testServer';

const HEADINGS = 'CityName,RegionName,Address,DeptNm,BranchNm,Longitude,Latitude,direct,limit\n';
const camera = ({ lat, lon }: LatLon) => `臺北市,中山區,民生東路,,,${lon},${lat},東西雙向,50\n`;

test('a new speed camera reaches the phone with no road rebuilt or downloaded', async () => {
  const server = await testServer();
  const link = await faultyLink(server.url);
  onTestFinished(async () => void (await Promise.all([link.close(), server.close()])));
  const { dir, sourcesDir, at } = await drawMap('A--1-----2--B', {
    gridM: 100,
    parts: ['roads', 'cameras'],
    ways: { AB: { highway: 'primary', name: '民生東路' } },
    files: (mark) => ({ 'cameras/list.csv': HEADINGS + camera(mark('1')) }),
  });
  const phone = newPhone(link.url);
  await publishMaps({ mapsDir: dir, ...server.access });
  await phone.install();

  appendFileSync(path.join(sourcesDir, 'cameras/list.csv'), camera(at('2')));
  await buildMaps({ sourcesDir, outDir: dir, only: ['cameras'] });
  await publishMaps({ mapsDir: dir, ...server.access });
  const { requests } = link.set();
  await phone.install();

  // The manifest, the header, the cameras, and the build's record of its parts.
  expect(requests).toHaveLength(4);
  expect(camerasOf((await openInstalled(phone.storage, 'taiwan'))!.map).all).toHaveLength(2);
});
