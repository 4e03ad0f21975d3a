import type Big from 'big.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Amount } from './amount';
import { GradientCard } from './gradient-card';
import { Text } from './text';

interface ProfitGradientCardProps {
  label: string;
  profit: Big | null;
  caption?: string;
  testID: string;
  /** Shown below a divider. */
  children: ReactNode;
}

/** A profit as the main figure of a screen. A loss turns the card red. */
export function ProfitGradientCard({ label, profit, caption, testID, children }: ProfitGradientCardProps) {
  const { colors } = useAppTheme();
  const { formatRand } = useFormatter();
  return (
    <GradientCard gradient={profit?.lt(0) ? 'loss' : 'profit'}>
      <Text variant="label" color="onGradient">
        {label}
      </Text>
      <Amount variant="display" color="onGradient" testID={testID}>
        {formatRand(profit)}
      </Amount>
      {caption !== undefined && (
        <Text variant="caption" color="onGradient">
          {caption}
        </Text>
      )}
      <View style={[styles.details, { borderColor: colors.gradientTrack }]}>{children}</View>
    </GradientCard>
  );
}

/** Two columns of supporting figures, which stack when one needs the width. */
export function GradientFigures({ figures }: { figures: { label: string; value: string; testID: string }[] }) {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value, testID }) => (
        <View key={testID} style={styles.figure}>
          <Text variant="caption" color="onGradient">
            {label}
          </Text>
          <Amount color="onGradient" testID={testID}>
            {value}
          </Amount>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, marginTop: spacing.md, paddingTop: spacing.md, borderTopWidth: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figure: { minWidth: '48%', maxWidth: '100%' },
});
