import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { Card } from '@/components/card';
import { getProfitColor } from '@/components/profit-color';
import { Text } from '@/components/text';
import type { Portfolio } from '@/domain/portfolio';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function OverheadsCard({ profitAfterOverheads }: Pick<Portfolio, 'profitAfterOverheads'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatRand } = useFormatter();
  return (
    <Card onPress={() => router.navigate('/overheads')} style={styles.card} testID="dashboard-profit-after-overheads">
      <View style={styles.figure}>
        <Text variant="label" color="onSurfaceVariant">
          {t('dashboard.profitAfterOverheads')}
        </Text>
        <Amount variant="titleLarge" color={getProfitColor(profitAfterOverheads, 'primary')}>
          {formatRand(profitAfterOverheads)}
        </Amount>
      </View>
      <ChevronRight size={18} color={colors.onSurfaceVariant} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.md,
  },
  figure: { flex: 1 },
});
