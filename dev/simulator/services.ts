import type { Services } from '@/services';
import type { Simulator } from './simulator';
import type { Controls, LogEntry } from './world';

type Replaced = Pick<
  Services,
  'clock' | 'deviceHealth' | 'location' | 'network' | 'sound' | 'traffic' | 'tripHost'
>;

/** Moves each record's time by the clock's lead, so that the feed is as fresh as it really is. */
function inSimulatedTime(answer: unknown, leadMs: number): unknown {
  if (!Array.isArray(answer)) return answer;
  return answer.map((record) => ({
    ...record,
    updatedAt: new Date(Date.parse(record.updatedAt) + leadMs).toJSON(),
  }));
}

/** The phone as the simulator has it. Sounds, the feed and the event loop are still the real ones. */
export function simulatedServices(
  simulator: Simulator,
  real: Pick<Services, 'deviceHealth' | 'sound' | 'traffic' | 'tripHost'>
): Replaced {
  const { controls, now, isRealTime } = simulator;
  const access = async () => controls().access;
  const connection = () => ({ online: controls().online, metered: false });
  const note = (kind: LogEntry['kind'], text: string) => simulator.note({ t: now(), kind, text });
  const nothing = async () => {};

  function follow(keys: (keyof Controls)[], report: () => void): () => void {
    report();
    return simulator.listen((changed) => keys.some((key) => key in changed) && report());
  }

  return {
    clock: { now },

    deviceHealth: {
      ...real.deviceHealth,
      watchHeat: (listener) => void follow(['hot'], () => listener(controls().hot)),
    },

    location: {
      access,
      async requestAccess() {
        if (controls().access === 'undetermined') simulator.set({ access: 'whileInUse' });
        return access();
      },
      requestAlways: access,
      openSettings: async () => simulator.set({ access: 'always' }),
      watch: async (listener) => simulator.fixes.listen(listener),
      startBackground: nothing,
      stopBackground: nothing,
    },

    network: {
      current: async () => connection(),
      watch: (listener) => follow(['online'], () => listener(connection())),
    },

    sound: {
      hasVoice: async () => controls().voiceInstalled,
      duckOthers: nothing,
      async speak(text, ...how) {
        note('voice', text);
        if (isRealTime()) await real.sound.speak(text, ...how);
      },
      async playTone(tone, ...how) {
        note('tone', tone);
        if (isRealTime()) await real.sound.playTone(tone, ...how);
      },
    },

    traffic: {
      async cameraStatus() {
        if (!controls().online) throw new Error('the simulated phone is offline');
        const answer = await simulator.waitFor(real.traffic.cameraStatus());
        return inSimulatedTime(answer, now() - Date.now());
      },
    },

    tripHost: {
      missingHardware: async () => controls().missingHardware,
      onTick: simulator.ticks.listen,
      nextTurn: () => simulator.waitFor(real.tripHost.nextTurn()),
      // A permission is changed in the system's settings, from which the app comes back.
      watchForeground: (listener) =>
        follow(['foreground', 'access'], () => listener(controls().foreground)),
      keepAwake: nothing,
      requestNotices: nothing,
      showNotice: async ({ title }) => note('notice', title),
      clearNotice: nothing,
    },
  };
}
