import type { IconAppearance } from '@/components/IconTile';
import type { Iou, IouDirection } from '@/domain/schemas/iou';

export const IOU_KINDS = ['money', 'item'] as const;

export const KIND_APPEARANCES: Record<Iou['kind'], IconAppearance> = {
  money: { icon: 'cash', palette: 'mint' },
  item: { icon: 'package-variant-closed', palette: 'violet' },
};

export const DIRECTION_APPEARANCES: Record<IouDirection, IconAppearance> = {
  owedToMe: { icon: 'arrow-bottom-left', palette: 'mint' },
  iOwe: { icon: 'arrow-top-right', palette: 'coral' },
};
