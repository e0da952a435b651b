import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { getTitleVariant } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { calculateRemainder } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, spacing } from '@/theme/tokens';

import { AmountText, getAmountVariant } from './AmountText';

interface Props {
  iou: Iou;
  repaidAmount: number;
}

function IouTitle({ iou, repaidAmount }: Props) {
  const { formatMoney } = useFormatters();

  if (iou.kind === 'item') {
    return (
      <Text role="heading" variant={getTitleVariant(iou.item)} style={styles.title}>
        {iou.item}
      </Text>
    );
  }
  const text = formatMoney(iou.status === 'open' ? calculateRemainder(iou, repaidAmount) : iou);
  return (
    <AmountText role="heading" variant={getAmountVariant(text, 'amount')} style={styles.title}>
      {text}
    </AmountText>
  );
}

/** The person, as a link to their screen, above the item or the amount that remains. */
export function IouHeading({ iou, repaidAmount }: Props) {
  const { personId, status, kind, direction } = iou;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const name = usePersonName(personId);
  const person = useRecord('people', personId);

  return (
    <View style={styles.container}>
      <Touchable
        disabled={!person}
        accessibilityHint={person && t('ious.detail.personHint')}
        onPress={() => navigation.navigate('PersonDetail', { personId })}
        style={styles.person}
      >
        <Avatar personId={personId} size={72} />
        <View style={styles.captionRow}>
          <Text variant="row" weight="regular" color="textSecondary" style={styles.caption}>
            {t(`ious.detail.caption.${status}.${kind}.${direction}`, { name })}
          </Text>
          {person && (
            <Icon name="chevron-right" size={iconSize.chip} color={colors.textSecondary} />
          )}
        </View>
      </Touchable>
      <IouTitle iou={iou} repaidAmount={repaidAmount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.xl },
  person: { maxWidth: '100%', alignSelf: 'center', alignItems: 'center', gap: spacing.lg },
  captionRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  caption: { flexShrink: 1, textAlign: 'center' },
  title: { textAlign: 'center' },
});
