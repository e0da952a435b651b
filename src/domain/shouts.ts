import { z } from 'zod';

import type { AppData, Changes } from './appData';
import { createAmountInputSchema } from './money';
import { getRecord, removeRecord, replaceRecord } from './records';
import { createPastDateSchema, currencySchema, idSchema, noteSchema } from './schemas/fields';
import type { Shout } from './schemas/shout';
import { compareIsoStrings, sortNewestFirst } from './sorting';

export type ShoutInput = Omit<Shout, 'id' | 'groupId'>;
export type ShoutFormValues = z.input<ReturnType<typeof createShoutInputSchema>>;

/** A blank amount converts to a null amount and a null currency. */
export function createShoutInputSchema(today: string, languageTag: string) {
  return z
    .object({
      payerId: idSchema,
      date: createPastDateSchema(today),
      amount: z
        .string()
        .transform((text) => (text.trim() === '' ? null : text))
        .pipe(createAmountInputSchema(languageTag).nullable()),
      currency: currencySchema,
      note: noteSchema,
    })
    .transform((input): ShoutInput =>
      input.amount === null ? { ...input, currency: null } : input,
    );
}

interface QueueMember {
  id: string;
  dates: string[];
  latestDate: string;
}

/** Compares two members' dates from the newest back. The earlier or missing date sorts first. */
function compareShoutDates(firstDates: readonly string[], secondDates: readonly string[]): number {
  const firstHistory = sortNewestFirst(firstDates, (date) => date);
  const secondHistory = sortNewestFirst(secondDates, (date) => date);
  for (const [index, firstDate] of firstHistory.entries()) {
    const order = compareIsoStrings(firstDate, secondHistory[index] ?? '');
    if (order !== 0) return order;
  }
  return firstHistory.length - secondHistory.length;
}

/**
 * Orders `memberIds` by who pays next, given one group's shouts. The oldest latest shout is first.
 * Equal dates are decided by the preceding shouts, and a full tie by member order.
 */
export function getShoutQueue(
  memberIds: readonly string[],
  shouts: readonly Pick<Shout, 'payerId' | 'date'>[],
): string[] {
  const members = memberIds.map((id): QueueMember => ({ id, dates: [], latestDate: '' }));
  const membersById = new Map(members.map((member) => [member.id, member]));
  shouts.forEach(({ payerId, date }) => {
    const member = membersById.get(payerId);
    if (!member) return;
    member.dates.push(date);
    if (date > member.latestDate) member.latestDate = date;
  });

  // compareShoutDates sorts whole histories, so it runs only when the latest dates are equal.
  return members
    .sort(
      (first, second) =>
        compareIsoStrings(first.latestDate, second.latestDate) ||
        compareShoutDates(first.dates, second.dates),
    )
    .map((member) => member.id);
}

export function getNextPayerId(queue: readonly string[]): string {
  const [nextPayerId] = queue;
  if (nextPayerId === undefined) throw new Error('No next payer: queue.length=0');
  return nextPayerId;
}

/** Returns the shouts of one group, newest first. */
export function getShoutHistory(shouts: readonly Shout[], groupId: string): Shout[] {
  return sortNewestFirst(
    shouts.filter((shout) => shout.groupId === groupId),
    (shout) => shout.date,
  );
}

export function addShout(data: AppData, groupId: string, input: ShoutInput, id: string): Changes {
  const group = getRecord(data.shoutGroups, groupId);
  return { shouts: [...data.shouts, { id, groupId: group.id, ...input }] };
}

export function updateShout(data: AppData, shoutId: string, input: ShoutInput): Changes {
  return { shouts: replaceRecord(data.shouts, { ...getRecord(data.shouts, shoutId), ...input }) };
}

export function deleteShout(data: AppData, shoutId: string): Changes {
  return { shouts: removeRecord(data.shouts, shoutId) };
}
