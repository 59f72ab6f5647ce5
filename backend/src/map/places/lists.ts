/** The items that share a key, in the order of their first appearance. */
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

/** The first of the items that measure least. */
export function minBy<T>(items: T[], measure: (item: T) => number): T | undefined {
  const sizes = items.map(measure);
  return items[sizes.indexOf(sizes.reduce((a, b) => Math.min(a, b), Infinity))];
}
