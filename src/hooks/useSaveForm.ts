import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { type SaveFeedback, useSaveAction } from './useSaveAction';

export interface SaveFormOptions<Values, Input> {
  /** Validates the field values and converts them to the input of the store action. */
  schema: z.ZodType<Input, Values>;
  /** Read once, at mount. */
  defaultValues: NoInfer<Values>;
  onSave: (input: Input) => void;
  getFeedback?: (input: Input) => SaveFeedback;
}

/** Creates a form that closes its screen after a save, and keeps its values if the save fails. */
export function useSaveForm<Values, Input>({
  schema,
  defaultValues,
  onSave,
  getFeedback,
}: SaveFormOptions<Values, Input>) {
  const navigation = useNavigation();
  const runSaveAction = useSaveAction();
  const [initialValues] = useState(defaultValues);
  const [isClosing, setIsClosing] = useState(false);

  const validator: z.ZodType<unknown, Values> = schema;
  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validator },
    onSubmit: ({ value }) => {
      if (isClosing) return;
      const input = schema.parse(value);
      if (runSaveAction(() => onSave(input), getFeedback?.(input))) setIsClosing(true);
    },
  });

  // usePreventRemove reads the last rendered flag, so navigation waits for isClosing to render.
  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    navigation.goBack();
  }, [isClosing, navigation]);

  const closeForm = useCallback(() => setIsClosing(true), []);

  const submitForm = async () => {
    // Validating after a save would report the saved name as a duplicate.
    if (isClosing) return;
    // handleSubmit stops at an existing error, which may be stale if the schema has changed.
    await form.validate('submit');
    await form.handleSubmit();
  };

  return { form, isClosing, submitForm, closeForm };
}

export type SaveForm<Values> = ReturnType<typeof useSaveForm<Values, unknown>>['form'];
