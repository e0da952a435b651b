import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FieldLabel } from '@/components/form/FieldLabel';
import type { FormField } from '@/components/form/formField';
import { TilesField } from '@/components/form/TilesField';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { PageButtons } from '@/components/list/PageButtons';
import { usePagination } from '@/components/list/usePagination';
import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

/** `columnCount` fits every name at 320 pt. `collapsedCount` payers show before Show all. */
function getLayout(names: readonly string[]) {
  const maxNameLength = Math.max(...names.map((name) => name.length));
  if (maxNameLength <= 6) return { columnCount: 4, collapsedCount: 8 };
  if (maxNameLength <= 9) return { columnCount: 3, collapsedCount: 6 };
  return { columnCount: 1, collapsedCount: 4 };
}

interface Props {
  field: FormField<string>;
  /** The preselected payer must be first, because a large group starts collapsed. */
  payerIds: readonly string[];
}

export function PayerField({ field, payerIds }: Props) {
  const { t } = useTranslation();
  const getPersonName = usePersonNameLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('shouts.sheet.payer');
  const { columnCount, collapsedCount } = getLayout(payerIds.map(getPersonName));
  const pagination = usePagination(payerIds);

  const renderPayers = (visibleIds: readonly string[]) =>
    columnCount > 1 ? (
      <TilesField
        field={field}
        label={label}
        columnCount={Math.min(columnCount, payerIds.length)}
        options={visibleIds.map((payerId) => ({
          value: payerId,
          label: getPersonName(payerId),
          image: <Avatar personId={payerId} size={44} />,
        }))}
      />
    ) : (
      <View role="radiogroup" aria-label={label}>
        {visibleIds.map((payerId) => (
          <ChoiceRow
            key={payerId}
            role="radio"
            title={getPersonName(payerId)}
            leading={<Avatar personId={payerId} />}
            isSelected={payerId === field.state.value}
            onPress={() => field.handleChange(payerId)}
          />
        ))}
      </View>
    );

  return (
    <View>
      <FieldLabel label={label} />
      {isExpanded ? (
        <PageButtons pagination={pagination}>{renderPayers(pagination.pageItems)}</PageButtons>
      ) : (
        renderPayers(payerIds.slice(0, collapsedCount))
      )}
      {!isExpanded && payerIds.length > collapsedCount && (
        <Button
          label={t('shouts.sheet.showAllPayers', { count: payerIds.length })}
          icon="chevron-down"
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: { marginTop: spacing.md },
});
