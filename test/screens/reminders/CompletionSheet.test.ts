import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import {
  enterForeground,
  enterText,
  pickChipDate,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '../../support/interactions';
import { createCompletion, createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const data = {
  reminders: [createReminder({ lastDoneAt: '2026-03-10' })],
  completions: [createCompletion({ note: 'Needs a new bracket' })],
};
let app;

beforeEach(async () => {
  app = await renderApp({ data });
  await runAccessibilityAction('Clean gutters', 'Done');
});

it('shows the previous note', () => {
  expect(screen.getByText('Last time: Needs a new bracket')).toBeOnTheScreen();
});

it('counts the characters of the note', async () => {
  await enterText('Note', 'front only');

  expect(screen.getByText('10/500')).toBeOnTheScreen();
});

it('shows a field error for a 501-character note', async () => {
  await enterText('Note', 'x'.repeat(501));

  await pressButton('Mark done');

  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
});

it('keeps a rejected 501-character note', async () => {
  await enterText('Note', 'x'.repeat(501));

  await pressButton('Mark done');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(501));
});

it('previews the due date of the chosen date', async () => {
  await pressButton('Yesterday');

  expect(screen.getByText(/^Next due Thursday,? 9 March 2028$/)).toBeOnTheScreen();
});

it('explains that an older date only adds history', async () => {
  await pickChipDate('Done on', '2025-01-01');

  expect(screen.getByText(/only adds to the history/)).toBeOnTheScreen();
});

it('saves nothing when closed', async () => {
  await pressButton('Close');

  expect(app.getStoredData()).toMatchObject(data);
});

it('plays one haptic on save', async () => {
  await pressButton('Mark done');

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('checks the row on save', async () => {
  await pressButton('Mark done');

  expect(screen.getByRole('checkbox', { name: 'Mark Clean gutters done' })).toBeChecked();
});

it('undoes the completion when the row is unchecked', async () => {
  await pressButton('Mark done');

  await pressControl('checkbox', 'Mark Clean gutters done');

  expect(app.getStoredData()).toMatchObject(data);
});

it('accepts a rejected date once it has become today', async () => {
  await pickChipDate('Done on', '2027-03-11');
  await pressButton('Mark done');
  jest.setSystemTime(new Date('2027-03-11T08:00'));
  await enterForeground();

  await pressButton('Mark done');

  expect(app.getStoredData().reminders[0].lastDoneAt).toBe('2027-03-11');
});

it('opens no sheet when a checked row is tapped twice', async () => {
  await pressButton('Mark done');
  const checkbox = screen.getByRole('checkbox', { name: 'Mark Clean gutters done' });

  fireEvent.press(checkbox);
  await pressControl('checkbox', 'Mark Clean gutters done');

  expect(screen.queryByText('Done on')).not.toBeOnTheScreen();
});
