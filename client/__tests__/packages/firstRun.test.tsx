import { connect, edition, launch, press, see, world } from './mapWorld';
import { act, screen } from '@testing-library/react-native';
import { WelcomeScreen } from '@/app/WelcomeScreen';
import { shunluDevice } from '@/modules/native/shunluDevice';
import { mapServerOver } from '@/services/maps/mapServer';
import { disk } from '../support/diskFileSystem';
import { renderWith } from '../support/harness';

const MAPS = [edition('v1', { bytes: 2_950_000 }), edition('v1', { region: 'penghu', bytes: 1e6 })];
const answering = (access: string) => ({
  requestAccess: async () => access,
  openSettings: jest.fn(),
});
const done = ({ store }) => store.getState().settings.firstRunDone;

beforeEach(() => void (world.published = MAPS));

async function reachTheDownload(overrides = {}) {
  const app = await launch({ location: answering('whileInUse'), ...overrides });
  renderWith(app, <WelcomeScreen />);
  await press('Get started');
  await press('Continue');
  return app;
}

test('the first run shows the size, then progress, and picks up where it was closed', async () => {
  const closed = await reachTheDownload();
  await see('4 MB · Version v1');
  expect(world.bytesSent).toBeLessThan(5000);
  world.stallAt = 1e6;
  await press('Download map');
  await see('Downloading · 2.1 / 4.0 MB');
  await press('Pause');
  screen.unmount();

  world.stallAt = Infinity;
  const app = await closed.relaunch();
  renderWith(app, <WelcomeScreen />);
  await see('Paused · 2.1 / 4.0 MB');
  await press('Resume');
  await press('Open the map');
  expect(shunluDevice.excludeFromBackup).toHaveBeenCalledWith(`${disk.root}/maps`);
  expect([app.version(), done(app)]).toEqual(['v1', true]);
});

test('a refused location offers the settings and a way on', async () => {
  const location = answering('denied');
  await reachTheDownload({ location });
  await press('Open settings');
  expect(location.openSettings).toHaveBeenCalled();
  await press('Continue without location');
  await see('Download map');
});

test('with no connection there is a way on, and the map is offered once there is one', async () => {
  connect({ online: false });
  const app = await reachTheDownload();
  await see(/can’t be reached/);
  act(() => connect({ online: true }));
  await see('Download map');
  await press('Continue without a map');
  expect(done(app)).toBe(true);
});

test('an app built with no address says so, and offers no pointless retry', async () => {
  const app = await reachTheDownload({
    mapServer: () => mapServerOver({ defaults: { baseURL: '' } }),
  });
  await see(/no map server set/);
  expect(screen.queryByText('Try again')).toBeNull();
  await press('Continue without a map');
  expect(done(app)).toBe(true);
});

test('a full phone is told the space needed, and succeeds once it is freed', async () => {
  disk.capacityBytes = 2_000_000;
  await reachTheDownload();
  await press('Download map');
  await see('Not enough space: 24 MB needed, 2 MB free.');
  disk.capacityBytes = 24_000_000;
  await press('Try again');
  await see('You’re ready to go');
});
