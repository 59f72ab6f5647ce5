import type { NotificationKind } from '../../schemas/notifications';

const kinds: Record<NotificationKind, { title: string; body: string }> = {
  driver_assigned: { title: 'Your driver is on the way', body: '%{name} is coming in %{plate}.' },
  driver_arriving: {
    title: 'Your taxi is at the pickup',
    body: 'Look for %{plate}, and have your PIN ready.',
  },
  driver_cancelled: {
    title: 'Finding you another driver',
    body: '%{name} is no longer coming. It costs you nothing.',
  },
  rider_cancelled: { title: 'The rider cancelled', body: '%{name} no longer needs this taxi.' },
  rider_no_show: {
    title: 'Your driver could not find you',
    body: 'The trip was cancelled, with a fee of %{amount}.',
  },
  no_driver: {
    title: 'No driver found',
    body: 'No driver took your trip to %{place}. Try again, or choose another type of car.',
  },
  pin_locked: {
    title: 'Too many wrong PINs',
    body: 'Your driver must wait a moment to try again. Check the plate before you get in.',
  },
  trip_taken_away: {
    title: 'Your trip has gone to other drivers',
    body: 'We could not see your car coming to the pickup, so we are finding %{name} another.',
  },
  stops_changed: { title: 'Your rider changed the route', body: 'Your next stop is %{place}.' },
  stops_requested: {
    title: 'Your rider asks for a longer trip',
    body: 'It would end at %{place}, for about %{amount}. Open the trip to answer.',
  },
  stops_agreed: {
    title: 'Your driver agreed to the new route',
    body: 'Your trip to %{place} will cost about %{amount}.',
  },
  stops_declined: {
    title: 'Your driver can’t take the new route',
    body: 'Your trip to %{place} stays as it was.',
  },
  stops_unanswered: {
    title: 'Your driver did not answer',
    body: 'Your trip to %{place} stays as it was. You can ask again.',
  },
  meter_stopped: {
    title: 'Is the trip over?',
    body: 'The car reached %{place}, so the meter has stopped. Open the trip to answer.',
  },
  trip_completed: {
    title: 'Trip completed',
    body: 'The total for the trip to %{place} is %{amount}.',
  },
  trip_cancelled_by_staff: {
    title: 'Trip cancelled',
    body: 'Humraah cancelled the trip to %{place}. There is no fee.',
  },

  seat_requested: { title: 'New seat request', body: '%{name} wants %{seats} to %{place}.' },
  seat_booked: { title: 'New passenger', body: '%{name} booked %{seats} to %{place}.' },
  booking_confirmed: {
    title: 'Your seat is confirmed',
    body: '%{name} is taking you to %{place}. %{when}.',
  },
  booking_rejected: {
    title: 'Request not accepted',
    body: 'You did not get a seat to %{place}. You were not charged.',
  },
  booking_expired: {
    title: 'Request expired',
    body: 'The host did not answer your request to %{place} in time.',
  },
  request_expired: {
    title: 'A request expired',
    body: '%{name}’s request to %{place} expired before you answered.',
  },
  booking_payment_failed: {
    title: 'Payment failed',
    body: 'Your seat to %{place} was not booked. Try another way to pay.',
  },
  passenger_payment_failed: {
    title: 'A passenger’s card failed',
    body: '%{name} is not booked to %{place}, and the seats are available again.',
  },
  passenger_cancelled: {
    title: 'A booking was cancelled',
    body: '%{name} is no longer riding to %{place}.',
  },
  not_picked_up: {
    title: 'Marked as not picked up',
    body: 'The ride to %{place} left without you. You get back anything you paid.',
  },
  ride_cancelled: {
    title: 'The host cancelled your ride',
    body: '%{name} is no longer going to %{place}. You get back anything you paid.',
  },
  ride_not_started: {
    title: 'Ride cancelled',
    body: 'The ride to %{place} was never started. Paid seats are refunded.',
  },
  series_ending: {
    title: 'Your repeated rides end soon',
    body: 'Extend your rides to %{place}, so that passengers can keep booking. Last ride: %{when}.',
  },
  seat_for_taxi: {
    title: 'Save %{amount} with a carpool seat',
    body: 'A ride to %{place} fits your taxi booking. %{when}. You can swap with one tap.',
  },
  taxi_kept: {
    title: 'You’re going by taxi',
    body: 'Your seat to %{place} wasn’t confirmed, so we withdrew the request and kept your taxi.',
  },
  ride_vehicle_changed: {
    title: 'Your carpool’s car has changed',
    body: '%{name} is taking another car to %{place}. Check its number plate before you board.',
  },
  ride_started: {
    title: 'Your carpool has started',
    body: '%{name} has started the ride to %{place}. Your pickup: %{when}.',
  },
  ride_completed: { title: 'Ride completed', body: 'The ride to %{place} is over. How did it go?' },
  seat_unconfirmed: {
    title: 'Did you ride with %{name}?',
    body: 'We couldn’t confirm your ride to %{place}. If you didn’t ride, tell us now.',
  },
  host_never_came: {
    title: 'Your carpool never came',
    body: 'GPS doesn’t show %{name}’s car at your pickup for %{place}. You get back anything you paid.',
  },
  passenger_did_not_ride: {
    title: '%{name} says they didn’t ride',
    body: 'GPS doesn’t show that you took them to %{place}, so their booking is cancelled.',
  },
  ride_alert: {
    title: 'A ride matches your alert',
    body: 'Someone is driving to %{place}. %{when}.',
  },

  commute_booked: {
    title: 'Your commute is booked',
    body: 'First pickup: %{when}. Total for the day: %{amount}.',
  },
  commute_unfilled: {
    title: 'Your commute still needs a seat',
    body: 'To %{place}. %{when}. We keep looking, and a taxi is the backup.',
  },
  commute_wallet_short: {
    title: 'Low wallet balance for your commute',
    body: 'Add %{amount}, so that we can pay for your seat or taxi. First trip: %{when}.',
  },
  commute_seat: {
    title: 'We found you a seat',
    body: '%{name} is taking you to %{place}. %{when}.',
  },
  commute_no_seat: {
    title: 'No seat. Take a taxi?',
    body: 'A Mini to %{place} is about %{amount}. %{when}.',
  },
  commute_host_late: {
    title: 'Your host is late. Take a taxi?',
    body: 'A Mini to %{place} is about %{amount}. You get back what you paid for the seat.',
  },
  commute_taxi: {
    title: 'No seat, so we booked a taxi',
    body: 'A Mini to %{place}, for about %{amount}. %{when}.',
  },
  commute_paused: {
    title: 'Your commute is paused',
    body: 'You missed your last trips, so we stopped booking. Resume it when you are back.',
  },

  payment_received: { title: 'Payment received', body: '%{name} paid you %{amount}.' },
  payment_due: { title: 'Payment due', body: 'You have %{amount} left to pay.' },
  refund_issued: { title: 'Refund issued', body: '%{amount} has been returned to you.' },
  repayment_owed: {
    title: 'Money to return',
    body: '%{name} had already paid for a cancelled seat. Please return %{amount}.',
  },
  due_said_paid: {
    title: '%{name} says they paid you %{amount}',
    body: 'Tell us if you received it. If you don’t reply, it counts as paid. Reply by: %{when}.',
  },
  due_not_received: {
    title: 'Your %{amount} did not arrive',
    body: 'It is still due. If it left your bank, contact us through Help.',
  },
  payment_claimed: {
    title: '%{name} is asking for %{amount}',
    body: 'Accept it or object. If you don’t reply, it is added to your dues. Reply by: %{when}.',
  },
  claim_objected: {
    title: '%{name} objects to paying %{amount}',
    body: 'Our staff will look at the trip and decide.',
  },
  claim_upheld: {
    title: '%{amount} is to be paid',
    body: 'Our staff looked at the trip, and found that it is owed. %{reason}',
  },
  payment_refunded: {
    title: '%{amount} was refunded to %{name}',
    body: 'Our staff looked at the trip and returned it, so your share is taken back. %{reason}',
  },
  payment_waived: {
    title: '%{amount} was waived',
    body: 'Our staff looked at the trip, and it no longer has to be paid. %{reason}',
  },
  fare_corrected: {
    title: 'The fare is now %{amount}',
    body: 'Our staff looked at the trip and corrected it. %{reason}',
  },
  topup_succeeded: { title: 'Money added', body: '%{amount} was added to your wallet.' },
  topup_failed: {
    title: 'Top-up failed',
    body: '%{amount} could not be added. Your card was not charged.',
  },
  topup_rejected: { title: 'Your top-up of %{amount} was not added', body: '%{reason}' },
  returned_to_card: {
    title: 'Your wallet is full',
    body: 'The extra %{amount} is going back to your card. If the card can’t take it, it returns to your wallet once there is room.',
  },
  card_refused_return: {
    title: '%{amount} is back in your wallet',
    body: 'Your card could not take the refund.',
  },
  payout_created: {
    title: 'Your wallet is full',
    body: 'The extra %{amount} will be sent to your UPI ID.',
  },
  payout_sent: { title: 'Payout sent', body: '%{amount} was sent to your UPI ID.' },
  payer_left: {
    title: '%{amount} was left unpaid',
    body: 'The person who owed it has deleted their account. If they return and pay, it goes to your wallet.',
  },
  debt_returned: {
    title: '%{amount} is due on this number',
    body: 'An earlier account left it unpaid. Pay it in Wallet, or contact support if that was not you.',
  },
  debt_repaid: {
    title: 'An old debt was paid',
    body: '%{amount} that you were owed is in your wallet.',
  },
  debt_cleared: {
    title: 'Debt cleared',
    body: 'You no longer owe the %{amount} from an earlier account.',
  },
  payout_taken_over: {
    title: 'Don’t send %{amount}',
    body: 'A colleague has taken over that payout.',
  },

  document_approved: { title: 'Document approved', body: 'Your %{document} has been approved.' },
  document_rejected: { title: 'Send your %{document} again', body: '%{reason}' },
  document_expiring: {
    title: 'Your %{document} expires on %{date}',
    body: 'Send the new one in time, or you go offline and your rides are cancelled.',
  },
  document_expired: {
    title: 'Your %{document} has expired',
    body: 'You can’t drive or host with it. Send the new one to start again.',
  },
  vehicle_transferred: {
    title: '%{plate} has a new owner',
    body: 'It is removed from your account, and its rides are cancelled. If you did not sell it, contact support.',
  },
  verification_approved: {
    title: 'You’re verified',
    body: 'You can now drive a taxi and offer rides.',
  },
  ride_check: {
    title: 'Is everything OK?',
    body: 'We noticed something unusual on your trip to %{place}.',
  },
  new_message: { title: '%{name} sent a message', body: '%{text}' },
  report_answered: { title: 'Your report has an answer', body: '%{reason}' },
  account_suspended: { title: 'Your account is suspended', body: '%{reason}' },
  account_restored: { title: 'Your account is restored', body: 'You can use Humraah again.' },
};

export const notifications = {
  stillSearching: {
    title: 'No driver yet',
    body: 'We are still searching for your trip to %{place}, until %{time}.',
  },
  someone: 'Someone',
  document: { id: 'ID', licence: 'driving licence', vehicle_rc: 'vehicle RC' },
  seats: { one: '%{count} seat', other: '%{count} seats' },
  endedBy: {
    driver: 'Ended by the driver',
    rider: 'Ended by the rider',
    staff: 'Ended by Humraah support',
    server: 'Ended automatically',
  },
  kinds,
};
