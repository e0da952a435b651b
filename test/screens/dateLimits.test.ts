import { screen } from '@testing-library/react-native';

import { FakeDateTimePicker } from '../fakes/controls';
import { pressButton } from '../support/interactions';
import {
  createMoneyIou,
  createPeople,
  createReminder,
  createRepayment,
  createShoutGroup,
  SETTLED,
} from '../support/records';
import { renderRoute } from '../support/renderRoute';

const TODAY = '2027-03-10';

const data = {
  people: createPeople('A', 'B', 'C'),
  reminders: [createReminder({ nextDue: '2027-03-20' })],
  shoutGroups: [createShoutGroup()],
  ious: [
    createMoneyIou({ id: 'open', date: '2027-03-01' }),
    createMoneyIou({ ...SETTLED, id: 'settled' }),
  ],
  repayments: [createRepayment({ iouId: 'settled', date: '2027-03-05' })],
};

it.each([
  ['CompletionSheet', 'Pick a date', undefined, TODAY, { reminderId: 'gutters' }],
  ['PostponeSheet', 'Pick a date', '2027-03-21', undefined, { reminderId: 'gutters' }],
  ['ShoutSheet', 'Pick a date', undefined, TODAY, { groupId: 'coffee' }],
  ['RepaymentSheet', 'Pick a date', '2027-03-01', TODAY, { iouId: 'open' }],
  ['SettledDateSheet', '8 Mar 2027', '2027-03-05', TODAY, { iouId: 'settled' }],
  ['IouEdit', /^Date: /, undefined, TODAY, { iouId: 'open' }],
  ['IouEdit', /^Due date: /, '2027-03-01', undefined, { iouId: 'open' }],
])(
  'limits the picker in %s behind %p to %p through %p',
  async (routeName, buttonName, expectedMinimum, expectedMaximum, params) => {
    await renderRoute(routeName, params, data);

    await pressButton(buttonName);

    const { minimumDate, maximumDate } = screen.UNSAFE_getByType(FakeDateTimePicker).props;
    expect([minimumDate, maximumDate]).toEqual([expectedMinimum, expectedMaximum]);
  },
);
