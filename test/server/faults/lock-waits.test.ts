import { createLog } from '@humraah/backend/create-log';
import { openDatabase } from '@humraah/backend/dao/db';
import { findDriver } from '@humraah/backend/dao/driver-dao';
import { holdOffOffers } from '@humraah/backend/dao/taxi-offer-dao';
import { lockUser } from '@humraah/backend/dao/user-dao';
import { apiAt } from '@humraah/dev-server/client/http';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  anOnlineDriver,
  aUser,
  db,
  koramangala,
  pingFrom,
  refusalCodesOf,
  resetServer,
  startOtherServer,
} from '../harness';
import { untilSomeoneWaitsFor } from './until-waiting';

beforeEach(resetServer);

async function aServerWith(timeLimits: object) {
  const other = await startOtherServer({
    LOG_LEVEL: 'silent',
    TIME_LIMITS: JSON.stringify(timeLimits),
  });
  onTestFinished(other.close);
  return other;
}

describe('while one driver’s row is locked', () => {
  it('takes another car’s ping before that driver’s is answered', async () => {
    const [locked, other] = [await anOnlineDriver(), await anOnlineDriver()];

    const { waiting } = await db.transaction(async (tx) => {
      await holdOffOffers(tx, locked.id);
      const waiting = pingFrom(locked, koramangala);
      await untilSomeoneWaitsFor(tx);
      await pingFrom(other, koramangala);
      return { waiting };
    });

    await expect(waiting).resolves.toEqual({ offer: null });
  });

  it('saves that driver’s position once the row is free', async () => {
    const driver = await anOnlineDriver();

    const { waiting } = await db.transaction(async (tx) => {
      await holdOffOffers(tx, driver.id);
      const waiting = pingFrom(driver, koramangala);
      await untilSomeoneWaitsFor(tx);
      return { waiting };
    });
    await waiting;

    expect(await findDriver(db, driver.id)).toMatchObject({ lat: koramangala.lat });
  });
});

describe('while one user’s row is locked', () => {
  it('serves others before any of that user’s 16 piled-up calls has given up', async () => {
    const [locked, other] = [await aUser(), await aUser()];

    const { piledUp } = await db.transaction(async (tx) => {
      await lockUser(tx, locked.id);
      const transactions = vi.spyOn(db, 'transaction');
      const calls = Array.from({ length: 16 }, () => locked.updateMe({ name: 'Ravi' }));
      await vi.waitUntil(() => transactions.mock.calls.length >= 16, { timeout: 10_000 });
      await other.updateMe({ name: 'Asha' });
      return { piledUp: Promise.allSettled(calls) };
    });

    expect(refusalCodesOf(await piledUp)).toEqual([]);
  });

  it('tells that user to try again once their wait is over', async () => {
    const other = await aServerWith({ lockMs: 50 });
    const user = await aUser({}, other.url);

    const changing = db.transaction(async (tx) => {
      await lockUser(tx, user.id);
      await user.updateMe({ name: 'Ravi' });
    });

    await expect(changing).rejects.toMatchObject({ status: 503, code: 'server_busy' });
  });

  it('reports the wait in /health, and keeps the server in service', async () => {
    const other = await aServerWith({ lockMs: 1 });
    const user = await aUser();

    const { health, waiting } = await db.transaction(async (tx) => {
      await lockUser(tx, user.id);
      const waiting = user.updateMe({ name: 'Ravi' });
      await untilSomeoneWaitsFor(tx);
      return { waiting, health: await apiAt(other.url).getHealth() };
    });
    await waiting;

    expect(health).toMatchObject({ status: 'ok', checks: { locks: 'failing' } });
  });
});

describe('a slow statement', () => {
  it('is cancelled on a server', async () => {
    const other = await aServerWith({ queryMs: 300 });

    await expect(other.ctx.db.run('SELECT pg_sleep(60)')).rejects.toThrow('timeout');
  });

  it('has a day to finish in a command, such as a migration', async () => {
    const command = openDatabase(db.pool.options.connectionString, createLog('error'));
    onTestFinished(command.close);

    const limits = await command.one(
      "SELECT current_setting('statement_timeout') AS query, current_setting('lock_timeout') AS lock",
    );

    expect(limits).toEqual({ query: '1d', lock: '1d' });
  });
});
