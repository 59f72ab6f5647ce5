import { formatPhone, formatPlate, formatTripReference } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anOnlineDriver,
  aRequestedTrip,
  aStartedRide,
  aTripInProgress,
  aUser,
  aVerifier,
  clock,
  resetServer,
  type TestPerson,
} from '../harness';

let staff: TestPerson;

beforeEach(async () => {
  await resetServer();
  staff = await aVerifier();
});

async function loggedLooks() {
  return (await staff.listStaffLog({ show: 'looks' })).items;
}

describe('the desk’s search', () => {
  it('finds a person and their trips by a number with spaces', async () => {
    const { rider, trip } = await aTripInProgress();

    const found = await staff.searchDesk({ query: formatPhone(rider.user.phone) });

    expect(found).toMatchObject({ people: [{ id: rider.id }], trips: [{ id: trip.id }] });
  });

  it('finds a host and their ride by a plate in small letters', async () => {
    const { host, ride } = await aStartedRide();

    const found = await staff.searchDesk({ query: formatPlate(host.vehicle.plate).toLowerCase() });

    expect(found).toMatchObject({ people: [{ id: host.id }], trips: [{ id: ride.id }] });
  });

  it('finds a booking by its receipt’s reference', async () => {
    const { booking } = await aStartedRide();

    const found = await staff.searchDesk({ query: `#${formatTripReference(booking.id)}` });

    expect(found.trips).toMatchObject([{ kind: 'booking', id: booking.id }]);
  });

  it('says so when the text is none of the three', async () => {
    await expect(staff.searchDesk({ query: '98450' })).rejects.toMatchObject({
      code: 'unreadable_search',
    });
  });
});

describe('a case that staff open', () => {
  it('lets them end the trip', async () => {
    const { rider, trip } = await aTripInProgress();

    await staff.closeReportedTrip(
      await staff.openTripCase({ tripRef: trip.id, reason: 'She rang.' }),
    );

    expect((await rider.getTaxiTrip({ id: trip.id })).status).toBe('completed');
  });

  it('is hidden from the rider', async () => {
    const { rider, trip } = await aTripInProgress();

    await staff.openTripCase({ tripRef: trip.id, reason: 'Possible fraud.' });

    const { items } = await rider.listTripDetails({ ids: [trip.id] });
    expect(items).toMatchObject([{ reports: [] }]);
  });
});

describe('the log', () => {
  it('records each look at a number', async () => {
    const user = await aUser({ name: 'Asha Rao' });

    await staff.viewPhone({ id: user.id });
    await staff.viewPhone({ id: user.id });

    const look = { action: 'view_phone', staffName: 'Meera Nair', userName: 'Asha Rao' };
    expect(await loggedLooks()).toMatchObject([look, look]);
  });

  it('records a search that tells whose a number is', async () => {
    await staff.searchDesk({ query: (await aUser()).user.phone });

    expect(await loggedLooks()).toMatchObject([{ action: 'search_phone' }]);
  });

  it('records a look at a chat', async () => {
    const { trip } = await aTripInProgress();

    await staff.viewTripChat({ tripRef: trip.id });

    expect(await loggedLooks()).toMatchObject([{ action: 'view_chat', tripRef: trip.id }]);
  });
});

it('shows the chats of a ride’s bookings as the ride’s chat', async () => {
  const { passenger, booking, ride } = await aStartedRide();
  await passenger.emit('chat:send', { tripRef: booking.id, text: 'Slow down' });

  expect((await staff.viewTripChat({ tripRef: ride.id })).items).toMatchObject([
    { text: 'Slow down' },
  ]);
});

it('lets staff ring the guest for whom a taxi was booked', async () => {
  const guest = { name: 'Amma', phone: '+919845012345' };
  const { rider, trip } = await aRequestedTrip({ guest });

  const { phone } = await staff.viewPhone({ id: rider.id, tripRef: trip.id, ofGuest: true });

  expect(phone).toBe(guest.phone);
});

describe('today’s counts', () => {
  it('include a live trip and its driver', async () => {
    await aTripInProgress();

    expect(await staff.getTodayCounts()).toEqual({
      liveTrips: 1,
      driversOnline: 1,
      failedSearches: 0,
    });
  });

  it('leave out a driver whose phone has stopped sending', async () => {
    await anOnlineDriver();

    await clock.advance({ minutes: 2 });

    expect((await staff.getTodayCounts()).driversOnline).toBe(0);
  });

  it.each([
    ['2027-03-09T23:59:00+05:30', 1],
    ['2027-03-10T00:01:00+05:30', 0],
  ])('at %s include %i of the morning’s failed searches', async (moment, count) => {
    await aRequestedTrip();
    await clock.advance({ minutes: 6 });

    await clock.advanceTo(moment);

    expect((await staff.getTodayCounts()).failedSearches).toBe(count);
  });
});
