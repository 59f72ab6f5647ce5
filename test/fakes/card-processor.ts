import type { Db } from '@humraah/backend/dao/db';
import type { CardOutcome, CardProcessor } from '@humraah/backend/gateway/card-processor';
import type { Clock } from '@humraah/backend/gateway/clock';
import { TEST_CARDS } from './card-tokenizer';

const BANK_PAGE_OPEN_MS = 30 * 60_000;

const FIRST_OUTCOMES: Record<string, CardOutcome> = {
  tok_declines: 'failed',
  tok_needs_bank: 'pending',
};

/** A charge or a refund, as the processor's own books have it. */
export interface CardMove {
  key: string;
  kind: 'charge' | 'refund';
  token: string;
  amountPaise: number;
  status: CardOutcome;
  timesAsked: number;
}

export interface FakeCardProcessor extends CardProcessor {
  findMove(key: string): Promise<CardMove | undefined>;
  /** What the payer does on the bank's page. Only the first answer counts. */
  answerAtBank(key: string, isApproved: boolean): Promise<void>;
  /** Charges less refunds: what has really left people's cards. */
  sumTakenPaise(): Promise<number>;
}

interface Options {
  /** Its books are a table here, so they outlive a killed server and two servers share them. */
  db: Db;
  clock: Clock;
  bankUrlOf(key: string): string;
  /** The share of calls, from 0 to 1, that do their work and then lose the answer. */
  lostAnswerShare?: number;
}

export async function createFakeCardProcessor(options: Options): Promise<FakeCardProcessor> {
  const { db, clock, bankUrlOf, lostAnswerShare = 0 } = options;
  await db.run(`DO $$ BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('fake_card_moves'));
    CREATE TABLE IF NOT EXISTS fake_card_moves (
      key text PRIMARY KEY,
      kind text NOT NULL,
      token text NOT NULL,
      amount_paise integer NOT NULL,
      status text NOT NULL,
      times_asked integer NOT NULL DEFAULT 1,
      closes_at timestamptz NOT NULL
    );
  END $$`);

  function findMove(key: string) {
    return db.row<CardMove>('SELECT * FROM fake_card_moves WHERE key = $1', [key]);
  }

  async function moveOnce({ key, kind, token, amountPaise, status }: Omit<CardMove, 'timesAsked'>) {
    const now = clock.now();
    const move = await db.one<CardMove>(
      `INSERT INTO fake_card_moves AS m (key, kind, token, amount_paise, status, closes_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (key) DO UPDATE SET times_asked = m.times_asked + 1,
         status = CASE WHEN m.status = 'pending' AND m.closes_at <= $7 THEN 'failed' ELSE m.status END
       RETURNING *`,
      [key, kind, token, amountPaise, status, new Date(now.getTime() + BANK_PAGE_OPEN_MS), now],
    );
    const timesOut = token === 'tok_times_out' && move.timesAsked === 1;
    if (timesOut || Math.random() < lostAnswerShare) throw new Error('The answer was lost');
    return move.status;
  }

  return {
    findMove,

    async describeCard(token) {
      const card = TEST_CARDS.find((known) => known.token === token);
      return card && { brand: 'Visa', last4: card.number.slice(-4) };
    },

    async charge({ key, token, amountPaise }) {
      const first = FIRST_OUTCOMES[token] ?? 'succeeded';
      const status = await moveOnce({ key, kind: 'charge', token, amountPaise, status: first });
      return {
        status,
        processorRef: key,
        bankUrl: status === 'pending' ? bankUrlOf(key) : undefined,
      };
    },

    async refund({ key, processorRef, amountPaise }) {
      const charge = await findMove(processorRef);
      if (charge?.status !== 'succeeded' || amountPaise > charge.amountPaise) return 'failed';
      const status = charge.token === 'tok_refund_fails' ? 'failed' : 'succeeded';
      return moveOnce({ key, kind: 'refund', token: charge.token, amountPaise, status });
    },

    async answerAtBank(key, isApproved) {
      await db.run(
        `UPDATE fake_card_moves SET status = $2
         WHERE key = $1 AND status = 'pending' AND closes_at > $3`,
        [key, isApproved ? 'succeeded' : 'failed', clock.now()],
      );
    },

    async sumTakenPaise() {
      const { takenPaise } = await db.one<{ takenPaise: number }>(
        `SELECT coalesce(sum(CASE kind WHEN 'charge' THEN amount_paise ELSE -amount_paise END), 0)
           AS taken_paise
         FROM fake_card_moves WHERE status = 'succeeded'`,
      );
      return takenPaise;
    },
  };
}
