import { hash } from 'node:crypto';

/** The same seed gives the same throws. */
export function createDice(seed: string) {
  let throws = 0;
  const next = () => hash('sha256', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);

  return {
    below,
    chance: (share: number) => next() < share,
    pick: <const Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}
