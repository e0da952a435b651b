import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Emphasis } from '@/components/Emphasis';
import { LineIcon } from '@/components/LineIcon';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

interface Props {
  nextDue: string;
  /** Explains that the completion is older than the latest one. */
  isHistoryOnly?: boolean;
}

/** The due date that saving a sheet results in. */
export function NextDuePreview({ nextDue, isHistoryOnly }: Props) {
  const colors = useColors();
  const { formatDate } = useFormatters();

  return (
    <View aria-live="polite" style={styles.row}>
      <LineIcon
        name={isHistoryOnly ? 'history' : 'autorenew'}

        color={colors.textSecondary}
      />
      <Text color="textSecondary" style={styles.text}>
        <Trans
          i18nKey={
            isHistoryOnly ? 'reminders.completion.historyOnly' : 'reminders.completion.nextDue'
          }
          components={{ value: <Emphasis /> }}
          values={{ date: formatDate(nextDue, 'longWeekday') }}
        />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
