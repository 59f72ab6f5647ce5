import type { Context } from '../context';
import { acceptBooking, rejectBooking } from '../service/carpool/answer-booking';
import { bookSeats } from '../service/carpool/book-seats';
import { cancelBooking, markNotPickedUp } from '../service/carpool/cancel-booking';
import { cancelRide } from '../service/carpool/cancel-ride';
import { changeRide } from '../service/carpool/change-ride';
import { compareTaxi } from '../service/carpool/compare-taxi';
import { completeRide } from '../service/carpool/complete-ride';
import { reportDidNotRide } from '../service/carpool/did-not-ride';
import { getBooking, listRideBookings } from '../service/carpool/get-bookings';
import { getRide, listOfferedRides } from '../service/carpool/get-rides';
import { listSeatVerdicts } from '../service/carpool/list-verdicts';
import { offerRide } from '../service/carpool/offer-ride';
import { planRide } from '../service/carpool/plan-ride';
import { addRideAlert, listRideAlerts, removeRideAlert } from '../service/carpool/ride-alerts';
import { searchOtherDays } from '../service/carpool/search-other-days';
import { searchRides, suggestSeats } from '../service/carpool/search-rides';
import { wakeLegsAfter } from '../service/commutes/own-trips';
import type { RoutingCaller } from '../service/requests/routing-queue';
import { takeDutyAfter } from '../service/tracking/duty';
import { startRide } from '../service/trips/start-ride';
import type { Serve } from './serve';

export function serveCarpool(ctx: Context, serve: Serve): void {
  // A call that routes a ride, or the taxi that a seat is compared with, waits its turn to do so.
  const inTurn = (caller: RoutingCaller): Context => ctx.routing.forPlanning(ctx, caller);

  serve('searchRides', (call) => searchRides(inTurn(call), call.userId, call.input));
  serve('searchOtherDays', (call) => searchOtherDays(inTurn(call), call.userId, call.input));
  serve('compareTaxi', (call) => compareTaxi(inTurn(call), call.input));
  serve('suggestSeats', (call) => suggestSeats(inTurn(call), call.userId, call.input));
  serve('getRide', (call) => getRide(inTurn(call), call.userId, call.input));

  serve('planRide', (call) => planRide(inTurn(call), call.input));
  serve('offerRide', (call) =>
    offerRide(inTurn(call), call.userId, call.input, call.idempotencyKey),
  );
  serve('listOfferedRides', ({ userId, input }) => listOfferedRides(ctx, userId, input));
  serve('changeRide', (call) => changeRide(inTurn(call), call.userId, call.input));
  serve('startRide', (call) =>
    takeDutyAfter(ctx, call, startRide(ctx, call.userId, call.input.id)),
  );
  serve('completeRide', ({ userId, input }) => completeRide(ctx, userId, input.id));
  serve('cancelRide', ({ userId, input }) => cancelRide(ctx, userId, input));

  serve('bookSeats', (call) =>
    wakeLegsAfter(
      ctx,
      call.userId,
      bookSeats(inTurn(call), call.userId, call.input, call.idempotencyKey),
    ),
  );
  serve('listRideBookings', ({ userId, input }) => listRideBookings(ctx, userId, input.id));
  serve('getBooking', ({ userId, input }) => getBooking(ctx, userId, input.id));
  serve('acceptBooking', ({ userId, input }) => acceptBooking(ctx, userId, input.id));
  serve('rejectBooking', ({ userId, input }) => rejectBooking(ctx, userId, input.id));
  serve('cancelBooking', ({ userId, input }) => cancelBooking(ctx, userId, input.id));
  serve('markNotPickedUp', ({ userId, input }) => markNotPickedUp(ctx, userId, input.id));
  serve('listSeatVerdicts', ({ userId, input }) => listSeatVerdicts(ctx, userId, input.id));
  serve('reportDidNotRide', ({ userId, input }) => reportDidNotRide(ctx, userId, input.id));

  serve('listRideAlerts', ({ userId, input }) => listRideAlerts(ctx, userId, input.rideId));
  serve('addRideAlert', ({ userId, input }) => addRideAlert(ctx, userId, input));
  serve('removeRideAlert', ({ userId, input }) => removeRideAlert(ctx, userId, input.id));
}
