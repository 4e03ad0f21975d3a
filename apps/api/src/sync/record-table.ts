import { z } from 'zod';
import { instantSchema } from '../common/value.schemas.js';
import { toSnakeCase } from '../database/column-names.js';
import { recordSchemas, type RecordType, recordTypes, type SyncRecord } from './record.schemas.js';

type ColumnKind = 'instant' | 'boolean' | 'plain';

function getColumnKind(schema: z.core.$ZodType): ColumnKind {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) return getColumnKind(schema.unwrap());
  if (schema === instantSchema) return 'instant';
  return schema instanceof z.ZodBoolean ? 'boolean' : 'plain';
}

// Instants stay strings in both directions, which avoids allocating and formatting a Date per value.

function toColumnValue(kind: ColumnKind, value: unknown): unknown {
  return kind === 'instant' && typeof value === 'string' ? value.slice(0, -'Z'.length) : (value ?? null);
}

function toFieldValue(kind: ColumnKind, value: unknown): unknown {
  if (kind === 'instant' && typeof value === 'string') return `${value.replace(' ', 'T')}Z`;
  return kind === 'boolean' ? value === 1 : value;
}

/** Maps a record type to its table, by convention: `cropPlan.fieldName` is `crop_plan_records.field_name`. */
class RecordTable {
  readonly name: string;
  /** All columns except `owner_id` and `synced_at`, in the order of a row's values. */
  readonly columnNames: string[];
  private readonly fields: { name: string; kind: ColumnKind }[];

  constructor(recordType: RecordType) {
    this.name = `${toSnakeCase(recordType)}_records`;
    this.fields = Object.entries(recordSchemas[recordType].shape)
      .filter(([name]) => name !== 'ownerId')
      .map(([name, schema]) => ({ name, kind: getColumnKind(schema) }));
    this.columnNames = this.fields.map(({ name }) => toSnakeCase(name));
  }

  toRow(record: SyncRecord): unknown[] {
    return this.fields.map(({ name, kind }) => toColumnValue(kind, record[name]));
  }

  toRecord(ownerId: string, row: unknown[]): SyncRecord {
    // An empty literal reserves more property slots than `{ ownerId }`, which makes JSON.stringify faster.
    const record: Record<string, unknown> = {};
    record.ownerId = ownerId;
    this.fields.forEach(({ name, kind }, index) => {
      if (row[index] !== null) record[name] = toFieldValue(kind, row[index]);
    });
    return record as SyncRecord;
  }
}

export const recordTables = Object.fromEntries(
  recordTypes.map((recordType) => [recordType, new RecordTable(recordType)]),
) as Record<RecordType, RecordTable>;
