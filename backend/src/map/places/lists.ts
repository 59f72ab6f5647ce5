/**
 * Groups the items that share a key. The groups are in the order in which their keys first appear.
 */
export function groupBy<T>(items: T[], keyOf: (item: T) => string): [T, ...T[]][] {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Returns the item with the smallest measure, or the first such item if several tie. */
export function minBy<T>(items: T[], measure: (item: T) => number): T | undefined {
  const sizes = items.map(measure);
  return items[sizes.indexOf(sizes.reduce((a, b) => Math.min(a, b), Infinity))];
}

export function sumBy<T>(items: T[], measure: (item: T, idx: number) => number): number {
  return items.reduce((sum, item, idx) => sum + measure(item, idx), 0);
}
