import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { getToday } from '@/domain/calendar-date';
import { useFormatter } from '@/i18n/use-formatter';
import { useServices } from '@/services/services';
import { radius } from '@/theme/tokens';
import { Touchable } from '../touchable';
import { FieldLayout } from './field-layout';
import type { FormFieldProps } from './form-field-props';
import { PickerValue } from './picker-value';

type DateFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  /** The field holds YYYY-MM instead of YYYY-MM-DD. */
  isMonthOnly?: boolean;
  maximumDate?: string;
};

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isMonthOnly,
  maximumDate,
}: DateFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate, formatMonth } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const value: string = field.value;
  const formatValue = isMonthOnly ? formatMonth : formatDate;
  const text = value ? formatValue(value) : t('common.choose');
  const selectedDate = isMonthOnly && value ? `${value}-01` : value;

  return (
    <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={styles.input}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <PickerValue icon={CalendarDays} text={text} isPlaceholder={!value} hasError={fieldState.invalid} />
      </Touchable>
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={selectedDate || getToday()}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            field.onChange(isMonthOnly ? date.slice(0, 7) : date);
          }}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: { borderRadius: radius.input },
});
