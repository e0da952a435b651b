import { SectionHeading } from '@/components/Heading';
import { useTranslation } from '@/hooks/useTranslation';

import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { RestoreRow } from './RestoreRow';

/** The "Your data" section of Settings. */
export function DataSettings() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t('data.heading')} subtitle={t('data.privacy')} />
      <ExportRow label={t('data.export.label')} />
      <RestoreRow />
      <DeleteAllRow label={t('data.deleteAll.label')} />
    </>
  );
}
