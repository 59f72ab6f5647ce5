import type { ClientEventName, ParsedClientEvent } from '@humraah/contract';
import type { Context } from '../context';
import { acknowledgeNotification } from '../service/notifications/inbox';
import { acceptOffer, declineOffer } from '../service/taxi/answer-offer';
import { setPresence } from '../service/taxi/presence';
import { takeDuty, takeDutyAfter } from '../service/tracking/duty';
import { sendMessage } from '../service/trips/chat';
import { takePings } from '../service/trips/take-pings';
import type { Caller } from '../service/user/sessions';

type EventHandler<Name extends ClientEventName> = (
  ctx: Context,
  caller: Caller,
  event: ParsedClientEvent<Name>,
) => Promise<unknown>;

export const eventHandlers: { [Name in ClientEventName]: EventHandler<Name> } = {
  ping: (ctx, caller, ping) => takePings(ctx, caller, [ping]),
  'chat:send': (ctx, { userId }, message) => sendMessage(ctx, userId, message),
  'notification:acknowledge': (ctx, { userId }, { id }) => acknowledgeNotification(ctx, userId, id),
  'driver:online': async (ctx, caller, presence) => {
    await setPresence(ctx, caller.userId, presence);
    if (presence.online) await takeDuty(ctx, caller);
  },
  'request:accept': (ctx, caller, { tripId }) =>
    takeDutyAfter(ctx, caller, acceptOffer(ctx, caller.userId, tripId)),
  'request:decline': (ctx, { userId }, { tripId }) => declineOffer(ctx, userId, tripId),
};
