import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Button } from './button';
import { Card } from './card';
import { Text } from './text';

interface EmptyStateAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** The empty, no-results, offline and error states: what happened, and what to do next. */
export function EmptyState({ icon: Icon, title, message, tone = 'primary', action, secondaryAction }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.icon, { backgroundColor: colors[tones[tone].container] }]}>
        <Icon size={32} strokeWidth={1.75} color={colors[tones[tone].content]} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.screenPadding, paddingTop: spacing.xxl },
  icon: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  texts: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: spacing.sm },
});
