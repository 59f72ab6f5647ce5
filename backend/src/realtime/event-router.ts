import type { Context } from '../context';
import { acceptOffer, declineOffer } from '../service/taxi/answer-offer';
import { setPresence } from '../service/taxi/presence';
import { receivePings } from '../service/tracking/receive-pings';
import { sendMessage } from '../service/trips/chat';
import type { Listen } from './listen';

export function routeEvents(ctx: Context, userId: string, listen: Listen): void {
  listen('ping', (ping) => receivePings(ctx, userId, [ping]));
  listen('chat:send', (message) => sendMessage(ctx, userId, message));
  listen('driver:online', (wish) => setPresence(ctx, userId, wish));
  listen('request:accept', ({ tripId }) => acceptOffer(ctx, userId, tripId));
  listen('request:decline', ({ tripId }) => declineOffer(ctx, userId, tripId));
}
