import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '@/theme/tokens';
import { getMinTitleWidth } from './get-min-title-width';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, caption, action, trailing }: SectionHeaderProps) {
  const flexBasis = getMinTitleWidth(title, 'title') * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" style={[styles.title, { flexBasis }]}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {caption}
        </Text>
      )}
      {action && (
        <Touchable onPress={action.onPress} hitSlop={spacing.sm} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  action: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 7,
    borderRadius: radius.full,
  },
});
