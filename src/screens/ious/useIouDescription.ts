import type { Iou } from '@/domain/schemas/iou';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';

/** Returns the text that identifies an IOU, such as "$20.00 lent to Sam". */
export function useIouDescription(iou: Iou): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const name = usePersonName(iou.personId);

  return t(`ious.description.${iou.direction}`, {
    subject: iou.kind === 'money' ? formatMoney(iou) : iou.item,
    name,
  });
}
