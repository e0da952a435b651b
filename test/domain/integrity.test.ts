import { COLLECTION_NAMES } from '@/domain/appData';
import { findIntegrityError } from '@/domain/integrity';

import { editExport, FORMAT_1_DATA } from '../fixtures/exportFixture';
import {
  createData,
  createItemIou,
  createMoneyIou,
  createPeople,
  createRepayment,
} from '../support/records';

function findErrorAfterEdit(editData) {
  return findIntegrityError(JSON.parse(editExport(editData)));
}

function createRepaidData(iou, amounts) {
  const repayments = amounts.map((amount, index) =>
    createRepayment({ id: `repayment-${index}`, iouId: iou.id, amount }),
  );
  return createData({ people: createPeople('A'), ious: [iou], repayments });
}

describe('ids', () => {
  it.each(COLLECTION_NAMES)('rejects a duplicate id in %s', (collection) => {
    const error = findErrorAfterEdit((data) => data[collection].push(data[collection][0]));

    expect(error).toEqual({
      code: 'duplicateId',
      collection,
      index: FORMAT_1_DATA[collection].length,
      field: 'id',
    });
  });

  it('accepts the same id in two collections', () => {
    expect(findErrorAfterEdit((data) => (data.musts[0].id = data.people[0].id))).toBeNull();
  });
});

describe('references', () => {
  it.each([
    ['reminders', 'categoryId', 'missing'],
    ['completions', 'reminderId', 'missing'],
    ['shoutGroups', 'memberIds', ['owner', 'missing']],
    ['shouts', 'groupId', 'missing'],
    ['rotations', 'memberIds', ['owner', 'missing']],
    ['turnEvents', 'rotationId', 'missing'],
    ['ious', 'personId', 'missing'],
    ['ious', 'personId', 'owner'],
    ['repayments', 'iouId', 'missing'],
  ])('rejects %s.%s = %p', (collection, field, value) => {
    const error = findErrorAfterEdit((data) => (data[collection][0][field] = value));

    expect(error).toEqual({ code: 'missingReference', collection, index: 0, field });
  });

  it.each([
    ['a payer', 'shouts', 'payerId'],
    ['the person of a turn', 'turnEvents', 'personId'],
    ['the person of a settled IOU', 'ious', 'personId'],
    ['a recommender', 'musts', 'recommenderId'],
  ])('accepts a removed person as %s', (_, collection, field) => {
    expect(findErrorAfterEdit((data) => (data[collection][1][field] = 'removed'))).toBeNull();
  });
});

describe('repayments', () => {
  it('rejects a repayment of an item', () => {
    expect(findIntegrityError(createRepaidData(createItemIou(), [5])).code).toBe('repaymentOnItem');
  });

  it.each([
    ['equal', [0.7, 0.1]],
    ['exceed', [0.7, 0.11]],
  ])('rejects repayments that %s the amount', (_, amounts) => {
    const data = createRepaidData(createMoneyIou({ amount: 0.8 }), amounts);

    expect(findIntegrityError(data).code).toBe('repaymentsTooLarge');
  });

  it('accepts repayments that leave 0.01', () => {
    const data = createRepaidData(createMoneyIou({ amount: 0.8 }), [0.7, 0.09]);

    expect(findIntegrityError(data)).toBeNull();
  });
});
