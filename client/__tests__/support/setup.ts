import { createMMKV } from 'react-native-mmkv';

jest.mock('react-native-nitro-modules', () => ({}));

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./fakeModal'));

jest.mock('expo-video', () => jest.requireActual('./fakeVideo'));

// MMKV's own test double, shared so that a second store finds what the first one saved.
jest.mock('react-native-mmkv', () => {
  const storage = jest.requireActual('react-native-mmkv').createMMKV();
  return { createMMKV: jest.fn(() => storage) };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// A list draws only the rows that fit, and nothing has a size without a screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 72 }),
}));

beforeEach(() => createMMKV().clearAll());
