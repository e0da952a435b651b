import { SectionHeading } from '@/components/Heading';
import type { TurnEvent } from '@/domain/schemas/rotation';
import { countTurns } from '@/domain/turnEvents';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';

import { HistoryTally } from '../reminders/HistoryTally';

export function TurnHistoryHeading({ history }: { history: readonly TurnEvent[] }) {
  const { t } = useTranslation();
  const doneCount = countTurns(history, 'done');
  const skippedCount = countTurns(history, 'skipped');
  const summary = joinDetails([
    t('turns.history.doneCount', { count: doneCount }),
    skippedCount > 0 && t('turns.history.skippedCount', { count: skippedCount }),
  ]);

  return (
    <SectionHeading
      title={t('common.history')}
      subtitle={history.length === 0 ? t('turns.history.empty') : summary}
      trailing={<HistoryTally count={doneCount} />}
    />
  );
}
