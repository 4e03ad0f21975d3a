import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { InputFrame } from '@/components/forms/field-layout';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import type { DatePickerProps } from '@/services/date-picker';
import { useAppTheme } from '@/theme/theme';
import { typography } from '@/theme/tokens';

export function BrowserDatePicker({ title, initialDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [date, setDate] = useState(initialDate);
  const { fontFamily, fontSize } = typography.body;
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} disabled={date === ''} onPress={() => onConfirm(date)} />}
    >
      <InputFrame>
        <input
          type="date"
          aria-label={title}
          value={date}
          max={maximumDate}
          onChange={(event) => setDate(event.target.value)}
          style={{ flex: 1, border: 0, outline: 0, background: 'none', color: colors.onSurface, fontFamily, fontSize }}
        />
      </InputFrame>
    </BottomSheet>
  );
}
