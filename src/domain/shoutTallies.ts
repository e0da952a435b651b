import { type Money, sumByCurrency } from './money';
import { groupRecords } from './records';
import type { Shout } from './schemas/shout';

export interface MemberTally {
  memberId: string;
  /** One date per shout, newest first. */
  shoutDates: string[];
  /** One total per currency. */
  totals: Money[];
}

export type NextPayerReason =
  | { type: 'oldestShout'; date: string }
  | { type: 'neverShouted' | 'firstNeverShouted' | 'tieByEarlierShouts' | 'tieByMemberOrder' };

export function getShoutMoney({ amount, currency }: Shout): Money | null {
  return amount === null || currency === null ? null : { amount, currency };
}

/** Returns one tally per member in `queue` order, given the group's shouts newest first. */
export function getMemberTallies(
  queue: readonly string[],
  history: readonly Shout[],
): MemberTally[] {
  const shoutsByPayerId = groupRecords(history, (shout) => shout.payerId);
  return queue.map((memberId) => {
    const shouts = shoutsByPayerId.get(memberId) ?? [];
    return {
      memberId,
      shoutDates: shouts.map((shout) => shout.date),
      totals: sumByCurrency(shouts.map(getShoutMoney).filter((money) => money !== null)),
    };
  });
}

/** Returns the rule that puts the first member of `tallies` ahead of the second. */
export function getNextPayerReason(tallies: readonly MemberTally[]): NextPayerReason {
  const [firstDates = [], secondDates = []] = tallies.map((tally) => tally.shoutDates);
  const [latestDate] = firstDates;

  if (latestDate === undefined) {
    return { type: secondDates.length === 0 ? 'firstNeverShouted' : 'neverShouted' };
  }
  if (latestDate !== secondDates[0]) return { type: 'oldestShout', date: latestDate };
  const isFullTie = firstDates.join() === secondDates.join();
  return { type: isFullTie ? 'tieByMemberOrder' : 'tieByEarlierShouts' };
}
