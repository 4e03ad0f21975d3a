import { useTranslation } from 'react-i18next';
import { isBudgetEmpty } from '@/domain/budget-copy';
import type { PlanSummary } from '@/domain/plan-summary';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectFarms } from '@/store/selectors/farms';

interface BudgetRowProps {
  title: string;
  subtitle: string;
  value?: string;
  valueCaption?: string;
}

/** Returns a function that describes a plan and its budget as ListRow props. */
export function useBudgetRowProps(): (summary: PlanSummary) => BudgetRowProps {
  const { t } = useTranslation();
  const { formatRandPerHectare } = useFormatter();
  const hasSeveralFarms = useScreenSelector((state) => selectFarms(state).length > 1);

  function describeBudget({ budget, costLines, projection }: PlanSummary): string {
    if (!projection.isBudgetComplete) return t('budget.incomplete');
    if (budget?.mode === 'combined') return t('budget.modes.combined');
    return t('reuse.copyBudget.lineCount', { count: costLines.length });
  }

  return (summary) => {
    const { plan, farm, projection } = summary;
    const title = plan.fieldName;
    const subtitle = joinDetails(getCropName(plan, t), hasSeveralFarms && farm.name);
    return isBudgetEmpty(summary)
      ? { title, subtitle: joinDetails(subtitle, t('terms.missingInputs.budget')) }
      : { title, subtitle, value: formatRandPerHectare(projection.costPerHa), valueCaption: describeBudget(summary) };
  };
}
