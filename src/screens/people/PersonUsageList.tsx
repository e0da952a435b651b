import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type IconAppearance, IconTile } from '@/components/IconTile';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { Text } from '@/components/Text';
import type { PersonUsage } from '@/domain/personUsage';
import { calculateRemainder, getRepayments, sumRepayments } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/joinDetails';
import { spacing } from '@/theme/tokens';

interface SectionProps extends IconAppearance {
  usageKey: keyof PersonUsage;
  names: string[];
}

function UsageSection({ usageKey, names, ...appearance }: SectionProps) {
  const { t } = useTranslation();

  if (names.length === 0) return null;
  return (
    <View accessible style={styles.section}>
      <IconTile {...appearance} />
      <View style={styles.names}>
        <Text variant="metadata" color="textSecondary">
          {t(`people.usage.${usageKey}`, { count: names.length })}
        </Text>
        {names.map((name, index) => (
          <Text key={index} weight="semibold" numberOfLines={3}>
            {name}
          </Text>
        ))}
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
    const remainder = calculateRemainder(iou, sumRepayments(getRepayments(repayments, iou.id)));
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
        names={usage.shoutGroups.map((group) => group.name)}
      />
      <UsageSection
        usageKey="rotations"
        icon={SECTION_ICONS.turns}
        palette="lime"
        names={usage.rotations.map((rotation) => rotation.name)}
      />
      <UsageSection
        usageKey="openIous"
        icon={SECTION_ICONS.ious}
        palette="mint"
        names={usage.openIous.map(describeIou)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.md },
  names: { flex: 1, gap: spacing.xs },
});
