import type { Tx } from './db';

/**
 * Removes a deleted user's share links, and blanks what they typed on their trips, all of which must
 * have ended. Stars and the fact of a report stay, since other people's records rest on them.
 */
export async function eraseTripTexts(tx: Tx, userId: string): Promise<void> {
  const statements = [
    "DELETE FROM notifications WHERE kind = 'new_message' AND about_user_id = $1",
    'DELETE FROM share_links WHERE user_id = $1',
    'UPDATE ratings SET comment = NULL WHERE comment IS NOT NULL AND (rater_id = $1 OR ratee_id = $1)',
    "UPDATE reports SET text = '' WHERE reporter_id = $1",
    "UPDATE reports SET answer = '' WHERE reporter_id = $1 AND answer IS NOT NULL",
    `UPDATE taxi_trips SET pickup_note = '', guest = NULL, stop_request = NULL,
       stop_request_ends_at = NULL
     WHERE rider_id = $1 AND ended_at IS NOT NULL
       AND (pickup_note <> '' OR guest IS NOT NULL OR stop_request IS NOT NULL)`,
    `UPDATE carpool_rides SET note = '', cancellation = cancellation || '{"reason": ""}'
     WHERE host_id = $1`,
  ];
  for (const statement of statements) await tx.run(statement, [userId]);
}
