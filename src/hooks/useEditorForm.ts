import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useCallback } from 'react';

import type { CollectionName } from '@/domain/appData';

import { useDialog } from './useDialog';
import { useRecord } from './useRecord';
import { type SaveFormOptions, useSaveForm } from './useSaveForm';
import { useTranslation } from './useTranslation';

interface Options<Values, Input> extends Omit<SaveFormOptions<Values, Input>, 'onSave'> {
  collectionName: CollectionName;
  /** The route's record id. Undefined for a new record. */
  recordId: string | undefined;
  onAdd: (input: NoInfer<Input>) => void;
  onUpdate: (recordId: string, input: NoInfer<Input>) => void;
}

/**
 * Extends useSaveForm with a confirmation before unsaved changes are discarded. If the edited
 * record is deleted, the editor closes without one as soon as it has focus.
 */
export function useEditorForm<Values, Input>({
  collectionName,
  recordId,
  onAdd,
  onUpdate,
  ...formOptions
}: Options<Values, Input>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const record = useRecord(collectionName, recordId);
  const isRecordDeleted = recordId !== undefined && !record;
  const { form, isClosingRef, submitForm, closeForm } = useSaveForm<Values, Input>({
    ...formOptions,
    onSave: (input) => (recordId === undefined ? onAdd(input) : onUpdate(recordId, input)),
  });
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);

  useFocusEffect(
    useCallback(() => {
      if (isRecordDeleted) closeForm();
    }, [isRecordDeleted, closeForm]),
  );

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    showDialog({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      cancelLabel: t('form.discard.cancel'),
      actions: [
        {
          label: t('form.discard.confirm'),
          variant: 'destructive',
          onPress: () => navigation.dispatch(data.action),
        },
      ],
    });
  });

  return { form, submitForm };
}
