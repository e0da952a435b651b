import { z } from 'zod';

import type { AppData, Changes } from './appData';
import { getLaterDate } from './dates';
import { getRecord, groupRecords, removeRecord, replaceRecord } from './records';
import { calculateNextDue } from './reminders';
import { createPastDateSchema } from './schemas/fields';
import { type Completion, completionNoteSchema, type Reminder } from './schemas/reminder';
import { sortNewestFirst } from './sorting';

export type CompletionInput = Pick<Completion, 'doneOn' | 'note'>;

export function createCompletionInputSchema(today: string) {
  return z.object({ doneOn: createPastDateSchema(today), note: completionNoteSchema });
}

/** Returns the completions of one reminder, latest first. */
export function getCompletionHistory(
  completions: readonly Completion[],
  reminderId: string,
): Completion[] {
  return sortNewestFirst(
    completions.filter((completion) => completion.reminderId === reminderId),
    (completion) => completion.doneOn,
  );
}

/** Sets `lastDoneAt` of each reminder that has completions to the date of the latest one. */
export function deriveLastDoneDates({ reminders, completions }: AppData): Reminder[] {
  const completionsByReminderId = groupRecords(completions, (completion) => completion.reminderId);
  return reminders.map((reminder) => {
    const dates = completionsByReminderId.get(reminder.id)?.map((completion) => completion.doneOn);
    return dates ? { ...reminder, lastDoneAt: dates.reduce(getLaterDate) } : reminder;
  });
}

function resetReminder(reminder: Reminder, doneOn: string): Reminder {
  const nextDue = calculateNextDue(doneOn, reminder.intervalCount, reminder.intervalUnit);
  return { ...reminder, lastDoneAt: doneOn, nextDue };
}

/** A completion dated before the latest one only adds history. */
export function isBackdated(reminder: Reminder, doneOn: string): boolean {
  return reminder.lastDoneAt !== null && doneOn < reminder.lastDoneAt;
}

export function applyNewCompletion(reminder: Reminder, doneOn: string): Reminder {
  return isBackdated(reminder, doneOn) ? reminder : resetReminder(reminder, doneOn);
}

/** Resets the reminder only if the edit changes the latest date in `history`. */
export function applyEditedCompletion(
  reminder: Reminder,
  history: readonly Completion[],
  editedCompletion: Completion,
): Reminder {
  const latestDate = replaceRecord(history, editedCompletion)
    .map((completion) => completion.doneOn)
    .reduce(getLaterDate, editedCompletion.doneOn);
  return latestDate === reminder.lastDoneAt ? reminder : resetReminder(reminder, latestDate);
}

function revertLatestCompletion(
  reminder: Reminder,
  { previousDueDate }: Completion,
  precedingCompletion: Completion | undefined,
): Reminder {
  if (!precedingCompletion) {
    return { ...reminder, lastDoneAt: null, nextDue: previousDueDate ?? reminder.nextDue };
  }
  const revertedReminder = resetReminder(reminder, precedingCompletion.doneOn);
  if (previousDueDate === null) return revertedReminder;
  // previousDueDate is the later date if the reminder was postponed before this completion.
  return { ...revertedReminder, nextDue: getLaterDate(revertedReminder.nextDue, previousDueDate) };
}

export function addCompletion(
  data: AppData,
  reminderId: string,
  input: CompletionInput,
  id: string,
): Changes {
  const reminder = getRecord(data.reminders, reminderId);
  const updatedReminder = applyNewCompletion(reminder, input.doneOn);
  const previousDueDate = isBackdated(reminder, input.doneOn) ? null : reminder.nextDue;
  return {
    reminders: replaceRecord(data.reminders, updatedReminder),
    completions: [...data.completions, { id, reminderId, ...input, previousDueDate }],
  };
}

export function updateCompletion(
  data: AppData,
  completionId: string,
  input: CompletionInput,
): Changes {
  const completion = { ...getRecord(data.completions, completionId), ...input };
  const reminder = getRecord(data.reminders, completion.reminderId);
  const history = getCompletionHistory(data.completions, reminder.id);
  const updatedReminder = applyEditedCompletion(reminder, history, completion);
  const completions = replaceRecord(data.completions, completion);
  if (updatedReminder === reminder) return { reminders: data.reminders, completions };
  return { reminders: replaceRecord(data.reminders, updatedReminder), completions };
}

export function deleteCompletion(data: AppData, completionId: string): Changes {
  const completion = getRecord(data.completions, completionId);
  const completions = removeRecord(data.completions, completionId);
  const [latestCompletion, precedingCompletion] = getCompletionHistory(
    data.completions,
    completion.reminderId,
  );
  if (completion !== latestCompletion) return { completions };

  const reminder = getRecord(data.reminders, completion.reminderId);
  const revertedReminder = revertLatestCompletion(reminder, completion, precedingCompletion);
  return { reminders: replaceRecord(data.reminders, revertedReminder), completions };
}
