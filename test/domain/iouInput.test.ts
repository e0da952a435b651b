import { createIouInputSchema } from '@/domain/iouInput';

import { createMoneyIou, createPeople, createRepayment } from '../support/records';

const TODAY = '2027-03-10';
const VALID_VALUES = {
  direction: 'owedToMe',
  personId: 'a',
  kind: 'money',
  item: '',
  amount: '500',
  currency: 'AUD',
  date: '2027-03-01',
  dueDate: null,
  notificationEnabled: false,
  note: '',
};

function parseValues(values, { people = createPeople('A'), iou, repayments = [] } = {}) {
  const schema = createIouInputSchema({ getPeople: () => people, iou, repayments }, TODAY, 'en-AU');
  return schema.safeParse({ ...VALID_VALUES, ...values });
}

function getErrors(values, context) {
  const issues = parseValues(values, context).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('a new IOU', () => {
  it('drops the item text of a money IOU', () => {
    const { data } = parseValues({ amount: '12,50', item: 'Drill' });

    expect(data).toMatchObject({ kind: 'money', amount: 12.5, currency: 'AUD', item: null });
  });

  it('drops the amount and currency of an item IOU', () => {
    const { data } = parseValues({ kind: 'item', item: ' Drill ', amount: 'invalid' });

    expect(data).toMatchObject({ kind: 'item', item: 'Drill', amount: null, currency: null });
  });

  it.each([
    ['the largest amount', { amount: '999999999.99' }],
    ['an item of 80 characters', { kind: 'item', item: 'x'.repeat(80) }],
    ['today as the date', { date: TODAY }],
    ['a due date equal to the date', { dueDate: '2027-03-01' }],
  ])('accepts %s', (_title, values) => {
    expect(getErrors(values)).toEqual([]);
  });

  it.each([
    ['amount: amountNotPositive', { amount: '0' }],
    ['amount: amountTooPrecise', { amount: '1.999' }],
    ['amount: amountTooLarge', { amount: '1000000000' }],
    ['item: itemRequired', { kind: 'item', item: '  ' }],
    ['item: tooLong', { kind: 'item', item: 'x'.repeat(81) }],
    ['personId: personRequired', { personId: null }],
    ['date: dateInFuture', { date: '2027-03-11' }],
    ['dueDate: dateBeforeIou', { dueDate: '2027-02-28' }],
    ['note: tooLong', { note: 'x'.repeat(2001) }],
  ])('reports %s', (expectedError, values) => {
    expect(getErrors(values)).toEqual([expectedError]);
  });

  it('reports the errors of all fields at once', () => {
    const values = { amount: '', personId: null, date: '2027-03-11', dueDate: '2027-03-01' };

    expect(getErrors(values).sort()).toEqual([
      'amount: amountNotPositive',
      'date: dateInFuture',
      'dueDate: dateBeforeIou',
      'personId: personRequired',
    ]);
  });

  it('rejects a person who was removed while the editor was open', () => {
    expect(getErrors({ personId: 'a' }, { people: [] })).toEqual(['personId: personRequired']);
  });
});

describe('an IOU of 500 with repayments of 200 and 150', () => {
  const context = {
    iou: createMoneyIou({ amount: 500 }),
    repayments: [
      createRepayment({ amount: 200, date: '2027-03-07' }),
      createRepayment({ amount: 150, date: '2027-03-04' }),
    ],
  };

  it.each(['300', '350'])('rejects the amount %s, because 350 is already repaid', (amount) => {
    expect(parseValues({ amount }, context).error.issues).toMatchObject([
      {
        path: ['amount'],
        message: 'amountNotAboveRepaid',
        params: { money: { amount: 350, currency: 'AUD' } },
      },
    ]);
  });

  it('accepts the amount 350.01', () => {
    expect(getErrors({ amount: '350.01' }, context)).toEqual([]);
  });

  it('accepts the date of the earliest repayment', () => {
    expect(getErrors({ date: '2027-03-04' }, context)).toEqual([]);
  });

  it('rejects a date after the earliest repayment', () => {
    expect(getErrors({ date: '2027-03-05' }, context)).toEqual(['date: dateAfterRepayment']);
  });
});

describe('a settled IOU', () => {
  const iou = createMoneyIou({ status: 'settled', settledAt: '2027-03-05' });

  it('rejects a date after the settled date', () => {
    expect(getErrors({ date: '2027-03-06' }, { iou })).toEqual(['date: dateAfterSettlement']);
  });

  it('can keep a removed person', () => {
    expect(getErrors({ personId: 'a' }, { iou, people: [] })).toEqual([]);
  });
});

describe('an IOU dated after today following a time zone change', () => {
  const iou = createMoneyIou({ date: '2027-03-11' });

  it('accepts the saved date', () => {
    expect(getErrors({ date: '2027-03-11' }, { iou })).toEqual([]);
  });

  it('rejects a later date', () => {
    expect(getErrors({ date: '2027-03-12' }, { iou })).toEqual(['date: dateInFuture']);
  });
});
