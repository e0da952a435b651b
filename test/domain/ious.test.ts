import { addIou, deleteIou, reopenIou, settleIous, updateIou } from '@/domain/ious';

import {
  createData,
  createIouInput,
  createItemIou,
  createMoneyIou,
  createPeople,
  createRepayment,
  SETTLED,
} from '../support/records';

const TODAY = '2027-03-10';

describe('addIou', () => {
  it('adds an open IOU', () => {
    const { ious } = addIou(createData(), createIouInput(), 'loan');

    expect(ious).toEqual([createMoneyIou({ id: 'loan', status: 'open', settledAt: null })]);
  });

  it('disables the notification without a due date', () => {
    const input = createIouInput({ dueDate: null, notificationEnabled: true });

    expect(addIou(createData(), input, 'loan').ious[0].notificationEnabled).toBe(false);
  });
});

describe('updateIou', () => {
  it('keeps a settled IOU settled', () => {
    const data = createData({ ious: [createMoneyIou(SETTLED)] });

    const { ious } = updateIou(data, 'loan', createIouInput({ amount: 30 }));

    expect(ious).toEqual([createMoneyIou({ ...SETTLED, amount: 30 })]);
  });

  it.each([
    ['kind', createItemIou()],
    ['currency', { currency: 'NZD' }],
    ['amount', { amount: 5 }],
    ['date', { date: '2027-03-06' }],
  ])('throws if the %s conflicts with a repayment', (field, overrides) => {
    const data = createData({
      people: createPeople('A'),
      ious: [createMoneyIou()],
      repayments: [createRepayment({ amount: 5, date: '2027-03-05' })],
    });

    expect(() => updateIou(data, 'loan', createIouInput(overrides))).toThrow(`field=${field}`);
  });

  it('throws if an open IOU is assigned to a removed person', () => {
    const data = createData({ people: createPeople('A'), ious: [createMoneyIou()] });
    const input = createIouInput({ personId: 'removed' });

    expect(() => updateIou(data, 'loan', input)).toThrow('field=personId');
  });
});

describe('deleteIou', () => {
  it('deletes only the repayments of that IOU', () => {
    const otherIou = createMoneyIou({ id: 'other' });
    const otherRepayment = createRepayment({ id: 'other', iouId: 'other' });
    const data = createData({
      ious: [createMoneyIou(), otherIou],
      repayments: [createRepayment(), otherRepayment],
    });

    expect(deleteIou(data, 'loan')).toEqual({ ious: [otherIou], repayments: [otherRepayment] });
  });
});

describe('settleIous', () => {
  it('sets settledAt to today', () => {
    const { ious } = settleIous(createData({ ious: [createMoneyIou()] }), ['loan'], TODAY);

    expect(ious[0]).toMatchObject({ status: 'settled', settledAt: TODAY });
  });

  it('keeps the identity of the other records', () => {
    const otherIou = createItemIou();
    const data = createData({ ious: [createMoneyIou(), otherIou] });

    expect(settleIous(data, ['loan'], TODAY).ious[1]).toBe(otherIou);
  });

  it('keeps the date of an IOU that is already settled', () => {
    const data = createData({ ious: [createMoneyIou(SETTLED)] });

    expect(settleIous(data, ['loan'], TODAY).ious[0].settledAt).toBe('2027-03-08');
  });

  it('uses the date of the IOU if it is later than today', () => {
    const data = createData({ ious: [createMoneyIou({ date: '2027-03-11' })] });

    expect(settleIous(data, ['loan'], TODAY).ious[0].settledAt).toBe('2027-03-11');
  });

  it('uses the date of a repayment if it is later than today', () => {
    const repayments = [createRepayment({ date: '2027-03-11' })];
    const data = createData({ ious: [createMoneyIou()], repayments });

    expect(settleIous(data, ['loan'], TODAY).ious[0].settledAt).toBe('2027-03-11');
  });
});

describe('reopenIou', () => {
  const ious = [createMoneyIou(SETTLED)];

  it('clears settledAt', () => {
    const data = createData({ people: createPeople('A'), ious });

    expect(reopenIou(data, 'loan', 'a').ious).toEqual([createMoneyIou()]);
  });

  it('leaves the repayments unchanged', () => {
    const data = createData({ people: createPeople('A'), ious, repayments: [createRepayment()] });

    expect(reopenIou(data, 'loan', 'a')).not.toHaveProperty('repayments');
  });

  it('assigns the IOU to another person', () => {
    const data = createData({ people: createPeople('B'), ious });

    expect(reopenIou(data, 'loan', 'b').ious[0].personId).toBe('b');
  });

  it('throws for a removed person', () => {
    expect(() => reopenIou(createData({ ious }), 'loan', 'a')).toThrow('Record not found: id=a');
  });
});
