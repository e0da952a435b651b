import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { type FormField, getFieldIssue } from '@/components/form/formField';
import { TextInput } from '@/components/form/TextInput';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_INTERVAL_COUNT } from '@/domain/schemas/reminder';
import { useTranslation } from '@/hooks/useTranslation';
import { iconSize, minHeight, spacing } from '@/theme/tokens';

/** A stepper whose number can also be typed. */
export function IntervalCountField({ field }: { field: FormField<string> }) {
  const { t } = useTranslation();

  const stepCount = (step: number) => {
    const count = (Number.parseInt(field.state.value, 10) || 0) + step;
    field.handleChange(String(Math.min(Math.max(count, 1), MAX_INTERVAL_COUNT)));
  };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon name="autorenew" size={iconSize.row} />
        <Text variant="row" style={styles.label}>
          {t('reminders.edit.every')}
        </Text>
        <Touchable aria-label={t('reminders.edit.decrease')} onPress={() => stepCount(-1)}>
          <IconTile icon="minus" palette="gray" size={minHeight.touchTarget} />
        </Touchable>
        <TextInput
          aria-label={t('reminders.edit.every')}
          variant="heading"
          inputMode="numeric"
          selectTextOnFocus
          value={field.state.value}
          onChangeText={field.handleChange}
          style={styles.input}
        />
        <Touchable aria-label={t('reminders.edit.increase')} onPress={() => stepCount(1)}>
          <IconTile icon="plus" palette="gray" size={minHeight.touchTarget} />
        </Touchable>
      </View>
      <FieldError issue={getFieldIssue(field)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, marginLeft: spacing.lg },
  input: { width: 52, textAlign: 'center' },
});
