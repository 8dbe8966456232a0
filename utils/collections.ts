export function groupItems<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function splitIntoRows<Item>(items: Item[], rowLength: number): Item[][] {
  const rowCount = Math.ceil(items.length / rowLength);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}
