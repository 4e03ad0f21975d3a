import { z } from 'zod';

/** Builds a bounded number schema. `maxDecimals` is published to OpenAPI as `x-max-decimals`. */
export function createDecimalSchema(min: number, max: number, maxDecimals: number) {
  const scale = 10 ** maxDecimals;
  return z
    .number()
    .min(min)
    .max(max)
    .refine((value) => Math.round(value * scale) / scale === value, `Expected at most ${maxDecimals} decimals`)
    .meta({ 'x-max-decimals': maxDecimals });
}

/** UTF-8 cannot encode a lone surrogate, so MySQL would store a different string. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => text.isWellFormed(), 'Expected a string without lone surrogates');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1).regex(/\S/, 'Expected a non-blank string');
}

const CANONICAL_INSTANT_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;
const minimumYearCheck = z.refine<string>((isoText) => isoText >= '1900', 'Expected a year >= 1900');

/** Lower case only: a second spelling of one UUID would be a second record on the phone. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID')
  .meta({ format: 'uuid' });

/** Parses to exactly millisecond precision, as stored, so parsed instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ abort: true })
  .check(minimumYearCheck)
  .overwrite((instant) => (instant.length === CANONICAL_INSTANT_LENGTH ? instant : new Date(instant).toISOString()));

export const calendarDateSchema = z.iso.date().check(minimumYearCheck);
export const yearMonthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM')
  .check(minimumYearCheck);
export const siloIdSchema = z
  .string()
  .min(1)
  .max(64)
  .regex(/^[a-z0-9-]*$/, 'Expected a lower-case slug');
export const pricePerTonneSchema = createDecimalSchema(0, 50_000, 2);

/** A negative basis is a premium. */
export const basisSchema = createDecimalSchema(-50_000, 50_000, 2);

export const cropSchema = z
  .enum(['maize-white', 'maize-yellow', 'soybeans', 'sunflower', 'wheat', 'sorghum', 'other'])
  .meta({ id: 'Crop' });
