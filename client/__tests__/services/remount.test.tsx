import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { reloadedOnRemount } from '@/providers/reloadedOnRemount';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test('the app starts afresh in a second activity, and not in its first', () => {
  const App = reloadedOnRemount(() => null);
  const first = render(<App />);
  first.rerender(<App />);
  first.unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  render(<App />);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
