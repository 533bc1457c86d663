import { launchInstalled, press, wait } from '../app/wholeApp';
import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { isLowPowerModeEnabledAsync } from 'expo-battery';
import { shareAsync } from 'expo-sharing';
import { clipFiled, statusChanged } from '@/modules/dashcam/slice';
import { phone } from '../guidance/support/fakePhone';
import { disk } from '../support/diskFileSystem';
import { camera, freshCamera } from './fakeCamera';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-battery', () => ({
  addLowPowerModeListener() {},
  isLowPowerModeEnabledAsync: jest.fn(async () => false),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: async () => jest.requireActual('./fakeCamera').camera.screen,
}));

beforeEach(() => Object.assign(camera, freshCamera()));

/** Nothing is measured without a screen. */
const showPreview = (store) =>
  act(async () =>
    store.dispatch(statusChanged({ previewAt: { x: 0, y: 0, width: 320, height: 180 } }))
  );

async function start() {
  const app = await launchInstalled();
  for (const button of ['Dashcam', '1 min', 'Start']) await press(button);
  expect(screen.getByText(/Watch the surrounding temperature/)).toBeVisible();
  await press('I understand');
  return app;
}

test('one camera records across tabs, and a clip plays, locks, shares and deletes', async () => {
  const { store } = await start();
  await wait(30_000);
  await press('Settings');
  await wait(40_000);
  for (const button of ['Dashcam', 'Stop']) await press(button);
  expect(camera.mounts).toBe(1);

  await press(/^1:00 · /);
  const file = path.join(disk.root, 'clips', store.getState().dashcam.clips[0].fileUri);
  expect(phone.notBackedUp).toEqual([path.dirname(file)]);
  expect(screen.getByText(`Playing ${file}`)).toBeVisible();
  for (const button of ['Share', 'Lock', /^Delete Today/]) await press(button);
  expect(shareAsync).toHaveBeenCalledWith(file);
  expect(screen.getByText('Delete this locked clip?')).toBeVisible();
  await press('Delete');
  expect(existsSync(file)).toBe(false);
  expect(screen.getByText(/^0:10 · /)).toBeOnTheScreen();
});

test('heat stops it, and its clip is still there after iOS moves the app’s folder', async () => {
  await start();
  await wait(20_000);
  await act(async () => phone.setThermalState('serious'));
  await wait();
  expect(screen.getAllByText(/the phone is too hot/)).toHaveLength(2);
  expect(camera.view).toBeUndefined();

  screen.unmount();
  renameSync(disk.root, `${disk.root}-moved`);
  disk.mount(`${disk.root}-moved`);
  await launchInstalled();
  for (const button of ['Dashcam', /^0:20 · /]) await press(button);
  expect(screen.getByText(/^Playing .*-moved/)).toBeVisible();
});

test.each(['ios', 'android'])(
  'on %s the clips after a rotation are the right way up',
  async (os) => {
    phone.reset(os);
    const { store } = await start();
    await wait(30_000);
    camera.screen = 'landscape';
    await wait(100_000);
    expect(camera.filmed).toEqual(['portrait', 'landscape', 'landscape']);
    expect(store.getState().dashcam.clips.map(({ durationS }) => durationS)).toEqual([60, 60]);
  }
);

test('on iOS the preview leaves the microphone off, and recording lets music play', async () => {
  camera.permission = 'granted';
  const { store } = await launchInstalled();
  await press('Dashcam');
  await showPreview(store);
  await wait(1000);
  expect([camera.view.props.mute, phone.mixing]).toEqual([true, undefined]);

  for (const button of ['Start', 'I understand']) await press(button);
  await wait(3000);
  expect(store.getState().dashcam).toMatchObject({ camera: 'recording', interrupted: false });
  expect([camera.filmed.length, phone.mixing]).toEqual([1, 'mixed']);
});

test('Stop holds even when it falls between two clips', async () => {
  phone.reset('android');
  camera.openingMs = 400;
  const { store } = await start();
  await showPreview(store);
  await wait(59_000);
  while (store.getState().dashcam.clips.length === 0) await wait();
  await press('Stop');
  await wait(10_000);
  expect(camera.filmed).toHaveLength(2);
  expect(camera.view.finish).toBeUndefined();
  expect(store.getState().dashcam.clips.filter(({ damaged }) => damaged)).toEqual([]);
});

test.each([
  ['ios', 'off'],
  ['android', 'recording'],
])('on %s the camera is %s while a clip plays, and records afterwards', async (os, meanwhile) => {
  phone.reset(os);
  const { store } = await start();
  await wait(70_000);
  await press(/^1:00 · /);
  await wait(5000);
  expect(store.getState().dashcam.camera).toBe(meanwhile);
  await press('Back');
  await wait(3000);
  expect(store.getState().dashcam).toMatchObject({ camera: 'recording', interrupted: false });
});

test('a refused camera is explained', async () => {
  camera.answer = 'denied';
  await start();
  expect(screen.getByText(/Allow both in the system settings/)).toBeVisible();
  expect(camera.mounts).toBe(0);
});

test.each([
  [{ hardwareEncoder: false }, false],
  [{ totalMemory: 1.45e9 }, false],
  [{ totalMemory: 1.85e9 }, true],
])('on a device with %j it is available: %s', async (device, available) => {
  Object.assign(phone, device);
  await launchInstalled();
  await press('Dashcam');
  expect(!screen.queryByText(/dashcam is unavailable/)).toBe(available);
});

test('low-power mode gets a notice', async () => {
  isLowPowerModeEnabledAsync.mockResolvedValueOnce(true);
  await launchInstalled();
  await press('Dashcam');
  expect(screen.getByText(/Low-power mode is on/)).toBeOnTheScreen();
});

test('lowering the cap asks before it deletes', async () => {
  const { store } = await launchInstalled();
  const clip = {
    startedAt: '2027-01-06T04:00:00.000Z',
    durationS: 300,
    sizeBytes: 1.1e9,
    damaged: false,
  };
  await act(async () =>
    ['a', 'b', 'c'].forEach((id) =>
      store.dispatch(clipFiled({ ...clip, id, fileUri: id, locked: id === 'a' }))
    )
  );
  const kept = () => [
    store.getState().settings.storageCapMB,
    store
      .getState()
      .dashcam.clips.map(({ id }) => id)
      .join(''),
  ];

  for (const button of ['Settings', 'Decrease Storage cap', 'Decrease Storage cap', 'Cancel'])
    await press(button);
  expect(kept()).toEqual([3500, 'abc']);
  for (const button of ['Decrease Storage cap', 'Lower and delete']) await press(button);
  expect(kept()).toEqual([3000, 'ac']);
});
