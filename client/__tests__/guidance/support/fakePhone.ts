import { AppState, Platform } from 'react-native';

// Fakes of the Expo modules that driving uses. Each refusal and quirk here is one that the module's
// Swift or Kotlin source has. Import this file before anything that imports the modules.

const fresh = () => ({
  foreground: true,
  locationOn: true,
  /** What the user has answered, and will answer. `lapsed` is a past "Only this time". */
  permission: 'undetermined',
  answers: { foreground: 'whileInUse', background: 'always' },
  precise: true,
  features: ['android.hardware.location.gps', 'android.hardware.telephony'],
  voices: [
    { identifier: 'yue-hk-x-jar-local', language: 'zh-HK' },
    { identifier: 'cmn-tw-x-ctc-network', language: 'zh-TW', online: true },
    { identifier: 'cmn-tw-x-ctd-local', language: 'zh-TW', online: true },
    { identifier: 'cmn-tw-x-ctc-local', language: 'zh-TW' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  ],
  speechStarted: Promise.resolve(),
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
  /** iOS's audio session is active, or the app has Android's audio focus. */
  audioHeld: false,
  audioEnabled: true,
  inCall: false,
  heldAfterCall: false,
  /** What iOS does with other audio while the microphone is on. */
  mixing: undefined,
  players: new Set(),
  spoken: [],
  tonesPlayed: 0,
});

const tasks = new Map();
const android = () => Platform.OS === 'android';

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const phone = {
  ...fresh(),
  /** These two last as long as the process. */
  audioMode: undefined,
  noticeHandler: undefined,

  reset(os) {
    Object.assign(phone, fresh());
    AppState.currentState = 'active';
    jest.replaceProperty(Platform, 'OS', os);
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_, listener) => listen(phone.stateListeners, listener));
  },

  setAppState(state) {
    AppState.currentState = state;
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

  /** Android then grants the focus that it had put off, and expo-audio reactivates iOS's session. */
  endCall() {
    phone.audioHeld ||= phone.heldAfterCall;
    phone.inCall = phone.heldAfterCall = false;
  },

  othersDucked: () => phone.audioMode?.interruptionMode === 'duckOthers' && phone.audioHeld,
};

export function permissionOf(answer) {
  const status = answer === 'lapsed' ? (android() ? 'denied' : 'undetermined') : answer;
  return { status, granted: answer === 'granted', canAskAgain: answer !== 'denied' };
}

export const mayAsk = (answer) => answer === 'undetermined' || answer === 'lapsed';

const foregroundPermission = async () => {
  const granted = ['whileInUse', 'always'].includes(phone.permission);
  const detail = android()
    ? { android: { accuracy: phone.precise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: phone.precise ? 'full' : 'reduced' } };
  return { ...permissionOf(granted ? 'granted' : phone.permission), ...detail };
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
    if (mayAsk(phone.permission)) phone.permission = phone.answers.foreground;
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

function holdAudio() {
  if (phone.inCall) phone.heldAfterCall = true;
  else phone.audioHeld = true;
}

const mockAudio = {
  async setAudioModeAsync(mode) {
    phone.audioMode = mode;
    phone.audioModesSet++;
  },
  async setIsAudioActiveAsync(active) {
    if (android()) phone.audioEnabled = active;
    else if (active) holdAudio();
    if (!active) phone.audioHeld = false;
  },
  createAudioPlayer() {
    const listeners = new Set();
    const player = {
      addListener: (_event, listener) => listen(listeners, listener),
      pause() {},
      remove() {},
      release: () => phone.players.delete(player),
      play() {
        if (!phone.audioEnabled || !audible()) return;
        holdAudio();
        if (player.loop) return;
        void Promise.resolve().then(() => {
          phone.tonesPlayed++;
          listeners.forEach((listener) => listener({ didJustFinish: true }));
        });
      },
    };
    phone.players.add(player);
    return player;
  },
};

const mockSpeech = {
  getAvailableVoicesAsync: () => phone.speechStarted.then(() => phone.voices),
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
  setNotificationHandler: (handler) => (phone.noticeHandler = handler),
  async scheduleNotificationAsync({ identifier, content }) {
    // Android takes 0.7 s to count an app as gone from the front.
    const inFront = phone.foreground || android();
    if (inFront && !(await phone.noticeHandler?.handleNotification())?.shouldShowList) return;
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
      onlineVoices: async () =>
        phone.voices.flatMap((voice) => (voice.online ? voice.identifier : [])),
      mixWhileRecording: async (ducked) => void (phone.mixing = ducked ? 'ducked' : 'mixed'),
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
