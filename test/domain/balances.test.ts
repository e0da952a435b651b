import { calculateBalances } from '@/domain/balances';

import { createItemIou, createMoneyIou, createRepayment } from '../support/records';

function getBalances(ious, repayments = []) {
  const balances = calculateBalances({ ious, repayments }, 'a', 'AUD');
  return balances.map(({ amount, currency }) => [amount, currency]);
}

it('nets both directions within each currency', () => {
  const ious = [
    createMoneyIou({ id: 'tickets', amount: 125 }),
    createMoneyIou({ id: 'ramen', amount: 3000, currency: 'JPY' }),
    createMoneyIou({ id: 'parking', amount: 12, direction: 'iOwe' }),
  ];

  expect(getBalances(ious)).toEqual([
    [113, 'AUD'],
    [3000, 'JPY'],
  ]);
});

it('subtracts repayments', () => {
  const balances = getBalances([createMoneyIou({ amount: 20 })], [createRepayment({ amount: 5 })]);

  expect(balances).toEqual([[15, 'AUD']]);
});

it('is negative when the owner owes the person', () => {
  expect(getBalances([createMoneyIou({ amount: 12, direction: 'iOwe' })])).toEqual([[-12, 'AUD']]);
});

it('keeps a currency whose IOUs cancel out', () => {
  const ious = [
    createMoneyIou({ id: 'first', amount: 0.1 }),
    createMoneyIou({ id: 'second', amount: 0.2 }),
    createMoneyIou({ id: 'third', amount: 0.3, direction: 'iOwe' }),
  ];

  expect(getBalances(ious)).toEqual([[0, 'AUD']]);
});

it.each([
  ['an item IOU', createItemIou()],
  ['a settled IOU', createMoneyIou({ status: 'settled', settledAt: '2027-03-08' })],
  ['the IOU of another person', createMoneyIou({ personId: 'b' })],
])('ignores %s', (_title, iou) => {
  expect(getBalances([iou])).toEqual([]);
});
