import { apiAt } from '@humraah/dev-server/client/http';
import request from 'supertest';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { clock, db, resetServer, server, signedOut } from '../harness';

beforeEach(resetServer);

const PHONE = '+919123456789';

async function aCodeFor(phone: string) {
  await signedOut.requestCode({ phone });
  return server.sms.sent.at(-1)!.text.slice(0, 6);
}

async function signIn(phone: string) {
  return signedOut.verifyCode({ phone, code: await aCodeFor(phone) });
}

function anotherCodeThan(code: string) {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

describe('asking for a code', () => {
  it('refuses a number of nine digits', async () => {
    await expect(signedOut.requestCode({ phone: '912345678' })).rejects.toMatchObject({
      status: 400,
      code: 'invalid_phone',
    });
  });

  it('refuses in Hindi when the phone asks for Hindi', async () => {
    const { body } = await request(server.url)
      .post('/auth/otp/request')
      .set('Accept-Language', 'hi-IN')
      .send({ phone: '12' });

    expect(body.message).toBe('10 अंकों का भारतीय मोबाइल नंबर डालें।');
  });

  it('does not store the code itself', async () => {
    const code = await aCodeFor(PHONE);

    const { codeHash } = await db.one<{ codeHash: Buffer }>('SELECT code_hash FROM sign_in_codes');

    expect(codeHash.includes(code)).toBe(false);
  });

  it('sends no second code within 30 seconds', async () => {
    await aCodeFor(PHONE);
    await clock.advance({ seconds: 29 });

    await expect(aCodeFor(PHONE)).rejects.toMatchObject({ code: 'code_just_sent' });
  });

  it('sends another code after 30 seconds', async () => {
    await aCodeFor(PHONE);
    await clock.advance({ seconds: 30 });

    await aCodeFor(PHONE);

    expect(server.sms.sent).toHaveLength(2);
  });

  it('sends one number at most ten codes an hour', async () => {
    for (let count = 0; count < 10; count++) await signIn(PHONE);

    await expect(aCodeFor(PHONE)).rejects.toMatchObject({ status: 429, code: 'too_many_requests' });
  });

  it('says so when the SMS gateway is down', async () => {
    vi.spyOn(server.sms, 'sendSignInCode').mockRejectedValue(new Error('down'));
    vi.spyOn(server.ctx.log, 'error').mockReturnValue();

    await expect(aCodeFor(PHONE)).rejects.toMatchObject({ code: 'sms_unavailable' });
  });
});

describe('entering the code', () => {
  it('signs a new user in, with no name yet', async () => {
    const { token } = await signIn(PHONE);

    expect(await apiAt(server.url, token).getMe()).toMatchObject({ phone: PHONE, name: '' });
  });

  it.each(['9123456789', '09123456789', '919123456789', '+91 91234-56789'])(
    'reaches the same account as %s',
    async (spelling) => {
      const first = await signIn(PHONE);

      const second = await signIn(spelling);

      expect(second.user.id).toBe(first.user.id);
    },
  );

  it('says how many tries are left after a wrong code', async () => {
    const code = anotherCodeThan(await aCodeFor(PHONE));

    await expect(signedOut.verifyCode({ phone: PHONE, code })).rejects.toMatchObject({
      code: 'wrong_code',
      message: expect.stringContaining('Tries left: 4'),
    });
  });

  it('refuses the right code after five wrong ones, however the number was spelled', async () => {
    const code = await aCodeFor(PHONE);
    const spellings = [PHONE, '9123456789', '09123456789', '919123456789', '+91 91234-56789'];
    await Promise.allSettled(
      spellings.map((phone) => signedOut.verifyCode({ phone, code: anotherCodeThan(code) })),
    );

    await expect(signedOut.verifyCode({ phone: PHONE, code })).rejects.toMatchObject({
      code: 'too_many_attempts',
    });
  });

  it('takes a code only once', async () => {
    const code = await aCodeFor(PHONE);
    await signedOut.verifyCode({ phone: PHONE, code });

    await expect(signedOut.verifyCode({ phone: PHONE, code })).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  it('refuses a code after five minutes', async () => {
    const code = await aCodeFor(PHONE);
    await clock.advance({ minutes: 5, seconds: 1 });

    await expect(signedOut.verifyCode({ phone: PHONE, code })).rejects.toMatchObject({
      code: 'code_expired',
    });
  });
});
