import { phone } from '../guidance/support/fakePhone';
import { hash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { memorySource } from '@shunlu/engine/format/bytes';
import { readHeader } from '@shunlu/engine/format/header';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { createApp } from '@/app/createApp';
import { settingsChanged } from '@/modules/settings/slice';
import { deviceServices } from '@/services';
import { createSimulator } from '../../../dev/simulator/simulator';
import { demoPackage, install } from '../guidance/support/demoMap';
import { disk } from '../support/diskFileSystem';
import { NOON } from '../support/harness';

// The app as a phone starts it, with every phone service over a fake of its Expo module.

jest.mock('expo-file-system', () => jest.requireActual('../support/diskFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('../support/nodeCrypto'));
jest.mock('expo-camera', () => jest.requireActual('../dashcam/fakeCamera'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
// The map is a web page, which a browser journey loads across the same bridge.
jest.mock('@/modules/map/view/MapSurface', () => () => null);

export const network = { up: true };

const { header, bodyOffset } = readHeader(memorySource(demoPackage));
const listing = {
  region: 'taiwan',
  url: '/packages/taiwan.shunlu',
  sizeBytes: demoPackage.length,
  sha256: hash('sha256', demoPackage),
  headerBytes: bodyOffset,
  headerSha256: hash('sha256', demoPackage.subarray(0, bodyOffset)),
};

axios.defaults.adapter = async ({ url, headers }) => {
  if (network.up && url === '/manifest')
    return { status: 200, data: { version: header.mapVersion, regions: [listing] } };
  if (!network.up || url !== listing.url) throw new Error('Network Error');
  const [first, last] = headers.Range.match(/\d+/g).map(Number);
  return { status: 206, data: demoPackage.slice(first, last + 1).buffer };
};

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'queueMicrotask', 'nextTick', 'setImmediate'],
  });
  phone.reset(process.env.EXPO_OS);
  network.up = true;
  disk.mount(mkdtempSync(path.join(tmpdir(), 'shunlu-phone-')));
});

afterEach(() => {
  jest.clearAllTimers();
  rmSync(disk.root, { recursive: true });
});

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name) {
  fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name)[0]);
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** `sky` is the drive simulator, in the place of the satellites. */
export async function launch() {
  const sky = createSimulator(() => store, { clock: NOON, timeScale: 0 });
  phone.follow(sky);
  const { App, store } = createApp(deviceServices('https://maps.example'));
  render(<App />);
  await wait();
  return { store, sky };
}

export async function launchInstalled() {
  const app = await launch();
  await act(async () => {
    install(app.store);
    app.store.dispatch(settingsChanged({ firstRunDone: true }));
  });
  await wait();
  return app;
}

export async function openPlace(name) {
  await press('Search');
  await type('Search for a destination', name);
  await press(name);
}
