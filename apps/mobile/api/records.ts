import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type Farm = Schemas['Farm'];
export type Season = Schemas['Season'];
export type Field = Schemas['Field'];
export type CropPlan = Schemas['CropPlan'];
export type Budget = Schemas['Budget'];
export type CostLine = Schemas['CostLine'];
export type Contract = Schemas['Contract'];
export type Rainfall = Schemas['Rainfall'];
export type Settings = Schemas['Settings'];
export type CustomSiloBasis = Schemas['CustomSiloBasis'];
export type FarmInputPrice = Schemas['FarmInputPrice'];
export type OverheadCost = Schemas['OverheadCost'];

export type Crop = Schemas['Crop'];
export type CostCategory = Schemas['CostCategory'];
export type Language = Settings['language'];

export type Quote = Schemas['Quote'];
export type Silo = Schemas['Silo'];
export type SiloBasis = Schemas['SiloBasis'];

export interface RecordByType {
  settings: Settings;
  farm: Farm;
  season: Season;
  field: Field;
  farmInputPrice: FarmInputPrice;
  overheadCost: OverheadCost;
  cropPlan: CropPlan;
  budget: Budget;
  costLine: CostLine;
  contract: Contract;
  customSiloBasis: CustomSiloBasis;
  rainfall: Rainfall;
}

export type RecordType = keyof RecordByType;

/** A record without the fields that the store stamps on save. */
export type RecordDraft<Type extends RecordType> = Omit<
  RecordByType[Type],
  'ownerId' | 'createdAt' | 'updatedAt' | 'deleted'
> & { deleted?: boolean };

/** One record to write, tagged with its type. */
export type RecordEdit = { [Type in RecordType]: { recordType: Type; record: RecordDraft<Type> } }[RecordType];

export type SyncedRecord = RecordByType[RecordType];

/** One complete record, tagged with its type. */
export type RecordChange = { [Type in RecordType]: { recordType: Type; record: RecordByType[Type] } }[RecordType];

export interface RecordReference {
  recordType: RecordType;
  id: string;
}
