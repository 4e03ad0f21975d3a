import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { getProfitColor } from '@/components/profit-color';
import type { Portfolio } from '@/domain/portfolio';
import { useFormatter } from '@/i18n/use-formatter';

export function OverheadsCard({ profitAfterOverheads }: Pick<Portfolio, 'profitAfterOverheads'>) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  return (
    <RowCard testID="dashboard-profit-after-overheads">
      <ListRow
        title={t('dashboard.profitAfterOverheads')}
        value={formatRand(profitAfterOverheads)}
        valueColor={getProfitColor(profitAfterOverheads, 'primary')}
        valueVariant="title"
        onPress={() => router.navigate('/overheads')}
      />
    </RowCard>
  );
}
