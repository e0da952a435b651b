import { StyleSheet, View } from 'react-native';

import { type IconAppearance, IconTile } from '@/components/IconTile';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { Text } from '@/components/Text';
import type { PersonUsage } from '@/domain/personUsage';
import type { Identified } from '@/domain/records';
import { calculateRemainder, getRepaidAmount } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';
import { spacing } from '@/theme/tokens';

/** Per section. The content of a dialog is not virtualised. */
const MAX_ROW_COUNT = 15;

interface SectionProps<Row> extends IconAppearance {
  usageKey: keyof PersonUsage;
  records: readonly Row[];
  formatRecord: (record: Row) => string;
}

function UsageSection<Row extends Identified>({
  usageKey,
  records,
  formatRecord,
  ...appearance
}: SectionProps<Row>) {
  const { t } = useTranslation();
  const hiddenCount = records.length - MAX_ROW_COUNT;

  if (records.length === 0) return null;
  return (
    <View accessible style={styles.section}>
      <IconTile {...appearance} />
      <View style={styles.names}>
        <Text variant="metadata" color="textSecondary">
          {t(`people.usage.${usageKey}`, { count: records.length })}
        </Text>
        {records.slice(0, MAX_ROW_COUNT).map((record) => (
          <Text key={record.id} weight="semibold" numberOfLines={3}>
            {formatRecord(record)}
          </Text>
        ))}
        {hiddenCount > 0 && (
          <Text color="textSecondary">{t('common.andMore', { count: hiddenCount })}</Text>
        )}
      </View>
    </View>
  );
}

/** Names each record that blocks the deletion of a person. */
export function PersonUsageList({ usage }: { usage: PersonUsage }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const repayments = useData('repayments');

  const describeIou = (iou: Iou) => {
    if (iou.kind === 'item') return iou.item;
    const remainder = calculateRemainder(iou, getRepaidAmount(repayments, iou.id));
    return joinDetails([
      t(`ious.person.money.${iou.direction}`, { money: formatMoney(remainder) }),
      iou.note,
    ]);
  };

  return (
    <>
      <UsageSection
        usageKey="shoutGroups"
        icon={SECTION_ICONS.shouts}
        palette="amber"
        records={usage.shoutGroups}
        formatRecord={(group) => group.name}
      />
      <UsageSection
        usageKey="rotations"
        icon={SECTION_ICONS.turns}
        palette="lime"
        records={usage.rotations}
        formatRecord={(rotation) => rotation.name}
      />
      <UsageSection
        usageKey="openIous"
        icon={SECTION_ICONS.ious}
        palette="mint"
        records={usage.openIous}
        formatRecord={describeIou}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.md },
  names: { flex: 1, gap: spacing.xs },
});
