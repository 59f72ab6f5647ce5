import type { ClientEventName, EndpointName } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { commuteTerms, offerCommuteRide } from '../../../steps/commutes';
import { returnWithDebt } from '../../../steps/leaving';
import { runUpFare } from '../../../steps/money';
import {
  aCard,
  aCompletedRide,
  airport,
  anApprovedUser,
  anArrivingTrip,
  anAssignedTrip,
  anOfferedRide,
  anOfferedTrip,
  anOrder,
  anUntrackedRide,
  aRequestedSeat,
  aScheduledTrip,
  aStartedRide,
  aTripInProgress,
  aUser,
  aVerifier,
  clock,
  db,
  indiranagar,
  inMinutes,
  koramangala,
  mgRoad,
  mysuru,
  claimTopUp,
  oweCommissionByUpi,
  sendDocument,
  server,
} from '../../harness';
import type { Input } from './inputs';

/** Someone who may make a call, and the fields that name what they hold. */
export type Scene = [caller: Person, fields?: Input];
type SetUp = () => Promise<Scene>;

function ownThing(make: (owner: Person) => Promise<{ id: string }>, field = 'id'): SetUp {
  return async () => {
    const owner = await aUser();
    return [owner, { [field]: (await make(owner)).id }];
  };
}

const ownVehicle: SetUp = async () => {
  const owner = await anApprovedUser();
  return [owner, { id: owner.vehicle.id, vehicleId: owner.vehicle.id }];
};

function driverOf(aTrip: typeof anOfferedTrip): SetUp {
  return async () => {
    const { driver, trip } = await aTrip({ stops: [koramangala, indiranagar, mgRoad] });
    const pings = [{ ...koramangala, tripId: trip.id, at: inMinutes(0) }];
    return [driver, { id: trip.id, tripId: trip.id, tripRef: trip.id, pin: trip.pin, pings }];
  };
}
const driving = driverOf(aTripInProgress);

const hosting: SetUp = async () => {
  const { host, ride } = await anOfferedRide({ departAt: inMinutes(20) });
  return [host, { id: ride.id, vehicleId: ride.vehicleId }];
};

const lookingAtRide: SetUp = async () => {
  const { ride } = await anOfferedRide({ departAt: inMinutes(20) });
  return [await aUser(), { id: ride.id, date: '2027-03-09' }];
};

function commuting(thing: 'commute' | 'leg'): SetUp {
  return async () => {
    const passenger = await aUser();
    const ride = await offerCommuteRide(await anApprovedUser(), { departAt: inMinutes(180) });
    const terms = commuteTerms(ride.departAt, { weekdays: [2], maxSeatPricePaise: 100 });
    const { id, legs } = await passenger.createCommute(terms);
    return [
      passenger,
      { id: thing === 'leg' ? legs[0].id : id, date: legs[0].date, rideId: ride.id },
    ];
  };
}

function hostOf(aSeat: typeof aRequestedSeat, thing: 'ride' | 'booking'): SetUp {
  return async () => {
    const seat = await aSeat();
    return [seat.host, { id: seat[thing].id }];
  };
}

function afterFare(side: 'rider' | 'driver'): SetUp {
  return async () => {
    const people = { rider: await aUser(), driver: await anApprovedUser() };
    const { id, tripRef } = await runUpFare(people.rider, people.driver);
    return [people[side], { id, tripRef }];
  };
}

function atDesk(openCase: () => Promise<Input>): SetUp {
  return async () => [await aVerifier(), await openCase()];
}

const documentCase = atDesk(async () => ({ id: (await sendDocument(await aUser())).id }));

function userCase(suspendedReason: string | null) {
  return atDesk(async () =>
    db.one(
      'UPDATE users SET flagged_at = now(), suspended_reason = $2 WHERE id = $1 RETURNING id',
      [(await aUser()).id, suspendedReason],
    ),
  );
}

async function report(rider: Person, tripRef: string) {
  return { id: (await rider.reportProblem({ tripRef, topic: 'fare', text: 'Too high' })).id };
}

const reportedFare = atDesk(async () => {
  const rider = await aUser();
  const fare = await runUpFare(rider, await anApprovedUser());
  return { ...(await report(rider, String(fare.tripRef))), paymentId: fare.id };
});

async function aClaim() {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  const { id } = await runUpFare(rider, driver);
  return { rider, claim: await driver.markNotReceived({ id }) };
}

const claimed: SetUp = async () => {
  const { rider, claim } = await aClaim();
  return [rider, { id: claim.id }];
};

const reportedClaim = atDesk(async () => {
  const { rider, claim } = await aClaim();
  return { ...(await report(rider, String(claim.tripRef))), paymentId: claim.id };
});

const payoutCase = atDesk(async () => {
  const { host } = await aCompletedRide({ paymentMethod: 'wallet' });
  return { id: (await host.withdraw({ amountPaise: 10_000 })).id };
});

