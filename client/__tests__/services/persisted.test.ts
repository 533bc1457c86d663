import { configureStore } from '@reduxjs/toolkit';
import { createMMKV } from 'react-native-mmkv';
import { persistStore } from 'redux-persist';
import { z } from 'zod';
import { draftOf } from '@/modules/places/newPlace';
import { orderChosen } from '@/modules/places/slice';
import { settingsChanged } from '@/modules/settings/slice';
import { onStorageTrouble, persisted } from '@/providers/persisted';
import { NOON, openStore } from '../support/harness';

const storage = createMMKV();
const troubles = jest.fn();
onStorageTrouble(troubles);
beforeEach(() => troubles.mockClear());

const place = (name) => draftOf({ name, address: '', lat: 25, lon: 121.5 }, NOON);

function store(key, fields, version = 1) {
  const entries = Object.entries({ ...fields, _persist: { version, rehydrated: true } });
  const inner = entries.map(([field, value]) => [field, JSON.stringify(value)]);
  storage.set(key, JSON.stringify(Object.fromEntries(inner)));
  return storage.getString(key);
}

const keptAside = () =>
  storage.getAllKeys().flatMap((key) => (key.includes('unreadable') ? storage.getString(key) : []));

function fillDisk() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('no space');
  });
}

it('keeps a setting across a restart', async () => {
  (await openStore()).store.dispatch(settingsChanged({ overLimitToleranceKmh: 5 }));
  expect((await openStore()).store.getState().settings.overLimitToleranceKmh).toBe(5);
  expect(troubles).not.toHaveBeenCalled();
});

it('loses only the damaged record, setting or task, and keeps each original aside', async () => {
  const [home, work] = [place('Home'), place('Work')];
  const originals = [
    store('places', { saved: [home, { ...place('Gym'), lat: null }, 7, work], order: 'date' }),
    store('settings', { volume: 9, dayNight: 'night' }),
    store('packages', { tasks: { taiwan: { state: 'paused' }, matsu: { state: '?' } }, offers: 7 }),
  ];
  const { places, settings, packages } = (await openStore()).store.getState();
  expect(places).toMatchObject({ saved: [home, work], order: 'date' });
  expect(settings).toMatchObject({ volume: 1, dayNight: 'night' });
  expect([packages.tasks, packages.offers]).toEqual([{ taiwan: { state: 'paused' } }, {}]);
  expect(keptAside().sort()).toEqual(originals.sort());
  expect(troubles).toHaveBeenCalledWith('setAside');
});

it('sets aside an entry that is cut off', async () => {
  storage.set('places', '{"saved":"[{\\"id');
  await openStore();
  expect(keptAside()).toEqual(['{"saved":"[{\\"id']);
  expect(troubles).toHaveBeenCalledWith('setAside');
});

it('leaves a damaged entry in place if there is no room to set it aside', async () => {
  const text = store('places', { saved: [place('Home'), 7] });
  const full = fillDisk();
  const app = await openStore();
  full.mockRestore();
  app.store.dispatch(orderChosen('date'));
  expect(storage.getString('places')).toBe(text);
  expect(troubles).toHaveBeenCalledWith('saveFailed');
});

it('shows what it can of a newer release’s state, and never writes over it', async () => {
  const home = place('Home');
  const text = store('places', { saved: [{ ...home, colour: 'red' }], folders: [] }, 9);
  const app = await openStore();
  app.store.dispatch(orderChosen('date'));
  expect(app.store.getState().places.saved).toEqual([home]);
  expect(storage.getString('places')).toBe(text);
  expect(troubles).toHaveBeenCalledWith('newer');
});

describe('a slice with migrations', () => {
  async function open(migrations) {
    const reducer = persisted(
      'walk',
      z.object({ metres: z.number() }),
      (state = {}) => state,
      migrations
    );
    const app = configureStore({ reducer, middleware: () => [] });
    await new Promise((restored) => persistStore(app, null, restored));
    return app.getState().metres;
  }

  it('takes each step once, in order', async () => {
    store('walk', { miles: 2 });
    const migrations = {
      2: ({ miles }) => ({ km: miles * 1.5 }),
      3: ({ km }) => ({ metres: km * 1000 }),
    };
    expect([await open(migrations), await open(migrations)]).toEqual([3000, 3000]);
    expect(troubles).not.toHaveBeenCalled();
  });

  it('keeps aside what a step fails on', async () => {
    const text = store('walk', { miles: 2 });
    await open({ 2: ({ lengths }) => ({ metres: lengths[0] }) });
    expect(keptAside()).toEqual([text]);
  });
});

it('reports a save that fails, and makes it good with the next', async () => {
  const app = await openStore();
  const full = fillDisk();
  app.store.dispatch(settingsChanged({ voiceOn: false }));
  full.mockRestore();
  await new Promise((settled) => setTimeout(settled));
  expect(troubles).toHaveBeenCalledWith('saveFailed');

  app.store.dispatch(settingsChanged({ volume: 0.5 }));
  expect((await openStore()).store.getState().settings.voiceOn).toBe(false);
});
