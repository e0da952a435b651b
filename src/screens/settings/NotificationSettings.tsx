import { FieldRow } from '@/components/form/FieldRow';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TimeRow } from '@/components/form/TimeRow';
import { SectionHeading } from '@/components/Heading';
import type { Settings } from '@/domain/schemas/settings';
import { useActions, useData } from '@/hooks/useAppStore';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/ServicesContext';

import { PermissionRow } from './PermissionRow';
import { useSystemSettings } from './useSystemSettings';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { hasAppHibernation } = useServices();
  const { updateSettings } = useActions();
  const runSaveAction = useSaveAction({ isRepeatable: true });
  const openSystemSettings = useSystemSettings();
  const settings = useData('settings');

  const saveSettings = (values: Partial<Settings>) => runSaveAction(() => updateSettings(values));

  return (
    <>
      <SectionHeading title={t('settings.notifications')} />
      <PermissionRow />
      <TimeRow
        label={t('settings.defaultTime')}
        time={settings.defaultNotifyTime}
        onChange={(defaultNotifyTime) => saveSettings({ defaultNotifyTime })}
      />
      <SwitchRow
        icon="bell-ring-outline"
        label={t('settings.followUp.label')}
        subtitle={t('settings.followUp.hint')}
        isOn={settings.overdueFollowUpEnabled}
        onChange={(overdueFollowUpEnabled) => saveSettings({ overdueFollowUpEnabled })}
      />
      {hasAppHibernation && (
        <FieldRow
          icon="sleep"
          label={t('settings.hibernation.label')}
          subtitle={t('settings.hibernation.hint')}
          hasChevron
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
