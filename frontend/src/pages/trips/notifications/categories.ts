import type { NotificationKind } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Tone } from '@/theme';

type Subject = 'taxi' | 'carpool' | 'chat' | 'safety' | 'money' | 'documents' | 'support';

export const SUBJECT_ICONS: Record<Subject, LucideIcon> = {
  taxi: CarTaxiFront,
  carpool: UsersRound,
  chat: MessageCircle,
  safety: ShieldAlert,
  money: Wallet,
  documents: IdCard,
  support: Headset,
};

/** Gives each kind of notification a subject, which picks its icon, and a tone for its colour. */
const CATEGORIES: Record<NotificationKind, [Subject, Tone]> = {
  driver_assigned: ['taxi', 'info'],
  driver_arriving: ['taxi', 'info'],
  driver_cancelled: ['taxi', 'warning'],
  rider_cancelled: ['taxi', 'danger'],
  rider_no_show: ['taxi', 'danger'],
  no_driver: ['taxi', 'warning'],
  pin_locked: ['taxi', 'warning'],
  trip_taken_away: ['taxi', 'danger'],
  stops_changed: ['taxi', 'info'],
  stops_requested: ['taxi', 'warning'],
  stops_agreed: ['taxi', 'brand'],
  stops_declined: ['taxi', 'warning'],
  stops_unanswered: ['taxi', 'warning'],
  meter_stopped: ['taxi', 'warning'],
  trip_completed: ['taxi', 'brand'],
  trip_cancelled_by_staff: ['taxi', 'danger'],

  seat_requested: ['carpool', 'seats'],
  seat_booked: ['carpool', 'seats'],
  booking_confirmed: ['carpool', 'brand'],
  booking_rejected: ['carpool', 'danger'],
  booking_expired: ['carpool', 'warning'],
  booking_payment_failed: ['carpool', 'danger'],
  passenger_payment_failed: ['carpool', 'warning'],
  request_expired: ['carpool', 'warning'],
  passenger_cancelled: ['carpool', 'warning'],
  not_picked_up: ['carpool', 'danger'],
  ride_cancelled: ['carpool', 'danger'],
  ride_not_started: ['carpool', 'danger'],
  series_ending: ['carpool', 'info'],
  seat_for_taxi: ['carpool', 'seats'],
  taxi_kept: ['taxi', 'info'],
  ride_vehicle_changed: ['carpool', 'warning'],
  ride_started: ['carpool', 'info'],
  ride_completed: ['carpool', 'brand'],
  seat_unconfirmed: ['carpool', 'warning'],
  host_never_came: ['carpool', 'danger'],
  passenger_did_not_ride: ['carpool', 'warning'],
  ride_alert: ['carpool', 'seats'],

  commute_booked: ['carpool', 'brand'],
  commute_unfilled: ['carpool', 'info'],
  commute_wallet_short: ['money', 'warning'],
  commute_seat: ['carpool', 'brand'],
  commute_no_seat: ['taxi', 'warning'],
  commute_host_late: ['carpool', 'warning'],
  commute_taxi: ['taxi', 'info'],
  commute_paused: ['carpool', 'warning'],

  new_message: ['chat', 'brand'],
  ride_check: ['safety', 'warning'],

  payment_received: ['money', 'brand'],
  payment_due: ['money', 'warning'],
  refund_issued: ['money', 'brand'],
  repayment_owed: ['money', 'warning'],
  due_said_paid: ['money', 'warning'],
  due_not_received: ['money', 'warning'],
  payment_claimed: ['money', 'warning'],
  claim_objected: ['money', 'warning'],
  claim_upheld: ['support', 'info'],
  payment_refunded: ['support', 'warning'],
  payment_waived: ['support', 'info'],
  fare_corrected: ['support', 'info'],
  topup_succeeded: ['money', 'brand'],
  topup_failed: ['money', 'danger'],
  topup_rejected: ['money', 'danger'],
  returned_to_card: ['money', 'info'],
  card_refused_return: ['money', 'info'],
  payout_created: ['money', 'info'],
  payout_sent: ['money', 'brand'],
  payout_taken_over: ['money', 'danger'],
  payer_left: ['money', 'warning'],
  debt_returned: ['money', 'warning'],
  debt_repaid: ['money', 'brand'],
  debt_cleared: ['support', 'brand'],

  document_approved: ['documents', 'brand'],
  document_rejected: ['documents', 'danger'],
  document_expiring: ['documents', 'warning'],
  document_expired: ['documents', 'danger'],
  verification_approved: ['documents', 'brand'],
  vehicle_transferred: ['documents', 'warning'],
  report_answered: ['support', 'info'],
  account_suspended: ['support', 'danger'],
  account_restored: ['support', 'brand'],
};

/** A kind that is newer than this app gets a neutral look. */
export function categoryOf(kind: NotificationKind): [Subject, Tone] {
  return CATEGORIES[kind] ?? ['support', 'info'];
}
