import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '../chip';
import { FieldLayout } from './field-layout';
import type { FormFieldProps } from './form-field-props';

type ChoiceFieldProps<Values extends FieldValues, Output, Value extends string> = FormFieldProps<Values, Output> & {
  options: Option<Value>[];
  onChange?: (value: Value) => void;
  trailing?: ReactNode;
};

/** A single choice shown as chips. Sheets use it instead of SelectField, whose menu would open behind them on iOS. */
export function ChoiceField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  label,
  hint,
  options,
  onChange,
  trailing,
}: ChoiceFieldProps<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup<Value>
        label={label}
        options={options}
        trailing={trailing}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </FieldLayout>
  );
}
