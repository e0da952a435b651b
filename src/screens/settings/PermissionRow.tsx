import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/FieldRow';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

import { useSystemSettings } from './useSystemSettings';

export function PermissionRow() {
  const { t } = useTranslation();
  const { requestPermission } = useActions();
  const openSystemSettings = useSystemSettings();
  const permissionStatus = useAppState((state) => state.permissionStatus);

  return (
    <FieldRow
      icon={permissionStatus === 'denied' ? 'bell-off-outline' : 'bell-outline'}
      label={t('settings.permission.label')}
      isTitleShort
      subtitle={t(`settings.permission.status.${permissionStatus}`)}
      // As trailing content, the button wraps below large text. A screen reader reaches it only if
      // the row is not a single accessibility element.
      accessible={false}
      trailing={
        permissionStatus === 'undetermined' ? (
          <Button
            label={t('settings.permission.allow')}
            accessibilityLabel={t('settings.permission.allowLabel')}
            isCompact
            onPress={() => void requestPermission()}
          />
        ) : (
          <Button
            label={t('settings.openSettings')}
            variant={permissionStatus === 'denied' ? 'primary' : 'secondary'}
            isCompact
            onPress={openSystemSettings}
          />
        )
      }
    />
  );
}
