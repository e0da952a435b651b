import { screen } from '@testing-library/react-native';

import {
  enterText,
  pickChipDate,
  pickRowValue,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createReminder } from '../support/records';
import { renderApp } from '../support/renderApp';

describe('check 1: reminder reset', () => {
  beforeEach(async () => {
    await renderApp({ now: '2027-01-09T15:00' });
    await pressButton('Add reminder');
    await enterText('Title', 'Clean gutters');
    await pickRowValue('Next due', '2027-01-09');
    await pressButton('Save');
    await pressControl('checkbox', 'Mark Clean gutters done');
    await enterText('Note', 'front only');
    await pressButton('Mark done');
  });

  it('shows the row as due in 365 days', () => {
    expect(screen.getByText('in 365 days · every year')).toBeOnTheScreen();
  });

  it('adds one history entry with the note', async () => {
    await pressButton('Clean gutters');

    expect(screen.getByText('Done once')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '9 Jan 2027' })).toHaveTextContent(/front only/);
  });
});

describe('check 2: month-end clamp', () => {
  it('sets the due date to 28 February after a completion on 31 January', async () => {
    const reminder = createReminder({ intervalUnit: 'month', nextDue: '2027-01-31' });
    await renderApp({ now: '2027-01-31T10:00', data: { reminders: [reminder] } });
    await pressButton('Clean gutters');
    await pressButton('Mark done');

    await pressButton('Mark done');

    expect(screen.getByText('Sunday 28 February')).toBeOnTheScreen();
  });
});

describe('check 3: completion date limit', () => {
  it('rejects a completion dated tomorrow', async () => {
    const app = await renderApp({
      now: '2027-03-10T15:00',
      data: { reminders: [createReminder()] },
    });
    await pressControl('checkbox', 'Mark Clean gutters done');
    await pickChipDate('Done on', '2027-03-11');

    await pressButton('Mark done');

    expect(screen.getByText('Choose today or an earlier date')).toBeOnTheScreen();
    expect(app.getStoredData().completions).toEqual([]);
  });
});
