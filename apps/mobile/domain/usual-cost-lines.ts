import type { Crop } from '@/api/records';
import type { CostLineInput } from './cost-line';

export type UsualCostName = 'herbicide' | 'insecticide' | 'diesel' | 'repairs' | 'casualLabour' | 'cropInsurance';

type Pricing = Pick<CostLineInput, 'unit' | 'packSize'>;

export interface UsualCostLine extends Pricing, Pick<CostLineInput, 'category' | 'entry'> {
  /** Selects the translated label. A line without one is named after its category. */
  name?: UsualCostName;
}

const MAIZE_SEED_PRICING = { unit: 'kernels', packSize: 60_000 };

const SEED_PRICING: Record<Crop, Pricing> = {
  'maize-white': MAIZE_SEED_PRICING,
  'maize-yellow': MAIZE_SEED_PRICING,
  soybeans: { unit: 'kg', packSize: 25 },
  sunflower: { unit: 'kernels', packSize: 150_000 },
  wheat: { unit: 'kg', packSize: 25 },
  sorghum: { unit: 'kg', packSize: 25 },
  other: { unit: 'kg', packSize: 1 },
};

/** Returns the lines that published South African budgets share, with their units and no amounts. */
export function listUsualCostLines(crop: Crop): UsualCostLine[] {
  return [
    { category: 'seed', entry: 'qtyPrice', ...SEED_PRICING[crop] },
    { category: 'fertiliser', entry: 'qtyPrice', unit: 'kg', packSize: 1000 },
    { category: 'lime', entry: 'qtyPrice', unit: 't', packSize: 1 },
    { category: 'pestControl', name: 'herbicide', entry: 'perHa' },
    { category: 'pestControl', name: 'insecticide', entry: 'perHa' },
    { category: 'fuel', name: 'diesel', entry: 'qtyPrice', unit: 'l', packSize: 1 },
    { category: 'other', name: 'repairs', entry: 'perHa' },
    { category: 'other', name: 'casualLabour', entry: 'perHa' },
    { category: 'other', name: 'cropInsurance', entry: 'perHa' },
  ];
}
