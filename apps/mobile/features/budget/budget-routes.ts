import { router } from 'expo-router';

export function openBudgetCopy(planId: string, direction: 'from' | 'onto'): void {
  router.push({ pathname: '/copy-budget', params: { planId, direction } });
}

export function openCostLineEditor(planId: string, costLineId?: string): void {
  router.push({ pathname: '/cost-line-editor', params: { planId, ...(costLineId && { costLineId }) } });
}
