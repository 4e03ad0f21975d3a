import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { CONTROL_HEIGHT, radius, spacing } from '@/theme/tokens';
import { Text } from '../text';

export interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldLayout({ label, hint, error, children }: FieldLayoutProps) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function FieldMessage({ hint, error }: Pick<FieldLayoutProps, 'hint' | 'error'>) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="error">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="onSurfaceVariant">
      {hint}
    </Text>
  ) : null;
}

interface InputFrameProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box of every text, select and date input. */
export function InputFrame({ hasError, isFocused, children }: InputFrameProps) {
  const { colors } = useAppTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View
      style={[
        styles.frame,
        (isFocused || hasError) && styles.emphasisedFrame,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.error : validBorderColor },
      ]}
    >
      {children}
    </View>
  );
}

/** Fields side by side. They stack when a column would be narrower than `minColumnWidth` at the user's text size. */
export function FieldRow({ minColumnWidth = 150, children }: { minColumnWidth?: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  emphasisedFrame: { paddingHorizontal: 13, borderWidth: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
