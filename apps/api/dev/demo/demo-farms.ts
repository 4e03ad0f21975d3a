import { type DemoCostLine, maizeCostLines, soybeanCostLines, sunflowerCostLines } from './demo-budgets.js';

export const demoFarms = {
  Rietfontein: { province: 'Free State', siloId: 'bothaville', rainfallFactor: 1 },
  Vaalbank: { province: 'North West', siloId: 'lichtenburg', rainfallFactor: 0.88 },
};

export const demoFields = {
  Damland: { farmName: 'Rietfontein', hectares: 240 },
  Rooibult: { farmName: 'Rietfontein', hectares: 180 },
  'Pan Oos': { farmName: 'Rietfontein', hectares: 95 },
  Windpompkamp: { farmName: 'Rietfontein', hectares: 132.5 },
  Vleiland: { farmName: 'Rietfontein', hectares: 48 },
  Grootland: { farmName: 'Vaalbank', hectares: 210 },
  Spoorland: { farmName: 'Vaalbank', hectares: 86 },
} as const;

type FieldName = keyof typeof demoFields;

export interface DemoPlan {
  fieldName: FieldName;
  crop: string;
  yields: [pessimistic: number, expected: number, optimistic: number];
  planPrice: number;
  /** Cost lines, or a combined cost in rand per hectare. */
  budget: DemoCostLine[] | number;
}

export interface DemoContract {
  reference: string;
  crop: string;
  /** The field of the linked plan. Without one, the contract applies to the whole crop. */
  fieldName?: FieldName;
  tonnes: number;
  lockedPrice: number;
  /** Two-digit month of the harvest year. */
  month: string;
}

export interface DemoSeason {
  /** Relative to the season that contains today. */
  yearOffset: number;
  rainfallFactor: number;
  plans: DemoPlan[];
  contracts: DemoContract[];
  overheadAmountsByLabel: Record<string, number>;
}

export const demoSeasons: DemoSeason[] = [
  {
    yearOffset: -1,
    rainfallFactor: 0.85,
    plans: [
      { fieldName: 'Damland', crop: 'soybeans', yields: [1.3, 1.9, 2.3], planPrice: 7300, budget: 8100 },
      { fieldName: 'Rooibult', crop: 'maize-white', yields: [3.8, 5.4, 6.5], planPrice: 3950, budget: maizeCostLines },
    ],
    contracts: [
      { reference: 'WM-0871', crop: 'maize-white', fieldName: 'Rooibult', tonnes: 700, lockedPrice: 4080, month: '07' },
    ],
    overheadAmountsByLabel: { 'Permanent labour': 690_000, 'Machinery instalments': 840_000 },
  },
  {
    yearOffset: 0,
    rainfallFactor: 1,
    plans: [
      { fieldName: 'Damland', crop: 'maize-white', yields: [4.2, 6, 7.2], planPrice: 3750, budget: maizeCostLines },
      { fieldName: 'Rooibult', crop: 'soybeans', yields: [1.5, 2.2, 2.6], planPrice: 7100, budget: soybeanCostLines },
      { fieldName: 'Pan Oos', crop: 'sunflower', yields: [1.2, 1.8, 2.2], planPrice: 8900, budget: sunflowerCostLines },
      { fieldName: 'Windpompkamp', crop: 'maize-yellow', yields: [3.6, 5.8, 7], planPrice: 3600, budget: 14_200 },
      { fieldName: 'Grootland', crop: 'maize-white', yields: [3.2, 4.8, 5.8], planPrice: 3700, budget: maizeCostLines },
      { fieldName: 'Spoorland', crop: 'sorghum', yields: [2.4, 3.5, 4.2], planPrice: 3900, budget: 9600 },
    ],
    contracts: [
      { reference: 'WM-1042', crop: 'maize-white', fieldName: 'Damland', tonnes: 400, lockedPrice: 3980, month: '07' },
      { reference: 'WM-1077', crop: 'maize-white', tonnes: 500, lockedPrice: 3865, month: '07' },
      { reference: 'SB-0318', crop: 'soybeans', fieldName: 'Rooibult', tonnes: 150, lockedPrice: 7420, month: '05' },
      { reference: 'YM-0564', crop: 'maize-yellow', tonnes: 200, lockedPrice: 3710, month: '07' },
    ],
    overheadAmountsByLabel: { 'Permanent labour': 960_000, 'Machinery instalments': 1_250_000, 'Land rent': 532_800 },
  },
];

/** Rain days of a summer season, as MM-DD and millimetres. */
export const demoRainfallByMonthDay = {
  '09-01': 3,
  '09-24': 8,
  '10-09': 12,
  '10-21': 22,
  '10-29': 14,
  '11-06': 18,
  '11-15': 31,
  '11-26': 24,
  '12-03': 16,
  '12-11': 42,
  '12-19': 9,
  '12-28': 27,
  '01-02': 19,
  '01-07': 34,
  '01-18': 12,
  '01-27': 38,
  '02-05': 21,
  '02-14': 45,
  '02-24': 15,
  '03-06': 28,
  '03-17': 33,
  '03-28': 11,
  '04-08': 24,
  '04-20': 16,
  '05-09': 13,
  '06-15': 4,
  '08-19': 5,
};
