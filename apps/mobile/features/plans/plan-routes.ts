import { router } from 'expo-router';
import type { CropIdentity } from '@/domain/crop';

export function openPlanEditor(planId: string): void {
  router.navigate({ pathname: '/plan-editor', params: { planId } });
}

export function openNewPlanEditor({ crop, cropLabel }: CropIdentity): void {
  router.navigate({ pathname: '/plan-editor', params: { crop, ...(cropLabel && { cropLabel }) } });
}
