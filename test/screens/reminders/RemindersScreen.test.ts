import { screen } from '@testing-library/react-native';

import { lightColors } from '@/theme/colors';

import {
  advanceTime,
  enterForeground,
  getTexts,
  pressButton,
  runAccessibilityAction,
  selectMenuItem,
} from '../../support/interactions';
import { createCategory, createCompletion, createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const TITLE_PATTERN = /^(Clean gutters|Rotate tyres|Test alarms)$/;

const data = {
  categories: [createCategory(), createCategory({ id: 'pets', name: 'Pets', sortOrder: 1 })],
  reminders: [
    createReminder({ nextDue: '2027-03-10', categoryId: 'home' }),
    createReminder({
      id: 'alarms',
      title: 'Test alarms',
      nextDue: '2027-03-07',
      categoryId: 'home',
    }),
    createReminder({ id: 'tyres', title: 'Rotate tyres', nextDue: '2027-03-22' }),
  ],
  completions: [createCompletion()],
};

it('shows the empty state on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

it('prefills the editor from a suggestion without saving', async () => {
  const app = await renderApp();

  await pressButton('Dentist check-up');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist check-up');
  expect(app.getStoredData().reminders).toEqual([]);
});

it('shows the due text of each row', async () => {
  await renderApp({ data });

  expect(getTexts(/every year$/)).toEqual([
    '3\u00a0days overdue\u00a0· every year',
    'today\u00a0· every year',
    'in 12\u00a0days\u00a0· every year',
  ]);
});

it.each([
  ['Test alarms', 'danger'],
  ['3 days overdue', 'danger'],
  ['Clean gutters', 'text'],
])('shows %p in the %s colour, so that only an overdue row is red', async (text, colorRole) => {
  await renderApp({ data });

  expect(screen.getByText(text)).toHaveStyle({ color: lightColors[colorRole] });
});

it('counts overdue and due reminders in the tab badge', async () => {
  await renderApp({ data });

  expect(screen.getByLabelText('Reminders, 2 due')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderApp({ data });

  await pressButton('Home');

  expect(getTexts(TITLE_PATTERN)).toEqual(['Test alarms', 'Clean gutters']);
});

it('shows a no-match state for an empty category', async () => {
  await renderApp({ data });

  await pressButton('Pets');

  expect(screen.getByText('Nothing in Pets')).toBeOnTheScreen();
});

it('presets the filtered category in a new reminder', async () => {
  await renderApp({ data });
  await pressButton('Pets');

  await pressButton('Add reminder');

  expect(screen.getByRole('button', { name: 'Category: Pets' })).toBeOnTheScreen();
});

it('keeps the sort order after a restart', async () => {
  const app = await renderApp({ data });
  await selectMenuItem('Sort by', 'Title');

  await app.restartApp();

  expect(getTexts(TITLE_PATTERN)).toEqual(['Clean gutters', 'Test alarms', 'Rotate tyres']);
});

it('updates the due text at midnight', async () => {
  await renderApp({ now: '2027-03-10T23:59', data: { reminders: [createReminder()] } });

  await advanceTime(2 * 60_000);

  expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
});

it('updates the due text on foreground', async () => {
  await renderApp({ data: { reminders: [createReminder()] } });
  jest.setSystemTime(new Date('2027-03-15T08:00'));

  await enterForeground();

  expect(screen.getByText('5 days overdue')).toBeOnTheScreen();
});

describe('the Delete action', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ data });
    await runAccessibilityAction('Clean gutters', 'Delete');
  });

  it('states what is deleted with the reminder', () => {
    expect(
      screen.getByText('Its history entry and its notifications go with it.'),
    ).toBeOnTheScreen();
  });

  it('deletes nothing if cancelled', async () => {
    await pressButton('Cancel');

    expect(app.getStoredData()).toMatchObject(data);
  });

  it('removes the row if confirmed', async () => {
    await pressButton('Delete');

    expect(screen.queryByText('Clean gutters')).not.toBeOnTheScreen();
  });

  it('restores the reminder and its history on Undo', async () => {
    await pressButton('Delete');

    await pressButton('Undo');

    expect(app.getStoredData()).toMatchObject(data);
  });
});

it('renders markup and interpolation syntax in a title as text', async () => {
  const title = '<b>{{name}}</b> $t(common.undo) & $&';
  await renderApp({ data: { reminders: [createReminder({ title })] } });

  await runAccessibilityAction(title, 'Delete');

  expect(screen.getByText(`Delete “${title}”?`)).toBeOnTheScreen();
});
