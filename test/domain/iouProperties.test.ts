import * as fc from 'fast-check';

import { calculateBalances } from '@/domain/balances';
import { addRepayment, calculateRemainder, sumRepayments } from '@/domain/repayments';

import { createData, createMoneyIou } from '../support/records';

const RUN_OPTIONS = { seed: 20270310, numRuns: 300 };
const DATE = '2027-03-05';

// The expected values use BigInt cents, so they share no arithmetic with the code under test.
const centsArbitrary = fc.oneof(fc.bigInt(1n, 999n), fc.bigInt(1n, 9_999_999_999n));
const loanArbitrary = fc.record({
  repaymentCents: fc.array(centsArbitrary, { maxLength: 9 }),
  remainderCents: centsArbitrary,
});
const iouFieldsArbitrary = fc.record({
  personId: fc.constantFrom('a', 'b'),
  direction: fc.constantFrom('owedToMe', 'iOwe'),
  currency: fc.constantFrom('AUD', 'EUR', 'JPY'),
  status: fc.constantFrom('open', 'settled'),
});

function convertToAmount(cents) {
  return Number(`${cents}e-2`);
}

function addCents(data, iouId, cents) {
  const input = { amount: convertToAmount(cents), date: DATE, note: '' };
  return { ...data, ...addRepayment(data, iouId, input, `repayment-${data.repayments.length}`) };
}

/** Adds an IOU whose amount is its repayments plus its remainder, then adds each repayment. */
function addLoan(data, { repaymentCents, remainderCents }, iouFields = {}) {
  const totalCents = repaymentCents.reduce((sum, cents) => sum + cents, remainderCents);
  const id = `iou-${data.ious.length}`;
  const iou = createMoneyIou({ ...iouFields, id, amount: convertToAmount(totalCents) });
  const initialData = { ...data, ious: [...data.ious, iou] };
  return repaymentCents.reduce((result, cents) => addCents(result, id, cents), initialData);
}

it('keeps the repayments plus the remainder exactly equal to the amount', () => {
  const property = fc.property(loanArbitrary, (loan) => {
    const { ious, repayments } = addLoan(createData(), loan);

    const remainder = calculateRemainder(ious[0], sumRepayments(repayments));

    expect(remainder.amount).toBe(convertToAmount(loan.remainderCents));
  });

  fc.assert(property, RUN_OPTIONS);
});

it('settles an IOU when exactly the remainder is repaid', () => {
  const property = fc.property(loanArbitrary, (loan) => {
    const data = addLoan(createData(), loan);

    const { ious } = addCents(data, data.ious[0].id, loan.remainderCents);

    expect(ious[0].status).toBe('settled');
  });

  fc.assert(property, RUN_OPTIONS);
});

it('keeps the balance of a person equal to the sum over their open IOUs', () => {
  const loansArbitrary = fc.array(fc.tuple(loanArbitrary, iouFieldsArbitrary), { size: 'medium' });
  const property = fc.property(loansArbitrary, (loans) => {
    const data = loans.reduce(
      (result, [loan, fields]) => addLoan(result, loan, fields),
      createData(),
    );
    const expectedCents = new Map();
    for (const [{ remainderCents }, { personId, direction, currency, status }] of loans) {
      if (personId !== 'a' || status !== 'open') continue;
      const signedCents = direction === 'owedToMe' ? remainderCents : -remainderCents;
      expectedCents.set(currency, (expectedCents.get(currency) ?? 0n) + signedCents);
    }

    const balances = calculateBalances(data, 'a', 'AUD');

    expect(new Map(balances.map(({ currency, amount }) => [currency, amount]))).toEqual(
      new Map([...expectedCents].map(([currency, cents]) => [currency, convertToAmount(cents)])),
    );
  });

  fc.assert(property, RUN_OPTIONS);
});
