import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { getHeroVariant } from '@/components/Heading';
import { HeroCard } from '@/components/HeroCard';
import { countDaysBetween } from '@/domain/dates';
import type { ShoutGroupKind } from '@/domain/schemas/shout';
import type { NextPayerReason } from '@/domain/shoutTallies';
import { useToday } from '@/hooks/useAppStore';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { SHOUT_KIND_APPEARANCES } from './shoutAppearance';

interface Props {
  kind: ShoutGroupKind;
  payerId: string;
  reason: NextPayerReason;
}

export function NextPayerCard({ kind, payerId, reason }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = usePersonName(payerId);
  const today = useToday();
  const title = t('shouts.next', { name });
  // A long name takes width from the avatar.
  const avatarSize = getHeroVariant(title) === 'hero' ? 52 : 32;

  return (
    <HeroCard
      tone={SHOUT_KIND_APPEARANCES[kind].palette}
      leading={
        <View style={styles.avatarOutline}>
          <Avatar personId={payerId} size={avatarSize} />
        </View>
      }
      title={title}
      subtitle={
        reason.type === 'oldestShout'
          ? t('shouts.reasons.oldestShout', { count: countDaysBetween(reason.date, today) })
          : t(`shouts.reasons.${reason.type}`)
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The avatar and the card can have the same tint.
  avatarOutline: { padding: spacing.xxs, borderRadius: radius.pill, backgroundColor: colors.card },
}));
