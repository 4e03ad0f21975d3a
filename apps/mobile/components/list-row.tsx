import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { COMPACT_WINDOW_WIDTH, MIN_TOUCH_SIZE, spacing, type TextVariant } from '@/theme/tokens';
import { Amount } from './amount';
import { getMinTitleWidth } from './get-min-title-width';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { useIsTextLarge } from './use-is-text-large';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'testID'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** The key figure, on the right. It moves below the title when both do not fit. */
  value?: string;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
  valueCaption?: string;
  /** Drawn between the title and the value. */
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Removes the padding, for a row inside a padded Card. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  value,
  valueColor,
  valueVariant,
  valueCaption,
  badge,
  leading,
  trailing,
  hasChevron,
  isFlush,
  onPress,
  ...props
}: ListRowProps) {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const defaultValueVariant = leading && width < COMPACT_WINDOW_WIDTH ? 'label' : 'bodyStrong';
  const style = [styles.row, !isFlush && styles.padded];
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={[styles.titles, { flexBasis: getMinTitleWidth(title, 'bodyStrong') * fontScale }]}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={isTextLarge ? 3 : 2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color={subtitleColor} numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {badge}
        {value !== undefined && (
          <View style={styles.values}>
            <Amount variant={valueVariant ?? defaultValueVariant} color={valueColor} align="right">
              {value}
            </Amount>
            {valueCaption !== undefined && (
              <Amount variant="caption" color="onSurfaceVariant" align="right">
                {valueCaption}
              </Amount>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && !isTextLarge && <ChevronRight size={18} color={colors.onSurfaceVariant} />}
    </>
  );

  return onPress ? (
    <Touchable {...props} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, paddingVertical: 11 },
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // No flexShrink: Yoga ignores the flexBasis of a sole child that both grows and shrinks, so nothing would wrap.
  titles: { flexGrow: 1, maxWidth: '100%' },
  values: { maxWidth: '100%', marginLeft: 'auto' },
});
