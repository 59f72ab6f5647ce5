import { istDate } from '@humraah/contract';

export interface Day<Item> {
  /** In India, like `2027-03-12`. */
  date: string;
  items: Item[];
}

/** For items that are already in order of time. */
export function groupByDay<Item extends { createdAt: string }>(items: Item[]): Day<Item>[] {
  const days: Day<Item>[] = [];
  for (const item of items) {
    const date = istDate(new Date(item.createdAt));
    const day = days.at(-1);
    if (day?.date === date) day.items.push(item);
    else days.push({ date, items: [item] });
  }
  return days;
}
