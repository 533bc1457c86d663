import fc from 'fast-check';
import { readBackup, writeBackup } from '@/modules/places/backup';
import { pickedFile } from '../support/pickedFile';

const HOME = {
  id: '6f1c2b1e-58f0-4a43-9d0c-6f4f1a1f7a10',
  name: '家 "=1+1" <b>',
  note: '地下二樓\n停車',
  category: 'home',
  lat: 25.033964,
  lon: 121.564468,
  address: '臺北市信義區',
  createdAt: '2027-01-07T04:00:00.000Z',
  updatedAt: '2027-01-07T04:00:00.000Z',
};

const read = (content) => readBackup(pickedFile(content));
const fileOf = (places, rest = {}) =>
  JSON.stringify({ formatVersion: 1, places, ...rest }, null, 2);

it('writes the documented form, and reads it back unchanged', async () => {
  const text = writeBackup([HOME], Date.parse(HOME.createdAt));
  expect(JSON.parse(text)).toEqual({
    formatVersion: 1,
    exportedAt: HOME.createdAt,
    places: [HOME],
  });
  expect(await read(text)).toEqual([HOME]);
});

it.each([
  ['a byte-order mark', '\ufeff' + fileOf([HOME])],
  ['Windows line ends', fileOf([HOME]).replaceAll('\n', '\r\n')],
  ['extra fields', fileOf([{ ...HOME, phone: '0212345678' }], { app: 'other' })],
  ['a capital in its category', fileOf([{ ...HOME, category: 'Home' }])],
  ...['2027-01-07T12:00:00+08:00', '2027-01-07 04:00Z', '20270107T120000+0800'].map((createdAt) => [
    createdAt,
    fileOf([{ ...HOME, createdAt }]),
  ]),
])('imports a file with %s', async (_, text) => {
  expect(await read(text)).toEqual([HOME]);
});

it.each([
  [{ lat: 121.5 }, 'lat'],
  [{ lon: '121.5' }, 'lon'],
  [{ note: '長'.repeat(201) }, 'note'],
  [{ category: 'gym' }, 'category'],
  [{ createdAt: '01/02/2027' }, 'createdAt'],
  [{ updatedAt: '2027-02-30T00:00:00Z' }, 'updatedAt'],
])('names the record and field for %j', async (change, field) => {
  const text = fileOf([HOME, { ...HOME, id: 'b', name: '公司', ...change }]);
  expect(await read(text)).toEqual({ fault: 'record', place: '2 (公司)', field });
});

it.each([
  ['version', fileOf([HOME], { formatVersion: 9 })],
  ['notJson', fileOf([HOME]).slice(0, -9)],
  ['notBackup', '[]'],
  ['encoding', Buffer.from('\ufeff' + fileOf([HOME]), 'utf16le')],
  // 家 in Big5.
  [
    'encoding',
    Buffer.from(fileOf([{ ...HOME, name: '\xae\x61', note: '', address: '' }]), 'latin1'),
  ],
  ['twice', fileOf([HOME, HOME])],
  ['tooMany', fileOf(Array(10_001).fill({}))],
])('refuses a file for the fault %s', async (fault, text) => {
  expect(await read(text)).toMatchObject({ fault });
});

it('refuses a file over 10 MB without reading it', async () => {
  const arrayBuffer = jest.fn();
  expect(await readBackup({ size: 11e6, arrayBuffer })).toEqual({ fault: 'tooLarge' });
  expect(arrayBuffer).not.toHaveBeenCalled();
});

it('gives a named fault, or places that import again, whatever a field holds', async () => {
  const change = fc.tuple(fc.constantFrom(...Object.keys(HOME)), fc.jsonValue({ maxDepth: 2 }));
  await fc.assert(
    fc.asyncProperty(change, async ([field, value]) => {
      const result = await read(fileOf([{ ...HOME, [field]: value }]));
      if (Array.isArray(result)) expect(await read(writeBackup(result, 0))).toEqual(result);
      else expect(result).toMatchObject({ fault: 'record', field });
    }),
    { seed: 1, numRuns: 500 }
  );
});
