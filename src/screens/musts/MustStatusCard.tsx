import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import type { IconAppearance } from '@/components/IconTile';
import { toLocalDate } from '@/domain/dates';
import type { Must } from '@/domain/schemas/must';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';

import { MUST_TYPE_APPEARANCES } from './mustAppearance';

const DONE_APPEARANCE: IconAppearance = { icon: 'check-circle-outline', palette: 'mint' };

export function MustStatusCard({ must: { type, status, addedAt, doneAt } }: { must: Must }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDatePhrase } = useFormatters();
  const { icon, palette } = status === 'done' ? DONE_APPEARANCE : MUST_TYPE_APPEARANCES[type];

  const getTitle = () => {
    if (status === 'todo') return t(`musts.detail.todoTitles.${type}`);
    if (doneAt === null) return t('musts.statuses.done');
    return t('musts.detail.done', { date: formatDatePhrase(doneAt) });
  };

  return (
    <HeroCard
      tone={palette}
      leading={<Icon name={icon} size={44} color={colors.palettes[palette].text} />}
      title={getTitle()}
      subtitle={t('musts.detail.added', { date: formatDatePhrase(toLocalDate(addedAt)) })}
    />
  );
}
