import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { spacing } from '@/theme/tokens';

/** The live figures above a form's Save button. */
export function PreviewRow({ caption, value }: { caption: string; value: string }) {
  if (useIsTextLarge()) {
    return (
      <View>
        <Amount variant="caption" color="onSurfaceVariant">
          {caption}
        </Amount>
        <Amount variant="label">{value}</Amount>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Amount variant="bodySmall" color="onSurfaceVariant">
        {caption}
      </Amount>
      <Amount align="right">{value}</Amount>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
