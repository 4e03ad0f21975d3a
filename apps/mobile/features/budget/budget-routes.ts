import { router } from 'expo-router';

export function openBudgetCopy(planId: string, direction: 'from' | 'onto'): void {
  router.navigate({ pathname: '/copy-budget', params: { planId, direction } });
}

export function openCostLineEditor(planId: string, costLineId?: string): void {
  router.navigate({ pathname: '/cost-line-editor', params: { planId, ...(costLineId && { costLineId }) } });
}
