import { Refusal } from '@humraah/backend/refusal/refusal';

/** A sample that the product refuses, say on a map of another region, is left out. */
export async function unlessRefused(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
