import { beforeEach, describe, expect, it } from 'vitest';
import { sendPayout } from '../../steps/leaving';
import { anApprovedUser, aUser, aVerifier, refusalCodesOf, resetServer, topUp } from '../harness';
import { aFare, anEarner, earn, first } from '../money/builders';

beforeEach(resetServer);

const reference = '706812345678';

async function aWithdrawal() {
  const driver = await anEarner(20_000);
  const { id } = await driver.withdraw({ amountPaise: 10_000 });
  return { driver, id, staff: await aVerifier(), colleague: await aVerifier() };
}

async function aClaimedPayout() {
  const payout = await aWithdrawal();
  await payout.staff.claimPayout({ id: payout.id });
  return payout;
}

describe('a payout’s UPI ID', () => {
  it('follows its owner’s until it is claimed', async () => {
    const { driver, staff } = await aWithdrawal();

    await driver.updateMe({ upiId: 'right@bank' });

    expect((await staff.listPayoutsToSend()).items).toMatchObject([{ upiId: 'right@bank' }]);
  });

  it('follows its owner’s even after staff have set another', async () => {
    const { driver, staff, id } = await aWithdrawal();
    await staff.redirectPayout({ id, upiId: 'misheard@bank' });

    await driver.updateMe({ upiId: 'right@bank' });

    expect((await staff.listPayoutsToSend()).items).toMatchObject([{ upiId: 'right@bank' }]);
  });

  it('is recorded as it was claimed', async () => {
    const { driver, staff, id } = await aClaimedPayout();
    await driver.updateMe({ upiId: 'later@bank' });

    expect((await staff.markPayoutSent({ id, reference })).upiId).toBe(driver.user.upiId);
  });

  it('stays as it was claimed when its owner deletes the account', async () => {
    const { driver, staff } = await aClaimedPayout();
    await driver.updateMe({ upiId: 'later@bank' });

    await driver.deleteMe();

    expect(first((await staff.listPayoutsToSend()).items).upiId).toBe(driver.user.upiId);
  });

  it('cannot be changed by a colleague of its claimer', async () => {
    const { colleague, id } = await aClaimedPayout();

    await expect(colleague.redirectPayout({ id, upiId: 'other@bank' })).rejects.toMatchObject({
      code: 'payout_claimed',
    });
  });
});

describe('a claim', () => {
  it('goes to one of two colleagues who make it at once', async () => {
    const { staff, colleague, id } = await aWithdrawal();

    const claims = await Promise.allSettled([
      staff.claimPayout({ id }),
      colleague.claimPayout({ id }),
    ]);

    expect(refusalCodesOf(claims)).toEqual(['payout_claimed']);
  });

  it('can be taken over by naming the colleague who has it', async () => {
    const { staff, colleague, id } = await aClaimedPayout();

    await colleague.claimPayout({ id, takeOverFrom: staff.id });

    expect((await staff.listPayoutsToSend()).items).toMatchObject([
      { claimedBy: { id: colleague.id } },
    ]);
  });

  it('warns whoever it is taken over from', async () => {
    const { staff, colleague, id } = await aClaimedPayout();

    await colleague.claimPayout({ id, takeOverFrom: staff.id });

    expect(await staff.notificationKinds()).toEqual(['payout_taken_over']);
  });
});

describe('recording a transfer', () => {
  it('shows its owner the bank’s reference', async () => {
    const { driver, staff, id } = await aClaimedPayout();

    await staff.markPayoutSent({ id, reference });

    expect((await driver.listPayouts()).items).toMatchObject([{ status: 'sent', reference }]);
  });

  it('is refused before a claim', async () => {
    const { staff, id } = await aWithdrawal();

    await expect(staff.markPayoutSent({ id, reference })).rejects.toMatchObject({
      code: 'payout_not_claimed',
    });
  });

  it('is refused to someone it was taken over from', async () => {
    const { staff, colleague, id } = await aClaimedPayout();
    await colleague.claimPayout({ id, takeOverFrom: staff.id });

    await expect(staff.markPayoutSent({ id, reference })).rejects.toMatchObject({
      code: 'payout_claimed',
    });
  });

  it('is refused to its owner', async () => {
    const driver = await anApprovedUser({ isVerifier: true });
    await earn(driver, 10_000);
    const { id } = await driver.withdraw({ amountPaise: 10_000 });

    await expect(driver.markPayoutSent({ id, reference })).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  it('is refused a second time', async () => {
    const { staff, id } = await aWithdrawal();
    await sendPayout(staff, id);

    await expect(staff.markPayoutSent({ id, reference })).rejects.toMatchObject({
      code: 'payout_already_sent',
    });
  });

  it('is refused with a reference that no bank gives', async () => {
    const { staff, id } = await aClaimedPayout();

    await expect(staff.markPayoutSent({ id, reference: 'x' })).rejects.toMatchObject({
      code: 'invalid_reference',
    });
  });

  it('is refused with another transfer’s reference, however it is spelt', async () => {
    const { driver, staff, id } = await aWithdrawal();
    await sendPayout(staff, id, reference);
    const next = await driver.withdraw({ amountPaise: 10_000 });

    await expect(sendPayout(staff, next.id, 'UTR 7068 1234 5678')).rejects.toMatchObject({
      code: 'reference_used',
    });
  });
});

describe('staff see where the money came from', () => {
  async function sourcesInQueue() {
    return (await (await aVerifier()).listPayoutsToSend()).items.map(({ sources }) => sources);
  }

  it('for withdrawals, which take the oldest earnings first', async () => {
    const payee = await anApprovedUser();
    await aFare({ payee, payer: await aUser({ name: 'Asha' }), by: 'tok_succeeds' });
    await aFare({ payee, payer: await aUser({ name: 'Bala' }), by: 'tok_succeeds' });

    await payee.withdraw({ amountPaise: 10_000 });
    await payee.withdraw({ amountPaise: 12_000 });

    expect(await sourcesInQueue()).toMatchObject([
      [{ payerName: 'Asha', kind: 'fare', method: 'card', amountPaise: 10_000 }],
      [
        { payerName: 'Bala', amountPaise: 7000 },
        { payerName: 'Asha', amountPaise: 5000 },
      ],
    ]);
  });

  it('for a fare that did not fit in the wallet', async () => {
    const payee = await anApprovedUser();
    await topUp(payee, 1_990_000);

    await aFare({ payee, by: 'tok_succeeds' });

    expect(await sourcesInQueue()).toMatchObject([[{ kind: 'fare', amountPaise: 5000 }]]);
  });
});
