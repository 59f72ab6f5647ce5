// Queries that show the same thing, and so go out of date together.
import type { QueryKey } from '@tanstack/react-query';

import {
  accountKeys,
  carpoolKeys,
  commuteKeys,
  driverKeys,
  hostingKeys,
  moneyKeys,
  notificationKeys,
  taxiKeys,
  trackingKeys,
  tripKeys,
} from './query-keys';

const ANY_TRIP_KEYS: QueryKey[] = [
  tripKeys.list,
  tripKeys.rating,
  tripKeys.reports,
  trackingKeys.duty,
  trackingKeys.car,
  driverKeys.state,
  accountKeys.stats,
  accountKeys.deletionPlan,
];

export const TAXI_KEYS: QueryKey[] = [...ANY_TRIP_KEYS, taxiKeys.trip, driverKeys.earnings];

export const CARPOOL_KEYS: QueryKey[] = [
  ...ANY_TRIP_KEYS,
  tripKeys.chat,
  carpoolKeys.search,
  carpoolKeys.otherDays,
  carpoolKeys.suggestions,
  carpoolKeys.ride,
  carpoolKeys.rideBookings,
  carpoolKeys.seatVerdicts,
  carpoolKeys.seatSwap,
  carpoolKeys.booking,
  carpoolKeys.alerts,
  hostingKeys.series,
  hostingKeys.followingRides,
  hostingKeys.seatRequests,
  hostingKeys.offeredRides,
];

/** The user's record carries their balance, and a quote carries their dues. */
export const WALLET_KEYS: QueryKey[] = [
  moneyKeys.wallet,
  moneyKeys.payment,
  accountKeys.me,
  accountKeys.deletionPlan,
  taxiKeys.updatedQuote,
];

/** A change to a commute books and cancels seats and taxis. */
export const COMMUTE_KEYS: QueryKey[] = [
  commuteKeys.list,
  ...TAXI_KEYS,
  ...CARPOOL_KEYS,
  ...WALLET_KEYS,
];

/** A payment is shown in the wallet, and also with the trip that it pays for. */
export const PAYMENT_KEYS: QueryKey[] = [
  ...WALLET_KEYS,
  tripKeys.list,
  tripKeys.reports,
  taxiKeys.trip,
  driverKeys.earnings,
  carpoolKeys.ride,
  carpoolKeys.rideBookings,
  carpoolKeys.booking,
];

/** These say whether the user may drive, and in which vehicles. */
export const VERIFICATION_KEYS: QueryKey[] = [
  accountKeys.me,
  accountKeys.papers,
  driverKeys.state,
  trackingKeys.duty,
];

export const INBOX_KEYS: QueryKey[] = [notificationKeys.inbox, notificationKeys.unreadCount];
