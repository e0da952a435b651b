import type { AppData } from './appData';
import { createIouEntries, type IouEntry } from './iouEntries';
import { type Money, sortByCurrency, sumAmounts } from './money';
import { groupRecords } from './records';
import { calculateRemainder } from './repayments';
import type { MoneyIou } from './schemas/iou';
import { sortNewestFirst } from './sorting';

/** `amount` is positive if the person owes the owner, and negative if the owner owes the person. */
export interface Balance extends Money {
  /** The open IOUs that make up the balance, newest first. */
  entries: IouEntry<MoneyIou>[];
}

function calculateSignedRemainder({ iou, repaidAmount }: IouEntry<MoneyIou>): number {
  const { amount } = calculateRemainder(iou, repaidAmount);
  return iou.direction === 'owedToMe' ? amount : -amount;
}

/** Returns the net balance in each currency of the person's open money IOUs, even if it is zero. */
export function calculateBalances(
  { ious, repayments }: Pick<AppData, 'ious' | 'repayments'>,
  personId: string,
  preferredCurrency: string,
): Balance[] {
  const openIous = ious
    .filter((iou) => iou.personId === personId && iou.status === 'open')
    .filter((iou) => iou.kind === 'money');
  const sortedIous = sortNewestFirst(openIous, (iou) => iou.date);
  const entriesByCurrency = groupRecords(
    createIouEntries(sortedIous, repayments),
    (entry) => entry.iou.currency,
  );
  const balances = Array.from(entriesByCurrency, ([currency, entries]) => ({
    amount: sumAmounts(entries.map(calculateSignedRemainder)),
    currency,
    entries,
  }));
  return sortByCurrency(balances, preferredCurrency);
}
