import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { SegmentTabs } from '@/components/SegmentTabs';
import type { IouFilter } from '@/domain/iouFilter';
import { IOU_DIRECTIONS } from '@/domain/schemas/iou';

interface Props {
  filter: IouFilter;
  onChange: (filter: IouFilter) => void;
}

export function IouFilterBar({ filter, onChange }: Props) {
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
}
