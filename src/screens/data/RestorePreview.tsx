import { StyleSheet, View } from 'react-native';

import { PageHeading } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import type { AppData } from '@/domain/appData';
import { toLocalDate } from '@/domain/dates';
import { useAppState, useDataSnapshot } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { ExportRow } from './ExportRow';
import { RecordCountTable } from './RecordCountTable';

interface Props {
  file: { fileName: string; exportedAt: string | null; data: AppData };
  hasStoredData: boolean;
}

export function RestorePreview({ file: { fileName, exportedAt, data }, hasStoredData }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentData = useDataSnapshot();
  const loadError = useAppState((state) => state.loadError);
  const fileTitle =
    exportedAt === null
      ? t('data.restore.ready')
      : t('data.restore.made', { date: formatDate(toLocalDate(exportedAt), 'long') });

  return (
    <>
      <PageHeading
        title={t('data.restore.title')}
        subtitle={t(hasStoredData ? 'data.restore.replacesAll' : 'data.restore.replacesNothing')}
      />
      <View style={styles.file}>
        <Notice tone="mint" icon="file-check-outline" title={fileTitle} message={fileName} />
        {hasStoredData && <ExportRow label={t('data.export.currentLabel')} />}
      </View>
      <RecordCountTable currentData={loadError ? null : currentData} fileData={data} />
    </>
  );
}

const styles = StyleSheet.create({
  file: { gap: spacing.md },
});
