import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendar-date';
import { useLanguage } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';

/** A picker is open while mounted. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

function AndroidDatePicker({ initialDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  // Created once, because the library resets the open dialog to `value` whenever a callback prop changes.
  const [dialog] = useState(() => (
    <DateTimePicker
      value={parseCalendarDate(initialDate)}
      maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.cancel') }}
      onValueChange={(_event, date) => onConfirm(toCalendarDate(date))}
      onDismiss={onCancel}
    />
  ));
  return dialog;
}

function IosDatePicker({ title, initialDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        display="inline"
        locale={`${language}-ZA`}
        accentColor={colors.primary}
        value={parseCalendarDate(selectedDate)}
        maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
