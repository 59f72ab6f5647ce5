import type { Ack, Api, ClientEvent, ClientEventName } from '@humraah/contract';
import { io, type Socket } from 'socket.io-client';
import { checkAck } from './check-contract';
import type { DevUser, DevUserInput } from './dev-user';
import { apiAt, Refused, send } from './http';

const ACK_TIMEOUT_MS = 15_000;

/** Someone using the public API and socket as a phone would. A refusal is thrown as `Refused`. */
export interface Person extends Api, DevUser {
  id: string;
  socket: Socket;
  /** Opens the socket. Only events that are sent after this are received. */
  connect(): Promise<void>;
  emit<Name extends ClientEventName>(name: Name, event: ClientEvent<Name>): Promise<void>;
}

export async function createPerson(serverUrl: string, input: DevUserInput = {}): Promise<Person> {
  return actAs(
    serverUrl,
    await send(serverUrl, { method: 'post', url: '/dev/users', data: input }),
  );
}

export function actAs(serverUrl: string, { token, user, vehicle }: DevUser): Person {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });

  async function connect(): Promise<void> {
    if (socket.connected) return;
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject).connect();
    });
  }

  async function emit(name: ClientEventName, event: unknown): Promise<void> {
    if (!socket.active) socket.connect();
    const ack: Ack = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, event);
    checkAck(name, ack);
    if (!ack.ok) throw new Refused(ack);
  }

  return { ...apiAt(serverUrl, token), id: user.id, token, user, vehicle, socket, connect, emit };
}
