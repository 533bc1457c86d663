import { phone } from './support/fakePhone';
import { i18n } from '@/locales';
import { answerBackgroundOffer, previewRoute, requestLocation } from '@/modules/guidance/actions';
import { selectJourney, selectPhone, selectStage } from '@/modules/guidance/slice';
import { startGuidance } from '@/modules/guidance/start';
import { tripEnded } from '@/modules/guidance/state/journey';
import { drivingServices } from '@/services/driving';
import { fixOf } from '@/services/driving/fix';
import { createSimulator } from '../../../dev/simulator/simulator';
import { NOON, openStore } from '../support/harness';
import { HOT_SPRING, install } from './support/demoMap';

const offline = { get: () => Promise.reject(new Error('Network Error')) };
const { location, sound, tripHost } = drivingServices(offline);
const never = () => new AbortController().signal;

/** The real phone services, with the simulator as the satellites behind the fake modules. */
async function launch() {
  const sky = createSimulator(() => app.store, { clock: NOON, timeScale: 0 });
  phone.follow(sky);
  const app = await openStore({ ...drivingServices(offline), clock: { now: sky.now } });
  install(app.store);
  await startGuidance(app.store, app.services);
  await sky.run(1);
  return { ...app.store, sky };
}

async function setOff({ inBackground }) {
  const app = await launch();
  await app.dispatch(requestLocation());
  await app.sky.run(3);
  app.dispatch(previewRoute(HOT_SPRING));
  await app.sky.run(1);
  await app.dispatch(answerBackgroundOffer(inBackground));
  await app.sky.run(2);
  return app;
}

// The fake timers are never advanced, as Android leaves them in the background.
beforeAll(() =>
  jest.useFakeTimers({ doNotFake: ['Date', 'performance', 'queueMicrotask', 'nextTick'] })
);
afterEach(() => jest.restoreAllMocks());

