import { findRecord } from './records';
import type { Must, MustType } from './schemas/must';

export interface MustFilter {
  status: Must['status'];
  /** Null matches every type. */
  type: MustType | null;
  /** The musts whose status changed while they were listed. They match either status. */
  retainedIds: readonly string[];
}

export const DEFAULT_MUST_FILTER: MustFilter = { status: 'todo', type: null, retainedIds: [] };

export function matchesMustFilter(must: Must, { status, type, retainedIds }: MustFilter): boolean {
  if (type !== null && must.type !== type) return false;
  return must.status === status || retainedIds.includes(must.id);
}

/** Returns the one must that is new or changed. A deletion has none, and a restore has many. */
function findSavedMust(previousMusts: readonly Must[], musts: readonly Must[]): Must | undefined {
  const previousRecords = new Set(previousMusts);
  const savedMusts = musts.filter((must) => !previousRecords.has(must));
  return savedMusts.length === 1 ? savedMusts[0] : undefined;
}

/** Returns a filter under which a new or listed must is still visible after it is saved. */
export function adjustMustFilter(
  filter: MustFilter,
  previousMusts: readonly Must[],
  musts: readonly Must[],
): MustFilter {
  if (musts.length === 0) return DEFAULT_MUST_FILTER;

  const savedMust = findSavedMust(previousMusts, musts);
  if (!savedMust || matchesMustFilter(savedMust, filter)) return filter;

  const previousMust = findRecord(previousMusts, savedMust.id);
  if (previousMust && !matchesMustFilter(previousMust, filter)) return filter;
  if (previousMust && previousMust.status !== savedMust.status)
    return { ...filter, retainedIds: [...filter.retainedIds, savedMust.id] };

  const type = filter.type === savedMust.type ? filter.type : null;
  return { status: savedMust.status, type, retainedIds: [] };
}
