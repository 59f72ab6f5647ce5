import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from './common';
import { endedBySchema } from './taxi';
import { tripLinkSchema } from './trip-link';
import { docTypeSchema } from './verification';

/**
 * `words/` has a message for each kind. The comment beside a kind lists the values that it carries.
 */
export const notificationKindSchema = z.enum([
  'driver_assigned', // name, plate
  'driver_arriving', // name, plate
  'driver_cancelled', // name
  'rider_cancelled', // name
  'rider_no_show', // amountPaise
  'no_driver', // place, and searchesUntil if the trip has been booked again
  'pin_locked',
  'trip_taken_away', // name
  'stops_changed', // place, which is the next stop
  'stops_requested', // place, amountPaise
  'stops_agreed', // place, amountPaise
  'stops_declined', // place
  'stops_unanswered', // place
  'meter_stopped', // place
  'trip_completed', // place, amountPaise, and endedBy unless it was the driver or the reader
  'trip_cancelled_by_staff', // place

  'seat_requested', // name, seats, place
  'seat_booked', // name, seats, place
  'booking_confirmed', // name, place, at
  'booking_rejected', // place
  'booking_expired', // place
  'request_expired', // name, place
  'booking_payment_failed', // place
  'passenger_payment_failed', // name, place
  'passenger_cancelled', // name, place
  'not_picked_up', // place
  'ride_cancelled', // name, place
  'ride_not_started', // place
  'series_ending', // place, at
  'seat_for_taxi', // place, at, amountPaise, which is the saving
  'taxi_kept', // place
  'ride_vehicle_changed', // name, place
  'ride_started', // name, place, at
  'ride_completed', // place
  'seat_unconfirmed', // name, place
  'host_never_came', // name, place
  'passenger_did_not_ride', // name, place
  'ride_alert', // place, at

  'commute_booked', // at, amountPaise
  'commute_unfilled', // at, place
  'commute_wallet_short', // at, amountPaise
  'commute_seat', // name, place, at
  'commute_no_seat', // place, at, amountPaise
  'commute_host_late', // place, at, amountPaise
  'commute_taxi', // place, at, amountPaise
  'commute_paused', // place

  'new_message', // name, text
  'ride_check', // place

  'payment_received', // name, amountPaise
  'payment_due', // amountPaise
  'refund_issued', // amountPaise
  'repayment_owed', // name, amountPaise
  'due_said_paid', // name, amountPaise, at
  'due_not_received', // amountPaise
  'payment_claimed', // name, amountPaise, at
  'claim_objected', // name, amountPaise
  'claim_upheld', // amountPaise, reason
  'payment_refunded', // name, amountPaise, reason; to the payee
  'payment_waived', // amountPaise, reason
  'fare_corrected', // amountPaise, reason
  'topup_succeeded', // amountPaise
  'topup_failed', // amountPaise
  'topup_rejected', // amountPaise, reason
  'returned_to_card', // amountPaise
  'card_refused_return', // amountPaise
  'payout_created', // amountPaise
  'payout_sent', // amountPaise
  'payout_taken_over', // amountPaise; to staff
  'payer_left', // amountPaise
  'debt_returned', // amountPaise
  'debt_repaid', // amountPaise
  'debt_cleared', // amountPaise

  'document_approved', // docType
  'document_rejected', // docType, reason
  'document_expiring', // docType, date
  'document_expired', // docType
  'verification_approved',
  'vehicle_transferred', // plate
  'report_answered', // reason
  'account_suspended', // reason
  'account_restored',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const notificationValuesSchema = z
  .object({
    /**
     * The other person's name is looked up on each read, so that deleting their account removes it.
     */
    name: z.string(),
    /** Names the trip's destination. */
    place: z.string(),
    plate: z.string(),
    amountPaise: z.int(),
    seats: z.int(),
    at: timestampSchema,
    searchesUntil: timestampSchema,
    date: dateSchema,
    docType: docTypeSchema,
    endedBy: endedBySchema.exclude(['driver']),
    reason: z.string(),
    text: z.string(),
  })
  .partial();
export type NotificationValues = z.infer<typeof notificationValuesSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  values: notificationValuesSchema,
  trip: tripLinkSchema.nullable(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
  /** An event has this if an SMS will follow unless the app emits `notification:acknowledge`. */
  needsAcknowledging: z.boolean().optional(),
});
export type AppNotification = z.infer<typeof notificationSchema>;
