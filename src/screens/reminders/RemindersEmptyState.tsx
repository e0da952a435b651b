import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ButtonProps } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

const SUGGESTIONS = [
  { titleKey: 'smokeAlarms', intervalCount: 1, intervalUnit: 'month' },
  { titleKey: 'dentist', intervalCount: 6, intervalUnit: 'month' },
  { titleKey: 'carService', intervalCount: 1, intervalUnit: 'year' },
  { titleKey: 'gutters', intervalCount: 1, intervalUnit: 'year' },
] as const;

export function RemindersEmptyState({ addAction }: { addAction: ButtonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="bell-outline"
      sideIcons={['home-outline', 'car-outline']}
      title={t('reminders.empty.title')}
      message={t('reminders.empty.message')}
      action={addAction}
    >
      <Text variant="label" color="textSecondary" style={styles.suggestionsLabel}>
        {t('reminders.empty.suggestions')}
      </Text>
      <ChipGroup isCentered>
        {SUGGESTIONS.map(({ titleKey, ...interval }) => {
          const title = t(`reminders.suggestions.${titleKey}`);
          return (
            <Chip
              key={titleKey}
              label={title}
              fill="card"
              onPress={() =>
                navigation.navigate('ReminderEdit', { preset: { title, ...interval } })
              }
            />
          );
        })}
      </ChipGroup>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  suggestionsLabel: { marginTop: spacing.xxxl, marginBottom: spacing.md, textAlign: 'center' },
});
