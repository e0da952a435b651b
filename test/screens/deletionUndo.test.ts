import { pressButton, pressTab } from '../support/interactions';
import {
  createCategory,
  createCompletion,
  createMoneyIou,
  createPeople,
  createReminder,
  createRepayment,
  createRotation,
  createTurnEvent,
} from '../support/records';
import { renderApp } from '../support/renderApp';

const data = {
  people: createPeople('A', 'B', 'C'),
  categories: [createCategory()],
  reminders: [createReminder({ categoryId: 'home', lastDoneAt: '2026-03-10' })],
  completions: [createCompletion({ doneOn: '2026-03-10' })],
  rotations: [createRotation()],
  turnEvents: [createTurnEvent()],
  ious: [createMoneyIou()],
  repayments: [createRepayment()],
};

it.each([
  ['categories', 'Reminders', ['Settings', /^Categories/, 'Home, 1 reminder', 'Delete category']],
  ['completions', 'Reminders', ['Clean gutters', '10 Mar 2026', 'Delete']],
  ['repayments', 'IOUs', ['A', 'Paid back $5.00', 'Delete']],
  ['turnEvents', 'Turns', ['Bins out', 'A done']],
])(
  'restores the data on Undo after a deletion from %s',
  async (collectionName, tabName, buttonNames) => {
    const app = await renderApp({ data });
    await pressTab(tabName);
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await pressButton('Delete');
    expect(app.getStoredData()[collectionName]).toEqual([]);

    await pressButton('Undo');

    expect(app.getStoredData()).toMatchObject(data);
  },
);
