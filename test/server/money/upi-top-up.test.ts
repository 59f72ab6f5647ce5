import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { aUser, aVerifier, claimTopUp, expectMoneyToAddUp, resetServer, topUp } from '../harness';

const reference = '412345678901';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

async function aPendingTopUp() {
  const [user, verifier] = [await aUser({ name: 'Asha Rao' }), await aVerifier()];
  const { code } = await user.startUpiTopUp({ amountPaise: 50_000 });
  const { id } = await claimTopUp(user, { reference });
  return { user, verifier, code, id };
}

async function fillWallet(user) {
  await topUp(user, 1_000_000);
  await topUp(user, 980_000);
}

describe('before paying', () => {
  it('gives a code of five characters', async () => {
    const user = await aUser();

    expect((await user.startUpiTopUp({ amountPaise: 50_000 })).code).toMatch(/^[A-Z2-9]{5}$/);
  });

  it.each([4999, 1_000_001])('refuses %i paise', async (amountPaise) => {
    await expect((await aUser()).startUpiTopUp({ amountPaise })).rejects.toMatchObject({
      code: 'top_up_out_of_range',
    });
  });

  it('refuses an amount that would not fit in the wallet', async () => {
    const user = await aUser();
    await fillWallet(user);

    await expect(user.startUpiTopUp({ amountPaise: 50_000 })).rejects.toMatchObject({
      code: 'wallet_cap_reached',
    });
  });

  it('keeps the code when the user starts again', async () => {
    const user = await aUser();
    const { code } = await user.startUpiTopUp({ amountPaise: 50_000 });

    await user.startUpiTopUp({ amountPaise: 20_000 });

    expect((await user.getWallet()).upiTopUps).toMatchObject([
      { code, amountPaise: 20_000, status: 'started' },
    ]);
  });
});

describe('giving the reference', () => {
  it('leaves the top-up pending and the balance as it was', async () => {
    const { user, code } = await aPendingTopUp();

    expect(await user.getWallet()).toMatchObject({
      balancePaise: 0,
      upiTopUps: [{ code, reference, status: 'pending' }],
    });
  });

  it.each(['4123 4567 8901', 'UPI Ref No: 412345678901', '४१२३४५६७८९०१'])(
    'takes %s as a repeat of the same top-up',
    async (typed) => {
      const { user, id } = await aPendingTopUp();

      expect(await claimTopUp(user, { reference: typed })).toMatchObject({ id });
    },
  );

  it.each(['41234567890', 'T2701081234567890123456', 'HDFCN52027010812'])(
    'refuses %s',
    async (typed) => {
      await expect(claimTopUp(await aUser(), { reference: typed })).rejects.toMatchObject({
        code: 'invalid_upi_reference',
      });
    },
  );

  it('keeps the code for a second reference, and shows both top-ups', async () => {
    const { user, code } = await aPendingTopUp();

    await claimTopUp(user, { code });

    expect((await user.getWallet()).upiTopUps).toMatchObject([{ code }, { code }]);
  });

  it('checks the cap for a second reference under one code', async () => {
    const { user, code } = await aPendingTopUp();
    await topUp(user, 1_000_000);
    await topUp(user, 950_000);

    await expect(claimTopUp(user, { code })).rejects.toMatchObject({ code: 'wallet_cap_reached' });
  });

  it('checks the cap if the top-up was never started', async () => {
    const user = await aUser();
    await fillWallet(user);

    await expect(claimTopUp(user)).rejects.toMatchObject({ code: 'wallet_cap_reached' });
  });

  it('refuses a reference that has been credited', async () => {
    const { user, verifier, id } = await aPendingTopUp();
    await verifier.confirmUpiTopUp({ id });

    await expect(claimTopUp(user, { reference })).rejects.toMatchObject({ code: 'reference_used' });
  });

  it('refuses a twenty-first pending top-up', async () => {
    const user = await aUser();
    for (let count = 0; count < 20; count++) await claimTopUp(user);

    await expect(claimTopUp(user)).rejects.toMatchObject({ code: 'too_many_top_ups' });
  });

  it.each([
    ['markReceived', {}, 'top_up_with_staff'],
    ['payNow', { paymentMethod: 'wallet' }, 'top_up_with_staff'],
    ['markNotReceived', {}, 'not_received_not_possible'],
  ])('does not let the user settle it with %s', async (call, input, code) => {
    const { user, id } = await aPendingTopUp();
    await topUp(user, 50_000);

    await expect(user[call]({ id, ...input })).rejects.toMatchObject({ code });
  });
});

