import { useNavigation } from '@react-navigation/native';

import { FieldRow } from '@/components/form/FieldRow';
import { useTranslation } from '@/hooks/useTranslation';

export function RestoreRow({ subtitle }: { subtitle?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FieldRow
      icon="tray-arrow-down"
      label={t('data.restore.label')}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
