import { isSameCrop, type CropIdentity } from '@/domain/crop';
import type { CropPosition } from '@/domain/crop-position';
import { selectCropPositionsBySeason } from '@/store/selectors/portfolio';
import type { RecordsState } from '@/store/selectors/record-tables';

/** Undefined when the season has neither a plan nor a contract of that crop. */
export function selectCropPosition(
  state: RecordsState,
  seasonCrop: CropIdentity & { seasonId: string },
): CropPosition | undefined {
  return selectCropPositionsBySeason(state, seasonCrop.seasonId).find((position) => isSameCrop(position, seasonCrop));
}
