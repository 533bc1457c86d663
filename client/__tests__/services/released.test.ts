import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openInstalled } from '@shunlu/engine/updates/installed';
import { createMMKV } from 'react-native-mmkv';
import { readBackup } from '@/modules/places/backup';
import { onStorageTrouble } from '@/providers/persisted';
import { mapFolder } from '@/services/maps/mapFolder';
import { sha256 } from '@/services/maps/sha256';
import { clipFiles } from '@/services/recording/clipFiles';
import { disk } from '../support/diskFileSystem';
import { NOON, openStore } from '../support/harness';
import { pickedFile } from '../support/pickedFile';
import stored from './stored-1.0.0.json';

// That file is on drivers' phones, so it never changes. If a test here fails, write a migration.

jest.mock('expo-file-system', () => jest.requireActual('../support/diskFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('../support/nodeCrypto'));
jest.mock('@/modules/native/shunluDevice', () => ({ shunluDevice: { nextTurn() {} } }));

const OFFICE = {
  id: '6f1c2b1e-58f0-4a43-9d0c-6f4f1a1f7a10',
  name: '公司',
  note: '地下二樓',
  category: 'work',
  lat: 25.0777,
  lon: 121.573,
  address: '臺北市內湖區瑞光路358號',
  createdAt: '2027-01-07T04:00:00.000Z',
  updatedAt: '2027-01-08T04:00:00.000Z',
};

/** An entry's fields as they were written. */
function written(key) {
  const { _persist, ...fields } = JSON.parse(stored.entries[key]);
  return Object.fromEntries(Object.entries(fields).map(([name, text]) => [name, JSON.parse(text)]));
}

test('the state that 1.0.0 stored opens whole', async () => {
  const troubles = jest.fn();
  onStorageTrouble(troubles);
  for (const [key, text] of Object.entries(stored.entries)) {
    expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ id: key }));
    createMMKV().set(key, text);
  }
  expect((await openStore()).store.getState()).toMatchObject({
    places: { saved: [OFFICE], order: 'date' },
    settings: written('settings'),
    recents: written('recents'),
    trip: { remembered: written('trip') },
    dashcam: written('dashcam'),
    packages: written('packages'),
  });
  expect(troubles).not.toHaveBeenCalled();
});

test('the maps and clips that 1.0.0 left on the disk are found', async () => {
  disk.mount(mkdtempSync(path.join(tmpdir(), 'shunlu-phone-')));
  const folders = { maps: stored.mapFiles, clips: { 'a.mov': 'a clip' } };
  for (const [folder, files] of Object.entries(folders)) {
    mkdirSync(path.join(disk.root, folder));
    for (const [name, text] of Object.entries(files))
      writeFileSync(path.join(disk.root, folder, name), text, 'latin1');
  }

  const { map, installedAt } = await openInstalled({ folder: mapFolder, sha256 }, 'penghu');
  expect([map.header.mapVersion, installedAt]).toEqual(['2027.01.07', NOON]);
  expect(Buffer.from(map.section('graph').read(0, 9)).toString()).toBe('a section');
  expect(await clipFiles.clips()).toMatchObject([{ name: written('dashcam').clips[0].fileUri }]);
  rmSync(disk.root, { recursive: true });
});

test('a backup that 1.0.0 exported imports', async () => {
  expect(await readBackup(pickedFile(stored.backup))).toEqual([OFFICE]);
});
