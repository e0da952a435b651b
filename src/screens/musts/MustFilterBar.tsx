import { memo } from 'react';

import { Chip, ChipBar } from '@/components/Chip';
import { SegmentTabs } from '@/components/SegmentTabs';
import type { MustFilter } from '@/domain/mustFilter';
import { MUST_TYPES } from '@/domain/schemas/must';
import { useTranslation } from '@/hooks/useTranslation';

import { MUST_TYPE_APPEARANCES } from './mustAppearance';

const STATUSES = ['todo', 'done'] as const;

interface Props extends Pick<MustFilter, 'status' | 'type'> {
  onChange: (status: MustFilter['status'], type: MustFilter['type']) => void;
}

export const MustFilterBar = memo(function MustFilterBar({ status, type, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <SegmentTabs
        options={STATUSES.map((value) => ({ value, label: t(`musts.statuses.${value}`) }))}
        selectedValue={status}
        onSelect={(selectedStatus) => onChange(selectedStatus, type)}
      />
      <ChipBar>
        <Chip
          label={t('common.all')}
          fill="card"
          isSelected={type === null}
          onPress={() => onChange(status, null)}
        />
        {MUST_TYPES.map((chipType) => (
          <Chip
            key={chipType}
            label={t(`musts.types.${chipType}`)}
            icon={MUST_TYPE_APPEARANCES[chipType].icon}
            fill="card"
            isSelected={chipType === type}
            onPress={() => onChange(status, chipType)}
          />
        ))}
      </ChipBar>
    </>
  );
});
