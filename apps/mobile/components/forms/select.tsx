import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dropdown, type DropdownProps } from './dropdown';
import { FieldLayout, type FieldLayoutProps } from './field-layout';
import type { FormFieldProps } from './form-field-props';
import { PickerValue } from './picker-value';

export interface SelectProps<Value extends string> extends DropdownProps<Value>, Omit<FieldLayoutProps, 'children'> {
  placeholder?: string;
}

export function Select<Value extends string>({ label, hint, error, placeholder, ...props }: SelectProps<Value>) {
  const { t } = useTranslation();
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  const text = selectedLabel ?? placeholder ?? t('common.choose');
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <Dropdown
        {...props}
        anchorLabel={`${label}: ${text}`}
        anchor={<PickerValue icon={ChevronDown} text={text} isPlaceholder={!selectedLabel} hasError={!!error} />}
      />
    </FieldLayout>
  );
}

type SelectFieldProps<Values extends FieldValues, Output, Value extends string> = FormFieldProps<Values, Output> &
  Pick<SelectProps<Value>, 'options' | 'actions' | 'placeholder'> & { onChange?: (value: Value) => void };

/** A Select bound to a form field, which holds the option's value or '' for none. */
export function SelectField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  onChange,
  ...props
}: SelectFieldProps<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<Value>
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}
