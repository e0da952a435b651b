import type { AppData } from './appData';
import { groupRecords } from './records';
import { OWNER_ID } from './schemas/person';
import type { SortOrders } from './schemas/settings';
import type { Shout, ShoutGroup } from './schemas/shout';
import { getNextPayerId, getShoutQueue } from './shouts';
import { type Comparator, compareIsoStrings } from './sorting';

export interface ShoutGroupSummary {
  id: string;
  group: ShoutGroup;
  /** The member ids, next payer first. */
  queue: string[];
  latestShout: Shout | undefined;
}

/** Among equal dates, the shout inserted last is the latest. */
function findLatestShout(shouts: readonly Shout[]): Shout | undefined {
  let latestShout: Shout | undefined;
  for (const shout of shouts) {
    if (!latestShout || shout.date >= latestShout.date) latestShout = shout;
  }
  return latestShout;
}

function createSummaryComparator(
  sortOrder: SortOrders['shouts'],
  compareText: Comparator<string>,
): Comparator<ShoutGroupSummary> {
  const compareNames: Comparator<ShoutGroupSummary> = (first, second) =>
    compareText(first.group.name, second.group.name);
  switch (sortOrder) {
    case 'name':
      return compareNames;
    case 'latestShout':
      return (first, second) =>
        compareIsoStrings(second.latestShout?.date ?? '', first.latestShout?.date ?? '') ||
        compareNames(first, second);
  }
}

export function listShoutGroups(
  { shoutGroups, shouts }: Pick<AppData, 'shoutGroups' | 'shouts'>,
  sortOrder: SortOrders['shouts'],
  compareText: Comparator<string>,
): ShoutGroupSummary[] {
  const shoutsByGroupId = groupRecords(shouts, (shout) => shout.groupId);
  return shoutGroups
    .map((group) => {
      const groupShouts = shoutsByGroupId.get(group.id) ?? [];
      return {
        id: group.id,
        group,
        queue: getShoutQueue(group.memberIds, groupShouts),
        latestShout: findLatestShout(groupShouts),
      };
    })
    .sort(createSummaryComparator(sortOrder, compareText));
}

export function countGroupsWithOwnerNext(summaries: readonly ShoutGroupSummary[]): number {
  return summaries.filter(({ queue }) => getNextPayerId(queue) === OWNER_ID).length;
}
