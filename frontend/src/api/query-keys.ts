// Each area's query keys. A query adds its id or input after the key: `[...taxiKeys.trip, id]`.
// Phones store their cache under these keys, so renaming one loses what was readable offline.

export const accountKeys = {
  config: ['config'],
  me: ['me'],
  stats: ['stats'],
  contacts: ['contacts'],
  papers: ['papers'],
  deletionPlan: ['deletion-plan'],
} as const;

export const placeKeys = {
  matches: ['places'],
  atPosition: ['place-at'],
  saved: ['saved-places'],
} as const;

export const taxiKeys = {
  trip: ['taxi-trip'],
  quote: ['quote'],
  updatedQuote: ['held-quote'],
  stopsQuote: ['stops-quote'],
  otherFares: ['other-fares'],
  nearbyCars: ['nearby-cars'],
  savedPlaceFares: ['saved-place-fares'],
} as const;

export const driverKeys = {
  state: ['driver'],
  /** Each week's earnings are under this key too. */
  earnings: ['driver-earnings'],
  demand: ['demand'],
  offerRoutes: ['offer-routes'],
} as const;

export const trackingKeys = {
  duty: ['duty'],
  car: ['tracking'],
  directions: ['directions'],
} as const;

export const carpoolKeys = {
  search: ['ride-search'],
  otherDays: ['other-ride-days'],
  taxiComparison: ['taxi-comparison'],
  suggestions: ['seat-suggestions'],
  ride: ['ride'],
  hostProfile: ['host-profile'],
  rideBookings: ['ride-bookings'],
  seatVerdicts: ['seat-verdicts'],
  seatSwap: ['seat-swap'],
  booking: ['booking'],
  alerts: ['ride-alerts'],
  taxiFares: ['taxi-fares'],
} as const;

export const commuteKeys = {
  list: ['commutes'],
  legSeats: ['leg-seats'],
  taxiFare: ['commute-taxi-fare'],
} as const;

export const hostingKeys = {
  offeredRides: ['offered-rides'],
  plan: ['ride-plan'],
  series: ['ride-series'],
  followingRides: ['following-rides'],
  seatRequests: ['seat-requests'],
  regulars: ['regulars'],
  wayBack: ['way-back'],
} as const;

export const moneyKeys = {
  cards: ['cards'],
  /** The wallet's transactions and payouts are under this key too. */
  wallet: ['wallet'],
  payment: ['payment'],
} as const;

export const tripKeys = {
  list: ['trips'],
  /** Holds what a trip's card said when a list last showed it. */
  card: ['trip-card'],
  /** A chat's messages are under this key too. */
  chat: ['chat'],
  rating: ['rating'],
  reports: ['reports'],
  shareLink: ['share-link'],
  safety: ['safety'],
} as const;

export const rideCheckKeys = {
  open: ['ride-check'],
} as const;

export const receiptKeys = {
  months: ['receipt-months'],
  company: ['company'],
} as const;

export const notificationKeys = {
  inbox: ['inbox'],
  unreadCount: ['unread'],
} as const;

export const staffKeys = {
  /** Every queue and case is under this key too. */
  desk: ['desk'],
  alerts: ['desk', 'alerts'],
  /** This is apart from the desk, because each fetch of a chat is logged as a look at it. */
  chat: ['staff-chat'],
} as const;
