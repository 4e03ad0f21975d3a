import type { CostCategory, Crop } from '@/api/records';
import { chartColors } from './colors';

type CropTints = Record<Crop, { container: string; content: string }>;

export const lightCropTints: CropTints = {
  'maize-white': { container: '#E1F0E2', content: '#17502E' },
  'maize-yellow': { container: '#FAF3C8', content: '#665500' },
  soybeans: { container: '#DAF0EE', content: '#125651' },
  sunflower: { container: '#FDE8CF', content: '#854200' },
  wheat: { container: '#F1EADB', content: '#654E22' },
  sorghum: { container: '#F6E3E6', content: '#82303F' },
  other: { container: '#E9E7F5', content: '#4B4082' },
};

export const darkCropTints: CropTints = {
  'maize-white': { container: '#1C3B29', content: '#B5E8C4' },
  'maize-yellow': { container: '#383410', content: '#EDE08A' },
  soybeans: { container: '#143836', content: '#A2E0DA' },
  sunflower: { container: '#412A11', content: '#F8C58C' },
  wheat: { container: '#363023', content: '#E3D3AE' },
  sorghum: { container: '#40222A', content: '#F2B8C3' },
  other: { container: '#2B2844', content: '#CBC4F2' },
};

export const costCategoryColors: Record<CostCategory, string> = {
  fertiliser: chartColors.green,
  seed: chartColors.amber,
  pestControl: chartColors.blue,
  fuel: chartColors.rust,
  lime: chartColors.violet,
  other: chartColors.grey,
};

export const lightIllustrationColors = {
  sun: '#F0C65E',
  hill: '#B7D8B4',
  field: '#2F8452',
  furrow: '#8FCB9F',
  siloFill: '#FFFFFF',
  siloStroke: '#17502E',
};

export const darkIllustrationColors: typeof lightIllustrationColors = {
  sun: '#F2D083',
  hill: '#285238',
  field: '#23693F',
  furrow: '#4F9B6A',
  siloFill: '#19221C',
  siloStroke: '#B5E8C4',
};
