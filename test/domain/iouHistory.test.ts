import { getIouHistory } from '@/domain/iouHistory';

import { createItemIou, createMoneyIou, createRepayment, SETTLED } from '../support/records';

it('orders entries newest first, and those of one date by reverse insertion', () => {
  const repayments = [
    createRepayment({ id: 'first', date: '2027-03-08' }),
    createRepayment({ id: 'second', date: '2027-03-08' }),
    createRepayment({ id: 'backdated', date: '2027-03-01' }),
  ];

  const history = getIouHistory(createMoneyIou(SETTLED), repayments);

  expect(history.map(({ id }) => id)).toEqual([
    'settlement',
    'second',
    'first',
    'backdated',
    'loan',
  ]);
});

it('gives the settlement the remainder as its amount', () => {
  const iou = createMoneyIou({ ...SETTLED, amount: 20 });

  const [settlement] = getIouHistory(iou, [createRepayment({ amount: 5 })]);

  expect(settlement).toMatchObject({ type: 'settlement', date: '2027-03-08', amount: 15 });
});

it('holds only the loan for an open item IOU', () => {
  expect(getIouHistory(createItemIou(), [])).toEqual([
    { id: 'loan', type: 'loan', date: '2027-03-01', amount: null },
  ]);
});
