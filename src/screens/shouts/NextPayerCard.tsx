import { PersonHeroCard } from '@/components/PersonHeroCard';
import { countDaysBetween } from '@/domain/dates';
import type { ShoutGroupKind } from '@/domain/schemas/shout';
import type { NextPayerReason } from '@/domain/shoutTallies';
import { useToday } from '@/hooks/useAppStore';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';

import { SHOUT_KIND_APPEARANCES } from './shoutAppearance';

interface Props {
  kind: ShoutGroupKind;
  payerId: string;
  reason: NextPayerReason;
}

export function NextPayerCard({ kind, payerId, reason }: Props) {
  const { t } = useTranslation();
  const name = usePersonName(payerId);
  const today = useToday();
  const title = t('shouts.next', { name });

  return (
    <PersonHeroCard
      tone={SHOUT_KIND_APPEARANCES[kind].palette}
      personId={payerId}
      title={title}
      subtitle={
        reason.type === 'oldestShout'
          ? t('shouts.reasons.oldestShout', { count: countDaysBetween(reason.date, today) })
          : t(`shouts.reasons.${reason.type}`)
      }
    />
  );
}
