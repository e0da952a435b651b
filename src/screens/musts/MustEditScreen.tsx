import { NoteRowField } from '@/components/form/NoteRowField';
import { PersonField } from '@/components/form/PersonField';
import { TextRowField } from '@/components/form/TextRowField';
import { TilesField } from '@/components/form/TilesField';
import { TitleField } from '@/components/form/TitleField';
import { SectionHeading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { mustInputSchema } from '@/domain/musts';
import { MUST_TYPES } from '@/domain/schemas/must';
import { useActions } from '@/hooks/useAppStore';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { MUST_TYPE_APPEARANCES } from './mustAppearance';

export function MustEditScreen({ route }: ScreenProps<'MustEdit'>) {
  const { mustId, type: presetType = 'film' } = route.params;
  const { t } = useTranslation();
  const { addMust, updateMust } = useActions();
  const must = useRecord('musts', mustId);
  const typeOptions = MUST_TYPES.map((type) => ({
    value: type,
    label: t(`musts.types.${type}`),
    image: <IconTile {...MUST_TYPE_APPEARANCES[type]} size={44} />,
  }));

  const { form, submitForm } = useEditorForm({
    collectionName: 'musts',
    recordId: mustId,
    schema: mustInputSchema,
    defaultValues: must ?? { title: '', type: presetType, recommenderId: null, note: '', link: '' },
    onAdd: addMust,
    onUpdate: updateMust,
  });

  return (
    <EditorScreen onSubmit={submitForm}>
      <form.Field name="title">
        {(field) => (
          <TitleField
            field={field}
            label={t('form.title')}
            placeholder={t('musts.edit.titlePlaceholder')}
            autoFocus={!must}
          />
        )}
      </form.Field>

      <SectionHeading title={t('musts.edit.type')} />
      <form.Field name="type">
        {(field) => (
          <TilesField
            field={field}
            label={t('musts.edit.type')}
            options={typeOptions}
            columnCount={3}
          />
        )}
      </form.Field>

      <SectionHeading title={t('common.details')} />
      <form.Field name="recommenderId">
        {(field) => <PersonField field={field} label={t('musts.recommender')} mode="optional" />}
      </form.Field>
      <form.Field name="note">
        {(field) => <NoteRowField field={field} placeholder={t('musts.edit.notePlaceholder')} />}
      </form.Field>
      <form.Field name="link">
        {(field) => (
          <TextRowField
            field={field}
            icon="link-variant"
            label={t('musts.link')}
            placeholder={t('musts.edit.linkPlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
    </EditorScreen>
  );
}
