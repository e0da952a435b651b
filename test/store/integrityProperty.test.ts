import * as fc from 'fast-check';
import { ZodError } from 'zod';

import { findIntegrityError } from '@/domain/integrity';

import {
  createCategory,
  createIouInput,
  createItemIou,
  createMoneyIou,
  createPeople,
  createReminder,
  createRepayment,
  createRotation,
  createShoutGroup,
} from '../support/records';
import { createTestStore } from '../support/testStore';

const DOMAIN_ERROR_PATTERN = /^(Cannot|Record not found|Repayments exceed)/;

const initialData = {
  people: createPeople('A', 'B', 'C'),
  categories: [createCategory()],
  reminders: [createReminder({ categoryId: 'home' })],
  shoutGroups: [createShoutGroup({ memberIds: ['owner', 'b'] })],
  rotations: [createRotation({ memberIds: ['owner', 'c'] })],
  ious: [createMoneyIou(), createItemIou()],
  repayments: [createRepayment()],
};

const personId = fc.constantFrom('a', 'b', 'c');
const iouId = fc.constantFrom('loan', 'drill');
const date = fc.constantFrom('2027-02-20', '2027-03-01', '2027-03-08');
const amount = fc.constantFrom(5, 15, 20, 30);
const note = fc.constant('');
const repaymentInput = fc.record({ amount, date, note });
const iouInput = fc
  .oneof(
    fc.record({ personId, date, amount }).map(createMoneyIou),
    fc.record({ personId, date }).map(createItemIou),
  )
  .map(createIouInput);

function createCallArbitrary(actionName, ...argumentArbitraries) {
  return fc.tuple(fc.constant(actionName), ...argumentArbitraries);
}

// The arguments ignore the current data, like those of a draft that has become stale.
const callArbitrary = fc.oneof(
  createCallArbitrary('updateIou', iouId, iouInput),
  createCallArbitrary('settleIous', fc.array(iouId, { maxLength: 2 })),
  createCallArbitrary('updateSettledDate', iouId, date),
  createCallArbitrary('reopenIou', iouId, personId),
  createCallArbitrary('deleteIou', iouId),
  createCallArbitrary('addRepayment', iouId, repaymentInput),
  createCallArbitrary('updateRepayment', fc.constant('repayment'), repaymentInput),
  createCallArbitrary('deleteRepayment', fc.constant('repayment')),
  createCallArbitrary('deletePerson', personId),
  createCallArbitrary('deleteCategory', fc.constant('home')),
  createCallArbitrary(
    'updateReminder',
    fc.constant('gutters'),
    fc.constant({ categoryId: 'home' }),
  ),
  createCallArbitrary('addCompletion', fc.constant('gutters'), fc.record({ doneOn: date, note })),
  createCallArbitrary('deleteReminder', fc.constant('gutters')),
  createCallArbitrary('addShout', fc.constant('coffee'), fc.record({ payerId: personId, date })),
  createCallArbitrary('deleteShoutGroup', fc.constant('coffee')),
  createCallArbitrary('advanceRotation', fc.constant('bins'), fc.constant('done')),
  createCallArbitrary('deleteRotation', fc.constant('bins')),
);

/** Runs one action. The action may reject its arguments, and any other error fails the test. */
function runCall(actions, [actionName, ...actionArguments]) {
  try {
    actions[actionName](...actionArguments);
  } catch (error) {
    if (!(error instanceof ZodError) && !DOMAIN_ERROR_PATTERN.test(error.message)) throw error;
  }
}

it('has no integrity error after any sequence of actions', () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T15:00') });
  const callsArbitrary = fc.array(callArbitrary, { maxLength: 30, size: 'max' });

  const property = fc.property(callsArbitrary, (calls) => {
    const { actions, getData } = createTestStore(initialData);
    for (const call of calls) {
      runCall(actions, call);
      expect(findIntegrityError(getData())).toBeNull();
    }
  });

  fc.assert(property, { seed: 20270109, numRuns: 300 });
});
