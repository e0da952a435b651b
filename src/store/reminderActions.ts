import {
  addCompletion,
  type CompletionInput,
  deleteCompletion,
  updateCompletion,
} from '@/domain/completions';
import {
  addReminder,
  deleteReminder,
  type ReminderInput,
  updateReminder,
} from '@/domain/reminders';

import type { ActionContext } from './actionContext';

export function createReminderActions({ getData, commitChanges, createId }: ActionContext) {
  return {
    addReminder: (input: ReminderInput) =>
      commitChanges(addReminder(getData(), input, createId(), new Date())),
    updateReminder: (reminderId: string, input: ReminderInput) =>
      commitChanges(updateReminder(getData(), reminderId, input)),
    postponeReminder: (reminderId: string, nextDue: string) =>
      commitChanges(updateReminder(getData(), reminderId, { nextDue })),
    deleteReminder: (reminderId: string) => commitChanges(deleteReminder(getData(), reminderId)),
    addCompletion: (reminderId: string, input: CompletionInput) =>
      commitChanges(addCompletion(getData(), reminderId, input, createId())),
    updateCompletion: (completionId: string, input: CompletionInput) =>
      commitChanges(updateCompletion(getData(), completionId, input)),
    deleteCompletion: (completionId: string) =>
      commitChanges(deleteCompletion(getData(), completionId)),
  };
}
