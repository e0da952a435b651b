import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton } from '../support/interactions';
import { createReminder } from '../support/records';
import { renderApp } from '../support/renderApp';

async function swipeRow({ translationX, velocityX = 0, state = State.END }) {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationX },
      { state, translationX, velocityX },
    ]),
  );
  await advanceTime();
}

beforeEach(() => renderApp({ data: { reminders: [createReminder()] } }));

it.each([
  ['reaches 80 pt', { translationX: 80 }],
  ['is a short, fast flick', { translationX: 40, velocityX: 1000 }],
])('runs the action of a right swipe that %s', async (_description, event) => {
  await swipeRow(event);

  expect(screen.getByText('Done on')).toBeOnTheScreen();
});

it('asks to delete after a left swipe', async () => {
  await swipeRow({ translationX: -80 });

  expect(screen.getByText('Delete “Clean gutters”?')).toBeOnTheScreen();
});

it.each([
  ['ends before 80 pt', { translationX: 79 }],
  ['is flicked back', { translationX: 100, velocityX: -5000 }],
  ['is cancelled by the system', { translationX: 200, state: State.CANCELLED }],
])('stays on the list after a swipe that %s', async (_description, event) => {
  await swipeRow(event);

  expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

it('accepts a press without a touch after the row has closed', async () => {
  await swipeRow({ translationX: 40 });

  await pressButton(/^Clean gutters/);

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});
