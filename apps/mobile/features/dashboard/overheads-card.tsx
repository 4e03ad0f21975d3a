import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/amount';
import { Card } from '@/components/card';
import { getProfitColor } from '@/components/profit-color';
import { Text } from '@/components/text';
import type { Portfolio } from '@/domain/portfolio';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

export function OverheadsCard({ profitAfterOverheads }: Pick<Portfolio, 'profitAfterOverheads'>) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  return (
    <Card onPress={() => router.navigate('/overheads')} style={styles.card} testID="dashboard-profit-after-overheads">
      <Text variant="label" color="onSurfaceVariant">
        {t('dashboard.profitAfterOverheads')}
      </Text>
      <Amount variant="titleLarge" color={getProfitColor(profitAfterOverheads, 'primary')}>
        {formatRand(profitAfterOverheads)}
      </Amount>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.screenPadding, paddingVertical: spacing.md },
});
