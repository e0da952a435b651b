import { createRepaymentInputSchema } from '@/domain/repaymentInput';

import { createMoneyIou, createRepayment } from '../support/records';

const TODAY = '2027-03-10';
const repayment = createRepayment({ amount: 5, date: '2027-03-05' });

/** Validates a repayment of an IOU of 20, dated 1 March, that already has `repayment`. */
function getErrors(values, { iouFields, editedRepayment } = {}) {
  const context = { iou: createMoneyIou(iouFields), repayments: [repayment], editedRepayment };
  const schema = createRepaymentInputSchema(context, TODAY, 'en-AU');
  const { error } = schema.safeParse({ amount: '1', date: TODAY, note: '', ...values });
  return (error?.issues ?? []).map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('a new repayment', () => {
  it.each([
    ['exactly the remainder', { amount: '15' }],
    ['the date of the IOU', { date: '2027-03-01' }],
  ])('accepts %s', (_title, values) => {
    expect(getErrors(values)).toEqual([]);
  });

  it.each([
    ['amount: amountNotPositive', { amount: '0' }],
    ['amount: amountAboveRemainder', { amount: '15.01' }],
    ['date: dateBeforeIou', { date: '2027-02-28' }],
    ['date: dateInFuture', { date: '2027-03-11' }],
    ['note: tooLong', { note: 'x'.repeat(2001) }],
  ])('reports %s', (expectedError, values) => {
    expect(getErrors(values)).toEqual([expectedError]);
  });

  it('accepts the date of an IOU that is after today following a time zone change', () => {
    expect(getErrors({ date: '2027-03-11' }, { iouFields: { date: '2027-03-11' } })).toEqual([]);
  });

  it('does not limit the combined notes while a remainder is left', () => {
    expect(getErrors({ note: 'Cash' }, { iouFields: { note: 'x'.repeat(2000) } })).toEqual([]);
  });
});

describe('a repayment that settles the IOU', () => {
  it('rejects a date before another repayment', () => {
    expect(getErrors({ amount: '15', date: '2027-03-04' })).toEqual(['date: dateBeforeRepayment']);
  });

  it('accepts notes that total 2,000 characters with the line break', () => {
    const iouFields = { note: 'x'.repeat(1995) };

    expect(getErrors({ amount: '15', note: 'Cash' }, { iouFields })).toEqual([]);
  });

  it('rejects notes that total 2,001 characters with the line break', () => {
    const iouFields = { note: 'x'.repeat(1996) };

    expect(getErrors({ amount: '15', note: 'Cash' }, { iouFields })).toEqual([
      'note: combinedNoteTooLong',
    ]);
  });
});

describe('an edited repayment', () => {
  const editedRepayment = repayment;

  it('does not count its own saved amount and date', () => {
    expect(getErrors({ amount: '20', date: '2027-03-02' }, { editedRepayment })).toEqual([]);
  });

  it('rejects an amount above that of the IOU', () => {
    expect(getErrors({ amount: '20.01' }, { editedRepayment })).toEqual([
      'amount: amountAboveRemainder',
    ]);
  });

  it('rejects a date after the settled date', () => {
    const iouFields = { status: 'settled', settledAt: '2027-03-08' };

    expect(getErrors({ date: '2027-03-09' }, { iouFields, editedRepayment })).toEqual([
      'date: dateAfterSettlement',
    ]);
  });
});
