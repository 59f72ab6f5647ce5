// A message stays here, on the phone, until the server has it.
import { create } from 'zustand';

import { isRefusal } from '@/api/api-error';
import { refreshMessages } from '@/api/chat';
import { emit, isSocketConnected, onSocketEvent } from '@/api/socket';
import { combineStops } from '@/device/combine-stops';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { accountStorage } from '@/store/storage';
import type { OutgoingMessage } from '@/store/stored-shapes';
import { createStoredValue, useStoredValue } from '@/store/stored-value';

const RETRY_EVERY_MS = 5000;

export type { OutgoingMessage };

/** Holds the messages that the server does not have yet, oldest first. */
export const outbox = createStoredValue(accountStorage, 'chat-outbox', []);

type Thread = Pick<OutgoingMessage, 'tripRef' | 'recipientId'>;

/** Holds what is typed and not yet sent, by trip and reader, so a new driver starts with nothing. */
const useDrafts = create<Partial<Record<string, string>>>(() => ({}));

let isSending = false;

export function keepSendingMessages(): Unsubscribe {
  // A refused message is shown only until the app is closed.
  const refused = outbox.get().filter((message) => !isWaiting(message));
  refused.forEach(removeMessage);
  const timer = setInterval(() => void sendWaiting(), RETRY_EVERY_MS);
  return combineStops([
    onSocketEvent('connect', () => void sendWaiting()),
    () => clearInterval(timer),
  ]);
}

export function useOutbox(): OutgoingMessage[] {
  return useStoredValue(outbox);
}

export function useDraft({ tripRef, recipientId }: Thread): string {
  return useDrafts((drafts) => drafts[`${tripRef} ${recipientId}`] ?? '');
}

export function setDraft({ tripRef, recipientId }: Thread, text: string): void {
  useDrafts.setState({ [`${tripRef} ${recipientId}`]: text });
}

export function forgetChatDrafts(): void {
  useDrafts.setState({}, true);
}

export function queueMessage(message: Omit<OutgoingMessage, 'clientId'>): void {
  change((messages) => [...messages, { ...message, clientId: device().randomId() }]);
  void sendWaiting();
}

export function removeMessage({ clientId }: OutgoingMessage): void {
  change((messages) => messages.filter((message) => message.clientId !== clientId));
}

function change(edit: (messages: OutgoingMessage[]) => OutgoingMessage[]): void {
  void outbox.set(edit(outbox.get()));
}

function isWaiting({ refusal }: OutgoingMessage): boolean {
  return refusal === undefined;
}

/** Sends one message at a time, so that they arrive in the order they were written. */
async function sendWaiting(): Promise<void> {
  const next = outbox.get().find(isWaiting);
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
  await refreshMessages(message.tripRef);
  removeMessage(message);
  return true;
}
