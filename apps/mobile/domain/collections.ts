export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Compares by code unit. `localeCompare` is slow on Hermes and differs between platforms. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a copy in ascending order of `getSortKey`, which runs once per item. */
export function sortByKey<Item>(items: readonly Item[], getSortKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}

export function hasSameItems<Item>(
  left: readonly Item[],
  right: readonly Item[],
  isSameItem: (leftItem: Item, rightItem: Item | undefined) => boolean = Object.is,
): boolean {
  if (left === right) return true;
  return left.length === right.length && left.every((item, index) => isSameItem(item, right[index]));
}
