import { type PropsWithChildren, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { FormScrollContext } from '../form/useFormScroll';
import type { IconName } from '../Icon';
import type { Pagination } from './usePagination';

/** Renders the buttons for the previous and next pages, if any, around the current page's rows. */
export function PageButtons({
  pagination,
  children,
}: PropsWithChildren<{ pagination: Pagination }>) {
  const { t } = useTranslation();
  const formScroll = useContext(FormScrollContext);
  const viewRef = useRef<View>(null);

  const changePage = (direction: -1 | 1) => {
    pagination.changePage(direction);
    if (viewRef.current) formScroll?.scrollToView(viewRef.current);
  };

  const renderButton = (direction: -1 | 1, label: string, icon: IconName) => (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      isCompact
      onPress={() => changePage(direction)}
      style={styles.button}
    />
  );

  return (
    <View ref={viewRef} collapsable={false}>
      {pagination.hasPreviousPage && renderButton(-1, t('common.previousPage'), 'chevron-up')}
      {children}
      {pagination.hasNextPage && renderButton(1, t('common.nextPage'), 'chevron-down')}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.md },
});
