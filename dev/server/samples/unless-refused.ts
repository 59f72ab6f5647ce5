import { Refusal } from '@humraah/backend/refusal/refusal';

/**
 * Ignores a refusal, so that a sample is simply left out if, for example, the map covers another
 * region.
 */
export async function unlessRefused(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
