import type { Server } from 'socket.io';
import type { Events } from '../context';

type Delivery = [userId: string, name: string, payload: unknown];

/** Each socket joins two rooms, named by its user's id and its session's. */
export function createEvents(io: Server): Events {
  return {
    emit: (userId, name, payload) => io.to(userId).emit<string>(name, payload),
    stream: createStream(io),
    disconnectSession: (sessionId) => io.in(sessionId).disconnectSockets(true),
    disconnectUser: (userId) => io.in(userId).disconnectSockets(true),
  };
}

/** For when events may have been missed: a phone that reconnects signs in and reloads afresh. */
export function makePhonesReconnect(io: Server): void {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}

/** An ordinary event costs a query, to reach the other servers. These share one. */
function createStream(io: Server): Events['stream'] {
  const unshared: Delivery[] = [];

  function deliverHere([userId, name, payload]: Delivery): void {
    for (const socketId of io.sockets.adapter.rooms.get(userId) ?? []) {
      io.sockets.sockets.get(socketId)?.emit(name, payload);
    }
  }
  io.on('deliveries', (deliveries: Delivery[]) => deliveries.forEach(deliverHere));

  return (...delivery) => {
    deliverHere(delivery);
    if (unshared.length === 0) {
      setImmediate(() => io.serverSideEmit('deliveries', unshared.splice(0)));
    }
    unshared.push(delivery);
  };
}
