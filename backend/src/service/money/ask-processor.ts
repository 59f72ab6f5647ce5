import type { Context } from '../../context';
import type { CardProcessor } from '../../gateway/card-processor';
import { Refusal } from '../../refusal/refusal';

/** This is well inside the 15 s that a phone waits for our own answer. */
export const PROCESSOR_TIMEOUT_MS = 8000;

const MIN_WAIT_MS = 2000;
const MAX_WAIT_MS = 60_000;

export function requireProcessor(ctx: Context): CardProcessor {
  if (!ctx.cards) throw new Refusal('cards_not_accepted');
  return ctx.cards;
}

/** Returns undefined when no answer came, which says nothing about whether the money moved. */
export async function askProcessor<Answer>(
  ctx: Context,
  ask: (cards: CardProcessor, signal: AbortSignal) => Promise<Answer>,
): Promise<Answer | undefined> {
  try {
    return await ask(requireProcessor(ctx), AbortSignal.timeout(PROCESSOR_TIMEOUT_MS));
  } catch (error) {
    ctx.log.warn({ reason: String(error) }, 'no answer from the card processor; will ask again');
    return undefined;
  }
}

/**
 * Returns when to ask the processor again: soon while the payer is likely to be watching, and then
 * less and less often.
 */
export function nextAskAt(startedAt: Date, now: Date): Date {
  const ageMs = now.getTime() - startedAt.getTime();
  return new Date(now.getTime() + Math.min(Math.max(ageMs / 20, MIN_WAIT_MS), MAX_WAIT_MS));
}
