import { render, screen } from '@testing-library/react-native';
import Animated, { getAnimatedStyle } from 'react-native-reanimated';

import { useSwipeGesture } from '@/components/list/useSwipeGesture';

import { advanceTime } from '../support/interactions';

const callbacks = { onStart: jest.fn(), onClose: jest.fn(), onCommit: jest.fn() };

function Row({ recordId }) {
  const { animatedStyle, ...swipe } = useSwipeGesture({ recordId, ...callbacks });
  return <Animated.View testID="row" style={animatedStyle} {...swipe} />;
}

function getRow() {
  return screen.getByTestId('row');
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<Row recordId="first" />);
  getRow().props.gesture.handlers.onStart({});
  getRow().props.gesture.handlers.onUpdate({ translationX: 200 });
  await advanceTime();
});

it('moves a row with the pointer', () => {
  expect(getAnimatedStyle(getRow()).transform).toEqual([{ translateX: 200 }]);
});

describe('a row that is recycled for another record during a swipe', () => {
  beforeEach(async () => {
    screen.rerender(<Row recordId="second" />);
    await advanceTime();
  });

  it('does not commit the swipe', async () => {
    getRow().props.gesture.handlers.onEnd({ translationX: 200, velocityX: 0 }, true);
    await advanceTime();

    expect(callbacks.onCommit).not.toHaveBeenCalled();
  });

  it('hides its panels', () => {
    expect(getRow().props.arePanelsVisible).toBe(false);
  });

  it('has no offset', () => {
    expect(getAnimatedStyle(getRow()).transform).toEqual([{ translateX: 0 }]);
  });
});
