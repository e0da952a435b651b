import { FormSheet } from '@/components/layout/FormSheet';
import { ratingInputSchema } from '@/domain/musts';
import type { Must } from '@/domain/schemas/must';
import { useActions } from '@/hooks/useAppStore';
import { usePersonName } from '@/hooks/usePersonName';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { RatingField } from './RatingField';

/** Marks a must done with an optional rating, or changes the rating of a must that is done. */
function RatingForm({ must }: { must: Must }) {
  const { t } = useTranslation();
  const { completeMust, rateMust } = useActions();
  const recommenderName = usePersonName(must.recommenderId);
  const { title, recommenderId } = must;
  const isDone = must.status === 'done';

  const { form, submitForm } = useSaveForm({
    schema: ratingInputSchema,
    defaultValues: { rating: must.rating },
    onSave: ({ rating }) => (isDone ? rateMust(must.id, rating) : completeMust(must.id, rating)),
    getFeedback: () =>
      isDone ? {} : { undoMessage: t('musts.completed', { name: title }), hasHaptic: true },
  });

  return (
    <FormSheet
      title={t('musts.rating.title')}
      subtitle={
        recommenderId === null
          ? title
          : t('musts.rating.subtitle', { title, name: recommenderName })
      }
      submitLabel={t(isDone ? 'musts.rating.save' : 'common.markDone')}
      submitIcon={isDone ? undefined : 'check'}
      onSubmit={submitForm}
    >
      <form.Field name="rating">{(field) => <RatingField field={field} />}</form.Field>
    </FormSheet>
  );
}

export function RatingSheet({ route }: ScreenProps<'RatingSheet'>) {
  const must = useSheetRecord('musts', route.params.mustId);
  return must ? <RatingForm must={must} /> : null;
}
