import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '@/components/disclaimer';
import { Notice } from '@/components/notice';
import { PageScrollView } from '@/components/page/page-content';
import type { PlanSummary } from '@/domain/plan-summary';
import { calculateScenarios } from '@/domain/scenarios';
import { calculateSensitivityGrid, type SensitivityStepPercent } from '@/domain/sensitivity';
import { openPlanEditor } from '@/features/plans/plan-routes';
import { describeMissingInput, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { BuyOutAssumption } from './buy-out-assumption';
import { ScenarioTable } from './scenario-table';
import { SensitivitySection } from './sensitivity-section';

export function ScenariosTab({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const { formatTonnes, formatRandPerTonne } = useFormatter();
  const [enteredBuyOutPrice, setEnteredBuyOutPrice] = useState<number | null>(null);
  const [stepPercent, setStepPercent] = useState<SensitivityStepPercent>(10);
  const scenarios = useMemo(() => calculateScenarios(summary, enteredBuyOutPrice), [summary, enteredBuyOutPrice]);
  const grid = useMemo(
    () => calculateSensitivityGrid(summary, stepPercent, enteredBuyOutPrice),
    [summary, stepPercent, enteredBuyOutPrice],
  );
  const { plan, projection } = summary;
  const hasGrid = projection.isComplete && projection.pricePerTonne !== null;
  const visibleOutcomes = [...Object.values(scenarios), ...(hasGrid ? grid.cells.flat() : [])];
  const buyOutPrice = visibleOutcomes.find((outcome) => outcome.hasShortfall)?.buyOutPrice;

  return (
    <PageScrollView>
      {!projection.isComplete && <MissingInputsNotice summary={summary} />}
      <ScenarioTable scenarios={scenarios} />
      {buyOutPrice && (
        <BuyOutAssumption
          price={buyOutPrice}
          isDefaultPrice={enteredBuyOutPrice === null}
          onChange={setEnteredBuyOutPrice}
        />
      )}
      {projection.requiredUnsoldPrice && (
        <Notice
          tone="info"
          icon={Scale}
          message={t('scenarios.requiredPrice', {
            tonnes: formatTonnes(projection.unsoldTonnes),
            price: formatRandPerTonne(projection.requiredUnsoldPrice),
          })}
        />
      )}
      {projection.isCostCoveredByContracts && <Notice tone="primary" message={t('scenarios.costCovered')} />}
      {hasGrid && (
        <SensitivitySection
          projection={projection}
          grid={grid}
          stepPercent={stepPercent}
          onStepChange={setStepPercent}
        />
      )}
      {projection.isComplete && !hasGrid && (
        <Notice tone="info" message={t('scenarios.grid.needsPrice')} onPress={() => openPlanEditor(plan.id)} />
      )}
      <Disclaimer />
    </PageScrollView>
  );
}

function MissingInputsNotice({ summary: { plan, projection } }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();
  const { missingInputs, unsoldTonnes } = projection;
  const isOnlyPriceMissing = missingInputs.every(({ kind }) => kind === 'planPrice');
  const reasons = missingInputs.map((missingInput) =>
    missingInput.kind === 'planPrice'
      ? t('scenarios.unpricedTonnes', { tonnes: formatTonnes(unsoldTonnes) })
      : describeMissingInput(missingInput, t),
  );
  return (
    <Notice
      tone="warning"
      title={t('scenarios.incompleteTitle')}
      message={joinDetails(...reasons)}
      onPress={() => (isOnlyPriceMissing ? openPlanEditor(plan.id) : router.setParams({ tab: 'budget' }))}
    />
  );
}
