import type { Context } from '@humraah/backend/context';
import { Refusal } from '@humraah/backend/refusal/refusal';
import { Refused } from '../client/http';

const NEXT_STEP_MS = 1000;

/**
 * One round in which every simulated person may act. It records the next moment that anyone is
 * waiting for, so that a skip can stop there.
 */
export interface Turn {
  now: Date;
  /** When the next turn is needed. It is Infinity while nobody is waiting for anything. */
  nextAtMs: number;
  comeBackAt(atMs: number): void;
  comeBackSoon(): void;
  /**
   * Returns whether `afterS` seconds have passed since `moment`. In both cases it also asks for
   * another turn.
   */
  isTime(moment: Date, afterS: number): boolean;
  /** Acts on each item, and logs any failure so that it does not stop the others. */
  forEach<Item>(items: Item[], act: (item: Item) => Promise<unknown>): Promise<void>;
}

export function logFailure({ log }: Context, error: unknown): void {
  // A refusal is not an error here, because a person may cancel just as their simulated driver
  // accepts.
  const level = error instanceof Refused || error instanceof Refusal ? 'info' : 'error';
  log[level]({ err: error }, 'a simulated person could not act');
}

export function beginTurn(ctx: Context): Turn {
  const turn: Turn = {
    now: ctx.clock.now(),
    nextAtMs: Infinity,
    comeBackAt(atMs) {
      turn.nextAtMs = Math.min(turn.nextAtMs, Math.max(atMs, turn.now.getTime() + NEXT_STEP_MS));
    },
    comeBackSoon: () => turn.comeBackAt(turn.now.getTime()),
    isTime(moment, afterS) {
      const atMs = moment.getTime() + afterS * 1000;
      turn.comeBackAt(atMs);
      return atMs <= turn.now.getTime();
    },
    async forEach(items, act) {
      for (const item of items) await act(item).catch((error) => logFailure(ctx, error));
    },
  };
  return turn;
}
