import type { Person } from '@humraah/dev-server/client/person';
import { db, koramangala, northOf } from '../harness';

/** Trips in these tests leave Koramangala to the north or the west, so this is the wrong way. */
export const astray = { ...northOf(koramangala, -3000), lon: koramangala.lon + 0.055 };

export async function reasonsAskedOf({ id }: Person) {
  const sql = 'SELECT reason FROM ride_checks WHERE user_id = $1 ORDER BY seq';
  return (await db.rows<{ reason: string }>(sql, [id])).map(({ reason }) => reason);
}

export async function answerOpenCheck(traveller: Person, answer: 'fine' | 'help') {
  const { check } = await traveller.getOpenRideCheck();
  await traveller.answerRideCheck({ id: String(check?.id), answer });
}
