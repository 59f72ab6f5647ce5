import { apiAt } from '@humraah/dev-server/client/http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { server, signedOut, startOtherServer } from '../harness';

it('reports each part of a working server', async () => {
  expect(await signedOut.getHealth()).toEqual({
    status: 'ok',
    checks: { queries: 'ok', locks: 'ok', listener: 'ok', pingWriter: 'ok', map: 'ok' },
  });
});

it('checks once for callers who come soon after each other', async () => {
  const other = await startOtherServer({ TIME_LIMITS: '{"checkEveryMs": 60000}' });
  onTestFinished(other.close);
  const checkMap = vi.spyOn(other.ctx.roads, 'check');

  await apiAt(other.url).getHealth();
  await apiAt(other.url).getHealth();

  expect(checkMap).toHaveBeenCalledOnce();
});

it('answers the HEAD request by which a phone asks whether it is online', async () => {
  const reply = await fetch(`${server.url}/alive`, { method: 'HEAD' });

  expect(reply.status).toBe(200);
});

it('keeps an idle connection open for longer than a proxy’s ten minutes', async () => {
  const reply = await fetch(`${server.url}/alive`);

  expect(reply.headers.get('Keep-Alive')).toBe('timeout=620');
});
