import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';
import { statusChanged } from '@/modules/dashcam/slice';
import { MapCanvas } from '@/modules/map/MapCanvas';
import { placeSaved } from '@/modules/places/slice';
import { demoMap, install } from '../guidance/support/demoMap';
import { openStore, renderWith } from '../support/harness';
import { START } from './support';

// Expo's own side of the bridge runs here. Only the native web view is a fake.
const mockScripts: string[] = [];
jest.mock('@expo/dom-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockScripts.push(script) }));
    return <View testID="web view" {...props} />;
  }
  return { WebView };
});
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost' }),
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

/** Runs what the app has injected since the last call, and gives what the page would have got. */
function received() {
  const calls = [];
  const window = {
    _domRefProxy: new Proxy(
      {},
      {
        get:
          (_, name) =>
          (...args) =>
            calls.push([name, ...args]),
      }
    ),
    dispatchEvent: ({ detail }) => calls.push([detail.type, detail.data]),
  };
  for (const script of mockScripts.splice(0)) {
    new Function('window', 'CustomEvent', script)(window, function (_, event) {
      return event;
    });
  }
  return calls;
}

const post = (type: string, data: unknown) =>
  act(async () =>
    fireEvent(screen.getByTestId('web view'), 'message', {
      nativeEvent: { data: JSON.stringify({ type, data }) },
    })
  );

async function ask(actionId: string, ...args: unknown[]) {
  await post('$$native_action', { uid: '1', actionId, args });
  return received();
}

async function startView() {
  await post('$$register_dom_imperative_handle_props', ['open', 'change', 'moveCar']);
  return (await ask('onStarted')).find(([name]) => name === 'open').slice(1);
}

async function mount(props = {}) {
  const app = await openStore();
  const rendered = jest.fn();
  let report;
  const carFeed = (listener) => ((report = listener), () => {});
  renderWith(
    app,
    <Profiler id="map" onRender={rendered}>
      <MapCanvas aim={{ mode: 'follow' }} carFeed={carFeed} {...props} />
    </Profiler>
  );
  const [scene] = await startView();
  const drive = (speedMs: number) =>
    act(() => report({ car: { ...START, speedMs, t: Math.random() } }));
  return { ...app, scene, rendered, drive };
}

function enter(state: string) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.at(-1)[1](state));
}

beforeEach(() => useIsFocused.mockReturnValue(true));

test('a fix crosses the bridge without a render, and the same fix not twice', async () => {
  const { drive, rendered } = await mount();
  rendered.mockClear();
  [10, 11, 0, 0, 0].forEach(drive);
  expect(received()).toEqual([10, 11, 0].map((speedMs) => ['moveCar', { ...START, speedMs }]));
  expect(rendered).not.toHaveBeenCalled();
});

test('a map that is switched in reaches the open view, which can then read its tiles', async () => {
  const { store, scene } = await mount();
  expect(scene.archives.tiles).toEqual([]);
  act(() => void install(store));
  const [[, changed], ...others] = received();
  expect([Object.keys(changed), others]).toEqual([['archives', 'coverage', 'cameras'], []]);

  const tiles = demoMap.section('tiles');
  const [[, { result }]] = await ask(
    'readArchive',
    changed.archives.tiles[0],
    tiles.size - 900,
    16_384
  );
  expect(result).toBe(Buffer.from(tiles.read(tiles.size - 900, 900)).toString('base64'));
  const [[, { error }]] = await ask('readArchive', 'an earlier map', 0, 16);
  expect(error.message).toMatch(/no longer installed/);
});

test('a saved place is sent without its note', async () => {
  const { store } = await mount();
  const shown = { ...START, name: '家', category: 'home' };
  act(() => void store.dispatch(placeSaved({ ...shown, id: '1', note: 'gate code 1234' })));
  expect(received()).toEqual([['change', { saved: [shown] }]]);
});

test('the view hears that the phone is hot', async () => {
  const { store } = await mount();
  act(() => void store.dispatch(statusChanged({ hot: true })));
  expect(received()).toEqual([['change', { hot: true }]]);
});

test('the view rests in the background, and catches up on return', async () => {
  const { drive } = await mount();
  enter('background');
  [10, 20].forEach(drive);
  expect(received()).toEqual([['change', { visible: false }]]);
  enter('active');
  expect(received()).toEqual([
    ['change', { visible: true }],
    ['moveCar', { ...START, speedMs: 20 }],
  ]);
});

test('the view rests behind another screen', async () => {
  useIsFocused.mockReturnValue(false);
  expect((await mount()).scene.visible).toBe(false);
});

test('a view that Android has killed is replaced, and gets everything back', async () => {
  const { drive, scene } = await mount({ pin: START });
  const left = { ...START, zoom: 12 };
  drive(10);
  await ask('onLeftAt', left);
  const killed = screen.getByTestId('web view');
  fireEvent(killed, 'renderProcessGone');
  expect(killed).not.toBeOnTheScreen();
  expect(await startView()).toEqual([scene, { ...START, speedMs: 10 }, left]);
});

test("what the user does reaches the map's owner", async () => {
  const owner = { onMovedByUser: jest.fn(), onLongPress: jest.fn(), onRoutePress: jest.fn() };
  await mount(owner);
  await ask('onMovedByUser');
  await ask('onLongPress', START);
  await ask('onRoutePress', 'fastest');
  expect(Object.values(owner).map(({ mock }) => mock.calls)).toEqual([
    [[]],
    [[START]],
    [['fastest']],
  ]);
});
