import { beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedTrip,
  anApprovedUser,
  aUser,
  aVerifier,
  inMinutes,
  oweCommissionByUpi,
  resetServer,
  topUp,
} from '../harness';

beforeEach(resetServer);

async function aWithdrawal({ isVerifier = false } = {}) {
  const driver = await anApprovedUser({ isVerifier });
  await aCompletedTrip({ driver, paymentMethod: 'wallet', balancePaise: 50_000 });
  const { id } = await driver.withdraw({ amountPaise: 10_000 });
  return { driver, id };
}

describe('a payout', () => {
  it('shows its owner the bank’s reference once it is sent', async () => {
    const { driver, id } = await aWithdrawal();

    await (await aVerifier()).markPayoutSent({ id, reference: 'UTR4471' });

    expect((await driver.listPayouts()).items).toMatchObject([
      { status: 'sent', reference: 'UTR4471' },
    ]);
  });

  it('goes to one of two colleagues who claim it at once', async () => {
    const { id } = await aWithdrawal();
    const staff = [await aVerifier(), await aVerifier()];

    const claims = await Promise.allSettled(staff.map((member) => member.claimPayout({ id })));

    expect(claims.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('can be taken over by naming the colleague who has it', async () => {
    const { id } = await aWithdrawal();
    const [first, second] = [await aVerifier(), await aVerifier()];
    await first.claimPayout({ id });

    await second.claimPayout({ id, takeOverFrom: first.id });

    expect((await first.listPayoutsToSend()).items).toMatchObject([
      { claimedBy: { id: second.id } },
    ]);
  });

  it('warns whoever it is taken over from', async () => {
    const { id } = await aWithdrawal();
    const [first, second] = [await aVerifier(), await aVerifier()];
    await first.claimPayout({ id });

    await second.claimPayout({ id, takeOverFrom: first.id });

    expect((await first.listNotifications()).items).toMatchObject([{ kind: 'payout_taken_over' }]);
  });

  it('keeps its UPI ID while a colleague is sending it', async () => {
    const { id } = await aWithdrawal();
    await (await aVerifier()).claimPayout({ id });

    const redirecting = (await aVerifier()).redirectPayout({ id, upiId: 'other@bank' });

    await expect(redirecting).rejects.toMatchObject({ code: 'payout_claimed' });
  });

  it('stays unsent when its own owner marks it', async () => {
    const { driver, id } = await aWithdrawal({ isVerifier: true });

    await expect(driver.markPayoutSent({ id, reference: 'UTR4471' })).rejects.toMatchObject({
      code: 'own_case',
    });

    expect((await driver.getDeskCounts()).payouts).toBe(1);
  });

  it('of a deleted user takes the UPI ID that they give to support', async () => {
    const [user, verifier] = [await aUser(), await aVerifier()];
    await topUp(user, 5000);
    await user.deleteMe();
    const [payout] = (await verifier.listPayoutsToSend()).items;

    expect(await verifier.redirectPayout({ id: payout!.id, upiId: 'Asha@Bank' })).toMatchObject({
      status: 'pending',
      upiId: 'asha@bank',
    });
  });
});

describe('commission paid by UPI', () => {
  it('is counted on the desk', async () => {
    await oweCommissionByUpi(await anApprovedUser(), await aUser(), inMinutes(20));

    expect((await (await aVerifier()).getDeskCounts()).commission).toBe(1);
  });

  it('stops being due when staff confirm it', async () => {
    const host = await anApprovedUser();
    const { id } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));

    await (await aVerifier()).confirmCommission({ id });

    expect((await host.getWallet()).duesPaise).toBe(0);
  });

  it('cannot be confirmed by the one who owes it', async () => {
    const host = await anApprovedUser({ isVerifier: true });
    const { id } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));

    await expect(host.confirmCommission({ id })).rejects.toMatchObject({ code: 'own_case' });
  });
});
