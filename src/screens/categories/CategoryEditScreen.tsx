import { useSelector } from '@tanstack/react-form';

import { TitleField } from '@/components/form/TitleField';
import { SectionHeading } from '@/components/Heading';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { createCategoryInputSchema, suggestCategoryColor } from '@/domain/categories';
import type { Category } from '@/domain/schemas/category';
import { useActions, useData } from '@/hooks/useAppStore';
import { useNamedDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { sendPickerResult } from '@/navigation/pickerResults';
import type { ScreenProps } from '@/navigation/routes';

import { ColorField } from './ColorField';
import { IconField } from './IconField';

export function CategoryEditScreen({ route }: ScreenProps<'CategoryEdit'>) {
  const { categoryId, pickerId } = route.params;
  const { t } = useTranslation();
  const { addCategory, updateCategory, deleteCategory } = useActions();
  const confirmDeletion = useNamedDeleteConfirmation();
  const categories = useData('categories');
  const reminders = useData('reminders');
  const category = useRecord('categories', categoryId);

  const { form, submitForm } = useEditorForm({
    collectionName: 'categories',
    recordId: categoryId,
    schema: createCategoryInputSchema(categories, categoryId),
    defaultValues: category ?? { name: '', icon: 'home', color: suggestCategoryColor(categories) },
    onAdd: (input) => {
      const newCategoryId = addCategory(input);
      if (pickerId) sendPickerResult(pickerId, [newCategoryId]);
    },
    onUpdate: updateCategory,
  });
  const color = useSelector(form.store, (state) => state.values.color);

  const confirmCategoryDeletion = ({ id, name }: Category) =>
    confirmDeletion({
      name,
      message: t('categories.deleteMessage', {
        count: reminders.filter((reminder) => reminder.categoryId === id).length,
      }),
      onDelete: () => deleteCategory(id),
    });

  return (
    <EditorScreen
      onSubmit={submitForm}
      deleteAction={
        category && {
          label: t('categories.delete'),
          onPress: () => confirmCategoryDeletion(category),
        }
      }
    >
      <form.Field name="name">
        {(field) => (
          <TitleField
            field={field}
            label={t('form.name')}
            placeholder={t('categories.namePlaceholder')}
            autoFocus={!categoryId}
          />
        )}
      </form.Field>
      <SectionHeading title={t('categories.colour')} />
      <form.Field name="color">{(field) => <ColorField field={field} />}</form.Field>
      <SectionHeading title={t('categories.icon')} />
      <form.Field name="icon">{(field) => <IconField field={field} palette={color} />}</form.Field>
    </EditorScreen>
  );
}
