import { type SectionName, SORT_ORDERS } from '@/domain/schemas/settings';
import { useActions, useSortOrder } from '@/hooks/useAppStore';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/ServicesContext';

import { IconTarget } from '../IconButton';

export function SortMenu({ section }: { section: SectionName }) {
  const { t } = useTranslation();
  const { Menu } = useServices();
  const { setSortOrder } = useActions();
  const runSaveAction = useSaveAction({ isRepeatable: true });
  const selectedOrder = useSortOrder(section);

  return (
    <Menu
      title={t('common.sortBy')}
      accessibilityLabel={t('common.sortedBy', {
        sortOrder: t(`common.sortOrders.${selectedOrder}`),
      })}
      options={SORT_ORDERS[section].map((sortOrder) => ({
        label: t(`common.sortOrders.${sortOrder}`),
        isSelected: sortOrder === selectedOrder,
        onSelect: () => runSaveAction(() => setSortOrder(section, sortOrder)),
      }))}
    >
      <IconTarget icon="sort-variant" />
    </Menu>
  );
}
