import type { Api } from '@humraah/contract';
import { apiAt } from '@humraah/dev-server/client/http';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { clock, resetServer, startOtherServer } from '../harness';

const PHONE = '9845100000';

beforeEach(resetServer);

async function aServerAllowing(limits: object) {
  const other = await startOtherServer({
    LOG_LEVEL: 'silent',
    RATE_LIMITS: JSON.stringify(limits),
  });
  onTestFinished(other.close);
  return { api: apiAt(other.url), sms: other.sms };
}

function askForCodes(api: Api, count: number) {
  const phones = Array.from({ length: count }, (_, idx) => `9845${200_000 + idx}`);
  return Promise.allSettled(phones.map((phone) => api.requestCode({ phone })));
}

it('sends a hundred codes in a minute for one address, and no more', async () => {
  const { api, sms } = await aServerAllowing({});

  await askForCodes(api, 105);

  expect(sms.sent).toHaveLength(100);
});

it('lets a neighbour enter their code after the address has asked for too many', async () => {
  const { api, sms } = await aServerAllowing({ codesPerAddress: 2, signInsPerAddress: 2 });
  await api.requestCode({ phone: PHONE });
  await askForCodes(api, 5);

  const session = await api.verifyCode({ phone: PHONE, code: sms.sent[0].text.slice(0, 6) });

  expect(session).toHaveProperty('token');
});

it('sends no code once the overall budget is spent', async () => {
  const { api } = await aServerAllowing({ codesOverall: 2 });
  await askForCodes(api, 2);

  await expect(api.requestCode({ phone: PHONE })).rejects.toMatchObject({
    code: 'sms_unavailable',
  });
});

it('does not count a code that the gateway failed to send', async () => {
  const { api, sms } = await aServerAllowing({
    codesPerPhone: 1,
    codesPerAddress: 1,
    codesOverall: 1,
  });
  vi.spyOn(sms, 'sendSignInCode').mockRejectedValueOnce(new Error('timed out'));
  await api.requestCode({ phone: PHONE }).catch(() => undefined);

  await api.requestCode({ phone: PHONE });

  expect(sms.sent).toHaveLength(1);
});

it('counts an unsent code that someone guessed at while the gateway hung', async () => {
  const { api, sms } = await aServerAllowing({ codesPerPhone: 1 });
  vi.spyOn(sms, 'sendSignInCode').mockImplementationOnce(async (phone, code) => {
    await api.verifyCode({ phone, code: code === '000000' ? '111111' : '000000' }).catch(String);
    throw new Error('timed out');
  });
  await api.requestCode({ phone: PHONE }).catch(() => undefined);

  await expect(api.requestCode({ phone: PHONE })).rejects.toMatchObject({
    code: 'too_many_requests',
  });
});

it('does not count requests that came too soon after a code', async () => {
  const { api, sms } = await aServerAllowing({ codesPerPhone: 2 });
  await Promise.allSettled([1, 2, 3, 4].map(() => api.requestCode({ phone: PHONE })));
  await clock.advance({ minutes: 1 });

  await api.requestCode({ phone: PHONE });

  expect(sms.sent).toHaveLength(2);
});
