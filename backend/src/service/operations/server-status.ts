import type { AppConfig } from '@humraah/contract';
import type { Context } from '../../context';

export function getConfig(ctx: Context): AppConfig {
  const { rules, support, grievance, operatorUpiId } = ctx.config;
  return {
    rules,
    support,
    grievance,
    operatorUpiId,
    acceptsCards: ctx.cards !== undefined,
    textsScheduledTrips: ctx.sms.canSend('driver_found') && ctx.sms.canSend('no_driver'),
    textsGuests: ctx.sms.canSend('guest_taxi'),
    textsSos: ctx.sms.canSend('sos'),
    textsTripLinks: ctx.sms.canSend('trip_link'),
  };
}
