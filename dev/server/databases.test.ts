import pg from 'pg';
import { expect, it } from 'vitest';
import { databaseUrl, dropDatabase, ensureDatabase } from './databases';

const url = databaseUrl(`${process.env.TEST_DATABASE_PREFIX}dropped`);

it('drops a database that someone is still connected to', async () => {
  await ensureDatabase(url);
  await new pg.Client(url).on('error', () => {}).connect();

  await dropDatabase(url);

  await expect(new pg.Client(url).connect()).rejects.toMatchObject({ code: '3D000' });
});

it('does not mind dropping a database that is not there', async () => {
  await expect(dropDatabase(url)).resolves.toBeUndefined();
});
