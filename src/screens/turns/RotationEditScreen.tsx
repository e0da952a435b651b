import { MembersField } from '@/components/form/MembersField';
import { TitleField } from '@/components/form/TitleField';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { getCurrentMemberId, rotationInputSchema, updateRotationMembers } from '@/domain/rotations';
import { useActions } from '@/hooks/useAppStore';
import { useEditorForm } from '@/hooks/useEditorForm';
import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

export function RotationEditScreen({ route }: ScreenProps<'RotationEdit'>) {
  const { t } = useTranslation();
  const { addRotation, updateRotation } = useActions();
  const getPersonName = usePersonNameLookup();
  const rotation = useRecord('rotations', route.params.rotationId);

  const { form, submitForm } = useEditorForm({
    collectionName: 'rotations',
    recordId: route.params.rotationId,
    schema: rotationInputSchema,
    defaultValues: rotation ?? { name: '', memberIds: [] },
    onAdd: addRotation,
    onUpdate: updateRotation,
  });

  const getMembersHint = (memberIds: string[]) => {
    if (!rotation || memberIds.length === 0) return t('turns.edit.newMembersHint');
    const currentId = getCurrentMemberId(updateRotationMembers(rotation, memberIds));
    return t('turns.edit.membersHint', { name: getPersonName(currentId) });
  };

  return (
    <EditorScreen onSubmit={submitForm}>
      <form.Field name="name">
        {(field) => (
          <TitleField
            field={field}
            label={t('form.name')}
            placeholder={t('turns.edit.namePlaceholder')}
            autoFocus={!rotation}
          />
        )}
      </form.Field>
      <form.Field name="memberIds">
        {(field) => <MembersField field={field} hint={getMembersHint(field.state.value)} />}
      </form.Field>
    </EditorScreen>
  );
}
