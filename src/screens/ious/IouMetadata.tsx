import { Emphasis } from '@/components/Emphasis';
import type { Iou } from '@/domain/schemas/iou';
import { useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/joinDetails';

function DueText({ dueDate }: { dueDate: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const dueText = useFormatters().formatDueText(dueDate);

  if (dueDate < today) return <Emphasis color="danger">{dueText}</Emphasis>;
  if (dueDate === today) return <Emphasis>{t('ious.due', { dueText })}</Emphasis>;
  return t('ious.due', { dueText });
}

/** The subtitle of an IOU's row. The note is last, because a long subtitle is truncated. */
export function IouMetadata({ iou, prefix }: { iou: Iou; prefix?: string }) {
  const { date, dueDate, settledAt, note } = iou;
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatters();
  const today = useToday();
  const [firstNoteLine] = note.split('\n');
  const settledKey = prefix ? 'ious.settledOnAfterPrefix' : 'ious.settledOn';
  const dateText =
    settledAt === null
      ? formatRelativeDate(date)
      : t(settledKey, { date: formatDate(settledAt, 'short', today) });

  if (settledAt !== null || dueDate === null) return joinDetails([prefix, dateText, firstNoteLine]);
  return (
    <>
      {joinDetails([prefix, dateText])}
      {DETAIL_SEPARATOR}
      <DueText dueDate={dueDate} />
      {firstNoteLine ? `\n${firstNoteLine}` : null}
    </>
  );
}
