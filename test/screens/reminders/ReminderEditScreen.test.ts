import { screen } from '@testing-library/react-native';

import {
  enterText,
  pickRowValue,
  pressButton,
  pressControl,
  selectMenuItem,
} from '../../support/interactions';
import { createCategory, createReminder, createSettings } from '../../support/records';
import { renderApp } from '../../support/renderApp';

describe('a new reminder', () => {
  let app;

  async function saveReminder() {
    await pressButton('Save');
    return app.getStoredData().reminders[0];
  }

  beforeEach(async () => {
    app = await renderApp({
      data: {
        categories: [createCategory()],
        settings: createSettings({ defaultNotifyTime: '07:30' }),
      },
    });
    await pressButton('Add reminder');
    await enterText('Title', 'Oil the deck');
  });

  it('is listed after a restart', async () => {
    await saveReminder();

    await app.restartApp();

    expect(screen.getByText('Oil the deck')).toBeOnTheScreen();
  });

  it('uses the default notification time', async () => {
    expect((await saveReminder()).notifyTime).toBe('07:30');
  });

  it('derives nextDue from the interval', async () => {
    await pressButton('Months');
    await pressButton('Increase interval');

    expect((await saveReminder()).nextDue).toBe('2027-05-10');
  });

  it('keeps a picked date when the interval changes', async () => {
    await pickRowValue('Next due', '2027-04-01');
    await pressButton('Weeks');

    expect((await saveReminder()).nextDue).toBe('2027-04-01');
  });

  it('saves the early notice', async () => {
    await selectMenuItem('Early notice', '2 weeks before');

    expect((await saveReminder()).advanceNoticeDays).toBe(14);
  });

  it.each([
    ['Title', '   ', 'Enter a title'],
    ['Title', 'x'.repeat(81), 'Use 80 characters or fewer'],
    ['Every', '100', 'Enter a whole number from 1 to 99'],
  ])('rejects %s %j with a field error', async (label, text, expectedError) => {
    await enterText(label, text);

    expect(await saveReminder()).toBeUndefined();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('saves after a field error is corrected', async () => {
    await enterText('Every', '0');
    await saveReminder();

    await enterText('Every', '3');

    expect((await saveReminder()).intervalCount).toBe(3);
  });

  it('saves a picked category', async () => {
    await pressButton('Category: Uncategorised');
    await pressControl('radio', 'Home');

    expect((await saveReminder()).categoryId).toBe('home');
  });

  it('selects a category that is added from the picker', async () => {
    await pressButton('Category: Uncategorised');
    await pressButton('Add category');
    await enterText('Name', 'Garden');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Category: Garden' })).toBeOnTheScreen();
  });

  it('keeps the draft while categories are managed', async () => {
    await pressButton('Category: Uncategorised');
    await pressButton('Manage categories');

    await pressButton('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil the deck');
  });
});

describe('a completed and postponed reminder', () => {
  const reminder = createReminder({ lastDoneAt: '2027-01-05', nextDue: '2028-06-01' });
  let app;

  beforeEach(async () => {
    app = await renderApp({ data: { reminders: [reminder] } });
    await pressButton('Clean gutters');
    await pressButton('Edit Clean gutters');
  });

  it('shows lastDoneAt plus a changed interval before saving', async () => {
    await pressButton('Months');

    expect(screen.getByRole('button', { name: /^Next due: Fri,? 5 Feb$/ })).toBeOnTheScreen();
  });

  it('keeps nextDue when the title changes', async () => {
    await enterText('Title', 'Clear gutters');

    await pressButton('Save');

    expect(app.getStoredData().reminders).toEqual([{ ...reminder, title: 'Clear gutters' }]);
  });
});
