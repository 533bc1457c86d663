import { AppState, Platform } from 'react-native';

// Fakes of the Expo modules that driving uses. Each refusal and quirk here is one that the module's
// Swift or Kotlin source has. Import this file before anything that imports the modules.

const fresh = () => ({
  foreground: true,
  locationOn: true,
  /** What the user has answered, and will answer when asked. */
  permission: 'undetermined',
  answers: { foreground: 'whileInUse', background: 'always' },
  precise: true,
  features: ['android.hardware.location.gps', 'android.hardware.telephony'],
  voices: [
    { identifier: 'yue-hk-x-jar-local', language: 'zh-HK' },
    { identifier: 'cmn-tw-x-ctc-network', language: 'zh-TW' },
    { identifier: 'cmn-tw-x-ctc-local', language: 'zh-TW' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  ],
  totalMemory: 4e9,
  hardwareEncoder: true,
  thermalState: 'nominal',
  thermalListeners: new Set(),
  notBackedUp: [],
  watches: new Set(),
  tickListeners: new Set(),
  stateListeners: new Set(),
  task: undefined,
  awake: false,
  noticesAllowed: false,
  notices: new Map(),
  audioModesSet: 0,
  sessionActive: false,
  spoken: [],
  tonesPlayed: 0,
});

const tasks = new Map();
const players = [];
const android = () => Platform.OS === 'android';

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const phone = {
  ...fresh(),
  /** Like the players, it lasts as long as the process. */
  audioMode: undefined,

  reset(os) {
    Object.assign(phone, fresh());
    players.forEach((player) => player.pause());
    jest.replaceProperty(Platform, 'OS', os);
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_, listener) => listen(phone.stateListeners, listener));
  },

  setAppState(state) {
    phone.foreground = state !== 'background';
    phone.stateListeners.forEach((listener) => listener(state));
  },

  setThermalState(state) {
    phone.thermalState = state;
    phone.thermalListeners.forEach((listener) => listener({ state }));
  },

  /** Watches stop in the background. The task gets its readings either way. */
  sendReading(reading) {
    if (phone.foreground) phone.watches.forEach((watch) => watch(reading));
    if (phone.task)
      void tasks.get(phone.task.name)({ data: { locations: [reading] }, error: null });
  },

  /** Takes its time, readings and ticks from a simulator. */
  follow(sky) {
    jest.spyOn(Date, 'now').mockImplementation(sky.now);
    sky.fixes.listen(({ t, lat, lon, speedMs, headingDeg = -1, accuracyM }) =>
      phone.sendReading({
        timestamp: t,
        coords: {
          latitude: lat,
          longitude: lon,
          speed: speedMs,
          heading: headingDeg,
          accuracy: accuracyM,
        },
      })
    );
    sky.ticks.listen(() => phone.tickListeners.forEach((listener) => listener()));
  },

  /** Android ducks while a player plays, and iOS for as long as the session is active. */
  othersDucked: () =>
    phone.audioMode?.interruptionMode === 'duckOthers' &&
    (android() ? players.some(({ playing }) => playing) : phone.sessionActive),
};

const foregroundPermission = async () => {
  const granted = ['whileInUse', 'always'].includes(phone.permission);
  const detail = android()
    ? { android: { accuracy: phone.precise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: phone.precise ? 'full' : 'reduced' } };
  return { granted, status: granted ? 'granted' : phone.permission, ...detail };
};

async function demandPermission() {
  if (!(await foregroundPermission()).granted) throw new Error('Not authorized to use location');
}

const mockLocation = {
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  hasServicesEnabledAsync: async () => phone.locationOn,
  getForegroundPermissionsAsync: foregroundPermission,
  getBackgroundPermissionsAsync: async () => ({ granted: phone.permission === 'always' }),
  async requestForegroundPermissionsAsync() {
    if (phone.permission === 'undetermined') phone.permission = phone.answers.foreground;
  },
  async requestBackgroundPermissionsAsync() {
    if (phone.permission === 'whileInUse') phone.permission = phone.answers.background;
  },
  async watchPositionAsync(_options, callback) {
    await demandPermission();
    return listen(phone.watches, callback);
  },
  async startLocationUpdatesAsync(name, options) {
    await demandPermission();
    if (android() && !phone.foreground) throw new Error('Foreground service cannot be started');
    phone.task = { name, options };
  },
  hasStartedLocationUpdatesAsync: async (name) => phone.task?.name === name,
  async stopLocationUpdatesAsync(name) {
    if (phone.task?.name !== name) throw new Error(`Task '${name}' not found`);
    phone.task = undefined;
  },
};

const audible = () => phone.foreground || phone.audioMode?.shouldPlayInBackground === true;

const mockAudio = {
  async setAudioModeAsync(mode) {
    phone.audioMode = mode;
    phone.audioModesSet++;
  },
  async setIsAudioActiveAsync(active) {
    if (android() && !active) throw new Error('this would disable every later play on Android');
    phone.sessionActive = active;
  },
  createAudioPlayer() {
    const listeners = new Set();
    let atEnd = false;
    const player = {
      playing: false,
      addListener: (_event, listener) => listen(listeners, listener),
      seekTo: async () => void (atEnd = false),
      pause: () => void (player.playing = false),
      play() {
        if (atEnd || !audible()) return;
        player.playing = phone.sessionActive = true;
        if (player.loop) return;
        void Promise.resolve().then(() => {
          phone.tonesPlayed++;
          atEnd = true;
          player.playing = false;
          listeners.forEach((listener) => listener({ didJustFinish: true }));
        });
      },
    };
    players.push(player);
    return player;
  },
};

const mockSpeech = {
  getAvailableVoicesAsync: async () => phone.voices,
  stop: async () => {},
  speak(text, options) {
    if (audible()) phone.spoken.push({ text, ...options, ducked: phone.othersDucked() });
    void Promise.resolve().then(options.onDone);
  },
};

const mockNotifications = {
  AndroidImportance: { HIGH: 6 },
  requestPermissionsAsync: async () => void (phone.noticesAllowed = true),
  setNotificationChannelAsync: async () => {},
  async scheduleNotificationAsync({ identifier, content }) {
    if (phone.noticesAllowed) phone.notices.set(identifier, content.title);
  },
  dismissNotificationAsync: async (identifier) => void phone.notices.delete(identifier),
};

const mockOthers = {
  taskManager: { defineTask: (name, task) => tasks.set(name, task) },
  device: {
    __esModule: true,
    get totalMemory() {
      return phone.totalMemory;
    },
    hasPlatformFeatureAsync: async (feature) => android() && phone.features.includes(feature),
  },
  keepAwake: {
    activateKeepAwakeAsync: async () => void (phone.awake = true),
    deactivateKeepAwake: async () => void (phone.awake = false),
  },
  native: {
    shunluDevice: {
      addListener: (event, listener) =>
        listen(event === 'onTick' ? phone.tickListeners : phone.thermalListeners, listener),
      nextTurn: async () => {},
      excludeFromBackup: (uri) => phone.notBackedUp.push(uri),
      thermalState: () => phone.thermalState,
      hasHardwareEncoder: async () => phone.hardwareEncoder,
    },
  },
};

jest.mock('expo-location', () => mockLocation);
jest.mock('expo-audio', () => mockAudio);
jest.mock('expo-speech', () => mockSpeech);
jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-task-manager', () => mockOthers.taskManager);
jest.mock('expo-device', () => mockOthers.device);
jest.mock('expo-keep-awake', () => mockOthers.keepAwake);
jest.mock('@/modules/native/shunluDevice', () => mockOthers.native);
