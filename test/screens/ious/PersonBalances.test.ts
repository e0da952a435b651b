import { screen } from '@testing-library/react-native';

import { createSamIou, renderIous } from './renderIous';
import { getTexts, pressButton } from '../../support/interactions';
import { createItemIou, createRepayment } from '../../support/records';

/** Opens Sam's screen from an item IOU that is stored after `moneyIous`. */
async function renderPersonDetail(moneyIous, repayments = []) {
  const ious = [...moneyIous, createItemIou({ personId: 'sam' })];
  const app = await renderIous({ ious, repayments });
  await pressButton('Cordless drill');
  await pressButton('Lent to Sam');
  return app;
}

function getSettledIds(app) {
  const settledIous = app.getStoredData().ious.filter((iou) => iou.status === 'settled');
  return settledIous.map((iou) => iou.id);
}

describe('a person who owes 125 AUD and 3,000 JPY, and is owed 12 AUD', () => {
  let app;

  beforeEach(async () => {
    const ious = [
      createSamIou({ id: 'loan', amount: 200 }),
      createSamIou({ id: 'ramen', amount: 3000, currency: 'JPY' }),
      createSamIou({ id: 'parking', amount: 12, direction: 'iOwe' }),
      createSamIou({ id: 'taxi', personId: 'priya' }),
    ];
    app = await renderPersonDetail(ious, [createRepayment({ amount: 75 })]);
  });

  it('shows the net balance of each currency', () => {
    expect(screen.getByText('$113.00')).toBeOnTheScreen();
    expect(screen.getByText('JPY 3,000')).toBeOnTheScreen();
  });

  it('opens an IOU from its row', async () => {
    await pressButton('You owe $12.00');

    expect(screen.getByRole('heading', { name: '$12.00' })).toBeOnTheScreen();
  });

  describe('Settle up in AUD', () => {
    beforeEach(() => pressButton('Settle up in AUD with Sam'));

    it('states the net payment', () => {
      expect(screen.getByText(/^Sam pays you \$113\.00\./)).toBeOnTheScreen();
    });

    it('lists the IOUs in the confirmation', () => {
      expect(getTexts(/^(Owes you|You owe) /)).toEqual(['You owe $12.00', 'Owes you $125.00']);
    });

    it('settles only the money IOUs of that person and currency', async () => {
      await pressButton('Settle up');

      expect(getSettledIds(app)).toEqual(['loan', 'parking']);
    });

    it('settles nothing on Cancel', async () => {
      await pressButton('Cancel');

      expect(getSettledIds(app)).toEqual([]);
    });

    it('is reverted by one Undo', async () => {
      await pressButton('Settle up');

      await pressButton('Undo');

      expect(getSettledIds(app)).toEqual([]);
    });
  });
});

describe('a net balance of zero', () => {
  const ious = [createSamIou(), createSamIou({ id: 'parking', direction: 'iOwe' })];

  it('is shown as even', async () => {
    await renderPersonDetail(ious);

    expect(screen.getByText('Overall, you and Sam are even')).toBeOnTheScreen();
  });

  it('can be settled', async () => {
    const app = await renderPersonDetail(ious);
    await pressButton('Settle up in AUD with Sam');

    await pressButton('Settle up');

    expect(getSettledIds(app)).toEqual(['loan', 'parking']);
  });
});

it('shows a balance that the owner owes without a minus sign', async () => {
  await renderPersonDetail([createSamIou({ direction: 'iOwe' })]);

  expect(screen.getByText('Overall, you owe Sam')).toBeOnTheScreen();
  expect(screen.getByText('$20.00')).toBeOnTheScreen();
});

it('shows no balance without an open money IOU', async () => {
  await renderPersonDetail([]);

  expect(screen.queryByText(/^Overall/)).not.toBeOnTheScreen();
});

it('counts the IOUs after the first 50 in the confirmation', async () => {
  const ious = Array.from({ length: 53 }, (_, index) =>
    createSamIou({ id: `iou-${index}`, direction: 'iOwe' }),
  );
  await renderPersonDetail(ious);

  await pressButton('Settle up in AUD with Sam');

  expect(screen.getByText('and 3 more')).toBeOnTheScreen();
});
