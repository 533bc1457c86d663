import { distanceM } from '@shunlu/engine/geo/point';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { MapScreen } from '@/app/MapScreen';
import { PALETTES } from '@/constants/theme';
import { BackgroundNavSetting } from '@/modules/guidance/BackgroundNavSetting';
import { viewChanged } from '@/modules/guidance/state/journey';
import { MapCanvas } from '@/modules/map/MapCanvas';
import { packagesActions } from '@/modules/packages/slice';
import { toLatLon } from '../../../dev/demo/plane';
import { fixedFeed } from '../../../dev/standIns/fixedFeed';
import { fixedRouter } from '../../../dev/standIns/fixedRouter';
import { NOON, renderWith } from '../support/harness';
import { eastbound, freewayStatus } from './support/demoMap';
import { openDrive } from './support/simulatedDrive';

const mockScreens = { open: jest.fn(), showTab: jest.fn() };
jest.mock('@/hooks/useScreens', () => ({ useScreens: () => mockScreens }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/modules/map/MapCanvas', () => ({ MapCanvas: jest.fn(() => null) }));
jest.mock('@/modules/dashcam/RecordDot', () => ({ RecordDot: () => null }));

/** The props of the main map, which is the one that can be touched. */
const map = () => MapCanvas.mock.calls.findLast(([props]) => props.onLongPress)[0];
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function show(setup, element = <MapScreen />) {
  const drive = await openDrive(setup);
  renderWith(drive, element);
  await act(() => drive.run(1));
  return drive;
}

describe('the Map tab', () => {
  test('shows the road, its limit and the demo label, and leads to Search', async () => {
    await show();
    expect(screen.getByText('港邊街')).toBeVisible();
    expect(screen.getByLabelText(/speed limit \d+/i)).toBeVisible();
    expect(screen.getByText(/Demo/)).toBeVisible();
    await press('Search addresses and places');
    expect(mockScreens.showTab).toHaveBeenCalledWith('Search');
  });

  test('shows the running average and the distance left in an average-speed zone', async () => {
    const drive = await show();
    const averageZone = { limitKmh: 40, averageKmh: 46.4, remainingM: 2340, overLimit: true };
    await act(async () => drive.dispatch(viewChanged({ ...drive.view(), averageZone })));
    expect(screen.getByLabelText('Average speed 46 km/h, 2.3 km to go')).toHaveStyle({
      backgroundColor: PALETTES.day.danger,
    });
  });

  test('tilts for 3D, and adds an overview for the split view', async () => {
    await show();
    await press('3D', 'radio');
    expect(map().threeD).toBe(true);
    expect(screen.queryByLabelText('Overview')).toBeNull();
    await press('Split', 'radio');
    expect(screen.getByLabelText('Overview')).toBeVisible();
  });

  test('offers to recentre only after a pan', async () => {
    await show();
    expect(screen.queryByLabelText('Recentre')).toBeNull();
    await act(async () => map().onMovedByUser());
    expect(map().aim).toEqual({ mode: 'free' });
    await press('Recentre');
    expect(map().aim).toEqual({ mode: 'follow' });
  });

  test('gives a long press its nearest address, Save and Navigate here', async () => {
    const drive = await show();
    await act(async () => map().onLongPress(toLatLon([-3385, 100])));
    await press('Save');
    const { place } = mockScreens.open.mock.lastCall[1];
    expect(place.name + place.address).toMatch(/\d+號/);
    await press('Navigate here');
    await act(() => drive.run(1));
    expect(screen.getByText(`To ${place.name}`)).toBeVisible();
  });

  test('says so for a long press beyond the coverage', async () => {
    await show();
    await act(async () => map().onLongPress({ lat: 24.48, lon: 118.09 }));
    expect(screen.getByText('Outside map coverage')).toBeVisible();
    await press('Close');
    expect(screen.queryByText('Outside map coverage')).toBeNull();
  });

  test('leads to the system’s settings while location is refused', async () => {
    const drive = await show({ access: 'denied' });
    expect(screen.getByText(/not allowed to use your location/)).toBeVisible();
    await press('Open settings');
    await act(() => drive.run(2));
    expect(screen.queryByText(/not allowed/)).toBeNull();
    expect(screen.getByText('港邊街')).toBeVisible();
  });

  test('offers the download of the region under the car, or of any map', async () => {
    const drive = await show({ position: { lat: 23.57, lon: 119.58 } });
    expect(screen.getByText('The map of Penghu is not installed.')).toBeVisible();
    await act(async () => drive.dispatch(packagesActions.mapSwitched({ region: 'taiwan' })));
    expect(screen.getByText('No map is installed yet.')).toBeVisible();
    await press('Download');
    expect(mockScreens.open).toHaveBeenLastCalledWith('MapData');
  });
});

describe('the route preview', () => {
  test('flags congestion, and a tap on a line chooses its option', async () => {
    const drive = await show({ services: { traffic: fixedFeed([freewayStatus('slow', NOON)]) } });
    await act(drive.preview);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /^Recommended.*km · ETA \d\d:\d\d · 1 toll.*1 slow/
    );
    await act(async () => map().onRoutePress(map().routes.at(-1).id));
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /^Avoid tolls.*No tolls$/
    );
  });

  test('calls a route clear only where cameras watch it', async () => {
    const drive = await show({ services: { traffic: fixedFeed([freewayStatus('free', NOON)]) } });
    await act(drive.preview);
    expect(screen.getByText('With live traffic')).toBeVisible();
    expect(screen.getAllByText('Clear')).toHaveLength(1);

    await press('Back');
    await act(async () => map().onLongPress(toLatLon([-3385, 100])));
    await press('Navigate here');
    await act(() => drive.run(1));
    expect(screen.getByText('No live traffic for these roads')).toBeVisible();
    expect(screen.queryByText('Clear')).toBeNull();
  });

  test.each([
    [{ error: 'outside-coverage' }, 'Outside map coverage'],
    [{ error: 'region-not-installed', region: 'matsu' }, 'The map of Matsu is not installed.'],
    [{ error: 'no-route' }, 'No route found'],
    [{ error: 'no-route', acrossWater: true }, 'No road connects these islands'],
  ])('explains %j', async (failure, message) => {
    const drive = await show({ services: { routerFor: () => fixedRouter(failure) } });
    await act(drive.preview);
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByText('Start')).toBeNull();
  });

  test('cannot be started on a device with no satellite positioning', async () => {
    const drive = await show({ missingHardware: 'positioning' });
    await act(drive.preview);
    expect(screen.getByText(/no satellite positioning/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('explains a missing voice and offers background guidance, the first time only', async () => {
    const drive = await show({ voiceInstalled: false });
    await act(drive.preview);
    expect(screen.getByText(/No English voice/)).toBeVisible();
    await press('Start');
    expect(screen.getByText(/drains the battery/)).toBeVisible();
    await press('Not now');
    expect(drive.view().state).toBe('guiding');

    await act(drive.preview);
    expect(screen.queryByText(/No English voice/)).toBeNull();
    await press('Start');
    expect(drive.view().state).toBe('guiding');
  });
});

describe('guidance', () => {
  afterEach(() => jest.restoreAllMocks());

  test('goes through lanes, a camera and the tunnel to arrival, without rendering the map for fixes', async () => {
    const drive = await show();
    await act(drive.start);
    const frames = jest.fn();
    map().carFeed(frames);
    MapCanvas.mockClear();

    await act(() => drive.runUntil(({ progress }) => progress.lanes, 600));
    expect(screen.getByLabelText(/^(Use lane|Keep to the right)/)).toBeVisible();
    await act(() => drive.runUntil(({ camera }) => camera, 600));
    expect(screen.getByLabelText(/^Speed camera 70, \d+ m/)).toBeVisible();
    await act(() => drive.runUntil(({ state }) => state === 'simulatingTunnel', 600));
    expect(screen.getByText(/^Tunnel/)).toBeVisible();
    expect(MapCanvas).not.toHaveBeenCalled();
    expect(frames.mock.calls.length).toBeGreaterThan(200);

    await act(() => drive.runUntil(({ state }) => state === 'arrived', 600));
    expect(screen.getByText('You have arrived')).toBeVisible();
    const { point, spanM } = map().aim;
    for (const seen of [drive.view().car, map().pin])
      expect(distanceM(point, seen)).toBeLessThan(spanM / 2);
    await press('Done');
    expect(map()).toMatchObject({ routes: [], aim: { mode: 'follow' } });
  });

  test('asks before End, and before Android’s back ends it', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const back = jest.spyOn(BackHandler, 'addEventListener');
    const drive = await show();
    await act(drive.start);
    await press('End');
    await press('Keep going');
    await act(async () => expect(back.mock.lastCall[1]()).toBe(true));
    expect(drive.view().state).toBe('guiding');
    await press('End trip');
    expect(drive.view().state).toBe('ended');
  });

  test('tells of a lost signal and of a revoked permission, and can be muted', async () => {
    const drive = await show();
    await act(drive.start);
    await press('Mute voice');
    const said = drive.spoken();
    drive.set({ signal: 'off' });
    await act(() => drive.run(20));
    expect(screen.getByText('Searching for satellites')).toBeVisible();
    await act(async () => drive.set({ access: 'denied' }));
    expect(screen.getByText(/not allowed to use your location/)).toBeVisible();
    expect(drive.spoken()).toEqual(said);
  });

  test('is resumed with one tap after a kill', async () => {
    await (await openDrive()).start();
    const drive = await show({ position: eastbound(-500) });
    await press('Resume');
    await act(() => drive.run(1));
    expect(drive.journey()).toMatchObject({
      view: { state: 'guiding' },
      destination: { id: 'spring' },
    });
  });
});

test('the background setting warns of the battery, and of a missing permission', async () => {
  await show({ access: 'whileInUse' }, <BackgroundNavSetting />);
  expect(screen.getByText(/drains the battery/)).toBeVisible();
  await press('Background navigation', 'switch');
  expect(screen.getByText(/Set location to “Always”/)).toBeVisible();
  await press('Open settings');
  expect(screen.queryByText(/Set location/)).toBeNull();
});
