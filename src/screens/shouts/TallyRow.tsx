import { memo } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { TallyMarks } from '@/components/TallyMarks';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

interface Props {
  memberId: string;
  shoutCount: number;
  latestDate: string | undefined;
  /** Empty if none of the member's shouts has an amount. */
  totalsText: string;
}

export const TallyRow = memo(function TallyRow({
  memberId,
  shoutCount,
  latestDate,
  totalsText,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate } = useFormatters();
  const name = usePersonName(memberId);
  const details = joinDetails([
    latestDate ? formatRelativeDate(latestDate) : t('shouts.noShouts'),
    totalsText !== '' && t('shouts.detail.total', { money: totalsText }),
  ]);

  return (
    <View
      accessible
      aria-label={t('shouts.detail.tallyRow', { name, count: shoutCount, details })}
      style={styles.row}
    >
      <Avatar personId={memberId} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="row" style={styles.name}>
            {name}
          </Text>
          {shoutCount > 0 && <TallyMarks count={shoutCount} isNumberShown />}
        </View>
        <Text variant="metadata" color="textSecondary">
          {details}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  body: { flex: 1 },
  // The marks share a line with the name only, so that the totals have the full width.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
}));
