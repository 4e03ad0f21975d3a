/** Converts "Daniëlsrus (Oos)" to "danielsrus-oos". */
export function toSlug(text: string): string {
  const unaccentedText = text.normalize('NFKD').replace(/\p{Mark}/gu, '');
  const words = unaccentedText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return words.join('-');
}

/** Returns a key that ignores case, accents, spaces and punctuation. */
export function toNameKey(text: string): string {
  return toSlug(text).replaceAll('-', '');
}

/** Returns a function that finds an id by its own spelling or by one of its aliases. */
export function createAliasLookup<Id extends string>(
  aliasesById: Record<Id, string[]>,
): (name: string) => Id | undefined {
  const ids = Object.keys(aliasesById) as Id[];
  const idByNameKey = new Map(ids.flatMap((id) => [id, ...aliasesById[id]].map((name) => [toNameKey(name), id])));
  return (name) => idByNameKey.get(toNameKey(name));
}
