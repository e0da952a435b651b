import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';
import { type SaveFormOptions, useSaveForm } from './useSaveForm';

/** Extends useSaveForm with a confirmation before unsaved changes are discarded. */
export function useEditorForm<Values, Input>(options: SaveFormOptions<Values, Input>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const saveForm = useSaveForm(options);
  const hasChanges = useSelector(saveForm.form.store, (state) => !state.isDefaultValue);

  usePreventRemove(hasChanges && !saveForm.isClosing, ({ data }) => {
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

  return saveForm;
}
