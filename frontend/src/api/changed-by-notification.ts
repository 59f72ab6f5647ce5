import type { NotificationKind } from '@humraah/contract';
import type { QueryKey } from '@tanstack/react-query';

import {
  CARPOOL_KEYS,
  PAYMENT_KEYS,
  TAXI_KEYS,
  VERIFICATION_KEYS,
  WALLET_KEYS,
} from './key-groups';
import { commuteKeys, rideCheckKeys, staffKeys, tripKeys } from './query-keys';

/** A taxi's chat is with whoever drives it now. */
const NEW_DRIVER_KEYS = [...TAXI_KEYS, tripKeys.chat];

/** The queries, besides the inbox, that are out of date when each kind of notification comes. */
export const CHANGED_BY_NOTIFICATION: Record<NotificationKind, QueryKey[]> = {
  driver_assigned: NEW_DRIVER_KEYS,
  driver_arriving: TAXI_KEYS,
  driver_cancelled: NEW_DRIVER_KEYS,
  rider_cancelled: TAXI_KEYS,
  rider_no_show: TAXI_KEYS,
  no_driver: TAXI_KEYS,
  pin_locked: TAXI_KEYS,
  trip_taken_away: NEW_DRIVER_KEYS,
  stops_changed: TAXI_KEYS,
  stops_requested: TAXI_KEYS,
  stops_agreed: TAXI_KEYS,
  stops_declined: TAXI_KEYS,
  stops_unanswered: TAXI_KEYS,
  meter_stopped: TAXI_KEYS,
  trip_completed: [...TAXI_KEYS, ...WALLET_KEYS],
  trip_cancelled_by_staff: [...TAXI_KEYS, ...WALLET_KEYS],

  seat_requested: CARPOOL_KEYS,
  seat_booked: CARPOOL_KEYS,
  booking_confirmed: CARPOOL_KEYS,
  booking_rejected: CARPOOL_KEYS,
  booking_expired: CARPOOL_KEYS,
  request_expired: CARPOOL_KEYS,
  booking_payment_failed: CARPOOL_KEYS,
  passenger_payment_failed: CARPOOL_KEYS,
  ride_vehicle_changed: CARPOOL_KEYS,
  ride_started: CARPOOL_KEYS,
  ride_alert: CARPOOL_KEYS,
  passenger_cancelled: [...CARPOOL_KEYS, ...WALLET_KEYS],
  not_picked_up: [...CARPOOL_KEYS, ...WALLET_KEYS],
  ride_cancelled: [...CARPOOL_KEYS, ...WALLET_KEYS],
  ride_not_started: [...CARPOOL_KEYS, ...WALLET_KEYS],
  ride_completed: [...CARPOOL_KEYS, ...WALLET_KEYS],
  seat_unconfirmed: [...CARPOOL_KEYS, ...WALLET_KEYS],
  host_never_came: [...CARPOOL_KEYS, ...WALLET_KEYS],
  passenger_did_not_ride: [...CARPOOL_KEYS, ...WALLET_KEYS],

  commute_booked: [commuteKeys.list],
  commute_unfilled: [commuteKeys.list],
  commute_wallet_short: [commuteKeys.list],
  commute_seat: [commuteKeys.list],
  commute_no_seat: [commuteKeys.list],
  commute_host_late: [commuteKeys.list],
  commute_taxi: [commuteKeys.list],
  commute_paused: [commuteKeys.list],

  // The `chat:message` event that comes with it updates the chat.
  new_message: [],
  ride_check: [rideCheckKeys.open],

  payment_received: PAYMENT_KEYS,
  payment_due: PAYMENT_KEYS,
  refund_issued: PAYMENT_KEYS,
  repayment_owed: PAYMENT_KEYS,
  payment_claimed: PAYMENT_KEYS,
  claim_objected: PAYMENT_KEYS,
  claim_upheld: PAYMENT_KEYS,
  payment_refunded: PAYMENT_KEYS,
  payment_waived: PAYMENT_KEYS,
  fare_corrected: PAYMENT_KEYS,
  payer_left: PAYMENT_KEYS,
  debt_returned: PAYMENT_KEYS,
  debt_repaid: PAYMENT_KEYS,
  debt_cleared: PAYMENT_KEYS,
  topup_succeeded: [...WALLET_KEYS, commuteKeys.list],
  topup_failed: WALLET_KEYS,
  topup_rejected: WALLET_KEYS,
  payout_created: WALLET_KEYS,
  payout_sent: WALLET_KEYS,
  payout_taken_over: [staffKeys.desk],

  document_approved: VERIFICATION_KEYS,
  document_rejected: VERIFICATION_KEYS,
  document_expiring: VERIFICATION_KEYS,
  document_expired: [...VERIFICATION_KEYS, ...CARPOOL_KEYS],
  verification_approved: VERIFICATION_KEYS,
  vehicle_transferred: VERIFICATION_KEYS,
  account_suspended: VERIFICATION_KEYS,
  account_restored: VERIFICATION_KEYS,
  report_answered: [tripKeys.reports, ...WALLET_KEYS],
};
