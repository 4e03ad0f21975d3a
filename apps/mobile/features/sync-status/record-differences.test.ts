import type { Language } from '@/api/records';
import { createFormatter } from '@/domain/formatter';
import { createI18n } from '@/i18n/i18n';
import { buildBaseCase, buildContract, buildCropPlan, buildFarm, buildRecordTables } from '@/test/factories';
import type { DescriptionContext } from './describe-record';
import { listDifferences } from './record-differences';

function buildContext(language: Language = 'en'): DescriptionContext {
  return {
    t: createI18n(language).t,
    formatter: createFormatter(language),
    records: buildRecordTables(buildBaseCase()),
    silos: [{ id: 'bothaville', name: 'Bothaville', region: 'Free State' }],
  };
}

it('names a linked plan and a silo instead of their ids', () => {
  const remoteRecord = buildContract({ cropPlanId: null, siloId: 'bothaville' });

  expect(listDifferences(buildContract(), remoteRecord, buildContext())).toEqual([
    { label: 'Crop plan', localValue: 'White maize · Damland', remoteValue: '—' },
    { label: 'Silo', localValue: '—', remoteValue: 'Bothaville' },
  ]);
});

it('keeps the decimals that distinguish two yields, in Afrikaans too', () => {
  expect(listDifferences(buildCropPlan(), buildCropPlan({ yieldExpected: 6.004 }), buildContext('af'))).toEqual([
    { label: 'Verwagte opbrengs', localValue: '6\u00a0t/ha', remoteValue: '6,004\u00a0t/ha' },
  ]);
});

it('distinguishes a price of zero from no price', () => {
  expect(listDifferences(buildCropPlan({ planPrice: 0 }), buildCropPlan({ planPrice: null }), buildContext())).toEqual([
    { label: 'Plan price', localValue: 'R0.00/t', remoteValue: '—' },
  ]);
});

it('reports a delete, and ignores timestamps and an absent field that became null', () => {
  const remoteRecord = buildFarm({ deleted: true, notes: null, updatedAt: '2027-01-01T00:00:00.000Z' });

  expect(listDifferences(buildFarm(), remoteRecord, buildContext())).toEqual([
    { label: 'Deleted', localValue: 'No', remoteValue: 'Yes' },
  ]);
});
