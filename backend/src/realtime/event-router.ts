import type { Context } from '../context';
import { acknowledgeNotification } from '../service/notifications/inbox';
import type { Caller } from '../service/user/sessions';
import { acceptOffer, declineOffer } from '../service/taxi/answer-offer';
import { setPresence } from '../service/taxi/presence';
import { takeDuty, takeDutyAfter } from '../service/tracking/duty';
import { sendMessage } from '../service/trips/chat';
import { takePings } from '../service/trips/take-pings';
import type { Listen } from './listen';

export function routeEvents(ctx: Context, caller: Caller, listen: Listen): void {
  const { userId } = caller;
  listen('ping', (ping) => takePings(ctx, caller, [ping]));
  listen('chat:send', (message) => sendMessage(ctx, userId, message));
  listen('notification:acknowledge', ({ id }) => acknowledgeNotification(ctx, userId, id));
  listen('driver:online', async (presence) => {
    await setPresence(ctx, userId, presence);
    if (presence.online) await takeDuty(ctx, caller);
  });
  listen('request:accept', ({ tripId }) =>
    takeDutyAfter(ctx, caller, acceptOffer(ctx, userId, tripId)),
  );
  listen('request:decline', ({ tripId }) => declineOffer(ctx, userId, tripId));
}
