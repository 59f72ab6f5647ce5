import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
// Debian and Ubuntu admit the current user through this socket, but ask for a password over TCP.
const DEBIAN_SOCKET_DIR = '/var/run/postgresql';

/**
 * Returns DATABASE_URL, or else the address of the local server's `humraah_dev`. Given a name,
 * returns that database on the same server.
 */
export function databaseUrl(name?: string): string {
  const host = existsSync(`${DEBIAN_SOCKET_DIR}/.s.PGSQL.5432`)
    ? encodeURIComponent(DEBIAN_SOCKET_DIR)
    : 'localhost';
  const url = process.env.DATABASE_URL || `postgres://${host}/humraah_dev`;
  return name ? withDatabase(url, name) : url;
}

/**
 * Creates the database if it does not exist. If that fails, the error's message says what to do.
 */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runSql(url, 'SELECT').catch(async (error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      await runSql(
        withDatabase(url, 'postgres'),
        `CREATE DATABASE ${quotedName(url)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (error) {
    const { message, code } = error as pg.DatabaseError;
    throw new Error(
      `Start a PostgreSQL server that lets you create databases, or set DATABASE_URL to one (${message || code}).`,
    );
  }
}

/**
 * Drops a database without using FORCE, which an ordinary role is refused while autovacuum is
 * working in that database.
 */
export async function dropDatabase(url: string): Promise<void> {
  const serverUrl = withDatabase(url, 'postgres');
  try {
    await runSql(serverUrl, `ALTER DATABASE ${quotedName(url)} ALLOW_CONNECTIONS false`);
  } catch (error) {
    if ((error as pg.DatabaseError).code === NO_SUCH_DATABASE) return;
    throw error;
  }
  await runSql(
    serverUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND backend_type = 'client backend'`,
    [nameIn(url)],
  );
  await runSql(serverUrl, `DROP DATABASE ${quotedName(url)}`);
}

export async function dropDatabasesStartingWith(prefix: string): Promise<void> {
  const { rows } = await runSql(databaseUrl('postgres'), 'SELECT datname FROM pg_database');
  const names = rows.map((row) => String(row.datname)).filter((name) => name.startsWith(prefix));
  await Promise.all(names.map((name) => dropDatabase(databaseUrl(name))));
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(nameIn(url));
}

async function runSql(url: string, sql: string, values?: string[]): Promise<pg.QueryResult> {
  pg.defaults.user ??= userInfo().username;
  const client = new pg.Client(url);
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
}
