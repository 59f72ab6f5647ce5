import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { apiAt } from '@humraah/dev-server/client/http';
import { actAs } from '@humraah/dev-server/client/person';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { koramangala, resetServer, server } from '../harness';
import { startFakeKannel } from './fake-kannel';

const kannel = await startFakeKannel();

const SETTINGS = {
  ...kannel.settings,
  DATABASE_URL: server.ctx.config.databaseUrl,
  MAP_DIR: server.ctx.config.mapDir,
  PUBLIC_URL: 'https://humraah.example',
  CODE_SECRET: 'a-secret-of-at-least-32-characters',
  SUPPORT_PHONE: '1800 000 0000',
  SUPPORT_EMAIL: 'help@humraah.example',
  OPERATOR_UPI_ID: 'humraah@example',
  PROXY_HOPS: '0',
};

function runProductionServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/main.ts'], {
    env: { ...process.env, ...SETTINGS, ...settings },
  });
  const run = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return run;
}

it('stops with the names of all missing settings', async () => {
  const run = runProductionServer({ CODE_SECRET: '', PROXY_HOPS: '', KANNEL_URL: '' });

  const [exitCode] = await run.closed;

  expect([exitCode, run.output]).toEqual([
    1,
    'Humraah did not start. CODE_SECRET is not set; PROXY_HOPS is not set; KANNEL_URL is not set\n',
  ]);
});

describe('once started', () => {
  let run: ReturnType<typeof runProductionServer>;
  let url: string;
  let metricsUrl: string;

  beforeAll(async () => {
    await resetServer();
    const [PORT, METRICS_PORT] = [String(await getPort()), String(await getPort())];
    [url, metricsUrl] = [`http://127.0.0.1:${PORT}`, `http://127.0.0.1:${METRICS_PORT}`];
    run = runProductionServer({ PORT, METRICS_PORT });
    await vi.waitFor(() => expect(run.output).toContain('listening'), { timeout: 90_000 });
  });
  afterAll(async () => {
    run.child.kill('SIGKILL');
    await run.closed;
  });

  async function signIn(phone: string) {
    await apiAt(url).requestCode({ phone });
    const code = kannel.messages.at(-1).text.slice(0, 6);
    return { code, ...actAs(url, await apiAt(url).verifyCode({ phone, code })) };
  }

  it('signs a user in with the code that went through Kannel', async () => {
    const user = await signIn('9123456789');

    expect(await user.getMe()).toMatchObject({ phone: '+919123456789' });
  });

  it('logs no phone number, code, token or position', async () => {
    const user = await signIn('9876543210');

    await user.reversePlace(koramangala);

    await vi.waitFor(() => expect(run.output).toContain('/places/reverse'), { timeout: 10_000 });
    expect(run.output).not.toMatch(
      new RegExp(`9876543210|\\b${user.code}\\b|${user.token}|12\\.9352`),
    );
  });

  it('offers no cards, having no processor', async () => {
    expect(await apiAt(url).getConfig()).toMatchObject({ acceptsCards: false });
  });

  it.each([
    ['POST', '/dev/users'],
    ['POST', '/dev/clock'],
    ['GET', '/metrics'],
  ])('has no %s %s', async (method, path) => {
    expect((await fetch(url + path, { method })).status).toBe(404);
  });

  it('serves metrics on their own port', async () => {
    await apiAt(url).getHealth();

    expect(await (await fetch(metricsUrl)).text()).toContain(
      'humraah_request_seconds_count{method="GET",route="/health"',
    );
  });

  it('stops cleanly on SIGTERM with a phone connected', async () => {
    const user = await signIn('9000000001');
    user.socket.io.reconnection(false);
    await user.connect();

    run.child.kill('SIGTERM');

    expect(await run.closed).toEqual([0, null]);
  });
});
