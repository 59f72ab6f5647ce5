// A message stays here, on the phone, until the server has it.
import { create } from 'zustand';

import { isRefusal } from '@/api/api-error';
import { refreshChat } from '@/api/chat';
import { emit, isSocketConnected, onSocketEvent } from '@/api/socket';
import { device } from '@/device/current';
import { onSignOut, whileSignedIn } from '@/store/session-store';

const OUTBOX_KEY = 'chat-outbox';
const RETRY_EVERY_MS = 5000;

export interface OutgoingMessage {
  clientId: string;
  tripRef: string;
  recipientId: string;
  text: string;
  /** The server's reason, once it has said no. Such a message is not sent again. */
  refusal?: string;
}

interface Outbox {
  /** Oldest first. */
  messages: OutgoingMessage[];
  /** What is typed and not yet sent, by trip. */
  drafts: Record<string, string>;
}

export const useOutbox = create<Outbox>(() => ({ messages: [], drafts: {} }));

let isSending = false;

whileSignedIn(() => {
  void restore().then(sendWaiting);
  const stopListening = onSocketEvent('connect', sendWaiting);
  const timer = setInterval(sendWaiting, RETRY_EVERY_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
});

onSignOut(() => {
  useOutbox.setState(useOutbox.getInitialState());
  return device().storage.removeItem(OUTBOX_KEY);
});

export function setDraft(tripRef: string, text: string): void {
  useOutbox.setState(({ drafts }) => ({ drafts: { ...drafts, [tripRef]: text } }));
}

export function queueMessage(message: Omit<OutgoingMessage, 'clientId'>): void {
  change((messages) => [...messages, { ...message, clientId: device().randomId() }]);
  void sendWaiting();
}

export function removeMessage({ clientId }: OutgoingMessage): void {
  change((messages) => messages.filter((message) => message.clientId !== clientId));
}

function change(edit: (messages: OutgoingMessage[]) => OutgoingMessage[]): void {
  const messages = edit(useOutbox.getState().messages);
  useOutbox.setState({ messages });
  void device().storage.setItem(OUTBOX_KEY, JSON.stringify(messages.filter(isWaiting)));
}

async function restore(): Promise<void> {
  const stored = await device().storage.getItem(OUTBOX_KEY);
  if (stored) useOutbox.setState({ messages: JSON.parse(stored) });
}

function isWaiting({ refusal }: OutgoingMessage): boolean {
  return refusal === undefined;
}

/** One at a time, so that they arrive in the order they were written. */
async function sendWaiting(): Promise<void> {
  const next = useOutbox.getState().messages.find(isWaiting);
  if (!next || isSending || !isSocketConnected()) return;

  isSending = true;
  const isAnswered = await send(next);
  isSending = false;
  if (isAnswered) await sendWaiting();
}

async function send(message: OutgoingMessage): Promise<boolean> {
  try {
    await emit('chat:send', message);
  } catch (error) {
    if (!isRefusal(error) || error.code === 'server_error') return false;
    const refused = { ...message, refusal: error.message };
    change((messages) => messages.map((each) => (each === message ? refused : each)));
    return true;
  }
  // The server's copy is on screen before this one goes, so the bubble never blinks.
  await refreshChat(message.tripRef);
  removeMessage(message);
  return true;
}
