import { useActions } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that opens the app's page in the system settings. */
export function useSystemSettings(): () => void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { showToast } = useActions();

  return () => {
    notifier
      .openSystemSettings()
      .catch(() => showToast({ message: t('settings.openSettingsFailed'), tone: 'error' }));
  };
}
