import type { Language } from '@shunlu/engine/text/language';
import type { Clock } from '@/services/clock';
import type { AlertTone, AudioUser, SoundService } from '@/services/driving/types';

export interface Prompt {
  text: string;
  priority: 'turn' | 'ahead' | 'notice';
  /** It is dropped if it has not begun by then. */
  expiresAt: number;
}

type Sound = Prompt | { tone: AlertTone; priority: 'tone'; expiresAt: number };

export interface Listening {
  language: Language;
  volume: number;
  sharedWith?: AudioUser;
}

const RANK = { turn: 3, tone: 2, ahead: 1, notice: 0 };
const isUrgent = ({ priority }: Sound) => RANK[priority] >= RANK.tone;

/** A camera is announced 15 s ahead, so after that it has been passed. */
const TONE_LIFE_MS = 15_000;
/** No prompt is this long. A phone call can swallow the report that one has ended. */
const STUCK_MS = 20_000;
/**
 * When a call that overlapped a sound ends, both systems duck other audio for us again, and tell
 * JavaScript nothing. So it is given back anew after this many quiet ticks.
 */
const GIVE_BACK_TICKS = 5;

/**
 * Plays one sound at a time, the most important first. A tone or a prompt at the turn cuts a lesser
 * sound short, and is never cut short itself. Other audio stays ducked until the queue is empty.
 */
export function createSoundQueue(sound: SoundService, clock: Clock, listening: () => Listening) {
  let waiting: Sound[] = [];
  let playing: { item: Sound; since: number; stop: AbortController } | undefined;
  let draining = false;
  /** Since the last sound, once there has been one. */
  let quietTicks: number | undefined;

  function takeNext(): Sound | undefined {
    waiting = waiting.filter(({ expiresAt }) => expiresAt >= clock.now());
    return waiting.sort((a, b) => RANK[b.priority] - RANK[a.priority]).shift();
  }

  function play(item: Sound): Promise<void> {
    const { language, volume } = listening();
    const stop = new AbortController();
    playing = { item, since: clock.now(), stop };
    return 'tone' in item
      ? sound.playTone(item.tone, volume, stop.signal)
      : sound.speak(item.text, language, volume, stop.signal);
  }

  // The system refuses audio during a call. The screen still guides, so a failure only moves on.
  const moveOn = () => {};
  const duck = (ducked: boolean) => sound.duckOthers(ducked, listening().sharedWith).catch(moveOn);

  async function drain(): Promise<void> {
    draining = true;
    do {
      if (waiting.length > 0) await duck(true);
      for (let item = takeNext(); item; item = takeNext()) await play(item).catch(moveOn);
      playing = undefined;
      await duck(false);
    } while (waiting.length > 0);
    quietTicks = 0;
    draining = false;
  }

  function cutShort(): void {
    playing?.stop.abort();
    playing = undefined;
  }

  function add(item: Sound): void {
    if (listening().volume === 0) return;
    if (playing && isUrgent(item) && !isUrgent(playing.item)) {
      waiting.unshift(playing.item);
      cutShort();
    }
    // A newer word on the road ahead makes an older one untrue.
    if (item.priority === 'turn' || item.priority === 'ahead') {
      waiting = waiting.filter(({ priority }) => priority !== 'ahead');
    }
    waiting.push(item);
    if (!draining) void drain();
  }

  return {
    say: (prompt: Prompt) => add(prompt),
    alert: (tone: AlertTone) =>
      add({ tone, priority: 'tone', expiresAt: clock.now() + TONE_LIFE_MS }),
    /** Drops every prompt, begun or not. Tones are about the road and not the route, so they stay. */
    hush() {
      waiting = waiting.filter((item) => 'tone' in item);
      if (playing && 'text' in playing.item) cutShort();
    },
    tick() {
      if (playing && Math.abs(clock.now() - playing.since) > STUCK_MS) cutShort();
      if (!draining && quietTicks !== undefined && ++quietTicks >= GIVE_BACK_TICKS) void drain();
    },
  };
}
