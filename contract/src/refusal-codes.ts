import type { InputProblem } from './input-problems';

/**
 * Every reason for which the server refuses a request. Each area's codes get their HTTP status and
 * their messages in the file of that name in backend/src/refusal/.
 */
export type RefusalCode =
  | InputProblem
  | GeneralRefusalCode
  | AccountRefusalCode
  | ProfileRefusalCode
  | VerificationRefusalCode
  | TaxiRefusalCode
  | TrackingRefusalCode
  | CarpoolRefusalCode
  | CommuteRefusalCode
  | MoneyRefusalCode
  | TripRefusalCode
  | CompanionRefusalCode
  | StaffRefusalCode;

export type GeneralRefusalCode =
  | 'invalid_input'
  | 'unreadable_request'
  | 'request_too_large'
  | 'signed_out'
  | 'staff_only'
  | 'not_found'
  | 'key_reused'
  | 'too_many_requests'
  | 'server_error'
  | 'server_busy'
  | 'unhealthy'
  | 'outside_service_area'
  | 'no_route'
  | 'too_many_routes'
  | 'stops_too_close';

export type AccountRefusalCode =
  | 'code_just_sent'
  | 'sms_unavailable'
  | 'wrong_code'
  | 'code_expired'
  | 'too_many_attempts'
  | 'account_suspended'
  | 'not_verified'
  | 'vehicle_not_approved'
  | 'photo_missing'
  | 'photo_too_large';

export type ProfileRefusalCode =
  | 'not_a_photo'
  | 'too_many_pixels'
  | 'too_many_saved_places'
  | 'too_many_contacts'
  | 'contact_is_self'
  | 'contact_exists'
  | 'place_name_reserved'
  | 'trip_is_active';

export type VerificationRefusalCode =
  | 'document_in_review'
  | 'document_already_approved'
  | 'document_has_expired'
  | 'vehicle_already_added'
  | 'too_many_vehicles'
  | 'vehicle_in_use';

export type TaxiRefusalCode =
  | 'pickup_too_soon'
  | 'pickup_too_far'
  | 'quote_expired'
  | 'no_tolls_on_trip'
  | 'tolls_too_high'
  | 'already_on_trip'
  | 'trips_overlap'
  | 'no_stop_left_for_return'
  | 'guest_is_you'
  | 'woman_driver_for_guest'
  | 'too_many_guest_trips'
  | 'pickup_cannot_change'
  | 'stop_already_passed'
  | 'stops_have_changed'
  | 'stop_request_gone'
  | 'offer_gone'
  | 'vehicle_in_service'
  | 'wrong_pin'
  | 'pin_locked'
  | 'cancel_fee_applies'
  | 'no_show_too_early'
  | 'driver_only'
  | 'rider_only'
  | 'taxi_is_scheduled'
  | 'taxi_is_requested'
  | 'taxi_is_assigned'
  | 'taxi_is_arriving'
  | 'taxi_is_in_progress'
  | 'taxi_is_completed'
  | 'taxi_is_cancelled'
  | 'taxi_is_no_driver';

export type TrackingRefusalCode = 'not_under_way' | 'pin_comes_first' | 'no_directions';

export type CarpoolRefusalCode =
  | 'departure_past'
  | 'departure_too_far'
  | 'price_out_of_range'
  | 'return_price_out_of_range'
  | 'return_too_early'
  | 'too_many_seats'
  | 'ride_overlaps'
  | 'return_overlaps'
  | 'too_many_rides'
  | 'ride_has_bookings'
  | 'seats_already_taken'
  | 'too_early_to_start'
  | 'already_driving'
  | 'ride_gone'
  | 'ride_has_left'
  | 'ride_not_started'
  | 'ride_completed'
  | 'ride_cancelled'
  | 'host_cancelled'
  | 'own_ride'
  | 'id_needed'
  | 'not_on_the_way'
  | 'not_enough_seats'
  | 'already_booked'
  | 'already_rejected'
  | 'route_changed'
  | 'seats_overlap'
  | 'series_date_fixed'
  | 'series_cancelled'
  | 'series_changed'
  | 'swap_waiting'
  | 'swap_gone'
  | 'no_way_back'
  | 'passenger_was_carried'
  | 'booking_not_completed'
  | 'price_changed'
  | 'time_changed'
  | 'seat_payment_failed'
  | 'booking_closed'
  | 'host_only'
  | 'passenger_only'
  | 'alert_date_past'
  | 'too_many_alerts';

export type MoneyRefusalCode =
  | 'wallet_short'
  | 'dues_over_limit'
  | 'cards_not_accepted'
  | 'card_needed'
  | 'card_not_recognised'
  | 'too_many_cards'
  | 'top_up_out_of_range'
  | 'top_up_with_staff'
  | 'too_many_top_ups'
  | 'wallet_cap_reached'
  | 'payout_too_small'
  | 'over_withdrawable'
  | 'upi_id_needed'
  | 'payee_has_no_upi_id'
  | 'cash_not_possible'
  | 'card_charge_unresolved'
  | 'due_locked'
  | 'only_payee_confirms'
  | 'payment_closed'
  | 'not_refundable'
  | 'not_received_not_possible'
  | 'not_received_too_late'
  | 'claim_not_open'
  | 'too_many_objections'
  | 'no_fare_to_correct'
  | 'fare_taken_back'
  | 'payout_claimed'
  | 'payout_already_sent';

export type CommuteRefusalCode =
  | 'too_many_commutes'
  | 'commutes_overlap'
  | 'commute_stopped'
  | 'pause_ends_too_early'
  | 'leg_closed'
  | 'leg_seat_gone';

export type TripRefusalCode =
  | 'trip_not_completed'
  | 'no_receipt'
  | 'no_receipts_in_month'
  | 'too_many_receipts'
  | 'rate_each_booking'
  | 'rating_closed'
  | 'already_rated'
  | 'chat_not_open'
  | 'sos_too_late'
  | 'chat_closed';

export type CompanionRefusalCode =
  | 'calls_closed'
  | 'calls_not_allowed'
  | 'women_only'
  | 'women_only_fixed'
  | 'woman_record_needed'
  | 'woman_record_in_use';

export type StaffRefusalCode =
  | 'own_case'
  | 'own_companion'
  | 'alert_taken'
  | 'alert_not_taken'
  | 'unreadable_search'
  | 'already_decided'
  | 'claim_undecided'
  | 'payout_not_claimed'
  | 'reference_used'
  | 'plate_has_owner'
  | 'plate_on_trip'
  | 'trip_not_stuck';
