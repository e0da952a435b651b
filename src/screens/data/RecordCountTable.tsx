import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { AppData } from '@/domain/appData';
import { countRecords, RECORD_KINDS, type RecordKind } from '@/domain/exportSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

interface Props {
  /** Null if the stored data is unreadable, which hides its column. */
  currentData: AppData | null;
  fileData: AppData;
}

function RecordCountRow({ currentData, fileData, recordKind }: Props & { recordKind: RecordKind }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const kind = t(`data.kinds.${recordKind}`);
  const currentCount = currentData && formatNumber(countRecords(currentData, recordKind));
  const fileCount = formatNumber(countRecords(fileData, recordKind));
  const label =
    currentCount === null
      ? t('data.restore.fileOnly', { kind, fileCount })
      : t('data.restore.comparison', { kind, currentCount, fileCount });

  return (
    <View accessible aria-label={label} style={styles.row}>
      <Text weight="medium" style={styles.kind}>
        {kind}
      </Text>
      {currentCount !== null && (
        <Text color="textSecondary" style={styles.count}>
          {currentCount}
        </Text>
      )}
      <Text weight="bold" style={styles.count}>
        {fileCount}
      </Text>
    </View>
  );
}

/** Compares the record counts of a file with those of the data that it would replace. */
export function RecordCountTable(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.header]}>
        {props.currentData && (
          <Text variant="label" color="textSecondary" style={styles.count}>
            {t('data.restore.currentColumn')}
          </Text>
        )}
        <Text variant="label" style={styles.count}>
          {t('data.restore.fileColumn')}
        </Text>
      </View>
      {RECORD_KINDS.map((recordKind) => (
        <RecordCountRow key={recordKind} recordKind={recordKind} {...props} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  header: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingTop: spacing.xxl },
  kind: { flex: 1 },
  count: { width: '28%', textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
