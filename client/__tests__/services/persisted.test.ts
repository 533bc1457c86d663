import { createMMKV } from 'react-native-mmkv';
import { settingsChanged } from '@/modules/settings/slice';
import { onStorageTrouble } from '@/providers/persisted';
import { openStore } from '../support/harness';

const storage = createMMKV();
const troubles = jest.fn();
onStorageTrouble(troubles);
beforeEach(() => troubles.mockClear());

it('keeps a setting across a restart', async () => {
  const { store } = await openStore();
  store.dispatch(settingsChanged({ overLimitToleranceKmh: 5 }));
  expect((await openStore()).store.getState().settings.overLimitToleranceKmh).toBe(5);
  expect(troubles).not.toHaveBeenCalled();
});

it.each([
  ['cut off', '{"saved":"[{\\"id'],
  [
    'of the wrong shape',
    '{"saved":"7","order":"\\"name\\"","_persist":"{\\"version\\":1,\\"rehydrated\\":true}"}',
  ],
  [
    'from a newer release',
    '{"saved":"[]","order":"\\"name\\"","_persist":"{\\"version\\":9,\\"rehydrated\\":true}"}',
  ],
])('sets aside a stored list that is %s', async (_, text) => {
  storage.set('places', text);
  await openStore();
  const aside = storage.getAllKeys().filter((key) => key.startsWith('places.unreadable'));
  expect(aside.map((key) => storage.getString(key))).toEqual([text]);
  expect(troubles).toHaveBeenCalledWith('setAside');
});

it('reports a save that fails', async () => {
  const { store } = await openStore();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const full = jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('no space');
  });
  store.dispatch(settingsChanged({ voiceOn: false }));
  full.mockRestore();
  await new Promise((settled) => setTimeout(settled));
  expect(troubles).toHaveBeenCalledWith('saveFailed');
});
