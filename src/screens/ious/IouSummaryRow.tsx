import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { calculateRemainder } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { DIRECTION_APPEARANCES } from './iouAppearance';
import { IouMetadata } from './IouMetadata';

interface Props {
  iou: Iou;
  repaidAmount: number;
  onPress?: () => void;
}

/** An open IOU in a list that belongs to one person, so the row does not name them. */
export function IouSummaryRow({ iou, repaidAmount, onPress }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isItem = iou.kind === 'item';

  return (
    <ListRow
      title={
        isItem
          ? iou.item
          : t(`ious.person.money.${iou.direction}`, {
              money: formatMoney(calculateRemainder(iou, repaidAmount)),
            })
      }
      subtitle={
        <IouMetadata
          iou={iou}
          prefix={isItem ? t(`ious.person.item.${iou.direction}`) : undefined}
        />
      }
      leading={<IconTile {...DIRECTION_APPEARANCES[iou.direction]} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
