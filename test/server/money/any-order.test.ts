import { Refusal } from '@humraah/backend/refusal/refusal';
import { refundPayment } from '@humraah/backend/service/money/staff-refund';
import { Refused } from '@humraah/dev-server/client/http';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import {
  aCard,
  anApprovedUser,
  clock,
  db,
  expectMoneyToAddUp,
  resetServer,
  server,
  topUp,
  type TestPerson,
} from '../harness';
import { aFare, aFee, aSeat, inTx } from './builders';

beforeEach(resetServer);

const WAYS = [
  'cash',
  'upi',
  'wallet',
  'wallet',
  'tok_succeeds',
  'tok_declines',
  'tok_refund_fails',
  'tok_times_out',
  'tok_needs_bank',
] as const;
/** What is offered again to a card that refuses refunds never reaches it. */
const REFUSED_BY_CARD = "SELECT payment_id FROM card_refunds WHERE status = 'failed'";
const METHODS = ['cash', 'upi', 'wallet', 'card'] as const;

interface Step {
  payer: TestPerson;
  payee: TestPerson;
  by: (typeof WAYS)[number];
  paymentMethod: (typeof METHODS)[number];
  amountPaise: number;
}

async function refundAll({ payments }: { payments(): Promise<{ id: string }[]> }) {
  for (const { id } of await payments()) await inTx(refundPayment, id);
}

/** As on a real ride, a seat whose card has not answered by the start is given up. */
async function rideToTheEnd(step: Step) {
  const seat = await aSeat(step);
  if ((await seat.payments()).some(({ isCharging }) => isCharging)) await seat.refund();
  await seat.complete();
  return seat;
}

const ACTS: ((step: Step) => Promise<unknown>)[] = [
  aFare,
  aFee,
  rideToTheEnd,
  async (step) => (await aSeat(step)).refund(),
  async (step) => refundAll(await aFare(step)),
  async (step) => refundAll(await rideToTheEnd(step)),
  async ({ payer, amountPaise }) =>
    payer.topUp({ amountPaise, cardId: (await aCard(payer, 'tok_times_out')).id }),
  ({ payee, amountPaise }) => payee.withdraw({ amountPaise }),
  async ({ payer, paymentMethod }) => {
    for (const { id } of (await payer.getWallet()).toPay) await payer.payNow({ id, paymentMethod });
  },
  async ({ payee }) => {
    for (const { id } of (await payee.getWallet()).toReceive) await payee.markReceived({ id });
  },
  async ({ payer }) => {
    for (const { id, canSayPaid } of (await payer.getWallet()).toPay) {
      if (canSayPaid) await payer.sayDuePaid({ id });
    }
  },
  (step) => aFare({ ...step, estimatePaise: 10_000 }),
  async ({ payee }) => {
    for (const { id, canSayNotReceived } of (await payee.getWallet()).toReceive) {
      if (canSayNotReceived) await payee.markNotReceived({ id });
    }
  },
  async ({ payer }) => {
    for (const { id } of (await payer.getWallet()).toPay) await payer.acceptClaim({ id });
  },
  () => clock.advance({ seconds: 5 }),
];

function allowRefusal(error: unknown) {
  const isRefusal = error instanceof Refusal || (error instanceof Refused && error.status !== 500);
  if (!isRefusal) throw error;
}

it.each([1, 2, 3])(
  'loses no paisa while five people pay each other at random (seed %i)',
  async (seed) => {
    const nearlyFull = await anApprovedUser();
    await topUp(nearlyFull, 1_990_000);
    const people = [nearlyFull, ...(await Promise.all([1, 2, 3, 4].map(() => anApprovedUser())))];
    const anyStep = fc
      .record({
        act: fc.constantFrom(...ACTS),
        payer: fc.constantFrom(...people),
        payee: fc.constantFrom(...people),
        by: fc.constantFrom(...WAYS),
        paymentMethod: fc.constantFrom(...METHODS),
        amountPaise: fc.integer({ min: 1, max: 60_000 }),
      })
      .filter(({ payer, payee }) => payer !== payee);

    for (const atOnce of fc.sample(fc.tuple(anyStep, anyStep, anyStep), {
      seed,
      numRuns: 40,
      unbiased: true,
    })) {
      await Promise.all(atOnce.map((step) => step.act(step).catch(allowRefusal)));
    }
    await clock.advance({ hours: 1 });
    await clock.advance({ hours: 1 });

    await expectMoneyToAddUp();
    expect(
      await db.one(
        `SELECT (SELECT sum(amount_paise) FROM card_charges WHERE status = 'succeeded')
        - (SELECT coalesce(sum(amount_paise), 0) FROM card_refunds
           WHERE status <> 'failed' AND payment_id NOT IN (${REFUSED_BY_CARD})) AS taken_paise`,
      ),
    ).toEqual({ takenPaise: await server.cards.sumTakenPaise() });
  },
);
