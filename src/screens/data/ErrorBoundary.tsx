import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { ErrorPage } from './ErrorPage';
import { ExportRow } from './ExportRow';

/** Offers an export, so that the data stays reachable if the error recurs at each attempt. */
function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <ErrorPage>
      <View style={styles.content}>
        <EmptyState
          icon="wrench-outline"
          sideIcons={['alert-outline', 'refresh']}
          title={t('data.crash.title')}
          message={t('data.crash.message')}
          action={{ label: t('data.crash.retry'), icon: 'refresh', onPress: onRetry }}
        />
        <ExportRow label={t('data.export.label')} />
      </View>
    </ErrorPage>
  );
}

/** Shows the crash screen after a render error. "Try again" mounts the children anew. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxxl },
});
