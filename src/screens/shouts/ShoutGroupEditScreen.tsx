import { MembersField } from '@/components/form/MembersField';
import { TilesField } from '@/components/form/TilesField';
import { TitleField } from '@/components/form/TitleField';
import { SectionHeading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { SHOUT_GROUP_KINDS } from '@/domain/schemas/shout';
import { type ShoutGroupInput, shoutGroupInputSchema } from '@/domain/shoutGroups';
import { useActions } from '@/hooks/useAppStore';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { SHOUT_KIND_APPEARANCES } from './shoutAppearance';

const NEW_GROUP_VALUES: ShoutGroupInput = { name: '', kind: 'coffee', memberIds: [] };

export function ShoutGroupEditScreen({ route }: ScreenProps<'ShoutGroupEdit'>) {
  const { t } = useTranslation();
  const { addShoutGroup, updateShoutGroup } = useActions();
  const group = useRecord('shoutGroups', route.params.groupId);
  const { form, submitForm } = useEditorForm({
    collectionName: 'shoutGroups',
    recordId: route.params.groupId,
    schema: shoutGroupInputSchema,
    defaultValues: group ?? NEW_GROUP_VALUES,
    onAdd: addShoutGroup,
    onUpdate: updateShoutGroup,
  });
  const kindOptions = SHOUT_GROUP_KINDS.map((kind) => ({
    value: kind,
    label: t(`shouts.kinds.${kind}`),
    image: <IconTile {...SHOUT_KIND_APPEARANCES[kind]} size={44} />,
  }));

  return (
    <EditorScreen onSubmit={submitForm}>
      <form.Field name="name">
        {(field) => (
          <TitleField
            field={field}
            label={t('form.name')}
            placeholder={t('shouts.edit.namePlaceholder')}
            autoFocus={!group}
          />
        )}
      </form.Field>

      <SectionHeading title={t('shouts.edit.kind')} />
      <form.Field name="kind">
        {(field) => (
          <TilesField
            field={field}
            label={t('shouts.edit.kind')}
            options={kindOptions}
            columnCount={kindOptions.length}
          />
        )}
      </form.Field>

      <form.Field name="memberIds">
        {(field) => <MembersField field={field} hint={t('shouts.edit.membersHint')} />}
      </form.Field>
    </EditorScreen>
  );
}
