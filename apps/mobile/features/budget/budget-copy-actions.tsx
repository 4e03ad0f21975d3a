import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import type { CropPlan } from '@/api/records';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { isBudgetEmpty } from '@/domain/budget-copy';
import { isSameCrop } from '@/domain/crop';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectBudgetByPlan } from '@/store/selectors/budgets';
import { selectPlanRecordsBySeason } from '@/store/selectors/plan-summaries';
import { selectPlans } from '@/store/selectors/plans';
import { openBudgetCopy } from './budget-routes';

/** Renders nothing unless other plans of this crop and season have no budget. */
export function CopyOntoNotice({ plan }: { plan: CropPlan }) {
  const { t } = useTranslation();
  const count = useScreenSelector((state) => {
    const seasonRecords = [...selectPlanRecordsBySeason(state, plan.seasonId).values()];
    return seasonRecords.filter((records) => isSameCrop(records.plan, plan) && isBudgetEmpty(records)).length;
  });
  if (count === 0) return null;
  return (
    <Notice
      tone="info"
      icon={ClipboardPaste}
      title={t('budget.copyOfferTitle', { count })}
      message={t('budget.copyOfferMessage')}
      onPress={() => openBudgetCopy(plan.id, 'onto')}
    />
  );
}

/** Renders nothing unless another plan has a budget. */
export function CopyFromButton({ plan }: { plan: CropPlan }) {
  const { t } = useTranslation();
  const hasSource = useScreenSelector((state) =>
    selectPlans(state).some(({ id }) => id !== plan.id && selectBudgetByPlan(state, id)),
  );
  if (!hasSource) return null;
  return (
    <Button
      variant="text"
      icon={ClipboardCopy}
      label={t('budget.copyFromPlan')}
      onPress={() => openBudgetCopy(plan.id, 'from')}
    />
  );
}
