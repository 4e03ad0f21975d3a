import { useController, type FieldValues } from 'react-hook-form';
import { FieldLayout } from './field-layout';
import type { FormFieldProps } from './form-field-props';
import { TextInput, type TextInputProps } from './text-input';

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'ref' | 'hasError'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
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
        value={field.value}
        hasError={error !== undefined}
        onChangeText={(text) => {
          field.onChange(text);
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
