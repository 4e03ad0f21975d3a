import { useTranslation } from 'react-i18next';
import type { RecordEdit } from '@/api/records';
import { useConfirmation } from '@/components/overlays/confirmation';
import { showToast } from '@/components/overlays/toast';
import { buildSeasonCopyEdits, type SeasonAdjustments, type SeasonCosts } from '@/domain/season-copy';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useAppStore } from '@/store/hooks';
import { selectPlansBySeason } from '@/store/selectors/plans';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { previewPortfolio } from '@/store/selectors/preview';
import { selectRecordTables } from '@/store/selectors/record-tables';
import { selectInputPricesBySeason, selectOverheadsBySeason } from '@/store/selectors/season-costs';
import { selectSeasons } from '@/store/selectors/seasons';
import type { PlanSelection } from './plan-selection';
import { SeasonPreview } from './season-preview';

/** Builds, previews and saves the copy of a season. */
export function useSeasonCopy(getRecordId: (key: string) => string) {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { saveRecords, buildSettingsEdit } = useRecordActions();

  function getSeasonCosts(seasonId: string): SeasonCosts {
    const state = store.getState();
    return {
      inputPrices: selectInputPricesBySeason(state, seasonId),
      overheads: selectOverheadsBySeason(state, seasonId),
    };
  }

  function buildEdits(
    { sourceSeason, target, planCopies }: PlanSelection,
    adjustments: SeasonAdjustments,
  ): RecordEdit[] {
    const seasonCopy = {
      targetSeasonId: target.season.id,
      planCopies,
      sourceCosts: getSeasonCosts(sourceSeason.id),
      targetCosts: getSeasonCosts(target.season.id),
      getRecordId,
    };
    const edits = buildSeasonCopyEdits(seasonCopy, adjustments, new Date().toISOString());
    return target.proposedKind ? [{ recordType: 'season', record: target.season }, ...edits] : edits;
  }

  function confirmEdits(selection: PlanSelection, edits: RecordEdit[]): Promise<boolean> {
    const state = store.getState();
    const { sourceSeason, target } = selection;
    const { inputPrices, overheads } = getSeasonCosts(target.season.id);
    return requestConfirmation({
      title: t('reuse.startSeason.confirmTitle', { season: target.season.label }),
      message: t('reuse.startSeason.confirmMessage', { season: sourceSeason.label }),
      content: (
        <SeasonPreview
          selection={selection}
          current={selectPortfolioBySeason(state, sourceSeason.id)}
          preview={previewPortfolio(selectRecordTables(state), target.season.id, edits)}
          hasExistingCosts={inputPrices.length + overheads.length > 0}
        />
      ),
      confirmLabel: t('reuse.startSeason.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  /** Since the first step, another phone can have created, deleted or planned the target season. */
  function isTargetAvailable({ target: { season, proposedKind } }: PlanSelection, edits: RecordEdit[]): boolean {
    const state = store.getState();
    const seasons = selectSeasons(state);
    if (proposedKind) return seasons.every(({ id, label }) => id === season.id || label !== season.label);
    const editedIds = new Set(edits.map(({ record }) => record.id));
    const hasOtherPlans = selectPlansBySeason(state, season.id).some(({ id }) => !editedIds.has(id));
    return !hasOtherPlans && seasons.some(({ id }) => id === season.id);
  }

  /** Resolves to whether the season was saved. */
  async function saveSeason(selection: PlanSelection, adjustments: SeasonAdjustments): Promise<boolean> {
    const { id, label } = selection.target.season;
    // Rebuilt, so that an overhead synced into the target season during the confirmation is not counted twice.
    const edits = buildEdits(selection, adjustments);
    if (!isTargetAvailable(selection, edits)) {
      showToast({ message: t('reuse.startSeason.targetUnavailable', { season: label }), isError: true });
      return false;
    }
    await saveRecords([...edits, buildSettingsEdit({ activeSeasonId: id })], t('seasons.activated', { label }));
    return true;
  }

  return { buildEdits, confirmEdits, saveSeason };
}
