import type { Server } from 'socket.io';
import type { Events } from '../context';

/** Each socket joins two rooms, named by its user's id and its session's. */
export function createEvents(io: Server): Events {
  return {
    emit: (userId, name, payload) => io.to(userId).emit<string>(name, payload),
    disconnectSession: (sessionId) => io.in(sessionId).disconnectSockets(true),
    disconnectUser: (userId) => io.in(userId).disconnectSockets(true),
  };
}