// First, since the service remembers having asked.
test('on Android, location that was allowed "Only this time" is asked for again', async () => {
  phone.reset('android');
  phone.permission = 'lapsed';
  expect(await location.access()).toBe('undetermined');
  // A first refusal also leaves Android willing to ask.
  phone.answers.foreground = 'lapsed';
  expect(await location.requestAccess()).toBe('denied');
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => phone.reset(os));

  test('nothing is asked or watched until the driver allows location', async () => {
    const { dispatch, getState, sky } = await launch();
    expect(selectPhone(getState()).access).toBe('undetermined');
    expect(phone.watches.size).toBe(0);

    expect(await dispatch(requestLocation())).toBe(true);
    expect((await sky.run(3)).car.roadName).toBe('港邊街');

    phone.setAppState('background');
    await sky.run(1);
    expect([phone.watches.size, phone.tickListeners.size, phone.notices.size]).toEqual([0, 0, 0]);
  });

  test('with the screen off, it reroutes, drives the tunnel, speaks and arrives', async () => {
    const { getState, sky } = await setOff({ inBackground: true });
    expect(phone.awake).toBe(true);
    expect(phone.task.options).toMatchObject({
      pausesUpdatesAutomatically: false,
      foregroundService: {},
    });
    const firstRoute = selectJourney(getState()).route;

    phone.setAppState('background');
    phone.spoken = [];
    sky.leaveRoute();
    await sky.runUntil(({ state }) => state === 'simulatingTunnel', 1200);
    expect(selectJourney(getState()).route.id).not.toBe(firstRoute.id);
    const tonesAtPortal = phone.tonesPlayed;
    await sky.runUntil(({ state }) => state === 'arrived', 1200);
    await sky.run(1);

    expect(selectStage(getState())).toBe('arrival');
    expect(phone.tonesPlayed).toBeGreaterThan(tonesAtPortal);
    expect(phone.spoken.at(-1).text).toMatch(/arrived/);
    expect(phone.spoken.every(({ ducked }) => ducked)).toBe(true);
    expect(phone.audioMode.playsInSilentMode).toBe(true);
    expect([phone.othersDucked(), phone.players.size]).toEqual([false, 0]);
    expect([phone.task, phone.awake, phone.notices.size]).toEqual([undefined, false, 0]);
  });

  test.each([
    ['the setting is off', false, 'always'],
    ['"always" is refused', true, 'whileInUse'],
  ])(
    'when %s, guidance pauses with a notification and goes on at the return',
    async (_, inBackground, answer) => {
      phone.answers.background = answer;
      const { sky } = await setOff({ inBackground });
      phone.setAppState('inactive');
      await sky.run(1);
      expect(phone.notices.size).toBe(0);

      phone.setAppState('background');
      const { progress } = await sky.run(1);
      expect((await sky.run(8)).progress).toEqual(progress);
      expect([...phone.notices.values()]).toEqual(['Guidance paused']);
      expect(phone.task).toBeUndefined();

      phone.setAppState('active');
      const back = await sky.run(4);
      expect(back).toMatchObject({ state: 'guiding', signalLost: false });
      expect(back.progress.travelledM).toBeGreaterThan(progress.travelledM + 50);
      expect(phone.notices.size).toBe(0);
    }
  );

  test('the task is stopped at End, and after a kill', async () => {
    const { dispatch, sky } = await setOff({ inBackground: true });
    const { task } = phone;
    dispatch(tripEnded());
    await sky.run(1);
    expect(phone.task).toBeUndefined();

    phone.task = task;
    await launch();
    expect(phone.task).toBeUndefined();
  });

  test('an app that the system restarts unseen says that guidance has stopped', async () => {
    await setOff({ inBackground: true });
    const { task } = phone;
    phone.reset(os);
    Object.assign(phone, { task, permission: 'always', noticesAllowed: true });
    phone.setAppState('background');
    const { sky } = await launch();
    expect([phone.task, ...phone.notices.values()]).toEqual([undefined, 'Guidance paused']);

    phone.setAppState('active');
    await sky.run(1);
    phone.setAppState('background');
    await sky.run(1);
    expect(phone.notices.size).toBe(0);
  });

  test('music comes back after a call that a prompt fell into', async () => {
    phone.inCall = true;
    const { dispatch, sky } = await setOff({ inBackground: false });
    dispatch(tripEnded());
    phone.endCall();
    expect(phone.othersDucked()).toBe(true);
    await sky.run(6);
    expect(phone.othersDucked()).toBe(false);
  });

  test('a reading that comes from both the watch and the task is one fix', async () => {
    phone.permission = 'always';
    const onFix = jest.fn();
    await location.watch(onFix);
    await location.startBackground({});
    phone.sendReading({ timestamp: Date.now() + os.length * 1000, coords: {} });
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('each way of withholding location has its own name', async () => {
    phone.answers.foreground = 'denied';
    expect(await location.requestAccess()).toBe('denied');
    Object.assign(phone, { permission: 'always', precise: false });
    expect(await location.access()).toBe('imprecise');
    phone.locationOn = false;
    expect(await location.access()).toBe('off');
  });

  test('only Android can fail the device check', async () => {
    phone.features = ['android.hardware.location.gps'];
    expect(await tripHost.missingHardware()).toBe(os === 'android' ? 'cellular' : undefined);
    phone.features = [];
    expect(await tripHost.missingHardware()).toBe(os === 'android' ? 'positioning' : undefined);
  });

  test('Chinese is spoken by an offline Taiwanese voice, and never by a Cantonese one', async () => {
    await i18n.changeLanguage('zh');
    await setOff({ inBackground: false }).finally(() => i18n.changeLanguage('en'));
    const speaker = os === 'ios' ? { language: 'zh-TW' } : { voice: 'cmn-tw-x-ctc-local' };
    expect(phone.spoken[0]).toMatchObject({ ...speaker, text: expect.stringContaining('港邊街') });

    phone.voices = phone.voices.slice(0, 3);
    expect(await sound.hasVoice('zh')).toBe(false);
  });

  test('a tone can be played twice', async () => {
    await sound.playTone('camera', 1, never());
    await sound.playTone('camera', 1, never());
    expect(phone.tonesPlayed).toBe(2);
  });
});

test('on iOS a prompt ducks music without taking the audio session from the dashcam', async () => {
  phone.reset('ios');
  phone.audioHeld = true;
  await sound.duckOthers(true, 'camera');
  expect(phone.mixing).toBe('ducked');
  await sound.duckOthers(false, 'camera');
  expect([phone.audioModesSet, phone.audioHeld, phone.mixing]).toEqual([0, true, 'mixed']);
});

test('a prompt can be stopped while the speech engine is still starting', async () => {
  phone.reset('android');
  phone.voices = [];
  await sound.hasVoice('en');
  phone.speechStarted = new Promise(() => {});
  const stop = new AbortController();
  const speaking = sound.speak('Turn left', 'en', 1, stop.signal);
  stop.abort();
  await expect(speaking).resolves.toBeUndefined();
});

test('on Android later prompts do not set the audio mode, which turns the loudspeaker on', async () => {
  phone.reset('android');
  await sound.duckOthers(true);
  phone.audioModesSet = 0;
  await sound.duckOthers(true);
  expect([phone.audioModesSet, phone.othersDucked()]).toEqual([0, true]);
});

test('a fix takes the phone’s time, and leaves out what the system does not know', () => {
  const coords = { latitude: 25, longitude: 121, speed: -1, heading: NaN, accuracy: null };
  expect(fixOf({ timestamp: NOON - 200, coords }, NOON)).toEqual({
    t: NOON - 200,
    lat: 25,
    lon: 121,
  });
  expect(fixOf({ timestamp: NOON + 90_000, coords }, NOON).t).toBe(NOON);
  expect(fixOf({ timestamp: NOON - 90_000, coords }, NOON).t).toBe(NOON - 1000);
});

test('the feed is given four seconds', async () => {
  const get = jest.fn(async () => ({ data: [] }));
  await drivingServices({ get }).traffic.cameraStatus();
  expect(get).toHaveBeenCalledWith('/cameras/status', {
    timeout: 4000,
    signal: expect.any(AbortSignal),
  });
});
