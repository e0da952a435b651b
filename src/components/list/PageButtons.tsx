import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import type { Page, Pagination } from './usePagination';

/** Renders the buttons for the previous and next pages, if any, around the current page's rows. */
export function PageButtons({
  pagination,
  children,
}: PropsWithChildren<{ pagination: Pagination }>) {
  const { t } = useTranslation();

  const renderButton = (page: Page | null, icon: IconName) =>
    page && (
      <Button
        label={t('common.showPage', {
          first: page.startIndex + 1,
          last: page.endIndex,
          total: pagination.itemCount,
        })}
        icon={icon}
        variant="secondary"
        isCompact
        onPress={() => pagination.showPage(page)}
        style={styles.button}
      />
    );

  return (
    <>
      {renderButton(pagination.previousPage, 'chevron-up')}
      {children}
      {renderButton(pagination.nextPage, 'chevron-down')}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.md },
});
