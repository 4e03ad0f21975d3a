import { createSelector } from '@reduxjs/toolkit';
import type { CropPosition } from '@/domain/crop-position';
import { calculatePortfolio } from '@/domain/portfolio';
import { selectContractsBySeason } from './contracts';
import { selectPlanSummariesBySeason } from './plan-summaries';
import type { OptionalId, RecordsState } from './record-tables';
import { selectOverheadsBySeason } from './season-costs';

export const selectPortfolioBySeason = createSelector(
  [selectPlanSummariesBySeason, selectContractsBySeason, selectOverheadsBySeason],
  calculatePortfolio,
);

export function selectCropPositionsBySeason(state: RecordsState, seasonId: OptionalId): CropPosition[] {
  return selectPortfolioBySeason(state, seasonId).cropPositions;
}
