import {
  addRepayment,
  calculateRemainder,
  deleteRepayment,
  sumRepayments,
  updateRepayment,
} from '@/domain/repayments';

import { createData, createItemIou, createMoneyIou, createRepayment } from '../support/records';

const iou = createMoneyIou({ amount: 500, note: 'Bond' });
const firstRepayment = createRepayment({ id: 'first', amount: 200 });
const secondRepayment = createRepayment({ id: 'second', amount: 150 });
const data = createData({ ious: [iou], repayments: [firstRepayment, secondRepayment] });

function createInput(amount, note = '') {
  return { amount, date: '2027-03-08', note };
}

describe('calculateRemainder', () => {
  it('returns 150 for 500 with repayments of 200 and 150', () => {
    const remainder = calculateRemainder(iou, sumRepayments(data.repayments));

    expect(remainder).toEqual({ amount: 150, currency: 'AUD' });
  });

  it('has no floating-point error', () => {
    expect(calculateRemainder(createMoneyIou({ amount: 0.3 }), 0.1).amount).toBe(0.2);
  });
});

describe('addRepayment', () => {
  it('stores a repayment below the remainder without changing the IOU', () => {
    const input = createInput(149.99);

    expect(addRepayment(data, 'loan', input, 'third')).toEqual({
      repayments: [...data.repayments, { id: 'third', iouId: 'loan', ...input }],
    });
  });

  it('settles the IOU on the date of a repayment that equals the remainder', () => {
    const { ious } = addRepayment(data, 'loan', createInput(150), 'third');

    expect(ious).toEqual([{ ...iou, status: 'settled', settledAt: '2027-03-08' }]);
  });

  it('does not store a repayment that equals the remainder', () => {
    const { repayments } = addRepayment(data, 'loan', createInput(150), 'third');

    expect(repayments).toEqual(data.repayments);
  });

  it.each([
    ['Bond', 'Cash', 'Bond\nCash'],
    ['', 'Cash', 'Cash'],
    ['Bond', '', 'Bond'],
  ])('joins the IOU note %j and the final note %j', (iouNote, finalNote, expectedNote) => {
    const ious = [{ ...iou, note: iouNote }];

    const changes = addRepayment({ ...data, ious }, 'loan', createInput(150, finalNote), 'third');

    expect(changes.ious[0].note).toBe(expectedNote);
  });

  it('throws for an amount above the remainder', () => {
    expect(() => addRepayment(data, 'loan', createInput(150.01), 'third')).toThrow(
      'Repayments exceed the IOU: repaidAmount=500.01, amount=500',
    );
  });

  it('throws for an item IOU', () => {
    const itemData = createData({ ious: [createItemIou()] });

    expect(() => addRepayment(itemData, 'drill', createInput(1), 'first')).toThrow(
      'Cannot repay an item IOU: iouId=drill',
    );
  });
});

describe('updateRepayment', () => {
  it('replaces the repayment at its index', () => {
    const input = createInput(349.99);

    expect(updateRepayment(data, 'first', input)).toEqual({
      repayments: [{ ...firstRepayment, ...input }, secondRepayment],
    });
  });

  it('converts the repayment to the settlement when it is raised to the remainder', () => {
    expect(updateRepayment(data, 'second', createInput(300, 'Cash'))).toEqual({
      ious: [{ ...iou, status: 'settled', settledAt: '2027-03-08', note: 'Bond\nCash' }],
      repayments: [firstRepayment],
    });
  });
});

describe('deleteRepayment', () => {
  it('changes only the repayments', () => {
    expect(deleteRepayment(data, 'first')).toEqual({ repayments: [secondRepayment] });
  });
});
