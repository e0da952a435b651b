import {
  createNotifyingIou,
  createPlan,
  getDateRange,
  getFireTimes,
  toDefaultFireTimes,
  TODAY,
} from './support';
import { createPeople, createRepayment, createSettings } from '../support/records';

const ITEM_FIELDS = { kind: 'item', item: 'Cordless drill', amount: null, currency: null };

function planIou(overrides, data = {}) {
  const iou = createNotifyingIou({ personId: 'sam', ...overrides });
  return createPlan({ people: createPeople('Sam'), ious: [iou], ...data });
}

it('fires on dueDate at the default time', () => {
  const settings = createSettings({ defaultNotifyTime: '19:15' });

  const plan = planIou({ dueDate: '2027-03-20' }, { settings });

  expect(plan).toMatchObject([{ id: 'iou:loan', fireAt: new Date('2027-03-20T19:15') }]);
});

it.each([
  ['Sam owes you $20.00', 'Due today', { direction: 'owedToMe' }],
  ['You owe Sam $20.00', 'Due today', { direction: 'iOwe' }],
  ['Cordless drill', 'Due back from Sam today', { ...ITEM_FIELDS, direction: 'owedToMe' }],
  ['Cordless drill', 'Due back to Sam today', { ...ITEM_FIELDS, direction: 'iOwe' }],
])('has the title "%s" and the body "%s"', (title, body, overrides) => {
  expect(planIou(overrides)).toMatchObject([{ title, body }]);
});

it('states the amount that remains after its own repayments', () => {
  const repayments = [
    createRepayment({ amount: 5.5 }),
    createRepayment({ id: 'other', iouId: 'other' }),
  ];

  expect(planIou({}, { repayments })).toMatchObject([{ title: 'Sam owes you $14.50' }]);
});

it.each([
  ['has its notification off', { notificationEnabled: false }],
  ['has no due date', { dueDate: null }],
  ['is settled', { status: 'settled', settledAt: TODAY }],
  ['was due earlier today', { dueDate: TODAY }],
])('plans nothing for an IOU that %s', (_, overrides) => {
  expect(planIou(overrides)).toEqual([]);
});

it('keeps the soonest 64', () => {
  const ious = getDateRange(1, 70).map((dueDate) => createNotifyingIou({ id: dueDate, dueDate }));

  const plan = createPlan({ ious: ious.reverse() });

  expect(getFireTimes(plan)).toEqual(toDefaultFireTimes(getDateRange(1, 64)));
});
