import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Emphasis } from '@/components/Emphasis';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, spacing } from '@/theme/tokens';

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
      <Icon
        name={isHistoryOnly ? 'history' : 'autorenew'}
        size={iconSize.row}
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
