import { apiAt } from '@humraah/dev-server/client/http';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startDatabaseRelay } from '../../database-relay';
import {
  anOnlineDriver,
  aUser,
  koramangala,
  pingFrom,
  resetServer,
  server,
  startOtherServer,
} from '../harness';

/** A limit also applies to the connections that work, so a busy machine must be able to meet it. */
const SHORT_LIMIT_MS = 1000;
const QUICK_TO_GIVE_UP = { queryMs: SHORT_LIMIT_MS };
const SOON = { timeout: 20_000, interval: 10 };

beforeEach(resetServer);

async function aServerBehindRelay(timeLimits: object) {
  const relay = await startDatabaseRelay(server.ctx.config.databaseUrl);
  const other = await startOtherServer({
    DATABASE_URL: relay.url,
    LOG_LEVEL: 'silent',
    TIME_LIMITS: JSON.stringify({ checkEveryMs: 20, ...timeLimits }),
  });
  onTestFinished(async () => {
    relay.dropSilenced();
    await other.close();
    relay.close();
  });
  await vi.waitUntil(relay.hasListener, SOON);
  return { relay, other };
}

describe('when the connection that is writing pings goes silent', () => {
  it('writes the next car’s ping without waiting for it', async () => {
    const { relay, other } = await aServerBehindRelay({ pingBatchMs: 50, queryMs: 600_000 });
    const [unlucky, next] = [await anOnlineDriver(), await anOnlineDriver()];
    const silenced = relay.silenceNextToSend('json_to_recordset');
    void pingFrom(apiAt(other.url, unlucky.token), koramangala).catch(() => undefined);
    await silenced;

    await pingFrom(apiAt(other.url, next.token), koramangala);

    expect(
      await server.ctx.db.one('SELECT lat FROM drivers WHERE user_id = $1', [next.id]),
    ).toEqual({ lat: koramangala.lat });
  });

  it('fails its pings, so that the phone sends them again', async () => {
    const { relay, other } = await aServerBehindRelay(QUICK_TO_GIVE_UP);
    const driver = await anOnlineDriver();
    void relay.silenceNextToSend('json_to_recordset');

    const pinging = pingFrom(apiAt(other.url, driver.token), koramangala);

    await expect(pinging).rejects.toMatchObject({ code: 'server_error' });
  });

  it('names the ping writer in /health for as long as pings are held up', async () => {
    const { relay, other } = await aServerBehindRelay({ pingBatchMs: 600_000, healthMs: 100 });
    const silenced = relay.silenceNextToSend('json_to_recordset');
    void other.ctx.pings.write([]).catch(() => undefined);
    await silenced;

    await expect(apiAt(other.url).getHealth()).rejects.toMatchObject({
      status: 503,
      message: expect.stringContaining('pingWriter'),
    });
  });
});

describe('when the listener’s connection goes silent', () => {
  it('has its phones reconnect, and hears other servers again', async () => {
    const { relay, other } = await aServerBehindRelay(QUICK_TO_GIVE_UP);
    const user = await aUser({}, other.url);
    user.socket.io.reconnectionDelay(1);

    relay.silenceListeners();
    await vi.waitUntil(() => user.heard('clock').length > 1, SOON);
    server.ctx.events.emit(user.id, 'duty:moved', {});

    expect(await user.hears('duty:moved')).toEqual({});
  });

  it('logs the loss', async () => {
    const { relay, other } = await aServerBehindRelay(QUICK_TO_GIVE_UP);
    const warn = vi.spyOn(other.ctx.log, 'warn');

    relay.silenceListeners();

    await expect
      .poll(() => warn, SOON)
      .toHaveBeenCalledWith(expect.anything(), 'events are not arriving from other servers');
  });

  it('names the listener in /health', async () => {
    const { relay, other } = await aServerBehindRelay({ healthMs: 100 });

    relay.silenceListeners();

    await expect.poll(() => apiAt(other.url).getHealth().catch(String), SOON).toMatch('listener');
  });
});

describe('when every connection goes silent', () => {
  it('serves calls again', async () => {
    const { relay, other } = await aServerBehindRelay(QUICK_TO_GIVE_UP);
    const user = await aUser({}, other.url);

    relay.silenceAll();

    await expect.poll(() => user.updateMe({ name: 'Asha' }), SOON).toMatchObject({ name: 'Asha' });
  });

  it('lets PostgreSQL free the locks that the server held', async () => {
    const { relay, other } = await aServerBehindRelay({ idleTransactionMs: SHORT_LIMIT_MS });
    const user = await aUser();
    const silenced = relay.silenceNextToSend('COMMIT');
    void apiAt(other.url, user.token)
      .updateMe({ name: 'Ravi' })
      .catch(() => undefined);
    await silenced;

    expect(await user.updateMe({ name: 'Asha' })).toMatchObject({ name: 'Asha' });
  });
});
