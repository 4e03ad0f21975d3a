import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** The fixed bar below a page's content, for its running total and main action. */
export function PageFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      {...props}
      style={[
        styles.footer,
        { paddingBottom: bottom + spacing.md, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screenPadding, paddingTop: spacing.md, borderTopWidth: 1 },
});
