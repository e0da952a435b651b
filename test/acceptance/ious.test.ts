import { screen } from '@testing-library/react-native';

import { createSamIou, renderIouDetail, renderIous } from '../screens/ious/renderIous';
import { enterText, pressButton, pressControl } from '../support/interactions';

describe('check 7: IOU settle', () => {
  beforeEach(async () => {
    await renderIouDetail(createSamIou({ direction: 'owedToMe', amount: 20 }));
    await pressButton('Settle');
    await pressButton('Back');
  });

  it('removes the IOU from the open segment', () => {
    expect(screen.queryByText('$20.00')).not.toBeOnTheScreen();
    expect(screen.getByText('No one owes you anything')).toBeOnTheScreen();
  });

  it('shows the IOU under Settled with the date of today', async () => {
    await pressButton('Settled');

    expect(screen.getByRole('button', { name: '$20.00' })).toHaveTextContent(/Settled 10 Mar/);
  });
});

describe('check 8: money validation', () => {
  it('rejects the amount 0 with an error at the amount field', async () => {
    const app = await renderIous();
    await pressButton('Add IOU');
    await enterText('Amount', '0');
    await pressButton('Person: Choose');
    await pressControl('radio', 'Sam');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter an amount above 0' })).toBeOnTheScreen();
    expect(app.getStoredData().ious).toEqual([]);
  });
});
