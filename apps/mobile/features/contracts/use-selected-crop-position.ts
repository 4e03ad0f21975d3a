import { useWatch } from 'react-hook-form';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import type { ContractForm } from './contract-schema';
import { selectCropPosition } from './select-crop-position';

export function useSelectedCropPosition({ control }: ContractForm) {
  const [seasonId, crop, cropLabel] = useWatch({ control, name: ['seasonId', 'crop', 'cropLabel'] });
  return useScreenSelector((state) => selectCropPosition(state, { seasonId, crop, cropLabel }));
}
