import assert from 'node:assert';
import fc from 'fast-check';
import { createMMKV } from 'react-native-mmkv';
import { changeCap, lockIncident, stopRecording } from '@/modules/dashcam/actions';
import { lockToggled } from '@/modules/dashcam/slice';
import { deleteClips } from '@/modules/dashcam/filing';
import { totalBytes } from '@/modules/dashcam/storage';
import { settingsChanged } from '@/modules/settings/slice';
import { fakeTime, openRig, pass } from './rig';

const pick = (list, n) => list[n % list.length];
const withClip = (act) => (rig, n) =>
  rig.dashcam().clips.length > 0 && rig.dispatch(act(pick(rig.dashcam().clips, n)));

async function record(rig, n) {
  await rig.start();
  await pass(pick([10, 70, 310, 620], n), 10);
}

const MOVES = {
  record,
  recordMore: record,
  stop: (rig) => rig.dispatch(stopRecording()),
  incident: (rig) => rig.dispatch(lockIncident()),
  lock: withClip(({ id }) => lockToggled(id)),
  delete: withClip((clip) => deleteClips([clip])),
  cap: (rig, n) => rig.dispatch(changeCap(pick([500, 1000], n))),
  loop: (rig, n) => rig.dispatch(settingsChanged({ loopMinutes: pick([1, 3, 5], n) })),
  heat: (rig, n) => rig.setHot(n % 3 === 0),
  disk: (rig, n) => (rig.phone.freeBytes = n % 3 === 0 ? 0 : Infinity),
  kill: (rig) => rig.restart(),
  async killWhileFiling(rig, n) {
    rig.changesLeft = n % 4;
    rig.recorder.stop();
    await pass(0);
    await rig.restart();
  },
};

async function play(moves) {
  createMMKV().clearAll();
  const rig = await openRig({ loopMinutes: 5 });
  for (const [move, n] of [['record', 3], ...moves]) {
    const before = rig.dashcam();
    const written = before.camera === 'recording' && totalBytes(await rig.clipFiles.takes()) > 0;
    const released = ['lock', 'delete'].includes(move) && pick(before.clips, n);
    const locked = [...before.clips, ...(written ? before.unfiled : [])].filter(
      (clip) => clip.locked && clip !== released
    );

    await MOVES[move](rig, n);
    await pass(1);

    const { clips, unfiled, camera } = rig.dashcam();
    const stillLocked = [...clips, ...unfiled].filter((clip) => clip.locked).map(({ id }) => id);
    for (const { id } of locked) assert(stillLocked.includes(id), 'a locked clip is lost');
    assert.deepStrictEqual(
      clips.map(({ fileUri }) => fileUri).sort(),
      [...rig.clips.keys()].sort()
    );

    // Beside the one clip being written, all that is on the disk fits the cap.
    assert.strictEqual(rig.takes.size, camera === 'off' ? 0 : 1);
    const capBytes = rig.store.getState().settings.storageCapMB * 1e6;
    if (camera !== 'off') assert(totalBytes([...rig.clips.values()]) <= capBytes, 'over the cap');
  }
}

test('in 1,000 sequences no locked clip is lost, and only the clip being written passes the cap', async () => {
  fakeTime();
  const move = fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.nat(11));
  await fc.assert(fc.asyncProperty(fc.array(move, { minLength: 6, maxLength: 12 }), play), {
    seed: 9,
    numRuns: 1000,
    endOnFailure: true,
  });
});