const takenAlert: SetUp = async () => {
  const [staff, { rider, trip }] = [await aVerifier(), await aTripInProgress()];
  await rider.sendSos({ tripRef: trip.id });
  const { id } = await db.one<{ id: string }>('SELECT id FROM safety_alerts WHERE trip_ref = $1', [
    trip.id,
  ]);
  await staff.takeAlert({ id });
  return [staff, { id }];
};

const foundTrip = atDesk(async () => {
  const { rider, trip } = await aTripInProgress();
  return { id: rider.id, tripRef: trip.id, query: rider.user.phone };
});

const SCENES: Partial<Record<EndpointName | ClientEventName, SetUp>> = {
  async verifyCode() {
    const caller = await aUser();
    const { phone } = caller.user;
    await caller.requestCode({ phone });
    return [caller, { phone, code: server.sms.sent.at(-1)?.text.match(/\d{6}/)?.[0] }];
  },
  removeSavedPlace: ownThing((owner) => owner.savePlace({ kind: 'home', place: mysuru })),
  changeContact: ownThing((owner) => owner.addContact({ name: 'Lakshmi', phone: '9845012345' })),
  removeContact: ownThing((owner) => owner.addContact({ name: 'Lakshmi', phone: '9845012345' })),
  changeVehicle: ownVehicle,
  removeVehicle: ownVehicle,

  getQuote: ownThing((rider) => rider.createQuote({ stops: [koramangala, indiranagar] })),
  async bookTaxi() {
    const rider = await aUser();
    return [rider, await anOrder(rider)];
  },
  async changeTaxiTrip() {
    const { rider, trip } = await aScheduledTrip();
    return [rider, { ...(await anOrder(rider)), id: trip.id }];
  },
  quoteStops: changingStops,
  changeStops: changingStops,
  async answerStopRequest() {
    const { rider, driver, trip } = await aTripInProgress();
    const { id, stopRequest } = await rider.changeStops({
      id: trip.id,
      stops: [koramangala, airport],
    });
    return [driver, { id, requestId: stopRequest?.id, agrees: false }];
  },
  'driver:online': ownVehicle,
  'request:accept': driverOf(anOfferedTrip),
  'request:decline': driverOf(anOfferedTrip),
  acceptOffer: driverOf(anOfferedTrip),
  declineOffer: driverOf(anOfferedTrip),
  getOfferRoutes: driverOf(anOfferedTrip),
  listDemand: ownVehicle,
  arriveAtPickup: driverOf(anAssignedTrip),
  cancelTaxiTrip: async () => anAssignedTrip().then(({ rider, trip }) => [rider, { id: trip.id }]),
  startTaxiTrip: driverOf(anArrivingTrip),
  getTaxiTrip: driving,
  endTaxiTrip: driving,
  keepRiding: async () => aTripInProgress().then(({ rider, trip }) => [rider, { id: trip.id }]),
  ping: driving,
  sendPings: driving,
  getTracking: driving,
  getDirections: driving,
  reachStop: driving,

  offerRide: ownVehicle,
  listOfferedRides: hosting,
  changeRide: hosting,
  startRide: hosting,
  cancelRide: hosting,
  countFollowingRides: hosting,
  changeFollowingRides: hosting,
  cancelFollowingRides: hosting,
  async extendRideSeries() {
    const { host, ride } = await anOfferedRide({ repeat: { weekdays: [2], weeks: 1 } });
    return [host, { id: ride.seriesId }];
  },
  answerSeatRequests: async () =>
    aRequestedSeat().then(({ host, booking }) => [host, { ids: [booking.id] }]),
  addRegular: async () =>
    aRequestedSeat().then(({ host, passenger }) => [host, { id: passenger.id }]),
  getSeatSwap: async () => aScheduledTrip().then(({ rider, trip }) => [rider, { id: trip.id }]),
  async swapTaxiForSeat() {
    const { ride } = await anOfferedRide({ departAt: inMinutes(60) });
    const { rider, trip } = await aScheduledTrip({ stops: [koramangala, mysuru] });
    return [rider, { id: trip.id, rideId: ride.id }];
  },
  async getWayBack() {
    const { driver, trip } = await aTripInProgress({ stops: [koramangala, mysuru] });
    await driver.endTaxiTrip({ id: trip.id });
    return [driver, { id: trip.id }];
  },
  searchRides: lookingAtRide,
  suggestSeats: lookingAtRide,
  getRide: lookingAtRide,
  getHostProfile: lookingAtRide,
  bookSeats: lookingAtRide,
  listRideBookings: hostOf(aRequestedSeat, 'ride'),
  getBooking: hostOf(aRequestedSeat, 'booking'),
  acceptBooking: hostOf(aRequestedSeat, 'booking'),
  rejectBooking: hostOf(aRequestedSeat, 'booking'),
  cancelBooking: async () =>
    aRequestedSeat().then(({ passenger, booking }) => [passenger, { id: booking.id }]),
  markNotPickedUp: hostOf(aStartedRide, 'booking'),
  completeRide: hostOf(aStartedRide, 'ride'),
  listSeatVerdicts: hostOf(aStartedRide, 'ride'),
  reportDidNotRide: async () =>
    anUntrackedRide().then(({ passenger, booking }) => [passenger, { id: booking.id }]),
  removeRideAlert: ownThing((owner) =>
    owner.addRideAlert({ origin: koramangala, destination: mysuru, date: '2027-03-12', seats: 1 }),
  ),

  getCommute: commuting('commute'),
  changeCommute: commuting('commute'),
  stopCommute: commuting('commute'),
  pauseCommute: commuting('commute'),
  resumeCommute: commuting('commute'),
  skipCommuteDay: commuting('commute'),
  skipLeg: commuting('leg'),
  restoreLeg: commuting('leg'),
  listLegSeats: commuting('leg'),
  swapLegSeat: commuting('leg'),
  bookLegTaxi: commuting('leg'),

  removeCard: ownThing(aCard),
  topUp: ownThing(aCard, 'cardId'),
  withdraw: async () => [(await aCompletedRide({ paymentMethod: 'wallet' })).host],
  getPayment: afterFare('rider'),
  payNow: afterFare('rider'),
  markReceived: afterFare('driver'),
  async sayDuePaid() {
    const host = await anApprovedUser();
    return [host, { id: (await oweCommissionByUpi(host, await aUser(), inMinutes(20))).id }];
  },
  markNotReceived: afterFare('driver'),
  acceptClaim: claimed,
  objectToClaim: claimed,

  listTrips: driving,
  listTripDetails: driving,
  rateTrip: afterFare('rider'),
  getRating: afterFare('rider'),
  getReceipt: afterFare('rider'),
  tagTrip: afterFare('rider'),
  getMonthOfReceipts: afterFare('rider'),
  'chat:send': driving,
  startCall: async () => {
    const { driver, trip } = await anAssignedTrip({ rider: await aUser({ allowsCalls: true }) });
    return [driver, { tripRef: trip.id }];
  },
  'notification:acknowledge': async () => {
    const { rider } = await anArrivingTrip();
    const { id } = await rider.hears('notification', { kind: 'driver_arriving' });
    return [rider, { id }];
  },
  getChat: driving,
  listMessages: driving,
  markChatRead: driving,
  createShareLink: driving,
  reportProblem: driving,
  listReports: driving,
  async answerRideCheck() {
    const { rider } = await aTripInProgress();
    await clock.advance({ minutes: 10 });
    return [rider, { id: (await rider.getOpenRideCheck()).check?.id }];
  },
  getTripSafety: driving,
  sendSos: driving,
  getAlertCase: takenAlert,
  takeAlert: takenAlert,
  closeAlert: takenAlert,
  searchDesk: foundTrip,
  getStaffTrip: foundTrip,
  openTripCase: foundTrip,
  viewTripChat: foundTrip,
  viewPhone: foundTrip,

  getDocumentCase: documentCase,
  approveDocument: documentCase,
  rejectDocument: documentCase,
  clearUser: userCase(null),
  clearEarlierDebt: atDesk(async () => ({
    id: (await returnWithDebt(server.url, await aUser(), await anApprovedUser())).id,
  })),
  suspendUser: userCase(null),
  restoreUser: userCase('Unsafe driving'),
  getReportCase: reportedFare,
  answerReport: reportedFare,
  refundReportedPayment: reportedFare,
  upholdReportedClaim: reportedClaim,
  correctReportedFare: reportedFare,
  closeReportedTrip: atDesk(() =>
    anAssignedTrip().then(({ rider, trip }) => report(rider, trip.id)),
  ),
  claimPayout: payoutCase,
  async markPayoutSent() {
    const [verifier, payout] = await payoutCase();
    await verifier.claimPayout({ id: String(payout.id) });
    return [verifier, payout];
  },
  redirectPayout: payoutCase,
  confirmCommission: atDesk(async () => {
    const due = await oweCommissionByUpi(await anApprovedUser(), await aUser(), inMinutes(20));
    return { id: due.id };
  }),
  rejectCommission: atDesk(async () => {
    const host = await anApprovedUser();
    const { id } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));
    await host.sayDuePaid({ id });
    return { id };
  }),
  confirmUpiTopUp: atDesk(async () => ({ id: (await claimTopUp(await aUser())).id })),
  rejectUpiTopUp: atDesk(async () => ({ id: (await claimTopUp(await aUser())).id })),
};

/** A call that names nothing needs no scene of its own: a verifier may make any of those. */
export async function setUpScene(name: EndpointName | ClientEventName): Promise<Scene> {
  return SCENES[name]?.() ?? [await aVerifier()];
}

async function changingStops(): Promise<[Person, object]> {
  const { rider, trip } = await aTripInProgress();
  return [rider, { id: trip.id, stops: [koramangala, mgRoad] }];
}
