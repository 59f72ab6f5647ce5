import { randomInt, randomUUID } from 'node:crypto';
import type { Api } from '@humraah/contract';
import { apiAt, send } from '@humraah/dev-server/client/http';
import { createPerson } from '@humraah/dev-server/client/person';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startDevServerProcess } from '../../dev-server-process';
import { aCard, asUpload, resetServer, startOtherServer } from '../harness';

const ALLOWANCE = 4;
const LIMITS = ['codesPerAddress', 'codesPerPhone', 'booking', 'money', 'upload', 'writing'];
const RATE_LIMITS = JSON.stringify(Object.fromEntries(LIMITS.map((name) => [name, ALLOWANCE])));
const RULES = JSON.stringify({ signIn: { resendAfterS: 0 } });
const TOO_MANY = { status: 429, code: 'too_many_requests' };

const first = await startDevServerProcess({ env: { RATE_LIMITS, RULES, PROXY_HOPS: '1' } });
const second = await first.startPeer();
const URLS = [first.url, second.url, first.url, second.url];

afterAll(() => first.stop());

function askForCode(url: string, forwardedFor: string, phone = `9${randomInt(1e8, 1e9)}`) {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return send(url, { method: 'post', url: '/auth/otp/request', headers, data: { phone } });
}

/** Spends the whole allowance at once, half on each server. */
function spendAllowance(call: (url: string, idx: number) => Promise<unknown>) {
  return Promise.allSettled(URLS.map(call));
}

describe('across two processes', () => {
  it.each<[string, (api: Api) => Promise<unknown>]>([
    [
      'booking',
      (api) => api.bookTaxi({ quoteId: randomUUID(), vehicleClass: 'mini', paymentMethod: 'cash' }),
    ],
    ['money', aCard],
    ['upload', (api) => api.setPhoto({}, asUpload())],
    ['writing', (api) => api.createShareLink({ tripRef: randomUUID() })],
  ])('gives a user one allowance for %s', async (_, call) => {
    const user = await createPerson(first.url);
    await spendAllowance((url) => call(apiAt(url, user.token)));

    await expect(call(user)).rejects.toMatchObject(TOO_MANY);
  });

  it('leaves another user at the same address their own allowance', async () => {
    const { token } = await createPerson(first.url);
    await spendAllowance((url) => aCard(apiAt(url, token)));

    await expect(aCard(await createPerson(first.url))).resolves.toHaveProperty('last4');
  });

  it('gives a phone number one allowance of codes, from whatever address', async () => {
    for (const [idx, url] of URLS.entries()) await askForCode(url, `192.0.2.${idx}`, '9845012345');

    await expect(askForCode(first.url, '192.0.2.9', '9845012345')).rejects.toMatchObject(TOO_MANY);
  });
});

describe('behind a proxy', () => {
  it('counts each address by itself', async () => {
    await spendAllowance((url) => askForCode(url, '203.0.113.1'));

    await expect(askForCode(first.url, '203.0.113.2')).resolves.toHaveProperty('resendAt');
  });

  it('goes by the address that the proxy saw, not by one that the client claims', async () => {
    await spendAllowance((url, idx) => askForCode(url, `198.51.100.${idx}, 203.0.113.3`));

    await expect(askForCode(first.url, '203.0.113.3')).rejects.toMatchObject(TOO_MANY);
  });

  it('counts the many IPv6 addresses of one subscriber together', async () => {
    await spendAllowance((url, idx) => askForCode(url, `2001:db8:0:1::${idx}`));

    await expect(askForCode(first.url, '2001:db8:0:1:ffff::9')).rejects.toMatchObject(TOO_MANY);
  });
});

describe('with no proxy', () => {
  beforeEach(resetServer);

  it('ignores a forwarded address', async () => {
    const other = await startOtherServer({ RATE_LIMITS });
    onTestFinished(other.close);
    await spendAllowance((_, idx) => askForCode(other.url, `192.0.2.${idx}`));

    await expect(askForCode(other.url, '192.0.2.9')).rejects.toMatchObject(TOO_MANY);
  });
});
