import { memo } from 'react';

import { ChipBar } from '@/components/ChipBar';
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
      <ChipBar
        options={MUST_TYPES.map((value) => ({
          value,
          label: t(`musts.types.${value}`),
          icon: MUST_TYPE_APPEARANCES[value].icon,
        }))}
        selectedValue={type}
        onSelect={(selectedType) => onChange(status, selectedType)}
      />
    </>
  );
});
