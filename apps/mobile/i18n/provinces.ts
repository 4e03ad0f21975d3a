import type { TFunction } from 'i18next';

/** Farms and silos store a province by its English name. */
export const PROVINCES = [
  'Eastern Cape',
  'Free State',
  'Gauteng',
  'KwaZulu-Natal',
  'Limpopo',
  'Mpumalanga',
  'North West',
  'Northern Cape',
  'Western Cape',
] as const;

export function getProvinceName(storedName: string, t: TFunction): string {
  const province = PROVINCES.find((name) => name === storedName);
  return province ? t(`terms.provinces.${province}`) : storedName;
}
