import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { OWNER_ID } from '@/domain/schemas/person';

import { renderShouts } from './renderShouts';
import {
  advanceTime,
  enterText,
  pickChipDate,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { createPeople, createShout, createShoutGroup } from '../../support/records';

async function renderShoutSheet(data, options) {
  const app = await renderShouts(data, options);
  await pressButton('Record shout for Friday coffee');
  return app;
}

describe('saving', () => {
  it('records the next payer and today by default', async () => {
    const app = await renderShoutSheet({ shouts: [createShout({ payerId: 'a' })] });

    await pressButton('Save shout');

    expect(app.getStoredData().shouts[1]).toEqual(
      createShout({ id: expect.any(String), payerId: 'b', date: '2027-03-10' }),
    );
  });

  it('records the entered values', async () => {
    const app = await renderShoutSheet();
    await pressControl('radio', 'C');
    await pressButton('Yesterday');
    await enterText('Amount (optional)', '12,50');
    await enterText('Note (optional)', ' Cake too ');

    await pressButton('Save shout');

    expect(app.getStoredData().shouts).toMatchObject([
      { payerId: 'c', date: '2027-03-09', amount: 12.5, currency: 'AUD', note: 'Cake too' },
    ]);
  });

  it('plays one haptic', async () => {
    await renderShoutSheet();

    await pressButton('Save shout');

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Shout saved. B is next', ['a', 'b']],
    ['Shout saved. You’re next', ['a', OWNER_ID]],
  ])('shows "%s" for the members %j', async (expectedMessage, memberIds) => {
    await renderShoutSheet({ shoutGroups: [createShoutGroup({ memberIds })] });

    await pressButton('Save shout');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('removes the shout on Undo', async () => {
    const app = await renderShoutSheet();
    await pressButton('Save shout');

    await pressButton('Undo');

    expect(app.getStoredData().shouts).toEqual([]);
    expect(screen.getByText('Next: A')).toBeOnTheScreen();
  });

  it('records one shout on a double tap', async () => {
    const app = await renderShoutSheet();
    const saveButton = screen.getByRole('button', { name: 'Save shout' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(app.getStoredData().shouts).toHaveLength(1);
  });

  it('records nothing when the sheet is closed', async () => {
    const app = await renderShoutSheet();
    await enterText('Amount (optional)', '5');

    await pressButton('Close');

    expect(app.getStoredData().shouts).toEqual([]);
  });

  it('keeps the draft after a failed write', async () => {
    const app = await renderShoutSheet();
    await enterText('Amount (optional)', '5');
    app.storage.remainingWriteCount = 0;

    await pressButton('Save shout');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount (optional)')).toHaveDisplayValue('5');
  });
});

describe('validation', () => {
  it('rejects an amount of 0', async () => {
    const app = await renderShoutSheet();
    await enterText('Amount (optional)', '0');

    await pressButton('Save shout');

    expect(screen.getByText('Enter an amount above 0')).toBeOnTheScreen();
    expect(app.getStoredData().shouts).toEqual([]);
  });

  it('saves after a rejected amount is cleared', async () => {
    const app = await renderShoutSheet();
    await enterText('Amount (optional)', '1e3');
    await pressButton('Save shout');
    await enterText('Amount (optional)', '');

    await pressButton('Save shout');

    expect(app.getStoredData().shouts).toMatchObject([{ amount: null }]);
  });

  it('rejects a date after today', async () => {
    const app = await renderShoutSheet();
    await pickChipDate('When', '2027-03-11');

    await pressButton('Save shout');

    expect(screen.getByText('Choose today or an earlier date')).toBeOnTheScreen();
    expect(app.getStoredData().shouts).toEqual([]);
  });
});

describe('the currency picker', () => {
  it('changes the currency and keeps the draft', async () => {
    const app = await renderShoutSheet();
    await enterText('Amount (optional)', '1500');
    await pressButton('Currency: AUD');
    await enterText('Currency or country', 'thailand');
    await pressControl('radio', /THB/);

    await pressButton('Save shout');

    expect(app.getStoredData().shouts).toMatchObject([{ amount: 1500, currency: 'THB' }]);
  });

  it('shows a hint when no currency matches', async () => {
    await renderShoutSheet();
    await pressButton('Currency: AUD');

    await enterText('Currency or country', 'doubloon');

    expect(screen.getByText(/^No currency matches/)).toBeOnTheScreen();
  });

  it('defaults to the last used currency on a device that has none', async () => {
    const locale = { languageTag: 'en-AU', currencyCode: null, uses24HourClock: false };

    await renderShoutSheet({ shouts: [createShout({ amount: 5, currency: 'NZD' })] }, { locale });

    expect(screen.getByRole('button', { name: 'Currency: NZD' })).toBeOnTheScreen();
  });
});

it('records a selected payer whose name has 40 characters', async () => {
  const longName = 'x'.repeat(40);
  const app = await renderShoutSheet({
    people: createPeople('A', longName),
    shoutGroups: [createShoutGroup({ memberIds: ['a', longName] })],
  });
  await pressControl('radio', longName);

  await pressButton('Save shout');

  expect(app.getStoredData().shouts).toMatchObject([{ payerId: longName }]);
});

describe('a group of 20', () => {
  const people = createPeople(...'ABCDEFGHIJKLMNOPQRST');
  const shoutGroups = [createShoutGroup({ memberIds: people.map((person) => person.id) })];

  it('initially offers two rows of payers', async () => {
    await renderShoutSheet({ people, shoutGroups });

    expect(screen.getAllByRole('radio')).toHaveLength(8);
  });

  it('offers every member after Show all', async () => {
    await renderShoutSheet({ people, shoutGroups });

    await pressButton('Show all 20 people');

    expect(screen.getAllByRole('radio')).toHaveLength(20);
  });
});
