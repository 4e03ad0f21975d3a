import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'primary', icon: Icon }: BadgeProps) {
  const { colors } = useAppTheme();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {Icon && <Icon size={14} color={colors[content]} />}
      <Text variant="captionStrong" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
