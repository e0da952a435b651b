import { act } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton } from '../support/interactions';
import {
  createCategory,
  createMoneyIou,
  createMust,
  createPeople,
  createReminder,
  createRotation,
  createShoutGroup,
} from '../support/records';
import { renderRoute } from '../support/renderRoute';

const data = {
  people: createPeople('A', 'B', 'C'),
  categories: [createCategory()],
  reminders: [createReminder()],
  shoutGroups: [createShoutGroup()],
  rotations: [createRotation()],
  ious: [createMoneyIou()],
  musts: [createMust()],
};

it.each([
  ['ReminderEdit', 'reminderId', 'gutters', 'Title', 'deleteReminder'],
  ['CategoryEdit', 'categoryId', 'home', 'Name', 'deleteCategory'],
  ['ShoutGroupEdit', 'groupId', 'coffee', 'Name', 'deleteShoutGroup'],
  ['RotationEdit', 'rotationId', 'bins', 'Name', 'deleteRotation'],
  ['IouEdit', 'iouId', 'loan', 'Note', 'deleteIou'],
  ['MustEdit', 'mustId', 'piranesi', 'Title', 'deleteMust'],
])(
  'closes a changed %s on focus if its record was deleted',
  async (routeName, paramName, recordId, fieldLabel, actionName) => {
    const { navigation, actions } = await renderRoute(routeName, { [paramName]: recordId }, data);
    await enterText(fieldLabel, 'Edited');
    act(() => navigation.navigate('People'));
    act(() => actions[actionName](recordId));
    await advanceTime();

    await pressButton('Back');

    expect(navigation.getRootState().routes).toMatchObject([{ name: 'Tabs' }]);
  },
);

it('closes only the detail screen of a deleted record', async () => {
  const { navigation } = await renderRoute('Search', undefined, data);
  act(() => navigation.navigate('ReminderDetail', { reminderId: 'gutters' }));
  await pressButton('Delete Clean gutters');

  await pressButton('Delete');

  expect(navigation.getRootState().routes).toMatchObject([{ name: 'Tabs' }, { name: 'Search' }]);
});

it.each([
  ['CompletionSheet', { reminderId: 'missing' }],
  ['CompletionSheet', { reminderId: 'gutters', completionId: 'missing' }],
  ['CompletionSheet', { reminderId: 'missing', completionId: 'missing' }],
  ['PostponeSheet', { reminderId: 'missing' }],
  ['PersonSheet', { personId: 'missing' }],
  ['ShoutSheet', { groupId: 'missing' }],
  ['ShoutSheet', { groupId: 'coffee', shoutId: 'missing' }],
  ['CurrentMemberSheet', { rotationId: 'missing' }],
  ['RepaymentSheet', { iouId: 'missing' }],
  ['RepaymentSheet', { iouId: 'loan', repaymentId: 'missing' }],
  ['SettledDateSheet', { iouId: 'missing' }],
  ['RatingSheet', { mustId: 'missing' }],
])('closes %s if it opens with %j', async (routeName, params) => {
  const { navigation } = await renderRoute(routeName, params, data);

  expect(navigation.getRootState().routes).toMatchObject([{ name: 'Tabs' }]);
});
