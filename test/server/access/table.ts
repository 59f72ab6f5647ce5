import type { ClientEvent, ClientEventName, EndpointName, InputOf } from '@humraah/contract';
import { indiranagar, koramangala, mysuru } from '../../places';
import { aRideOffer, aSeatRequest, journey } from '../../steps/carpool';
import { commuteTerms } from '../../steps/commutes';
import { swift } from '../../steps/verification';
import { inMinutes } from '../harness';
import type { World } from './world';

/**
 * `public` needs no session. `own` works on the caller's own things. `theirs` is given something
 * of other people's, which a stranger must not find. `staff` is for verifiers.
 */
type Row<Input> = [
  access: 'public' | 'own' | 'theirs' | 'staff',
  input?: (world: World) => Input,
  refusal?: string,
];

const cash = { paymentMethod: 'cash' } as const;
const elsewhere = journey(mysuru, koramangala);
const trip = (world: World) => ({ id: world.trip.id });
const tripRef = (world: World) => ({ tripRef: world.trip.id });
const tripId = (world: World) => ({ tripId: world.trip.id });
const ride = (world: World) => ({ id: world.ride.id });
const booking = (world: World) => ({ id: world.booking.id });
const commute = (world: World) => ({ id: world.commute.id });
const leg = (world: World) => ({ id: world.commute.legs[0].id });
const offer = ({ stranger }: World) => aRideOffer(stranger, { departAt: inMinutes(600) });
const order = ({ quoteId }: World) => ({ ...cash, quoteId, vehicleClass: 'mini' as const });

