import type { FilterRules } from './listFilter';
import { type Iou, IOU_DIRECTIONS, type IouDirection } from './schemas/iou';

export type IouFilter = Pick<Iou, 'direction' | 'status'>;

export function matchesIouFilter(iou: Iou, { direction, status }: IouFilter): boolean {
  return iou.direction === direction && iou.status === status;
}

/** Returns the first direction that has an open IOU. */
function getDefaultDirection(ious: readonly Iou[]): IouDirection {
  const hasOpenIou = (direction: IouDirection) =>
    ious.some((iou) => matchesIouFilter(iou, { direction, status: 'open' }));
  return IOU_DIRECTIONS.find(hasOpenIou) ?? 'owedToMe';
}

export const IOU_FILTER_RULES: FilterRules<Iou, IouFilter> = {
  getDefaultFilter: (ious) => ({ direction: getDefaultDirection(ious), status: 'open' }),
  matchesFilter: matchesIouFilter,
  getFilterAfterSave: (filter, { direction, status }, previousIou) => {
    // Settle and Reopen remove the IOU from the current list.
    if (previousIou && previousIou.status !== status) return filter;
    return { direction, status };
  },
};
