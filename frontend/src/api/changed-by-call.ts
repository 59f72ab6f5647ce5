import type { ClientEventName, EndpointName, endpoints } from '@humraah/contract';
import type { QueryKey } from '@tanstack/react-query';

import {
  CARPOOL_KEYS,
  COMMUTE_KEYS,
  INBOX_KEYS,
  PAYMENT_KEYS,
  TAXI_KEYS,
  VERIFICATION_KEYS,
  WALLET_KEYS,
} from './key-groups';
import {
  accountKeys,
  carpoolKeys,
  commuteKeys,
  driverKeys,
  hostingKeys,
  moneyKeys,
  placeKeys,
  receiptKeys,
  rideCheckKeys,
  staffKeys,
  taxiKeys,
  trackingKeys,
  tripKeys,
} from './query-keys';

/** An HTTP call, or an event that the app emits on the socket. */
export type CallName = EndpointName | ClientEventName;

type GetName = {
  [Name in EndpointName]: (typeof endpoints)[Name]['method'] extends 'get' ? Name : never;
}[EndpointName];

/** Every call but a GET needs an entry, so a new call without one does not compile. */
type KeysByCall = Record<Exclude<CallName, GetName>, QueryKey[]> & Partial<Record<GetName, never>>;

/** The queries that each call makes out of date. */
export const CHANGED_BY_CALL: KeysByCall = {
  // The cache is emptied between sessions, so these leave nothing to refresh.
  requestCode: [],
  verifyCode: [],
  signOut: [],
  deleteMe: [],

  // A new UPI ID releases the payouts that were waiting for one.
  updateMe: [accountKeys.me, accountKeys.deletionPlan, moneyKeys.wallet],
  setPhoto: VERIFICATION_KEYS,
  removePhoto: VERIFICATION_KEYS,
  savePlace: [placeKeys.saved],
  removeSavedPlace: [placeKeys.saved],
  addContact: [accountKeys.contacts],
  changeContact: [accountKeys.contacts],
  removeContact: [accountKeys.contacts],

  addVehicle: VERIFICATION_KEYS,
  changeVehicle: VERIFICATION_KEYS,
  removeVehicle: VERIFICATION_KEYS,
  sendDocument: VERIFICATION_KEYS,
  requestWomanRecord: VERIFICATION_KEYS,
  removeWomanRecord: [accountKeys.me, ...CARPOOL_KEYS],

  createQuote: [],
  bookTaxi: [...TAXI_KEYS, ...WALLET_KEYS, moneyKeys.cards],
  changeTaxiTrip: [...TAXI_KEYS, ...WALLET_KEYS, moneyKeys.cards],
  quoteStops: [],
  changeStops: TAXI_KEYS,
  answerStopRequest: [...TAXI_KEYS, trackingKeys.directions],
  acceptOffer: TAXI_KEYS,
  declineOffer: [driverKeys.state],
  arriveAtPickup: TAXI_KEYS,
  startTaxiTrip: TAXI_KEYS,
  keepRiding: TAXI_KEYS,
  endTaxiTrip: [...TAXI_KEYS, ...WALLET_KEYS],
  cancelTaxiTrip: [...TAXI_KEYS, ...WALLET_KEYS],
  'driver:online': [driverKeys.state, trackingKeys.duty],
  'request:accept': TAXI_KEYS,
  'request:decline': [driverKeys.state],

  ping: [],
  sendPings: [],
  takeDuty: [driverKeys.state, trackingKeys.duty],
  reachStop: [...TAXI_KEYS, ...CARPOOL_KEYS],

  compareTaxi: [],
  planRide: [],
  offerRide: CARPOOL_KEYS,
  changeRide: CARPOOL_KEYS,
  startRide: CARPOOL_KEYS,
  completeRide: [...CARPOOL_KEYS, ...WALLET_KEYS],
  cancelRide: [...CARPOOL_KEYS, ...WALLET_KEYS],
  bookSeats: [...CARPOOL_KEYS, ...WALLET_KEYS, moneyKeys.cards],
  acceptBooking: CARPOOL_KEYS,
  rejectBooking: CARPOOL_KEYS,
  extendRideSeries: CARPOOL_KEYS,
  changeFollowingRides: CARPOOL_KEYS,
  cancelFollowingRides: [...CARPOOL_KEYS, ...WALLET_KEYS],
  answerSeatRequests: CARPOOL_KEYS,
  addRegular: [...CARPOOL_KEYS, hostingKeys.regulars],
  removeRegular: [hostingKeys.regulars],
  swapTaxiForSeat: [...TAXI_KEYS, ...CARPOOL_KEYS, ...WALLET_KEYS],
  cancelBooking: [...CARPOOL_KEYS, ...WALLET_KEYS],
  markNotPickedUp: [...CARPOOL_KEYS, ...WALLET_KEYS],
  reportDidNotRide: [...CARPOOL_KEYS, ...WALLET_KEYS],
  addRideAlert: [carpoolKeys.alerts],
  removeRideAlert: [carpoolKeys.alerts],

  createCommute: COMMUTE_KEYS,
  changeCommute: COMMUTE_KEYS,
  stopCommute: COMMUTE_KEYS,
  pauseCommute: COMMUTE_KEYS,
  resumeCommute: COMMUTE_KEYS,
  skipCommuteDay: COMMUTE_KEYS,
  skipLeg: COMMUTE_KEYS,
  restoreLeg: COMMUTE_KEYS,
  swapLegSeat: [...COMMUTE_KEYS, commuteKeys.legSeats],
  bookLegTaxi: COMMUTE_KEYS,

  addCard: [moneyKeys.cards],
  removeCard: [moneyKeys.cards, accountKeys.me],
  setDefaultPayment: [moneyKeys.cards, accountKeys.me],
  topUp: [...WALLET_KEYS, moneyKeys.cards, commuteKeys.list],
  startUpiTopUp: [moneyKeys.wallet],
  claimUpiTopUp: WALLET_KEYS,
  withdraw: WALLET_KEYS,
  payNow: [...PAYMENT_KEYS, moneyKeys.cards],
  markReceived: PAYMENT_KEYS,
  sayDuePaid: PAYMENT_KEYS,
  markNotReceived: PAYMENT_KEYS,
  acceptClaim: PAYMENT_KEYS,
  objectToClaim: PAYMENT_KEYS,

  listTripDetails: [],
  rateTrip: [tripKeys.rating, tripKeys.list],
  reportProblem: [tripKeys.reports],
  createShareLink: [],
  startCall: [],
  // For these two, chat.ts updates the one chat that changed.
  'chat:send': [],
  markChatRead: INBOX_KEYS,
  answerRideCheck: [rideCheckKeys.open],

  tagTrip: [tripKeys.list, taxiKeys.trip, carpoolKeys.booking, receiptKeys.months],
  saveCompany: [receiptKeys.company],

  markNotificationsRead: INBOX_KEYS,
  'notification:acknowledge': [],
  registerPush: [],

  sendSos: [tripKeys.safety],
  sendSosPosition: [],
  endSos: [tripKeys.safety],

  takeAlert: [staffKeys.alerts],
  closeAlert: [staffKeys.alerts],
  openTripCase: [staffKeys.desk],
  // These three only read. They are posts because each adds a line to the staff's log.
  searchDesk: [],
  viewPhone: [],
  viewTripChat: [],
  approveDocument: [staffKeys.desk],
  rejectDocument: [staffKeys.desk],
  clearUser: [staffKeys.desk],
  suspendUser: [staffKeys.desk],
  restoreUser: [staffKeys.desk],
  clearEarlierDebt: [staffKeys.desk],
  answerReport: [staffKeys.desk],
  refundReportedPayment: [staffKeys.desk],
  upholdReportedClaim: [staffKeys.desk],
  correctReportedFare: [staffKeys.desk],
  closeReportedTrip: [staffKeys.desk],
  claimPayout: [staffKeys.desk],
  markPayoutSent: [staffKeys.desk],
  redirectPayout: [staffKeys.desk],
  confirmCommission: [staffKeys.desk],
  rejectCommission: [staffKeys.desk],
  confirmUpiTopUp: [staffKeys.desk],
  rejectUpiTopUp: [staffKeys.desk],
};
