import { z } from 'zod';
import {
  basisSchema,
  calendarDateSchema,
  createRequiredTextSchema,
  cropSchema,
  instantSchema,
  pricePerTonneSchema,
  siloIdSchema,
  yearMonthSchema,
} from '../common/value.schemas.js';

export const commoditySchema = cropSchema.exclude(['other']).meta({ id: 'Commodity' });

export const quoteSchema = z
  .object({
    commodity: commoditySchema,
    contractMonth: yearMonthSchema,
    price: pricePerTonneSchema,
    sourceTimestamp: instantSchema,
    isSample: z.boolean().optional().describe('True for a generated price that no market quoted.'),
  })
  .meta({ id: 'Quote' });

export const siloSchema = z
  .object({ id: siloIdSchema, name: createRequiredTextSchema(100), region: createRequiredTextSchema(100) })
  .meta({ id: 'Silo' });

export const siloBasisSchema = z
  .object({ siloId: siloIdSchema, commodity: commoditySchema, basis: basisSchema, effectiveDate: calendarDateSchema })
  .meta({ id: 'SiloBasis' });

export type Quote = z.infer<typeof quoteSchema>;
export type Silo = z.infer<typeof siloSchema>;
export type SiloBasis = z.infer<typeof siloBasisSchema>;
