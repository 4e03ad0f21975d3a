/** Returns a key that ignores case, accents, spaces and punctuation. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function createAliasLookup<Id extends string>(
  aliasesById: Record<Id, string[]>,
): (name: string) => Id | undefined {
  const ids = Object.keys(aliasesById) as Id[];
  const idByKey = new Map(ids.flatMap((id) => aliasesById[id].map((alias) => [toNameKey(alias), id] as const)));
  return (name) => idByKey.get(toNameKey(name));
}
