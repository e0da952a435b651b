import { createSettledDateInputSchema, isIouOverdue } from '@/domain/iouDates';

import { createMoneyIou, createRepayment, SETTLED } from '../support/records';

const TODAY = '2027-03-10';

describe('isIouOverdue', () => {
  it.each([
    [true, 'an open IOU due yesterday', { dueDate: '2027-03-09' }],
    [false, 'an open IOU due today', { dueDate: TODAY }],
    [false, 'an IOU without a due date', { dueDate: null }],
    [false, 'a settled IOU due yesterday', { ...SETTLED, dueDate: '2027-03-09' }],
  ])('returns %s for %s', (expectedResult, _title, fields) => {
    expect(isIouOverdue(createMoneyIou(fields), TODAY)).toBe(expectedResult);
  });
});

describe('createSettledDateInputSchema', () => {
  const repayments = [createRepayment({ date: '2027-03-05' })];

  function getErrorCode(settledAt, iou = createMoneyIou(SETTLED)) {
    const schema = createSettledDateInputSchema(iou, repayments, TODAY);
    return schema.safeParse({ settledAt }).error?.issues[0].message;
  }

  it.each(['2027-03-05', TODAY])('accepts %s', (settledAt) => {
    expect(getErrorCode(settledAt)).toBeUndefined();
  });

  it.each([
    ['2027-02-28', 'dateBeforeIou'],
    ['2027-03-04', 'dateBeforeRepayment'],
    ['2027-03-11', 'dateInFuture'],
  ])('rejects %s with %s', (settledAt, expectedCode) => {
    expect(getErrorCode(settledAt)).toBe(expectedCode);
  });

  it('accepts a saved date that is after today following a time zone change', () => {
    const iou = createMoneyIou({ ...SETTLED, settledAt: '2027-03-11' });

    expect(getErrorCode('2027-03-11', iou)).toBeUndefined();
  });
});
