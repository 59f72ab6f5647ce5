import type { Chat, Message, Page, ParsedClientEvent, ParsedInputOf } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import {
  countUnreadMessages,
  findSentMessage,
  insertMessage,
  listMessagesBefore,
  markMessagesRead,
  type MessageRow,
} from '../../dao/message-dao';
import { deleteMessageNotification } from '../../dao/notification-dao';
import { getUser, type UserRow } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { notify } from '../notifications/notify';
import { onePage, readSeqCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { toPublicUser } from '../user/user-view';
import { getOwnTrip, type OwnTrip } from './own-trip';

export async function getChat(ctx: Context, userId: string, tripRef: string): Promise<Chat> {
  const trip = await getOwnTrip(ctx.db, userId, tripRef);
  const { myRole, otherUserId } = trip;
  if (!otherUserId) return { myRole, otherUser: null, isOpen: false, unreadCount: 0 };

  const [other, unreadCount] = await Promise.all([
    getUser(ctx.db, otherUserId),
    countUnreadMessages(ctx.db, { tripRef, userId, otherUserId }),
  ]);
  return {
    myRole,
    otherUser: toPublicUser(other),
    isOpen: isChatOpen(ctx, trip, other),
    unreadCount,
  };
}

export async function sendMessage(
  ctx: Context,
  userId: string,
  { tripRef, text, clientId, recipientId }: ParsedClientEvent<'chat:send'>,
): Promise<void> {
  // A phone that missed the acknowledgement sends again, perhaps after the chat has closed.
  if (clientId && (await findSentMessage(ctx.db, userId, tripRef, clientId))) return;

  const trip = await getOwnTrip(ctx.db, userId, tripRef);
  const { otherUserId } = trip;
  if (recipientId && recipientId !== otherUserId) throw new Refusal('chat_closed');
  if (!otherUserId) throw new Refusal('chat_not_open');
  if (!isChatOpen(ctx, trip, await getUser(ctx.db, otherUserId))) throw new Refusal('chat_closed');
  await ctx.limiter.spend('writing', userId);

  const thread = { tripRef, userId, otherUserId };
  await ctx.db.transaction(async (tx) => {
    const row = await insertMessage(tx, thread, { clientId, text, sentAt: ctx.clock.now() });
    if (!row) return;
    tx.afterCommit(() => {
      ctx.events.emit(otherUserId, 'chat:message', toMessage(row));
      ctx.events.emit(userId, 'chat:message', toMessage(row));
    });

    // The inbox holds only a chat's latest message, and only until the chat is read.
    await deleteMessageNotification(tx, otherUserId, tripRef);
    await notify(ctx, tx, {
      userId: otherUserId,
      kind: 'new_message',
      aboutUserId: userId,
      values: { text },
      trip: { kind: trip.kind, id: trip.id },
    });
  });
}

export async function listMessages(
  ctx: Context,
  userId: string,
  { tripRef, cursor }: ParsedInputOf<'listMessages'>,
): Promise<Page<Message>> {
  const { otherUserId } = await getOwnTrip(ctx.db, userId, tripRef);
  if (!otherUserId) return onePage([]);

  const thread = { tripRef, userId, otherUserId };
  const rows = await listMessagesBefore(ctx.db, thread, readSeqCursor(cursor), ROWS_TO_FETCH);
  const page = toPage(rows, (row) => row.seq);
  return { ...page, items: page.items.map(toMessage) };
}

export async function markChatRead(ctx: Context, userId: string, tripRef: string): Promise<void> {
  const { otherUserId } = await getOwnTrip(ctx.db, userId, tripRef);
  await deleteMessageNotification(ctx.db, userId, tripRef);
  if (otherUserId) await markMessagesRead(ctx.db, { tripRef, userId, otherUserId });
}

function isChatOpen({ clock, rules }: Context, { endedAt }: OwnTrip, other: UserRow): boolean {
  if (other.deletedAt) return false;
  return !endedAt || clock.now() <= addSeconds(endedAt, rules.chat.openAfterEndS);
}

function toMessage({ id, tripRef, clientId, senderId, text, sentAt }: MessageRow): Message {
  return { id, tripRef, clientId, senderId, text, sentAt: sentAt.toISOString() };
}
