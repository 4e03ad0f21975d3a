// Sample figures of a plausible size for dryland farming. They are model-labelled, and are not advice.

/** Input prices in rand, shared by the cost lines that name them. */
export const demoInputPrices = {
  diesel: { name: 'Diesel', category: 'fuel', unit: 'l', packSize: 1, price: 21.5 },
  urea: { name: 'Urea (46)', category: 'fertiliser', unit: 'kg', packSize: 1000, price: 10_400 },
};

export interface DemoCostLine extends Record<string, unknown> {
  category: string;
  label: string;
  entry: string;
  inputPriceKey?: keyof typeof demoInputPrices;
}

function buildPerHaLine(category: string, label: string, perHa: number): DemoCostLine {
  return { category, label, entry: 'perHa', perHa };
}

function buildQuantityLine(
  category: string,
  label: string,
  quantity: { qtyPerHa: number; unit: string; unitPrice: number | null; packSize: number },
): DemoCostLine {
  return { category, label, entry: 'qtyPrice', ...quantity };
}

function buildLinkedLine(inputPriceKey: keyof typeof demoInputPrices, qtyPerHa: number): DemoCostLine {
  const { category, name, unit, price, packSize } = demoInputPrices[inputPriceKey];
  return { ...buildQuantityLine(category, name, { qtyPerHa, unit, unitPrice: price, packSize }), inputPriceKey };
}

export const maizeCostLines: DemoCostLine[] = [
  buildQuantityLine('seed', 'Hybrid seed', { qtyPerHa: 24_000, unit: 'kernels', unitPrice: 5000, packSize: 60_000 }),
  buildQuantityLine('fertiliser', 'NPK 3:2:1 (32)', { qtyPerHa: 250, unit: 'kg', unitPrice: 11_000, packSize: 1000 }),
  buildLinkedLine('urea', 160),
  buildQuantityLine('lime', 'Dolomitic lime', { qtyPerHa: 0.5, unit: 't', unitPrice: 780, packSize: 1 }),
  buildPerHaLine('pestControl', 'Herbicide', 1280),
  buildPerHaLine('pestControl', 'Insecticide', 420),
  buildLinkedLine('diesel', 72),
  buildPerHaLine('other', 'Repairs and labour', 1450),
  { category: 'other', label: 'Harvesting', entry: 'perTonne', perTonne: 140 },
  { category: 'other', label: 'Hail insurance', entry: 'percentOfRevenue', revenuePercent: 2.5 },
  {
    category: 'other',
    label: 'Production loan',
    entry: 'interest',
    annualInterestPercent: 11.5,
    interestMonthCount: 8,
  },
];

export const soybeanCostLines: DemoCostLine[] = [
  buildQuantityLine('seed', 'Seed and inoculant', { qtyPerHa: 60, unit: 'kg', unitPrice: 850, packSize: 25 }),
  buildQuantityLine('fertiliser', 'MAP (33)', { qtyPerHa: 100, unit: 'kg', unitPrice: 16_500, packSize: 1000 }),
  buildQuantityLine('pestControl', 'Glyphosate', { qtyPerHa: 4, unit: 'l', unitPrice: 1900, packSize: 20 }),
  buildPerHaLine('pestControl', 'Fungicide', 760),
  buildLinkedLine('diesel', 58),
  buildPerHaLine('other', 'Repairs and labour', 1350),
  { category: 'other', label: 'Hail insurance', entry: 'percentOfRevenue', revenuePercent: 7 },
];

/** Incomplete: the fertiliser has no unit price. */
export const sunflowerCostLines: DemoCostLine[] = [
  buildQuantityLine('seed', 'Hybrid seed', { qtyPerHa: 40_000, unit: 'kernels', unitPrice: 3300, packSize: 150_000 }),
  buildQuantityLine('fertiliser', 'NPK 4:2:1 (28)', { qtyPerHa: 180, unit: 'kg', unitPrice: null, packSize: 1000 }),
  buildLinkedLine('diesel', 55),
];
