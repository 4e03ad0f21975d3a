import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { RowCardSegment } from '@/components/card';
import { EmptyState, type EmptyStateProps } from '@/components/empty-state';
import { FieldMessage } from '@/components/forms/field-layout';
import { GradientCard } from '@/components/gradient-card';
import { Page } from '@/components/page/page';
import { PageList, PageScrollView } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { Text } from '@/components/text';
import { sumBy } from '@/domain/decimal';
import { calculateInputTotals, type InputTotal } from '@/domain/input-prices';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { selectInputPricesBySeason } from '@/store/selectors/season-costs';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { InputTotalRow } from './input-total-row';

const selectInputTotalsBySeason = createSelector(
  [selectInputPricesBySeason, selectPlanSummariesBySeason],
  calculateInputTotals,
);

export function InputPricesScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const season = useScreenSelector(selectActiveSeason);
  const totals = useScreenSelector((state) => selectInputTotalsBySeason(state, season?.id));
  const addAction = {
    label: t('inputPrices.add'),
    icon: Plus,
    onPress: () => router.navigate({ pathname: '/input-price-editor', params: { seasonId: season?.id } }),
  };
  const emptyState: EmptyStateProps = season
    ? { icon: Tags, title: t('inputPrices.emptyTitle'), message: t('inputPrices.emptyMessage'), action: addAction }
    : {
        icon: CalendarRange,
        title: t('seasons.emptyTitle'),
        message: t('inputPrices.noSeasonMessage'),
        action: { label: t('seasons.add'), icon: Plus, onPress: () => router.navigate('/season-editor') },
      };

  return (
    <Page title={t('inputPrices.title')} subtitle={joinDetails(t('dashboard.allFarms'), season?.label)}>
      {totals.length === 0 ? (
        <PageScrollView onRefresh={syncNow}>
          <EmptyState {...emptyState} />
        </PageScrollView>
      ) : (
        <>
          <PageList
            isContiguous
            data={totals}
            keyExtractor={({ inputPrice }) => inputPrice.id}
            renderItem={({ item, index }) => (
              <RowCardSegment isFirst={index === 0} isLast={index === totals.length - 1}>
                <InputTotalRow total={item} />
              </RowCardSegment>
            )}
            onRefresh={syncNow}
            header={<OrderTotalCard totals={totals} />}
            footer={<FieldMessage hint={t('inputPrices.usageHint')} />}
          />
          <PageFooter>
            <Button {...addAction} />
          </PageFooter>
        </>
      )}
    </Page>
  );
}

function OrderTotalCard({ totals }: { totals: InputTotal[] }) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  return (
    <GradientCard gradient="profit">
      <Text variant="label" color="onGradient">
        {t('inputPrices.orderTotal')}
      </Text>
      <Amount variant="display" color="onGradient" testID="input-order-total">
        {formatRand(sumBy(totals, ({ cost }) => cost))}
      </Amount>
      <Text variant="caption" color="onGradient">
        {t('inputPrices.orderTotalCaption')}
      </Text>
    </GradientCard>
  );
}
