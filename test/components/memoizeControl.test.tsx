import { render } from '@testing-library/react-native';

import { memoizeControl } from '@/components/memoizeControl';

const Control = jest.fn(() => null);
const MemoizedControl = memoizeControl(Control);

function getRenderedProps() {
  return Control.mock.lastCall[0];
}

beforeEach(() => Control.mockClear());

it('does not render for a new onPress function', () => {
  const { rerender } = render(<MemoizedControl onPress={jest.fn()} />);

  rerender(<MemoizedControl onPress={jest.fn()} />);

  expect(Control).toHaveBeenCalledTimes(1);
});

it('renders a change to another prop', () => {
  const { rerender } = render(<MemoizedControl label="Settle" />);

  rerender(<MemoizedControl label="Reopen" />);

  expect(getRenderedProps().label).toBe('Reopen');
});

it('calls the latest onPress function without the event', () => {
  const latestOnPress = jest.fn();
  const { rerender } = render(<MemoizedControl onPress={jest.fn()} />);
  rerender(<MemoizedControl onPress={latestOnPress} />);

  getRenderedProps().onPress({ nativeEvent: {} });

  expect(latestOnPress.mock.calls).toEqual([[]]);
});

it('passes no onPress function if it receives none', () => {
  render(<MemoizedControl />);

  expect(getRenderedProps().onPress).toBeUndefined();
});
