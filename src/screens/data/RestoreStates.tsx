import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PageHeading } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ExportFileError } from '@/domain/exportErrors';
import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { formatRestoreError } from './restoreErrorText';

export function RestoreIntro() {
  const { t } = useTranslation();

  return (
    <>
      <PageHeading title={t('data.restore.title')} />
      <EmptyState
        icon="tray-arrow-down"
        sideIcons={['file-document-outline', 'cellphone']}
        title={t('data.restore.intro.title')}
        message={t('data.restore.intro.message')}
      />
    </>
  );
}

export function RestoreProgress() {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <>
      <PageHeading title={t('data.restore.title')} subtitle={t('data.restore.checking')} />
      <ActivityIndicator aria-hidden size="large" color={colors.brandText} style={styles.spinner} />
    </>
  );
}

export function RestoreError({ fileName, error }: { fileName: string; error: ExportFileError }) {
  const { t } = useTranslation();

  return (
    <>
      <PageHeading title={t('data.restore.title')} subtitle={fileName || undefined} />
      <View style={styles.error}>
        <Notice
          tone="error"
          icon="file-alert-outline"
          title={t(`data.restoreErrors.causes.${error.code}.title`)}
          message={formatRestoreError(t, error)}
        />
        <Text color="textSecondary">{t('data.restoreErrors.unchanged')}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.xxxl },
  error: { gap: spacing.xl },
});
