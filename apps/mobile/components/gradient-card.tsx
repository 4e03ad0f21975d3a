import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gradients } from '@/theme/colors';
import { radius, shadow, spacing } from '@/theme/tokens';

interface GradientCardProps {
  gradient: keyof typeof gradients;
  children: ReactNode;
  testID?: string;
}

/** Holds a screen's main figure. Text inside it uses the `onGradient` colour. */
export function GradientCard({ gradient, ...props }: GradientCardProps) {
  return <LinearGradient {...props} colors={gradients[gradient]} start={[0, 0]} end={[1, 1]} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.screenPadding, borderRadius: radius.card, boxShadow: shadow.raised },
});
