import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { Notice } from '@/components/Notice';
import { toLocalDate } from '@/domain/dates';
import { MAX_FILE_MEGABYTES } from '@/domain/exportFormat';
import { useActions, useAppState, useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

function useExportStatus(): string {
  const { t } = useTranslation();
  const { formatDatePhrase } = useFormatters();
  const loadError = useAppState((state) => state.loadError);
  const { lastExportedAt } = useData('settings');

  if (loadError) return t('data.export.rawHint');
  if (lastExportedAt === null) return t('data.export.neverMade');
  const date = toLocalDate(lastExportedAt);
  return t('data.export.lastMade', { date: formatDatePhrase(date) });
}

/** Shows its error inline, because a dialog and the crash screen have no feedback bar. */
export function ExportRow({ label }: { label: string }) {
  const { t } = useTranslation();
  const { exportData } = useActions();
  const status = useExportStatus();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runExport = async () => {
    setErrorMessage(null);
    const error = await exportData();
    if (!error) return;
    const message = t(`data.export.errors.${error}`, { megabytes: MAX_FILE_MEGABYTES });
    AccessibilityInfo.announceForAccessibility(message);
    setErrorMessage(message);
  };

  return (
    <View>
      <FieldRow
        icon="export-variant"
        label={label}
        subtitle={status}
        hasChevron
        onPress={() => void runExport()}
      />
      {errorMessage !== null && (
        <View style={styles.error}>
          <Notice tone="error" icon="alert-circle-outline" message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingTop: spacing.md },
});
