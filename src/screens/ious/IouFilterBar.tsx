import { memo } from 'react';

import { Chip } from '@/components/Chip';
import { SegmentTabs } from '@/components/SegmentTabs';
import type { IouFilter } from '@/domain/iouFilter';
import { IOU_DIRECTIONS } from '@/domain/schemas/iou';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  filter: IouFilter;
  onChange: (filter: IouFilter) => void;
}

export const IouFilterBar = memo(function IouFilterBar({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const isSettled = filter.status === 'settled';

  return (
    <SegmentTabs
      options={IOU_DIRECTIONS.map((value) => ({ value, label: t(`ious.directions.${value}`) }))}
      selectedValue={filter.direction}
      onSelect={(direction) => onChange({ ...filter, direction })}
      trailing={
        <Chip
          label={t('ious.settled')}
          icon="history"
          fill="card"
          isSelected={isSettled}
          onPress={() => onChange({ ...filter, status: isSettled ? 'open' : 'settled' })}
        />
      }
    />
  );
});
