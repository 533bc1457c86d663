import { launch, launchInstalled, network, openPlace, press } from './wholeApp';
import { act, screen } from '@testing-library/react-native';
import { demoPackage } from '../guidance/support/demoMap';
import { phone } from '../guidance/support/fakePhone';
import { disk } from '../support/diskFileSystem';

test('a new driver installs the map, goes offline, pockets the phone and arrives', async () => {
  const { sky } = await launch();
  for (const button of ['Get started', 'Continue', /^Download map/, 'Open the map'])
    await press(button);
  expect(disk.usedBytes()).toBeGreaterThan(demoPackage.length * 0.99);
  network.up = false;

  await act(() => sky.run(3));
  expect(screen.getByText('港邊街')).toBeVisible();

  await openPlace('湯泉溫泉公園');
  await press('Navigate');
  expect(screen.getByText('Live traffic unavailable')).toBeVisible();
  await press('Start');
  await press('Turn on');
  await act(() => sky.run(2));
  expect(screen.getByText('順路大道')).toBeVisible();

  await act(async () => {
    phone.setAppState('background');
    await sky.runUntil(({ state }) => state === 'arrived', 1200);
    phone.setAppState('active');
    await sky.run(1);
  });
  expect(phone.spoken.map(({ text }) => text).join()).toMatch(
    /Shunlu Boulevard.*Tangquan.*Wenquan Road/
  );
  expect(screen.getByText('You have arrived')).toBeVisible();
  expect(phone.task).toBeUndefined();
});

test('an app that is swiped away on the road stops its task, and says so', async () => {
  phone.permission = 'always';
  const { sky } = await launchInstalled();
  await act(() => sky.run(3));
  await openPlace('湯泉溫泉公園');
  for (const button of ['Navigate', 'Start', 'Turn on']) await press(button);
  await act(async () => phone.setAppState('background'));
  screen.unmount();
  await sky.run(1);
  expect([phone.task, phone.tickListeners.size]).toEqual([undefined, 0]);
  expect([...phone.notices.values()]).toEqual(['Guidance paused']);
});
