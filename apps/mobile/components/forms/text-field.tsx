import { useController, type FieldValues } from 'react-hook-form';
import { FieldLayout } from './field-layout';
import type { FormFieldProps } from './form-field-props';
import { TextInput, type TextInputProps } from './text-input';

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'ref' | 'hasError'>;

interface DisplayProps {
  /** Shown instead of the form value. */
  displayText?: string;
  /** Converts the input's edited text to the form value. */
  toFormValue?: (text: string) => string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  displayText,
  toFormValue = (text) => text,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output> & DisplayProps) {
  const {
    field: { ref, ...field },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <TextInput
        aria-label={label}
        {...inputProps}
        ref={ref}
        value={displayText ?? field.value}
        hasError={error !== undefined}
        onChangeText={(text) => {
          field.onChange(toFormValue(text));
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          onBlur?.(event);
          // Leaving a field empty is not an error until the form is saved.
          if (field.value !== '') field.onBlur();
        }}
      />
    </FieldLayout>
  );
}
