import { router } from 'expo-router';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '@/components/overlays/action-menu';
import { isBudgetEmpty } from '@/domain/budget-copy';
import type { PlanSummary } from '@/domain/plan-summary';
import { openBudgetCopy } from '@/features/budget/budget-routes';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { getPlanName } from '@/i18n/labels';
import { selectContractsByPlan } from '@/store/selectors/contracts';
import { openPlanEditor } from './plan-routes';

export function PlanMenu({ summary, onDelete }: { summary: PlanSummary; onDelete: () => void }) {
  const { t } = useTranslation();
  const { confirmDelete } = useRecordActions();
  const { plan, budget, costLines } = summary;
  const contractCount = useScreenSelector((state) => selectContractsByPlan(state, plan.id).length);
  const name = getPlanName(plan, t);

  function deletePlan() {
    const sentences: string[] = [
      budget ? t('plans.detail.deleteBudget', { count: costLines.length }) : t('plans.detail.deletePlanOnly'),
    ];
    if (contractCount > 0) sentences.push(t('plans.detail.deleteContracts', { count: contractCount }));
    void confirmDelete({
      recordType: 'cropPlan',
      id: plan.id,
      title: t('plans.detail.deleteTitle', { name }),
      message: sentences.join(' '),
      deletedMessage: t('plans.detail.deleted'),
      onConfirmed: onDelete,
    });
  }

  const copyOntoAction = {
    label: t('plans.detail.copyOnto'),
    icon: ClipboardPaste,
    onPress: () => openBudgetCopy(plan.id, 'onto'),
  };
  const actions: MenuAction[] = [
    { label: t('plans.detail.edit'), icon: Pencil, onPress: () => openPlanEditor(plan.id) },
    {
      label: t('plans.detail.duplicate'),
      description: t('plans.detail.duplicateDescription'),
      icon: CopyPlus,
      onPress: () => router.navigate(`/plan-editor?duplicateOfId=${plan.id}`),
    },
    { label: t('plans.detail.copyFrom'), icon: ClipboardCopy, onPress: () => openBudgetCopy(plan.id, 'from') },
    ...(isBudgetEmpty(summary) ? [] : [copyOntoAction]),
    { label: t('plans.detail.delete'), icon: Trash, tone: 'error', onPress: deletePlan },
  ];
  return <ActionMenu title={name} actions={actions} />;
}
