import { groupReminders } from '@/domain/reminderList';
import { createTextComparator } from '@/domain/sorting';

import { createCategory, createReminder } from '../support/records';

const compareText = createTextComparator('en-AU');

function getSortedTitles(sortOrder, overrides) {
  const [group] = groupReminders(
    { categories: [], reminders: overrides.map(createReminder) },
    sortOrder,
    compareText,
  );
  return group.reminders.map(({ title }) => title);
}

it('orders non-empty groups by sortOrder, with uncategorised reminders last', () => {
  const categories = [
    createCategory({ id: 'home', sortOrder: 1 }),
    createCategory({ id: 'car', sortOrder: 0 }),
    createCategory({ id: 'pets', sortOrder: 2 }),
  ];
  const reminders = [null, 'home', 'car'].map((categoryId) => createReminder({ categoryId }));

  const groups = groupReminders({ categories, reminders }, 'title', compareText);

  expect(groups.map(({ category }) => category?.id)).toEqual(['car', 'home', undefined]);
});

it('sorts titles ignoring case', () => {
  expect(
    getSortedTitles('title', [{ title: 'Zinc' }, { title: 'éclair' }, { title: 'apple' }]),
  ).toEqual(['apple', 'éclair', 'Zinc']);
});

it('sorts numbers in titles numerically', () => {
  expect(getSortedTitles('title', [{ title: 'Tank 10' }, { title: 'Tank 2' }])).toEqual([
    'Tank 2',
    'Tank 10',
  ]);
});

it('sorts by due date, earliest first', () => {
  expect(
    getSortedTitles('dueDate', [
      { title: 'A', nextDue: '2027-05-01' },
      { title: 'B', nextDue: '2027-04-01' },
    ]),
  ).toEqual(['B', 'A']);
});

it('sorts by last done, latest first and never done last', () => {
  expect(
    getSortedTitles('lastDone', [
      { title: 'A' },
      { title: 'B', lastDoneAt: '2026-01-01' },
      { title: 'C', lastDoneAt: '2027-01-01' },
    ]),
  ).toEqual(['C', 'B', 'A']);
});

it.each(['title', 'dueDate', 'lastDone'])(
  'keeps the recorded order of a full tie by %s',
  (sortOrder) => {
    const reminders = [createReminder({ id: 'first' }), createReminder({ id: 'second' })];

    const [group] = groupReminders({ reminders, categories: [] }, sortOrder, compareText);

    expect(group.reminders).toEqual(reminders);
  },
);