describe('staff', () => {
  it('see its code, amount and reference in the queue of UPI payments', async () => {
    const { verifier, code } = await aPendingTopUp();

    expect((await verifier.listCommissionToConfirm()).items).toMatchObject([
      { amountPaise: 50_000, topUp: { code, reference, rivals: [] } },
    ]);
  });

  it('see it counted on the desk', async () => {
    const { verifier } = await aPendingTopUp();

    expect((await verifier.getDeskCounts()).commission).toBe(1);
  });

  it('credit it once, as money that cannot be withdrawn', async () => {
    const { user, verifier, id } = await aPendingTopUp();

    await Promise.allSettled([verifier.confirmUpiTopUp({ id }), verifier.confirmUpiTopUp({ id })]);

    expect(await user.getWallet()).toMatchObject({
      balancePaise: 50_000,
      withdrawablePaise: 0,
      upiTopUps: [],
    });
  });

  it('cannot confirm their own', async () => {
    const verifier = await aVerifier();
    const { id } = await claimTopUp(verifier);

    await expect(verifier.confirmUpiTopUp({ id })).rejects.toMatchObject({ code: 'own_case' });
  });

  it('turn what no longer fits into a payout', async () => {
    const user = await aUser();
    await user.startUpiTopUp({ amountPaise: 50_000 });
    await fillWallet(user);
    const { id } = await claimTopUp(user);

    await (await aVerifier()).confirmUpiTopUp({ id });

    expect((await user.listPayouts()).items).toMatchObject([
      { amountPaise: 30_000, cause: 'over_cap' },
    ]);
  });

  it('pay out the top-up of a user who has deleted their account', async () => {
    const { user, verifier, id } = await aPendingTopUp();
    await user.deleteMe();

    await verifier.confirmUpiTopUp({ id });

    expect((await verifier.listPayoutsToSend()).items).toMatchObject([{ amountPaise: 50_000 }]);
  });

  it('reject it with a reason that the user is sent', async () => {
    const { user, verifier, id } = await aPendingTopUp();

    await verifier.rejectUpiTopUp({ id, reason: 'It is not in the bank.' });

    expect(await user.hears('notification', { kind: 'topup_rejected' })).toMatchObject({
      values: { amountPaise: 50_000, reason: 'It is not in the bank.' },
    });
  });

  it('see the same code when a rejected top-up is sent again', async () => {
    const { user, verifier, code, id } = await aPendingTopUp();
    await verifier.rejectUpiTopUp({ id, reason: 'It is not in the bank.' });

    await claimTopUp(user, { code });

    expect((await user.getWallet()).upiTopUps).toMatchObject([{ code, status: 'pending' }]);
  });
});

describe('a rival claim to one reference', () => {
  async function aRivalClaim() {
    const first = await aPendingTopUp();
    const rival = await aUser({ name: 'Mohit Bansal' });
    const { id: rivalId } = await claimTopUp(rival, { reference, code: first.code });
    return { ...first, rival, rivalId };
  }

  it('is shown together with the other', async () => {
    const { verifier } = await aRivalClaim();

    expect((await verifier.listCommissionToConfirm()).items).toMatchObject([
      { payerName: 'Asha Rao', topUp: { rivals: [{ payerName: 'Mohit Bansal' }] } },
      { payerName: 'Mohit Bansal', topUp: { rivals: [{ payerName: 'Asha Rao' }] } },
    ]);
  });

  it('cannot borrow the other’s code', async () => {
    const { rival, code } = await aRivalClaim();

    expect((await rival.getWallet()).upiTopUps[0].code).not.toBe(code);
  });

  it('is rejected when the other is confirmed', async () => {
    const { verifier, id, rival } = await aRivalClaim();

    await verifier.confirmUpiTopUp({ id });

    expect((await rival.getWallet()).upiTopUps).toMatchObject([{ status: 'rejected' }]);
  });

  it('is not credited too when both are confirmed at once', async () => {
    const { user, verifier, id, rival, rivalId } = await aRivalClaim();

    await Promise.allSettled([id, rivalId].map((each) => verifier.confirmUpiTopUp({ id: each })));

    expect((await user.balancePaise()) + (await rival.balancePaise())).toBe(50_000);
  });
});
