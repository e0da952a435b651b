import { screen } from '@testing-library/react-native';

import { createSamIou, renderIouDetail } from './renderIous';
import { enterText, pressButton, pressControl } from '../../support/interactions';

let app;

/** Adds a repayment on a detail screen above the editor, and returns to the editor. */
async function addRepaymentAboveEditor() {
  await pressButton('Person: Sam');
  await pressButton('Manage people');
  await pressButton('Sam');
  await pressButton('Owes you $20.00');
  await pressButton('Part payment');
  await enterText('Amount', '5');
  await pressButton('Save payment');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Back');
}

beforeEach(async () => {
  app = await renderIouDetail();
  await pressButton('Edit');
});

describe('a draft changed to an item', () => {
  beforeEach(async () => {
    await pressButton('Item');
    await enterText('Item description', 'Drill');
    await addRepaymentAboveEditor();
  });

  it('shows the amount again', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
  });

  it('is saved as money', async () => {
    await enterText('Note', 'Taxi');

    await pressButton('Save');

    expect(app.getStoredData().ious).toEqual([createSamIou({ note: 'Taxi' })]);
  });
});

it('saves a draft changed to another currency in the currency of the repayment', async () => {
  await pressButton('Currency: AUD');
  await enterText('Currency or country', 'NZD');
  await pressControl('radio', /NZD/);
  await addRepaymentAboveEditor();
  await enterText('Note', 'Taxi');

  await pressButton('Save');

  expect(app.getStoredData().ious).toEqual([createSamIou({ note: 'Taxi' })]);
});
