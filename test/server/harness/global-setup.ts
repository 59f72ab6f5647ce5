import {
  databaseUrl,
  dropDatabasesStartingWith,
  ensureDatabase,
} from '@humraah/dev-server/databases';

export default async function setUp() {
  await ensureDatabase(databaseUrl('postgres'));
  const prefix = `humraah_test_${process.pid}_`;
  process.env.TEST_DATABASE_PREFIX = prefix;
  return () => dropDatabasesStartingWith(prefix);
}
