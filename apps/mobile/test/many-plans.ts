import type { Crop } from '@/api/records';
import { buildBaseCase, buildBudget, buildCropPlan, buildId, type RecordLists } from './factories';

/** `planCount` copies of the base case, on fields "Land 1" and up, cycling through `crops`. */
export function buildManyPlans(planCount: number, crops: Crop[] = ['maize-white']): RecordLists {
  const cropPlan = Array.from({ length: planCount }, (_, index) =>
    buildCropPlan({ id: buildId(index + 1), fieldName: `Land ${index + 1}`, crop: crops[index % crops.length] }),
  );
  return buildBaseCase({ cropPlan, budget: cropPlan.map(({ id }) => buildBudget({ id })) });
}
