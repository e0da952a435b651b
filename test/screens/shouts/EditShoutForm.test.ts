import { screen } from '@testing-library/react-native';

import { renderGroupDetail } from './renderShouts';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { createShout, createShoutGroup } from '../../support/records';

const shout = createShout({ payerId: 'a', amount: 8.2, currency: 'NZD', note: 'Cake too' });

async function renderEditSheet(data, options) {
  const app = await renderGroupDetail({ shouts: [shout], ...data }, options);
  await pressButton('Cake too');
  return app;
}

describe('editing', () => {
  it.each(['en-AU', 'de-DE'])('saves an unchanged shout as it was in %s', async (languageTag) => {
    const app = await renderEditSheet(
      {},
      { locale: { languageTag, currencyCode: 'EUR', uses24HourClock: null } },
    );

    await pressButton('Save');

    expect(screen.getByText('Shout updated')).toBeOnTheScreen();
    expect(app.getStoredData().shouts).toEqual([shout]);
  });

  it('updates the next payer after a change of payer', async () => {
    await renderEditSheet();
    await pressControl('radio', 'B');

    await pressButton('Save');

    expect(screen.getByText('Next: A')).toBeOnTheScreen();
  });

  it('clears the currency with the amount', async () => {
    const app = await renderEditSheet();
    await enterText('Amount (optional)', '');

    await pressButton('Save');

    expect(app.getStoredData().shouts).toEqual([{ ...shout, amount: null, currency: null }]);
  });

  it('keeps a former member selectable after another payer is selected', async () => {
    await renderEditSheet({ shoutGroups: [createShoutGroup({ memberIds: ['b', 'c'] })] });
    await pressControl('radio', 'B');

    await pressControl('radio', 'A');

    expect(screen.getByRole('radio', { name: 'A' })).toBeChecked();
  });

  it('accepts a saved date that is later than today', async () => {
    await renderEditSheet({ shouts: [{ ...shout, date: '2027-03-11' }] });

    await pressButton('Save');

    expect(screen.getByText('Shout updated')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the shout when the confirmation is cancelled', async () => {
    const app = await renderEditSheet();
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(app.getStoredData().shouts).toEqual([shout]);
  });

  it('makes the payer next again', async () => {
    await renderEditSheet();
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('Next: A')).toBeOnTheScreen();
  });

  it('restores the shout on Undo', async () => {
    const app = await renderEditSheet();
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(app.getStoredData().shouts).toEqual([shout]);
  });
});
