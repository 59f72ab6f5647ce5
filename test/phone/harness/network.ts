// The phone reaches the server through this relay, so a test can really cut or spoil the line.
import { once } from 'node:events';
import {
  createServer,
  globalAgent,
  request,
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { setTimeout as nextTurn } from 'node:timers/promises';

export interface Call {
  /** Such as `POST /taxi/trips`, without the query. */
  route: string;
  headers: IncomingHttpHeaders;
}

export interface Line {
  isUp: boolean;
  calls: Call[];
  /** By route, what goes wrong with its next call. A route that is `down` fails every call. */
  faults: Map<string, 'lose_reply' | 'server_error' | 'down'>;
}

/** Each call has a connection to itself, which closes once its reply has been read. */
export function hasCallsUnderWay() {
  return Object.keys(globalAgent.sockets).length > 0;
}

export async function startRelay(serverUrl: string, line: Line) {
  const { hostname, port } = new URL(serverUrl);
  const connections = new Set<Socket>();
  const callsUnderWay: Promise<unknown>[] = [];
  const ignore = () => undefined;

  const relay = createServer((incoming, outgoing) => {
    const { method, url = '', headers } = incoming;
    const route = `${method} ${url.split('?')[0]}`;
    const fault = line.faults.get(route);
    line.calls.push({ route, headers });
    if (fault !== 'down') line.faults.delete(route);
    if (fault === 'server_error' || fault === 'down') return void outgoing.writeHead(502).end();

    const forwarded = request({ hostname, port, method, path: url, headers, agent: false });
    forwarded.on('error', () => outgoing.destroy());
    forwarded.on('response', (reply) => {
      if (fault === 'lose_reply') outgoing.destroy();
      else outgoing.writeHead(reply.statusCode ?? 502, reply.headers);
      pipeline(reply, outgoing, () => forwarded.destroy());
    });
    callsUnderWay.push(new Promise((resolve) => forwarded.on('close', resolve)));
    pipeline(incoming, forwarded, ignore);
  });

  relay.on('upgrade', (incoming: IncomingMessage, phoneSide: Duplex) => {
    const serverSide = connect(Number(port), hostname).setNoDelay();
    const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}`);
    serverSide.write([`GET ${incoming.url} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
    pipeline(phoneSide, serverSide, ignore);
    pipeline(serverSide, phoneSide, ignore);
  });

  relay.on('connection', (connection) => {
    if (!line.isUp) return void connection.destroy();
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });

  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => connections.forEach((connection) => connection.destroy());
  const address = { host: '127.0.0.1', port: (relay.address() as AddressInfo).port };
  return {
    url: `http://${address.host}:${address.port}`,
    dropConnections,
    /** Waits until the server has finished the app's calls, and the app has seen them fail. */
    async stop() {
      relay.close();
      dropConnections();
      await Promise.all(callsUnderWay);
      do await nextTurn();
      while (globalAgent.sockets[globalAgent.getName(address)]);
    },
  };
}
