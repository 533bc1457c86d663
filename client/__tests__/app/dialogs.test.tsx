import { act, render, screen } from '@testing-library/react-native';
import { Dialog } from '@/components/ui/Dialog';

const Dialogs = ({ titles }) =>
  titles.map((title) => <Dialog key={title} title={title} actions={[]} onDismiss={() => {}} />);

test('on iOS a dialog that comes due under another shows once that one closes', () => {
  jest.useFakeTimers();
  render(<Dialogs titles={['Backup']} />);
  screen.rerender(<Dialogs titles={['Backup', 'New roads']} />);
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByText('Backup')).toBeVisible();
  expect(screen.queryByText('New roads')).toBeNull();

  screen.rerender(<Dialogs titles={['New roads']} />);
  act(() => jest.advanceTimersByTime(1500));
  expect(screen.getByText('New roads')).toBeVisible();
});
