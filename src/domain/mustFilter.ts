import type { FilterRules } from './listFilter';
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

export const MUST_FILTER_RULES: FilterRules<Must, MustFilter> = {
  getDefaultFilter: () => DEFAULT_MUST_FILTER,
  matchesFilter: matchesMustFilter,
  getFilterAfterSave: (filter, { id, status, type }, previousMust) => {
    if (previousMust && previousMust.status !== status) {
      return { ...filter, retainedIds: [...filter.retainedIds, id] };
    }
    return { status, type: filter.type === type ? type : null, retainedIds: [] };
  },
};
