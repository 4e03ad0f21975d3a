import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { RowCard } from '@/components/card';
import { Notice } from '@/components/notice';
import { getProfitColor } from '@/components/profit-color';
import { ProfitGradientCard } from '@/components/profit-gradient-card';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { BUY_OUT_PREMIUM_PERCENT } from '@/domain/outcome';
import type { Portfolio } from '@/domain/portfolio';
import type { CropWhatIf, WhatIfResult } from '@/domain/what-if';
import { CropRow } from '@/features/crops/crop-row';
import { OverheadsCard } from '@/features/dashboard/overheads-card';
import { describeProfitScope, describeShortfall, describeUnpricedTonnes } from '@/features/scenarios/outcome-labels';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

interface ResultProps {
  result: WhatIfResult;
  portfolio: Portfolio;
}

export const WhatIfProfitCard = memo(function WhatIfProfitCard({ result, portfolio }: ResultProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { profit, profitDifference } = result;

  function describeDifference(): string | null {
    if (!profitDifference) return describeUnpricedTonnes(result, t, formatter);
    if (profitDifference.eq(0)) return t('whatIf.sameAsPlan');
    const difference = formatter.formatRand(profitDifference.abs());
    return t(profitDifference.gt(0) ? 'whatIf.abovePlan' : 'whatIf.belowPlan', { difference });
  }

  return (
    <ProfitGradientCard
      label={t('terms.figures.profit')}
      profit={profit}
      caption={describeProfitScope(portfolio.incompletePlanCount, t)}
      testID="what-if-profit"
    >
      {/* Always one line: a change in height would move the sliders during a drag. */}
      <Amount color="onGradient">{describeDifference() ?? ''}</Amount>
    </ProfitGradientCard>
  );
});

export const WhatIfDetails = memo(function WhatIfDetails({ result, portfolio }: ResultProps) {
  const { t } = useTranslation();
  const shortfall = describeShortfall(result, t, useFormatter());
  return (
    <>
      {shortfall && <Notice tone="warning" message={shortfall} />}
      {portfolio.hasOverheads && <OverheadsCard profitAfterOverheads={result.profitAfterOverheads} />}
      <SectionHeader title={t('whatIf.byCrop')} />
      <RowCard>
        {result.crops.map((crop) => (
          <CropResultRow key={crop.position.cropKey} crop={crop} />
        ))}
      </RowCard>
      {result.profitAfterBuyOut && (
        <Notice tone="neutral" message={t('whatIf.buyOutRule', { percent: BUY_OUT_PREMIUM_PERCENT })} />
      )}
    </>
  );
});

function CropResultRow({ crop }: { crop: CropWhatIf }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { position, profit, plannedProfit } = crop;
  const warning = joinDetails(
    !plannedProfit && t('summary.incomplete'),
    describeUnpricedTonnes(crop, t, formatter),
    crop.hasShortfall && t('scenarios.shortfall.briefTonnes', { tonnes: formatter.formatTonnes(crop.shortfallTonnes) }),
  );
  return (
    <View accessible testID={`what-if-${position.cropKey}`} style={styles.cropRow}>
      <CropRow
        crop={position}
        subtitle={plannedProfit ? t('whatIf.planProfit', { profit: formatter.formatRand(plannedProfit) }) : undefined}
        value={formatter.formatRand(profit)}
        valueColor={getProfitColor(profit)}
      >
        {warning !== '' && (
          <Text variant="caption" color="onWarningContainer">
            {warning}
          </Text>
        )}
      </CropRow>
    </View>
  );
}

const styles = StyleSheet.create({
  cropRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
