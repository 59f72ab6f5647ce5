import { STAFF_LOOKS, type Page, type ParsedInputOf, type StaffLogEntry } from '@humraah/contract';
import type { Context } from '../../context';
import { listStaffActionsBefore } from '../../dao/staff-action-dao';
import { readSeqCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';

export async function listStaffLog(
  ctx: Context,
  staffId: string,
  { show, cursor }: ParsedInputOf<'listStaffLog'>,
): Promise<Page<StaffLogEntry>> {
  const rows = await listStaffActionsBefore(ctx.db, staffId, {
    kinds: show === 'looks' ? STAFF_LOOKS : null,
    beforeSeq: readSeqCursor(cursor),
    limit: ROWS_TO_FETCH,
  });
  const page = toPage(rows, ({ seq }) => seq);
  const items = page.items.map(({ seq, createdAt, ...entry }) => ({
    ...entry,
    id: String(seq),
    at: createdAt.toISOString(),
  }));
  return { ...page, items };
}
