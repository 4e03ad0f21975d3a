import type Big from 'big.js';
import type { CropPlan, Field, Season } from '@/api/records';
import { groupBy } from './collections';
import { clampToZero, sumBy } from './decimal';

export interface FieldUse {
  field: Field;
  plans: CropPlan[];
  plannedHectares: Big;
  unplannedHectares: Big;
  /** The hectares planned above the field's size. */
  excessHectares: Big;
}

export interface LandUse {
  fieldUses: FieldUse[];
  plansWithoutField: CropPlan[];
  totalHectares: Big;
  /** Includes `plansWithoutField`. */
  plannedHectares: Big;
  /** Added per field, so an over-planned field never hides an unplanned one. */
  unplannedHectares: Big;
  overPlannedFieldCount: number;
}

export interface SeasonPlans {
  season: Season;
  plans: CropPlan[];
}

const sumHectares = (records: readonly { hectares: number }[]) => sumBy(records, ({ hectares }) => hectares);

/** Takes the fields of one farm, and its plans of one season. */
export function calculateLandUse(fields: readonly Field[], plans: readonly CropPlan[]): LandUse {
  const plansByFieldId = groupBy(plans, ({ fieldId }) => fieldId);
  const fieldIds = new Set<CropPlan['fieldId']>(fields.map(({ id }) => id));
  const fieldUses = fields.map((field) => {
    const fieldPlans = plansByFieldId.get(field.id) ?? [];
    const plannedHectares = sumHectares(fieldPlans);
    const difference = plannedHectares.minus(field.hectares);
    return {
      field,
      plans: fieldPlans,
      plannedHectares,
      unplannedHectares: clampToZero(difference.neg()),
      excessHectares: clampToZero(difference),
    };
  });
  return {
    fieldUses,
    plansWithoutField: plans.filter(({ fieldId }) => !fieldIds.has(fieldId)),
    totalHectares: sumHectares(fields),
    plannedHectares: sumHectares(plans),
    unplannedHectares: sumBy(fieldUses, ({ unplannedHectares }) => unplannedHectares),
    overPlannedFieldCount: fieldUses.filter(({ excessHectares }) => excessHectares.gt(0)).length,
  };
}

/** Groups `plans` by the seasons that start before `activeSeason`, in the order of `seasons`. */
export function listEarlierPlans(
  plans: readonly CropPlan[],
  seasons: readonly Season[],
  activeSeason: Season,
): SeasonPlans[] {
  const plansBySeasonId = groupBy(plans, ({ seasonId }) => seasonId);
  return seasons.flatMap((season) => {
    const seasonPlans = plansBySeasonId.get(season.id);
    return seasonPlans && season.startDate < activeSeason.startDate ? [{ season, plans: seasonPlans }] : [];
  });
}

/** Returns "Land 8" after "Land 7" and "A10" after "A09", or '' when `previousName` does not end in a number. */
export function proposeNextFieldName(previousName: string): string {
  const digits = /\d{1,6}$/.exec(previousName)?.[0];
  if (!digits) return '';
  return previousName.slice(0, -digits.length) + String(Number(digits) + 1).padStart(digits.length, '0');
}
