import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useCallback, useRef, useState } from 'react';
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
  // A ref, so that a successful submit closes the form without rendering it again.
  const isClosingRef = useRef(false);

  const validator: z.ZodType<unknown, Values> = schema;
  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validator },
  });

  const closeForm = useCallback(() => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    Keyboard.dismiss();
    navigation.goBack();
  }, [navigation]);

  const showFieldErrors = async () => {
    // handleSubmit stops at an existing error, which may be stale if the schema has changed.
    await form.validate('submit');
    // After a submission attempt, each change revalidates the form.
    await form.handleSubmit();
  };

  const submitForm = async () => {
    // Validating after a save would report the saved name as a duplicate.
    if (isClosingRef.current) return;
    const { success, data: input } = schema.safeParse(form.state.values);
    if (!success) await showFieldErrors();
    else if (runSaveAction(() => onSave(input), getFeedback?.(input))) closeForm();
  };

  return { form, isClosingRef, submitForm, closeForm };
}

export type SaveForm<Values> = ReturnType<typeof useSaveForm<Values, unknown>>['form'];
