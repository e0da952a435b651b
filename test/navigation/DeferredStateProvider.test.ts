import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/interactions';
import { createReminder } from '../support/records';
import { renderRoute } from '../support/renderRoute';

let navigation;
let actions;

function queryReminderRow() {
  return screen.queryByText('Oil the deck', { includeHiddenElements: true });
}

beforeEach(async () => {
  const reminders = [createReminder({ id: 'deck', title: 'Oil the deck' })];
  ({ navigation, actions } = await renderRoute('Settings', undefined, { reminders }));
});

it('does not render a change in a covered tab immediately', () => {
  act(() => actions.deleteReminder('deck'));

  expect(queryReminderRow()).not.toBeNull();
});

it('renders a change in a covered tab after the delay', async () => {
  act(() => actions.deleteReminder('deck'));

  await advanceTime();

  expect(queryReminderRow()).toBeNull();
});

it('renders a pending change when the tab gains focus', () => {
  act(() => actions.deleteReminder('deck'));

  act(() => navigation.goBack());

  expect(queryReminderRow()).toBeNull();
});

it('renders a change in the focused tab immediately', () => {
  act(() => navigation.goBack());

  act(() => actions.deleteReminder('deck'));

  expect(queryReminderRow()).toBeNull();
});
