import { useMemo } from 'react';

import type { IouFilter } from '@/domain/iouFilter';
import { listIous } from '@/domain/iouList';
import type { SortOrders } from '@/domain/schemas/settings';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { IOU_KINDS, KIND_APPEARANCES } from './iouAppearance';

export function useIouList(filter: IouFilter, sortOrder: SortOrders['ious']) {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const ious = useData('ious');
  const repayments = useData('repayments');
  const people = useData('people');

  return useMemo(() => {
    const entries = listIous({ ious, repayments, people }, filter, sortOrder, compareText);
    const sections = IOU_KINDS.map((kind) => ({
      id: kind,
      strip: { title: t(`ious.sections.${kind}`), palette: KIND_APPEARANCES[kind].palette },
      rows: entries.filter((entry) => entry.iou.kind === kind),
    }));
    return { entries, sections };
  }, [ious, repayments, people, filter, sortOrder, compareText, t]);
}
