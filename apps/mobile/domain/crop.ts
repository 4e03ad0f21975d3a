import { enumValues } from '@/api/generated/limits';
import type { Crop } from '@/api/records';
import { normaliseLabel } from './text';

export interface CropIdentity {
  crop: Crop;
  cropLabel?: string | null;
}

/** In display order. */
export const CROPS: readonly Crop[] = enumValues.Crop;

/** Returns a key that is equal for the same crop. Under `other`, each label is a crop of its own. */
export function getCropKey({ crop, cropLabel }: CropIdentity): string {
  return crop === 'other' ? `other:${normaliseLabel(cropLabel)}` : crop;
}

export function isSameCrop(left: CropIdentity, right: CropIdentity): boolean {
  return getCropKey(left) === getCropKey(right);
}

export function getCropSortKey(identity: CropIdentity): string {
  return `${CROPS.indexOf(identity.crop)} ${getCropKey(identity)}`;
}
