import type { Db } from './db';

export async function checkDatabase(db: Db): Promise<void> {
  await db.run('SELECT FROM migrations LIMIT 1');
}
