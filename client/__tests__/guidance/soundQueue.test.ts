import { createSoundQueue } from '@/modules/guidance/host/soundQueue';

const settle = () => new Promise((resolve) => setImmediate(resolve));

function setUp(volume = 1) {
  let now = 0;
  let endSound;
  const heard = [];
  const play = (name, stop) =>
    new Promise((ended, failed) => {
      if (endSound) heard.push('OVERLAP');
      heard.push(name);
      endSound = (error) => {
        endSound = undefined;
        (error ? failed : ended)(error);
      };
      stop.addEventListener('abort', () => {
        heard.push('cut');
        endSound();
      });
    });
  const sound = {
    duckOthers: async (ducked) => heard.push(ducked ? 'duck' : 'unduck'),
    speak: (text, _language, _volume, stop) => play(text, stop),
    playTone: (tone, _volume, stop) => play(tone, stop),
  };
  const queue = createSoundQueue(sound, { now: () => now }, () => ({ language: 'en', volume }));
  return {
    queue,
    say(text, priority, expiresAt = Infinity) {
      queue.say({ text, priority, expiresAt });
      return settle();
    },
    wait: (ms) => (now += ms),
    fail: () => endSound(new Error('a call has the audio')),
    async hearAll() {
      for (await settle(); endSound; await settle()) endSound();
      return heard.join(' ');
    },
  };
}

test('sounds wait their turn by importance, under one duck of the music', async () => {
  const { queue, say, hearAll } = setUp();
  await say('left', 'turn');
  await say('stretch', 'notice');
  await say('soon', 'ahead');
  queue.alert('camera');
  queue.alert('overLimit');
  expect(await hearAll()).toBe('duck left camera overLimit soon stretch unduck');
});

test('a tone cuts into an early prompt, which is then said again', async () => {
  const { queue, say, hearAll } = setUp();
  await say('soon', 'ahead');
  queue.alert('camera');
  expect(await hearAll()).toBe('duck soon cut camera soon unduck');
});

test('the prompt at the turn replaces the early one', async () => {
  const { say, hearAll } = setUp();
  await say('soon', 'ahead');
  await say('now', 'turn');
  expect(await hearAll()).toBe('duck soon cut now unduck');
});

test('a prompt that is no longer true is not said', async () => {
  const { say, wait, hearAll } = setUp();
  await say('now', 'turn');
  await say('stale', 'ahead', 3000);
  wait(4000);
  expect(await hearAll()).toBe('duck now unduck');
});

test('a hush drops the old route’s prompts and keeps the camera’s tone', async () => {
  const { queue, say, hearAll } = setUp();
  await say('old', 'turn');
  await say('older', 'ahead');
  queue.alert('camera');
  queue.hush();
  expect(await hearAll()).toBe('duck old cut camera unduck');
});

test('the music comes back after a prompt that fails, or never reports its end', async () => {
  const { queue, say, wait, fail, hearAll } = setUp();
  await say('fails', 'turn');
  await say('hangs', 'turn');
  fail();
  await settle();
  wait(21_000);
  queue.tick();
  expect(await hearAll()).toBe('duck fails hangs cut unduck');
});

test('at volume 0 the music is left alone', async () => {
  const { say, hearAll } = setUp(0);
  await say('left', 'turn');
  expect(await hearAll()).toBe('');
});
