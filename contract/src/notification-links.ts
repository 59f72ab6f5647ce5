// This table alone decides where a notification leads, from the inbox, the tray, a toast or a push.
import type { AppNotification, NotificationKind } from './schemas/notifications';
import type { TripLink } from './schemas/trip-link';

/** Gives the link to each subject. A notification that names no trip opens the nearest list. */
const LINKS = {
  trip: (trip) => (trip ? linkToTrip(trip) : 'humraah://trips/past'),
  payments: (trip) => (trip ? `${linkToTrip(trip)}/payments` : 'humraah://wallet'),
  reports: (trip) => (trip ? `${linkToTrip(trip)}/reports` : 'humraah://notifications'),
  chat: (trip) => (trip ? `humraah://chat/${trip.id}` : 'humraah://notifications'),
  commute: () => 'humraah://commute',
  wallet: () => 'humraah://wallet',
  offeredRides: () => 'humraah://offered-rides',
  profile: () => 'humraah://profile',
  verification: () => 'humraah://verification',
  staffPayouts: () => 'humraah://staff/payouts',
} satisfies Record<string, (trip: TripLink | null) => string>;

const SUBJECTS: Record<NotificationKind, keyof typeof LINKS> = {
  driver_assigned: 'trip',
  driver_arriving: 'trip',
  driver_cancelled: 'trip',
  rider_cancelled: 'trip',
  rider_no_show: 'trip',
  no_driver: 'trip',
  pin_locked: 'trip',
  trip_taken_away: 'trip',
  stops_changed: 'trip',
  stops_requested: 'trip',
  stops_agreed: 'trip',
  stops_declined: 'trip',
  stops_unanswered: 'trip',
  meter_stopped: 'trip',
  trip_completed: 'trip',
  trip_cancelled_by_staff: 'trip',

  seat_requested: 'trip',
  seat_booked: 'trip',
  booking_confirmed: 'trip',
  booking_rejected: 'trip',
  booking_expired: 'trip',
  request_expired: 'trip',
  booking_payment_failed: 'trip',
  passenger_payment_failed: 'trip',
  passenger_cancelled: 'trip',
  not_picked_up: 'trip',
  ride_cancelled: 'trip',
  ride_not_started: 'trip',
  series_ending: 'offeredRides',
  seat_for_taxi: 'trip',
  taxi_kept: 'trip',
  ride_vehicle_changed: 'trip',
  ride_started: 'trip',
  ride_completed: 'trip',
  seat_unconfirmed: 'trip',
  host_never_came: 'trip',
  passenger_did_not_ride: 'trip',
  ride_alert: 'trip',

  commute_booked: 'commute',
  commute_unfilled: 'commute',
  commute_wallet_short: 'commute',
  commute_seat: 'trip',
  commute_no_seat: 'commute',
  commute_host_late: 'commute',
  commute_taxi: 'trip',
  commute_paused: 'commute',

  new_message: 'chat',
  ride_check: 'trip',

  payment_received: 'payments',
  payment_due: 'payments',
  refund_issued: 'payments',
  repayment_owed: 'payments',
  due_said_paid: 'payments',
  due_not_received: 'wallet',
  payment_claimed: 'payments',
  claim_objected: 'payments',
  claim_upheld: 'payments',
  payment_refunded: 'payments',
  payment_waived: 'payments',
  fare_corrected: 'payments',
  topup_succeeded: 'wallet',
  topup_failed: 'wallet',
  topup_rejected: 'wallet',
  returned_to_card: 'wallet',
  card_refused_return: 'wallet',
  payout_created: 'wallet',
  payout_sent: 'wallet',
  payout_taken_over: 'staffPayouts',
  payer_left: 'payments',
  debt_returned: 'wallet',
  debt_repaid: 'wallet',
  debt_cleared: 'wallet',

  document_approved: 'verification',
  document_rejected: 'verification',
  document_expiring: 'verification',
  document_expired: 'verification',
  verification_approved: 'verification',
  vehicle_transferred: 'verification',
  report_answered: 'reports',
  account_suspended: 'profile',
  account_restored: 'profile',
};

export function linkOf({ kind, trip }: Pick<AppNotification, 'kind' | 'trip'>): string {
  // A newer server may send a kind that this version of the app does not know.
  return LINKS[SUBJECTS[kind] ?? 'trip'](trip);
}

export function linkToTrip({ kind, id }: TripLink): string {
  return `humraah://trip/${kind}/${id}`;
}
