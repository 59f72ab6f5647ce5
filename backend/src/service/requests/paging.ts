import type { Page } from '@humraah/contract';
import { z } from 'zod';
import { Refusal } from '../../refusal/refusal';

const PAGE_SIZE = 20;

/** One row more than a page holds shows whether another page follows. */
export const ROWS_TO_FETCH = PAGE_SIZE + 1;

/** Cuts fetched rows to a page. Its cursor holds the last row's sort key. */
export function toPage<Row>(rows: Row[], sortKeyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const nextCursor = last
    ? Buffer.from(JSON.stringify(sortKeyOf(last))).toString('base64url')
    : null;
  return { items: rows.slice(0, PAGE_SIZE), nextCursor };
}

/** Wraps a list that is always short enough for one page. */
export function onePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Returns the sort key in a cursor, or undefined for the first page. */
export function readCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', { field: 'cursor' });
  }
}

/** Returns the `seq` below which a page starts, in a list that is ordered newest first. */
export function readSeqCursor(cursor: string | undefined): number {
  return readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
}
