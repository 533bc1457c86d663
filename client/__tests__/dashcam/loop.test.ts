import { lockIncident, stopRecording } from '@/modules/dashcam/actions';
import { lockToggled } from '@/modules/dashcam/slice';
import { createMMKV } from 'react-native-mmkv';
import { fakeTime, openRig, pass } from './rig';

beforeEach(fakeTime);

async function recording(seconds, settings = {}) {
  const rig = await openRig(settings);
  await rig.start();
  await pass(seconds);
  return rig;
}

test('the smallest cap holds two of the longest clips, and the oldest makes way', async () => {
  const rig = await recording(601, { loopMinutes: 5 });
  const [first, second] = rig.dashcam().clips;
  expect([first.durationS, second.durationS]).toEqual([300, 300]);
  expect(Date.parse(second.startedAt) - Date.parse(first.startedAt)).toBe(300_000);
  await pass(300);
  expect(rig.dashcam()).toMatchObject({ camera: 'recording', clips: [{ id: second.id }, {}] });
  expect(rig.clips.has(first.fileUri)).toBe(false);
});

test('the next clip starts without waiting for the last to be filed', async () => {
  const rig = await recording(10);
  rig.changesLeft = 0;
  await pass(175);
  expect([rig.clips.size, rig.takes.size, rig.dashcam().camera]).toEqual([0, 2, 'recording']);
});

test('a tap on the dot locks this clip and the one before, and no other', async () => {
  const rig = await recording(150, { loopMinutes: 1 });
  rig.dispatch(lockIncident());
  await pass(95);
  expect(rig.dashcam().clips.map(({ locked }) => locked)).toEqual([false, true, true, false]);
});

test('with every clip locked it stops and says so, and goes on once one is unlocked', async () => {
  const rig = await recording(5);
  for (let clip = 0; clip < 4; clip++) {
    rig.dispatch(lockIncident());
    await pass(180);
  }
  expect(rig.dashcam()).toMatchObject({ wanted: false, camera: 'off', stoppedBy: 'allLocked' });
  expect(rig.toast()).toMatch('locked clips fill');
  expect(rig.clips.size).toBe(4);

  rig.dispatch(lockToggled(rig.dashcam().clips[0].id));
  await rig.start();
  await pass(2);
  expect(rig.dashcam()).toMatchObject({ camera: 'recording', stoppedBy: undefined });
});

test.each([
  ['heat', (rig) => rig.setHot(true)],
  ['diskFull', (rig) => (rig.phone.freeBytes = 250e6)],
])('%s stops it with the clip saved, and refuses a new start', async (stoppedBy, cause) => {
  const rig = await recording(20);
  cause(rig);
  await pass(2);
  await rig.start();
  await pass(5);
  expect(rig.dashcam()).toMatchObject({ camera: 'off', stoppedBy, clips: [{ damaged: false }] });
});

test.each([
  ['the background', (rig, away) => rig.setForeground(!away)],
  ['a call', (rig, inCall) => (rig.phone.inCall = inCall) && rig.recorder.stop()],
])('%s saves the clip, tells the driver, and resumes afterwards', async (_, interrupt) => {
  const rig = await recording(20);
  await interrupt(rig, true);
  await pass(30);
  expect(rig.dashcam()).toMatchObject({
    interrupted: true,
    clips: [{ durationS: 20, damaged: false }],
  });
  expect(rig.toast()).toMatch('interrupted');

  await interrupt(rig, false);
  await pass(6);
  expect(rig.dashcam()).toMatchObject({ interrupted: false, camera: 'recording' });
  expect(rig.toast()).toMatch('resumed');
});

test('a camera that silently writes nothing is not shown as recording, and is restarted', async () => {
  const rig = await recording(20);
  rig.phone.frozen = true;
  await pass(16);
  expect(rig.dashcam().camera).not.toBe('recording');
  rig.phone.frozen = false;
  await pass(12);
  expect(rig.dashcam()).toMatchObject({ camera: 'recording', clips: [{ damaged: true }] });
});

test('after a kill the clip under way is adopted with its time and lock, marked as damaged', async () => {
  const rig = await recording(130, { loopMinutes: 1 });
  rig.dispatch(lockIncident());
  const {
    clips: [lost, before],
    unfiled: [cut],
  } = rig.dashcam();
  rig.clips.delete(lost.fileUri);
  await rig.restart();
  expect(rig.dashcam().clips).toMatchObject([
    { id: before.id, locked: true, damaged: false },
    { startedAt: cut.startedAt, locked: true, damaged: true },
  ]);
});

test('files that outlive an unreadable list are adopted locked', async () => {
  const rig = await recording(30);
  rig.dispatch(stopRecording());
  await pass(1);
  createMMKV().set('dashcam', '{"clips":');
  await rig.restart();
  expect(rig.dashcam().clips).toMatchObject([{ locked: true, durationS: 30, damaged: false }]);
});
