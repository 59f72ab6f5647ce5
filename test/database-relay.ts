import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import pg from 'pg';

export type DatabaseRelay = Awaited<ReturnType<typeof startDatabaseRelay>>;

interface Connection {
  sockets: net.Socket[];
  isListener: boolean;
  isSilent: boolean;
}

/**
 * Starts a relay in front of PostgreSQL that stands for the network between it and a server. A
 * silenced connection passes nothing in either direction, not even its own closing.
 */
export async function startDatabaseRelay(databaseUrl: string, { roundTripMs = 0 } = {}) {
  const connections = new Set<Connection>();
  let trap: { text: string; onSilenced(): void } | undefined;

  const relay = net.createServer({ noDelay: true }, (client) => {
    const database = net.connect({ ...addressOf(databaseUrl), noDelay: true });
    const connection = { sockets: [client, database], isListener: false, isSilent: false };
    connections.add(connection);

    client.on('data', (bytes) => {
      connection.isListener ||= bytes.includes('LISTEN ');
      if (trap && bytes.includes(trap.text)) {
        connection.isSilent = true;
        trap.onSilenced();
        trap = undefined;
      }
      if (connection.isSilent) return;
      if (roundTripMs > 0) setTimeout(() => database.write(bytes), roundTripMs);
      else database.write(bytes);
    });
    database.on('data', (bytes) => connection.isSilent || client.write(bytes));

    for (const socket of connection.sockets) {
      socket.on('error', () => undefined);
      socket.on('close', () => {
        if (connection.isSilent) return;
        connection.sockets.forEach((each) => each.end());
        connections.delete(connection);
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  /** Turns the address of any database on the same server into one that leads through the relay. */
  function route(directUrl: string) {
    const url = new URL(directUrl);
    // pg would otherwise read a socket's folder in the old host as part of the database's name.
    url.hostname = '127.0.0.1';
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', String((relay.address() as AddressInfo).port));
    return url.href;
  }

  return {
    /** Give a server this as its DATABASE_URL. */
    url: route(databaseUrl),
    route,
    /** Silences every open connection, as a failover does. New connections work. */
    silenceAll() {
      for (const connection of connections) connection.isSilent = true;
    },
    silenceListeners() {
      for (const connection of connections) connection.isSilent ||= connection.isListener;
    },
    /** Silences the next connection on which a statement or its values hold this text, then resolves. */
    silenceNextToSend(text: string) {
      return new Promise<void>((onSilenced) => (trap = { text, onSilenced }));
    },
    hasListener: () => [...connections].some(({ isListener }) => isListener),
    /** Closes the silenced connections, which would otherwise use up PostgreSQL's. */
    dropSilenced() {
      for (const connection of connections) {
        if (!connection.isSilent) continue;
        connection.sockets.forEach((each) => each.destroy());
        connections.delete(connection);
      }
    },
    close() {
      for (const { sockets } of connections) sockets.forEach((each) => each.destroy());
      relay.close();
    },
  };
}

function addressOf(databaseUrl: string): net.NetConnectOpts {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}
