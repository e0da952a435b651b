import * as fc from 'fast-check';

import { addToDate } from '@/domain/dates';
import { ADVANCE_NOTICE_DAY_OPTIONS } from '@/domain/reminders';
import { INTERVAL_UNITS } from '@/domain/schemas/reminder';

import {
  createPlan,
  createReminderInput,
  createRemindersDueOn,
  flushPromises,
  getDateRange,
  launchSync,
  TODAY,
} from './support';

const RUN_OPTIONS = { seed: 20270310, numRuns: 60 };

/** Each operation does nothing if the record that it needs does not exist. */
const OPERATIONS = {
  add: (actions, { input }) => actions.addReminder(input),
  edit: (actions, { reminder, input }) => reminder && actions.updateReminder(reminder.id, input),
  complete: (actions, { reminder }) =>
    reminder && actions.addCompletion(reminder.id, { doneOn: TODAY, note: '' }),
  backdate: (actions, { reminder, pastDate }) =>
    reminder && actions.addCompletion(reminder.id, { doneOn: pastDate, note: '' }),
  editCompletion: (actions, { completion, pastDate }) =>
    completion && actions.updateCompletion(completion.id, { doneOn: pastDate, note: '' }),
  deleteCompletion: (actions, { completion }) =>
    completion && actions.deleteCompletion(completion.id),
  delete: (actions, { reminder }) => reminder && actions.deleteReminder(reminder.id),
  postpone: (actions, { reminder, futureDate }) =>
    reminder && actions.postponeReminder(reminder.id, futureDate),
  undo: (actions) => actions.undoChange(),
};

function createDateArbitrary(min, max) {
  return fc.integer({ min, max }).map((dayCount) => addToDate(TODAY, dayCount, 'day'));
}

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  // A small range makes several steps act on the same record.
  recordIndex: fc.nat(2),
  pastDate: createDateArbitrary(-60, 0),
  futureDate: createDateArbitrary(1, 120),
  input: fc
    .record({
      title: fc.constantFrom('Clean gutters', 'Rotate tyres'),
      intervalCount: fc.integer({ min: 1, max: 12 }),
      intervalUnit: fc.constantFrom(...INTERVAL_UNITS),
      nextDue: createDateArbitrary(-30, 120),
      notify: fc.boolean(),
      notifyTime: fc.constantFrom('09:00', '15:00', '21:30'),
      advanceNoticeDays: fc.constantFrom(null, ...ADVANCE_NOTICE_DAY_OPTIONS),
    })
    .map(createReminderInput),
});

// With 61 reminders, the steps move records across the limit of 60 due notifications.
const initialCountArbitrary = fc.constantFrom(0, 3, 61);

function runStep({ actions, getData }, { operationName, recordIndex, ...values }) {
  const previousData = getData();
  const { reminders, completions } = previousData;
  OPERATIONS[operationName](actions, {
    ...values,
    reminder: reminders[recordIndex % reminders.length],
    completion: completions[recordIndex % completions.length],
  });
  if (operationName !== 'undo') actions.offerUndo({ message: operationName, previousData });
}

function assertAfterEachStep(assertInvariant) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });
  const property = fc.asyncProperty(initialCountArbitrary, stepsArbitrary, async (count, steps) => {
    const reminders = createRemindersDueOn(getDateRange(1, count));
    const testStore = await launchSync({ data: { reminders } });
    for (const step of steps) {
      runStep(testStore, step);
      await flushPromises();
      assertInvariant(testStore.getData(), testStore.notifier.pending);
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

it('keeps lastDoneAt equal to the date of the latest completion', () =>
  assertAfterEachStep(({ reminders, completions }) => {
    const expectedDates = reminders.map((reminder) => {
      const history = completions.filter((completion) => completion.reminderId === reminder.id);
      const dates = history.map((completion) => completion.doneOn);
      return dates.sort().at(-1) ?? null;
    });

    expect(reminders.map((reminder) => reminder.lastDoneAt)).toEqual(expectedDates);
  }));

it('keeps the pending notifications equal to the plan', () =>
  assertAfterEachStep((data, pending) => {
    const expectedEntries = createPlan(data).map(({ id, ...content }) => [id, content]);

    expect(Object.fromEntries(pending)).toEqual(Object.fromEntries(expectedEntries));
  }));

it('keeps notificationId equal to the id of the pending due notification', () =>
  assertAfterEachStep(({ reminders }, pending) => {
    const expectedIds = reminders.map(({ id }) => (pending.has(`due:${id}`) ? `due:${id}` : null));

    expect(reminders.map((reminder) => reminder.notificationId)).toEqual(expectedIds);
  }));
