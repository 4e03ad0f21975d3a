import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { useAppTheme } from '@/theme/theme';
import { radius, shadow, spacing } from '@/theme/tokens';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function useSurfaceStyle(): ViewStyle {
  const { colors } = useAppTheme();
  return { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
}

export function Card({ onPress, style, ...props }: CardProps) {
  const cardStyle = [styles.card, useSurfaceStyle(), style];
  return onPress ? <Touchable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />;
}

/** A card of full-width rows with a divider between them. */
export function RowCard({ children, testID }: Pick<CardProps, 'children' | 'testID'>) {
  return (
    <Card style={styles.rowCard} testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface RowCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a RowCard, for virtualised lists that render each row separately. */
export function RowCardSegment({ isFirst, isLast, children }: RowCardSegmentProps) {
  return (
    <View style={[styles.segment, useSurfaceStyle(), isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card, boxShadow: shadow.card },
  rowCard: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
  segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstSegment: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
