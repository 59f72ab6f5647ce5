import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { eraseKeptForClosedAlerts } from '../../dao/kept-for-alert-dao';
import {
  claimChore,
  deleteOlderThan,
  eraseLinesOlderThan,
  postponeChore,
  type TidiedTable,
} from '../../dao/tidy-dao';
import type { Deadline } from '../../sweep/deadline';

const TIDY_EVERY_MS = 3_600_000;
/** Batches keep each transaction short. A backlog is deleted at one batch a sweep. */
const BATCH_ROWS = 5000;
const NEXT_BATCH_MS = 250;
const IDEMPOTENCY_KEY_DAYS = 7;

/** Deletes expired rows and old traces every hour. */
export const tidyUp: Deadline = {
  name: 'tidy up',
  claim: claimChore,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const now = ctx.clock.now();
    const daysKept: [TidiedTable, number][] = [
      ['pings', ctx.config.pingRetentionDays],
      ['sos_calls', ctx.config.pingRetentionDays],
      ['ride_checks', ctx.config.pingRetentionDays],
      ['notifications', ctx.config.notificationRetentionDays],
      ['sign_in_codes', 0],
      ['sms_outbox', 1],
      ['sessions', 0],
      ['idempotency_keys', IDEMPOTENCY_KEY_DAYS],
      ['ride_alerts', 2],
      ['kept_numbers', 0],
      ['kept_debts', 0],
    ];

    const deleted: number[] = [];
    for (const [table, days] of daysKept) {
      deleted.push(await deleteOlderThan(tx, table, subDays(now, days), BATCH_ROWS));
    }
    const pingsKeptFrom = subDays(now, ctx.config.pingRetentionDays);
    for (const table of ['taxi_trips', 'carpool_rides'] as const) {
      deleted.push(await eraseLinesOlderThan(tx, table, pingsKeptFrom, BATCH_ROWS));
    }
    await eraseKeptForClosedAlerts(tx, now);
    const waitMs = deleted.includes(BATCH_ROWS) ? NEXT_BATCH_MS : TIDY_EVERY_MS;
    await postponeChore(tx, id, addMilliseconds(ctx.clock.now(), waitMs));
  },
};
