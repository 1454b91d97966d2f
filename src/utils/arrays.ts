export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Map.groupBy, which Hermes lacks. */
export function groupByKey<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item with the lowest key. */
export function findMinimum<Item>(items: readonly Item[], getKey: (item: Item) => number): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumKey = Infinity;
  for (const item of items) {
    const key = getKey(item);
    if (key < minimumKey) {
      minimumItem = item;
      minimumKey = key;
    }
  }
  return minimumItem;
}
