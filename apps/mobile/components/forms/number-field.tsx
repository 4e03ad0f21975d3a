import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseDecimalInput, type DecimalLimits } from '@/domain/decimal-input';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import { Chip } from '../chip';
import { Text } from '../text';
import { InputAction } from './input-action';
import { TextField, type TextFieldProps } from './text-field';

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  limits: DecimalLimits;
  unit?: string;
};

const MIN_GROUPED_VALUE = 1000;

const removeGroupSeparators = (text: string) => text.replace(/\u00a0/g, '');

/** Holds the typed text. The form's schema converts it, through `createDecimalSchema` with the same `limits`. */
export function NumberField<Values extends FieldValues, Output>({
  limits,
  unit,
  trailing,
  ...props
}: NumberFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { formatDecimal, formatInputValue } = useFormatter();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const text: string = field.value;
  const result = parseDecimalInput(text, limits);
  // Group separators are for display only, so a digit typed into "3 400" is valid and the cursor stays in position.
  const [editedText, setEditedText] = useState('');
  const isGrouped = result.status === 'valid' && Math.abs(result.value) >= MIN_GROUPED_VALUE;
  const groupedText = isGrouped ? formatDecimal(result.value) : text;

  function replaceText(newText: string) {
    if (newText === text) return;
    field.onChange(newText);
    props.onChangeText?.(newText);
  }

  // Decimal keypads have no minus key.
  const toggleSign = () => replaceText(/^[-−]/.test(text) ? text.slice(1) : `-${text}`);

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        keyboardType="decimal-pad"
        // The default label of the button above the iOS number pad is always English.
        inputAccessoryViewButtonLabel={t(props.returnKeyType === 'done' ? 'common.done' : 'common.next')}
        displayText={removeGroupSeparators(editedText) === text ? editedText : groupedText}
        toFormValue={removeGroupSeparators}
        onChangeText={(newText) => {
          setEditedText(newText);
          props.onChangeText?.(removeGroupSeparators(newText));
        }}
        onBlur={(event) => {
          setEditedText('');
          if (result.status === 'valid') replaceText(formatInputValue(result.value));
          props.onBlur?.(event);
        }}
        trailing={
          <>
            {unit !== undefined && (
              <Text variant="bodySmall" color="onSurfaceVariant">
                {unit}
              </Text>
            )}
            {limits.min < 0 && <InputAction icon={Diff} label={t('common.toggleSign')} onPress={toggleSign} />}
            {trailing}
          </>
        }
      />
      {fieldState.error && result.status === 'ambiguous' && (
        <View style={styles.candidates}>
          {result.candidates.map((candidate) => (
            <Chip
              key={candidate}
              label={formatDecimal(candidate)}
              onPress={() => replaceText(formatInputValue(candidate))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  candidates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
