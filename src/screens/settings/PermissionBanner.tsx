import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { useSystemSettings } from './useSystemSettings';

export function PermissionBanner() {
  const { t } = useTranslation();
  const openSystemSettings = useSystemSettings();
  const isDenied = useAppState((state) => state.permissionStatus === 'denied');

  if (!isDenied) return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="coral"
        icon="bell-off-outline"
        title={t('settings.banner.title')}
        message={t('settings.banner.message')}
      >
        <Button
          label={t('settings.openSettings')}
          isCompact
          onPress={openSystemSettings}
          style={styles.button}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.lg },
  button: { alignSelf: 'flex-end' },
});
