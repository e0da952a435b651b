import type { ValidationErrorParams } from '@/domain/validation';

export interface FieldIssue {
  message: string;
  maximum?: number | bigint;
  params?: ValidationErrorParams;
}

/** The part of a TanStack Form field that the field components use. */
export interface FormField<Value> {
  state: { value: Value; meta: { errors: readonly (FieldIssue | undefined)[] } };
  handleChange: (value: Value) => void;
}

export function getFieldIssue(field: Pick<FormField<unknown>, 'state'>): FieldIssue | undefined {
  return field.state.meta.errors[0];
}
