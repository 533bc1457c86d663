import { launchInstalled, openPlace, press, type, wait } from './wholeApp';
import { GUIDE_CATEGORIES } from '@shunlu/engine/search/types';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createMMKV } from 'react-native-mmkv';
import { previewRoute } from '@/modules/guidance/actions';
import { draftOf } from '@/modules/places/newPlace';
import { listReplaced } from '@/modules/places/slice';
import { Illustration } from '@/modules/search/illustrations/Illustration';
import { subjectOf } from '@/modules/search/illustrations/subjects';
import { HOT_SPRING } from '../guidance/support/demoMap';
import { phone } from '../guidance/support/fakePhone';
import { NOON, openStore } from '../support/harness';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const storedText = () =>
  createMMKV()
    .getAllKeys()
    .map((key) => createMMKV().getString(key))
    .join();
const listedNames = () =>
  screen.queryAllByLabelText(/^Edit /).map(({ props }) => props.accessibilityLabel.slice(5));

test('a place is saved only within the limits, and typing is not lost unasked', async () => {
  const { store } = await launchInstalled();
  await openPlace('海灣天后宮');
  await press('Save to list');
  await type('Name', '𠀋'.repeat(61));
  await type('Note', '長'.repeat(201));
  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(screen.getByLabelText('Save')).toBeDisabled();

  await press('Back');
  await press('Keep editing');
  await type('Name', '𠀋'.repeat(60));
  await type('Note', '廟埕可停車');
  await press('Food');
  await press('Save');
  expect(store.getState().places.saved).toMatchObject([
    { name: '𠀋'.repeat(60), category: 'food' },
  ]);
  expect(screen.getByText('廟埕可停車')).toBeVisible();
});

test('My List sorts, and deletes without a swipe, with five seconds to undo', async () => {
  const { store } = await launchInstalled();
  const places = ['Lot 10', 'Lot 9', 'Zoo'].map((name, age) =>
    draftOf({ ...HOT_SPRING, name }, NOON + age)
  );
  await act(async () => store.dispatch(listReplaced(places)));
  await press('My List');
  expect(listedNames()).toEqual(['Lot 9', 'Lot 10', 'Zoo']);
  await press('By date');
  expect(listedNames()).toEqual(['Zoo', 'Lot 9', 'Lot 10']);

  fireEvent(screen.getByText('Zoo'), 'accessibilityAction');
  await wait(4900);
  await press('Undo');
  await press('Edit Lot 9');
  await press('Delete');
  await wait(5000);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(listedNames().sort()).toEqual(['Lot 10', 'Zoo']);
});

test('Call hands the typed number to the phone app and keeps it nowhere', async () => {
  await launchInstalled();
  await openPlace('海灣美術館');
  for (const key of ['Call', ...'09876541', 'Delete digit', '#', 'Call']) await press(key);
  expect(openURL).toHaveBeenCalledWith('tel:0987654%23');
  expect(storedText()).not.toContain('0987654');
});

test('the guide lists attractions by category, and says when there are none', async () => {
  await launchInstalled();
  await press('Search');
  await press('Heritage');
  expect(screen.getByText('西岬燈塔')).toBeOnTheScreen();
  expect(screen.queryByText('中央公園')).toBeNull();
  await press('Waterside');
  expect(screen.getByText('No attractions here')).toBeVisible();
});

test('each category of the guide has a drawing of its own', () => {
  const outlines = GUIDE_CATEGORIES.map((category) =>
    JSON.stringify(
      render(<Illustration Subject={subjectOf({ name: '', category })} variety={0} />).toJSON()
    )
      .match(/"d":"[^"]+"/g)
      .join()
  );
  expect(new Set(outlines).size).toBe(GUIDE_CATEGORIES.length);
});

test('a destination is listed as recent until cleared', async () => {
  const { store } = await launchInstalled();
  await press('Search');
  await act(async () => store.dispatch(previewRoute(HOT_SPRING)));
  await wait();
  expect(screen.getByText(HOT_SPRING.name)).toBeOnTheScreen();
  await press('Clear');
  expect(screen.getByText('Where to?')).toBeVisible();
  expect(createMMKV().getString('recents')).not.toContain(HOT_SPRING.name);

  await press('Freeway traffic');
  expect(screen.getByText('Live traffic unavailable')).toBeVisible();
});

test('settings stay in range and survive a restart', async () => {
  await launchInstalled();
  for (const control of ['Settings', 'Voice guidance', 'Speed-camera alert', 'Night'])
    await press(control);
  for (let tap = 0; tap < 11; tap++) await press('Increase Over-limit tolerance');
  fireEvent(screen.getByLabelText('Volume'), 'valueChange', 40);
  await wait();
  expect((await openStore()).store.getState().settings).toMatchObject({
    voiceOn: false,
    cameraAlertOn: false,
    dayNight: 'night',
    overLimitToleranceKmh: 10,
    volume: 0.4,
  });

  await press('About Shunlu');
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeVisible();
  expect(screen.getByText('1,518')).toBeVisible();
});

test('an error in another screen does not end guidance', async () => {
  phone.permission = 'whileInUse';
  const { store, sky } = await launchInstalled();
  await act(() => sky.run(3));
  await press('My List');
  await openPlace(HOT_SPRING.name);
  for (const button of ['Navigate', 'Start', 'Not now']) await press(button);

  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => store.dispatch(listReplaced([{ ...draftOf(HOT_SPRING, NOON), name: {} }])));
  await wait();
  logged.mockRestore();
  expect(screen.getByText('This screen ran into a problem', { hidden: true })).toBeOnTheScreen();
  expect(await act(() => sky.run(10))).toMatchObject({ state: 'guiding' });
  expect(screen.getByLabelText('End')).toBeVisible();
});
