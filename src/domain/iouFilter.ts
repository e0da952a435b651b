import type { FilterRules } from './listFilter';
import type { Iou } from './schemas/iou';

export type IouFilter = Pick<Iou, 'direction' | 'status'>;

export function matchesIouFilter(iou: Iou, { direction, status }: IouFilter): boolean {
  return iou.direction === direction && iou.status === status;
}

export const IOU_FILTER_RULES: FilterRules<Iou, IouFilter> = {
  defaultFilter: { direction: 'owedToMe', status: 'open' },
  matchesFilter: matchesIouFilter,
  getFilterAfterSave: (filter, { direction, status }, previousIou) => {
    // Settle and Reopen remove the IOU from the current list.
    if (previousIou && previousIou.status !== status) return filter;
    return { direction, status };
  },
};
