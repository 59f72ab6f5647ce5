import { listPayoutsToSend } from '@humraah/backend/service/money/payouts';
import { refundPayment } from '@humraah/backend/service/money/staff-refund';
import { sumPaise } from '@humraah/contract';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCard,
  aUser,
  aVerifier,
  claimTopUp,
  clock,
  expectMoneyToAddUp,
  resetServer,
  server,
  topUp,
} from '../harness';
import { aFare, aSeat, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

const CAP_PAISE = 2_000_000;

/** Lets the sweep send any refund, and returns what has left cards and what is to be paid out. */
async function totals() {
  await clock.advance({ seconds: 1 });
  return {
    fromCardsPaise: await server.cards.sumTakenPaise(),
    paidOutPaise: sumPaise((await listPayoutsToSend(server.ctx)).items),
  };
}

async function topUpByUpi(user, amountPaise) {
  const { id } = await claimTopUp(user, { amountPaise });
  await (await aVerifier()).confirmUpiTopUp({ id });
}

describe('a refund that takes a wallet over its cap', () => {
  it('sends card top-ups back to the card', async () => {
    const { payer, refund } = await aSeat({ by: 'wallet', balancePaise: CAP_PAISE });
    await topUp(payer, 60_000);

    await refund();

    expect(await totals()).toEqual({ fromCardsPaise: CAP_PAISE, paidOutPaise: 0 });
  });

  it('is listed in full, after what went back to the card', async () => {
    const { payer, payment } = await aFare({ by: 'tok_succeeds', balancePaise: CAP_PAISE - 5000 });

    await inTx(refundPayment, payment.id);

    expect((await payer.listTransactions()).items.slice(0, 2)).toMatchObject([
      { type: 'refund', amountPaise: 15_000, balanceAfterPaise: CAP_PAISE },
      { type: 'payout', amountPaise: -10_000, paymentKind: 'fare' },
    ]);
  });

  it.each([
    ['tok_succeeds', 0],
    ['cash', 15_000],
  ] as const)('of a fare that was paid by %s pays out %i', async (by, paidOutPaise) => {
    const { payee, payment } = await aFare({ by, balancePaise: CAP_PAISE });
    await payee.markReceived({ id: payment.id });

    await inTx(refundPayment, payment.id);

    expect(await totals()).toEqual({ fromCardsPaise: CAP_PAISE, paidOutPaise });
  });

  it('makes room from another card when its own card has refused it', async () => {
    const { refund } = await aSeat({ by: 'tok_refund_fails', balancePaise: CAP_PAISE });

    await refund();

    expect(await totals()).toEqual({ fromCardsPaise: CAP_PAISE, paidOutPaise: 0 });
  });

  it('pays a UPI top-up out only once, however many refunds follow', async () => {
    const { payer, refund } = await aSeat({ by: 'wallet', balancePaise: CAP_PAISE });
    const second = await aSeat({ payer, by: 'wallet' });
    await topUp(payer, 60_000);
    await topUpByUpi(payer, 60_000);

    await refund();
    await second.refund();

    expect(await totals()).toEqual({ fromCardsPaise: CAP_PAISE, paidOutPaise: 60_000 });
  });
});

describe('card money that neither its card nor the wallet can take', () => {
  async function aRefusedExcess() {
    const payer = await aUser();
    const { id: cardId } = await aCard(payer, 'tok_refund_fails');
    await payer.topUp({ amountPaise: CAP_PAISE / 2, cardId });
    await payer.topUp({ amountPaise: CAP_PAISE / 2, cardId });
    const { refund } = await aSeat({ payer, by: 'wallet' });
    await payer.topUp({ amountPaise: 60_000, cardId });
    await refund();
    await clock.advance({ seconds: 1 });
    return payer;
  }

  it('is not paid out', async () => {
    await aRefusedExcess();

    await clock.advance({ days: 3 });

    expect(await totals()).toMatchObject({ paidOutPaise: 0 });
  });

  it('reaches the wallet within a day of there being room', async () => {
    const payer = await aRefusedExcess();
    await aSeat({ payer, by: 'wallet', amountPaise: 100_000 });

    await clock.advance({ hours: 24 });

    expect(await payer.balancePaise()).toBe(CAP_PAISE - 100_000 + 60_000);
  });
});

describe('deleting an account', () => {
  it('returns a staff refund of a card fare to the card', async () => {
    const { payer, payment } = await aFare({ by: 'tok_succeeds' });
    await inTx(refundPayment, payment.id);

    await payer.deleteMe();

    expect(await totals()).toEqual({ fromCardsPaise: 0, paidOutPaise: 0 });
  });

  it.each(['tok_succeeds', 'wallet'] as const)(
    'sends a later refund of a fare that was paid by %s to the card',
    async (by) => {
      const { payer, payment } = await aFare({ by, balancePaise: 50_000 });
      await payer.deleteMe();

      await inTx(refundPayment, payment.id);

      expect(await totals()).toEqual({ fromCardsPaise: 0, paidOutPaise: 0 });
    },
  );

  it('pays a UPI top-up out, and sends none of it to a card whose top-up was spent', async () => {
    const { payer } = await aFare({ by: 'wallet', balancePaise: 15_000 });
    await topUpByUpi(payer, 50_000);

    await payer.deleteMe();

    expect(await totals()).toEqual({ fromCardsPaise: 15_000, paidOutPaise: 50_000 });
  });

  it('shows staff that such a payout came from a UPI top-up', async () => {
    const user = await aUser();
    await topUpByUpi(user, 50_000);

    await user.deleteMe();

    expect((await listPayoutsToSend(server.ctx)).items).toMatchObject([
      { sources: [{ kind: 'topup', method: 'upi', amountPaise: 50_000 }] },
    ]);
  });
});
