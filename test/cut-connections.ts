import type { Db } from '@humraah/backend/dao/db';

/** Ends every other connection to this one database, as a failover would, and counts them. */
export function cutConnections(db: Db) {
  return db.run(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND pid <> pg_backend_pid()`,
  );
}
