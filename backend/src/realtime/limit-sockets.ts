import type { Socket } from 'socket.io';
import { Refusal } from '../refusal/refusal';

/**
 * Returns a function that counts a socket against its user until its connection closes, and refuses
 * one too many. Rooms cannot do the counting, since a burst of handshakes passes before any joins.
 */
export function createSocketLimit(maxPerUser: number): (socket: Socket, userId: string) => void {
  const counts = new Map<string, number>();

  function add(userId: string, change: number): void {
    const count = (counts.get(userId) ?? 0) + change;
    if (count === 0) counts.delete(userId);
    else counts.set(userId, count);
  }

  return ({ conn }, userId) => {
    if (counts.get(userId) === maxPerUser) throw new Refusal('too_many_requests', { minutes: 1 });
    if (conn.readyState === 'closed') return;
    add(userId, 1);
    conn.once('close', () => add(userId, -1));
  };
}
