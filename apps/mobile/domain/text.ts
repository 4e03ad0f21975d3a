/** Returns the form in which typed labels are compared: without case or outer spaces. */
export function normaliseLabel(label: string | null | undefined): string {
  return (label ?? '').trim().toLowerCase();
}

/** Returns a sort key that ignores case and accents, and puts "Land 2" before "Land 10". */
export function getNameSortKey(name: string): string {
  return normaliseLabel(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

export function findByName<Named extends { name: string }>(records: readonly Named[], name: string): Named | undefined {
  return records.find((record) => normaliseLabel(record.name) === normaliseLabel(name));
}
