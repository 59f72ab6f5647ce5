import type { Db } from './db';

interface ShareLinkRow {
  token: string;
  tripRef: string;
  userId: string;
}

/**
 * A user has one link for a trip. If it exists already, it is returned and the new token is not
 * used.
 */
export function findOrInsertShareLink(db: Db, link: ShareLinkRow): Promise<ShareLinkRow> {
  return db.one(
    `INSERT INTO share_links (token, trip_ref, user_id) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, trip_ref) DO UPDATE SET token = share_links.token
     RETURNING *`,
    [link.token, link.tripRef, link.userId],
  );
}

export function findShareLink(db: Db, token: string): Promise<ShareLinkRow | undefined> {
  return db.row('SELECT * FROM share_links WHERE token = $1', [token]);
}
