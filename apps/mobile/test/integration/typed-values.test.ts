import { limits } from '@/api/generated/limits';
import { parseDecimalInput } from '@/domain/decimal-input';
import { buildCropPlan, buildRainfall } from '@/test/factories';
import { disposePhones } from '@/test/fakes/fake-phone';
import { evaluateInTimeZone } from '@/test/time-zone';
import { createTestAccount } from './test-account';

afterEach(disposePhones);

it('reopens a price typed as 4150,15 as 4150.15 on another phone', async () => {
  const account = await createTestAccount();
  const input = parseDecimalInput('4150,15', limits.CropPlan.planPrice);
  if (input.status !== 'valid') throw new Error(`Expected status valid, received ${input.status}`);
  const phone = await account.addPhone();

  await phone.saveAndSync({ cropPlan: [buildCropPlan({ planPrice: input.value })] });
  const secondPhone = await account.addPhone();
  secondPhone.network.setOffline(true);
  await secondPhone.restartApp();

  expect(secondPhone.getRecords('cropPlan')).toMatchObject([{ planPrice: 4150.15 }]);
});

it('stores rain from 00:30 on 1 January in Johannesburg as 1 January on a server in UTC', async () => {
  const instant = '2025-12-31T22:30:00Z';
  const date = evaluateInTimeZone('Africa/Johannesburg', `toCalendarDate(new Date('${instant}'))`);
  const account = await createTestAccount();
  const phone = await account.addPhone();
  phone.setClockSkew(Date.parse(instant) - Date.now());

  await phone.saveAndSync({ rainfall: [buildRainfall({ date })] });
  const secondPhone = await account.addPhone();

  expect(secondPhone.getRecords('rainfall')).toMatchObject([{ date: '2026-01-01' }]);
});

it('accepts rain for a date that has not yet begun in UTC', async () => {
  const date = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  const account = await createTestAccount();
  const phone = await account.addPhone();

  await phone.saveAndSync({ rainfall: [buildRainfall({ date })] });
  const secondPhone = await account.addPhone();

  expect(secondPhone.getRecords('rainfall')).toMatchObject([{ date }]);
});
