import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props of every input that is bound to a react-hook-form field. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
