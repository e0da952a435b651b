import { useSelector } from '@tanstack/react-form';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/form/AmountField';
import { ChipsField } from '@/components/form/ChipsField';
import { TitleField } from '@/components/form/TitleField';
import { Text } from '@/components/Text';
import type { IouFormValues } from '@/domain/iouInput';
import type { SaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { IOU_KINDS, KIND_APPEARANCES } from './iouAppearance';

interface Props {
  form: SaveForm<IouFormValues>;
  /** Locks the kind and the currency. */
  isLocked: boolean;
}

/** The amount or the item, and the choice between the two. */
export function IouKindFields({ form, isLocked }: Props) {
  const { t } = useTranslation();
  const { kind, direction, currency } = useSelector(form.store, (state) => state.values);
  const kindOptions = IOU_KINDS.map((value) => ({
    value,
    label: t(`ious.edit.kinds.${value}`),
    icon: KIND_APPEARANCES[value].icon,
  }));

  const changeCurrency = (code: string) => form.setFieldValue('currency', code);

  return (
    <View style={styles.container}>
      <View style={styles.subject}>
        {kind === 'money' && (
          <form.Field name="amount">
            {(field) => (
              <AmountField
                variant="title"
                field={field}
                label={t('ious.edit.amount')}
                currency={currency}
                onCurrencyChange={isLocked ? undefined : changeCurrency}
                autoFocus={field.state.value === ''}
              />
            )}
          </form.Field>
        )}
        {kind === 'item' && (
          <form.Field name="item">
            {(field) => (
              <TitleField
                field={field}
                label={t('ious.edit.item')}
                placeholder={t(`ious.edit.itemPlaceholder.${direction}`)}
                autoFocus={field.state.value === ''}
              />
            )}
          </form.Field>
        )}
      </View>
      {isLocked ? (
        <Text variant="metadata" color="textSecondary">
          {t('ious.edit.locked', { currency })}
        </Text>
      ) : (
        <form.Field name="kind">
          {(field) => <ChipsField field={field} options={kindOptions} />}
        </form.Field>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.lg },
  // The height of the amount field, so that the chips stay in position when the kind changes.
  subject: { minHeight: 64, justifyContent: 'center' },
});