export const CALLS: { [Name in EndpointName]: Row<InputOf<Name>> } = {
  getHealth: ['public'],
  getAlive: ['public'],
  getConfig: ['public'],
  requestCode: ['public'],
  verifyCode: ['public'],

  signOut: ['own'],
  getMe: ['own'],
  updateMe: ['own'],
  getStats: ['own'],
  setPhoto: ['own'],
  removePhoto: ['own'],
  listSavedPlaces: ['own'],
  savePlace: ['own', () => ({ kind: 'home', place: mysuru })],
  removeSavedPlace: ['theirs', ({ savedPlace }) => savedPlace],
  listContacts: ['own'],
  addContact: ['own', ({ contact }) => contact],
  changeContact: ['theirs', ({ contact }) => ({ id: contact.id, autoShare: 'always' })],
  removeContact: ['theirs', ({ contact }) => contact],
  getDeletionPlan: ['own'],
  deleteMe: ['own'],
  getAttempt: ['own'],

  listVehicles: ['own'],
  addVehicle: ['own', () => swift],
  changeVehicle: ['theirs', (world) => ({ ...swift, id: world.ride.vehicleId })],
  removeVehicle: ['theirs', (world) => ({ id: world.ride.vehicleId })],
  listDocuments: ['own'],
  sendDocument: ['theirs', (world) => ({ docType: 'vehicle_rc', vehicleId: world.ride.vehicleId })],

  searchPlaces: ['own', () => ({ q: 'Mysuru' })],
  reversePlace: ['own', () => mysuru],

  listNearbyCars: ['own', () => ({ lat: koramangala.lat, lon: koramangala.lon })],
  listSavedPlaceFares: ['own', () => ({ lat: koramangala.lat, lon: koramangala.lon })],
  createQuote: ['own', () => ({ stops: [koramangala, indiranagar] })],
  getQuote: ['theirs', ({ quote }) => ({ id: quote.id })],
  bookTaxi: ['own', order],
  getTaxiTrip: ['theirs', trip],
  changeTaxiTrip: ['theirs', (world) => ({ ...order(world), ...trip(world) })],
  quoteStops: ['theirs', (world) => ({ ...trip(world), stops: [koramangala, mysuru] })],
  changeStops: ['theirs', (world) => ({ ...trip(world), stops: [koramangala, mysuru] })],
  answerStopRequest: ['theirs', ({ trip: { id } }) => ({ id, requestId: id, agrees: true })],
  acceptOffer: ['theirs', ({ offeredTrip }) => ({ id: offeredTrip.id }), 'offer_gone'],
  declineOffer: ['theirs', ({ offeredTrip }) => ({ id: offeredTrip.id }), 'offer_gone'],
  arriveAtPickup: ['theirs', trip],
  startTaxiTrip: ['theirs', (world) => ({ ...trip(world), pin: String(world.trip.pin) })],
  endTaxiTrip: ['theirs', trip],
  keepRiding: ['theirs', trip],
  cancelTaxiTrip: ['theirs', trip],
  getDriverState: ['own'],
  getDriverEarnings: ['own'],
  getEarningsWeek: ['own', () => ({ date: '2027-03-09' })],
  listDemand: ['own', () => ({ lat: koramangala.lat, lon: koramangala.lon })],
  getOfferRoutes: ['theirs', ({ offeredTrip }) => ({ id: offeredTrip.id }), 'offer_gone'],

  sendPings: ['theirs', (world) => ({ pings: [aPing(world)] })],
  getDuty: ['own'],
  takeDuty: ['own'],
  getTracking: ['theirs', tripId],
  getDirections: ['theirs', (world) => ({ ...tripId(world), ...koramangala })],
  reachStop: ['theirs', (world) => ({ ...tripId(world), stopIdx: 1 })],

  searchRides: ['own', () => ({ ...elsewhere, date: '2027-03-09', seats: 1 })],
  searchOtherDays: ['own', () => ({ ...elsewhere, date: '2027-03-09', seats: 1 })],
  compareTaxi: ['own', () => ({ origin: koramangala, destination: koramangala, times: [] })],
  suggestSeats: ['own', () => elsewhere],
  planRide: ['own', offer],
  offerRide: ['own', offer],
  listOfferedRides: ['own', () => ({ when: 'upcoming' })],
  getRide: ['theirs', ride, 'ride_gone'],
  changeRide: ['theirs', (world) => ({ ...offer(world), ...ride(world) })],
  startRide: ['theirs', ride],
  completeRide: ['theirs', ride],
  cancelRide: ['theirs', ride],
  listRideBookings: ['own', ride],
  bookSeats: ['own', ({ openRide }) => aSeatRequest(openRide)],
  getBooking: ['theirs', booking],
  acceptBooking: ['theirs', booking],
  rejectBooking: ['theirs', booking],
  cancelBooking: ['theirs', booking],
  markNotPickedUp: ['theirs', booking],
  listSeatVerdicts: ['own', ride],
  reportDidNotRide: ['theirs', booking],
  listRideSeries: ['own'],
  extendRideSeries: ['theirs', ({ openRide }) => ({ id: String(openRide.seriesId) })],
  countFollowingRides: ['theirs', ride],
  changeFollowingRides: ['theirs', (world) => ({ ...offer(world), ...ride(world) })],
  cancelFollowingRides: ['theirs', ride],
  listSeatRequests: ['own'],
  answerSeatRequests: ['theirs', (world) => ({ ids: [world.booking.id], answer: 'reject' })],
  listRegulars: ['own'],
  addRegular: ['theirs', (world) => ({ id: world.booking.passengerId })],
  removeRegular: ['own', (world) => ({ id: world.booking.passengerId })],
  getSeatSwap: ['theirs', trip],
  swapTaxiForSeat: ['theirs', (world) => ({ ...trip(world), rideId: world.openRide.id })],
  getWayBack: ['theirs', trip],
  listRideAlerts: ['own'],
  addRideAlert: ['own', ({ alert }) => alert],
  removeRideAlert: ['theirs', ({ alert }) => alert],

  listCommutes: ['own'],
  createCommute: ['own', () => commuteTerms(inMinutes(600))],
  getCommute: ['theirs', commute],
  changeCommute: ['theirs', (world) => ({ ...commuteTerms(inMinutes(600)), ...commute(world) })],
  stopCommute: ['theirs', commute],
  pauseCommute: ['theirs', commute],
  resumeCommute: ['theirs', commute],
  skipCommuteDay: ['theirs', (world) => ({ ...commute(world), date: '2027-03-12' })],
  skipLeg: ['theirs', leg],
  restoreLeg: ['theirs', leg],
  listLegSeats: ['theirs', leg],
  swapLegSeat: ['theirs', (world) => ({ ...leg(world), rideId: world.openRide.id })],
  bookLegTaxi: ['theirs', leg],

  listCards: ['own'],
  addCard: ['own', () => ({ token: 'tok_succeeds' })],
  removeCard: ['theirs', ({ card }) => card],
  setDefaultPayment: ['own', () => cash],
  getWallet: ['own'],
  listTransactions: ['own'],
  topUp: ['theirs', ({ card }) => ({ amountPaise: 5000, cardId: card.id }), 'card_needed'],
  startUpiTopUp: ['own', () => ({ amountPaise: 5000 })],
  claimUpiTopUp: ['own', () => ({ amountPaise: 5000, reference: '412345678901' })],
  listPayouts: ['own'],
  withdraw: ['own', () => ({ amountPaise: 10_000 })],
  getPayment: ['theirs', ({ fare }) => ({ id: fare.id })],
  payNow: ['theirs', ({ fare }) => ({ ...cash, id: fare.id })],
  markReceived: ['theirs', ({ fare }) => ({ id: fare.id, method: 'cash' })],
  sayDuePaid: ['theirs', ({ fare }) => ({ id: fare.id })],
  markNotReceived: ['theirs', ({ fare }) => ({ id: fare.id })],
  acceptClaim: ['theirs', ({ fare }) => ({ id: fare.id })],
  objectToClaim: ['theirs', ({ fare }) => ({ id: fare.id })],

  listTrips: ['own', () => ({ when: 'past' })],
  getLiveTrips: ['own'],
  listTripDetails: ['own', (world) => ({ ids: [tripRef(world).tripRef] })],
  rateTrip: ['theirs', ({ fare }) => ({ tripRef: String(fare.tripRef), stars: 1 })],
  getRating: ['theirs', tripRef],
  getChat: ['theirs', tripRef],
  listMessages: ['theirs', tripRef],
  markChatRead: ['theirs', tripRef],
  createShareLink: ['theirs', tripRef],
  reportProblem: ['theirs', (world) => ({ ...tripRef(world), topic: 'fare', text: 'Too high' })],
  listReports: ['theirs', tripRef],
  getOpenRideCheck: ['own'],
  answerRideCheck: ['theirs', ({ rideCheck }) => ({ id: rideCheck.id, answer: 'fine' })],

  getReceipt: ['theirs', ({ fare }) => ({ tripRef: String(fare.tripRef) })],
  tagTrip: ['theirs', ({ fare }) => ({ tripRef: String(fare.tripRef), business: null })],
  listReceiptMonths: ['own'],
  getMonthOfReceipts: ['own', () => ({ month: '2027-03' })],
  getCompany: ['own'],
  saveCompany: ['own', () => ({ name: 'Example Ltd', gstin: '' })],

  startCall: ['theirs', tripRef],
  getHostProfile: ['theirs', ride, 'ride_gone'],
  requestWomanRecord: ['own'],
  removeWomanRecord: ['own'],

  getTripSafety: ['theirs', tripRef],
  sendSos: ['theirs', tripRef],
  sendSosPosition: ['own', () => mysuru],
  endSos: ['own'],

  listNotifications: ['own'],
  countUnread: ['own'],
  markNotificationsRead: ['own'],
  registerPush: ['own', () => ({ token: 'push-token' })],

  getDeskCounts: ['staff'],
  listPendingDocuments: ['staff'],
  getDocumentCase: ['staff'],
  approveDocument: ['staff'],
  rejectDocument: ['staff'],
  listUserCases: ['staff'],
  clearUser: ['staff'],
  clearEarlierDebt: ['staff'],
  suspendUser: ['staff'],
  restoreUser: ['staff'],
  listOpenReports: ['staff'],
  getReportCase: ['staff'],
  answerReport: ['staff'],
  refundReportedPayment: ['staff'],
  upholdReportedClaim: ['staff'],
  correctReportedFare: ['staff'],
  closeReportedTrip: ['staff'],
  listOpenAlerts: ['staff'],
  getAlertCase: ['staff'],
  takeAlert: ['staff'],
  closeAlert: ['staff'],
  getTodayCounts: ['staff'],
  searchDesk: ['staff'],
  getStaffTrip: ['staff'],
  openTripCase: ['staff'],
  viewTripChat: ['staff'],
  viewPhone: ['staff'],
  listStaffLog: ['staff'],
  listPayoutsToSend: ['staff'],
  claimPayout: ['staff'],
  markPayoutSent: ['staff'],
  redirectPayout: ['staff'],
  listCommissionToConfirm: ['staff'],
  confirmCommission: ['staff'],
  rejectCommission: ['staff'],
  confirmUpiTopUp: ['staff'],
  rejectUpiTopUp: ['staff'],
};

/** Each event aimed at something of other people's, with the refusal that a stranger gets. */
export const EVENTS: { [Name in ClientEventName]: [string, (world: World) => ClientEvent<Name>] } =
  {
    ping: ['not_found', aPing],
    'driver:online': [
      'vehicle_not_approved',
      (world) => ({ ...koramangala, online: true, vehicleId: world.ride.vehicleId }),
    ],
    'request:accept': ['offer_gone', ({ offeredTrip }) => ({ tripId: offeredTrip.id })],
    'request:decline': ['offer_gone', ({ offeredTrip }) => ({ tripId: offeredTrip.id })],
    'chat:send': ['not_found', (world) => ({ ...tripRef(world), text: 'Hello' })],
    'notification:acknowledge': ['not_found', ({ notification }) => ({ id: notification.id })],
  };

function aPing(world: World) {
  return { ...tripId(world), ...koramangala, at: inMinutes(0) };
}
