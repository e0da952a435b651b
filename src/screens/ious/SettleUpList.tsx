import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { IouEntry } from '@/domain/iouEntries';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { IouSummaryRow } from './IouSummaryRow';

/** The content of a dialog is not virtualised. */
const MAX_ROW_COUNT = 50;

/** The IOUs that the Settle up dialog is about to settle. */
export function SettleUpList({ entries }: { entries: readonly IouEntry[] }) {
  const { t } = useTranslation();
  const hiddenCount = entries.length - MAX_ROW_COUNT;

  return (
    <View>
      {entries.slice(0, MAX_ROW_COUNT).map(({ id, iou, repaidAmount }) => (
        <IouSummaryRow key={id} iou={iou} repaidAmount={repaidAmount} />
      ))}
      {hiddenCount > 0 && (
        <Text color="textSecondary" style={styles.hiddenCount}>
          {t('common.andMore', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenCount: { paddingTop: spacing.lg },
});
