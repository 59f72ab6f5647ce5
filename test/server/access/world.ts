import { createPerson } from '@humraah/dev-server/client/person';
import { commuteTerms } from '../../steps/commutes';
import { runUpFare } from '../../steps/money';
import {
  aCard,
  acceptTrip,
  anApprovedUser,
  bookSeats,
  bookTaxi,
  goOnline,
  indiranagar,
  inMinutes,
  koramangala,
  mysuru,
  offerRide,
  sendDocument,
  server,
  topUp,
} from '../harness';

export type World = Awaited<ReturnType<typeof buildWorld>> & Awaited<ReturnType<typeof aStranger>>;

/** People in the middle of things, with one of everything that has an id. */
export async function buildWorld() {
  const rider = await createPerson(server.url);
  const suvRider = await createPerson(server.url);
  const driver = await createPerson(server.url, { vehicleClass: 'mini' });
  const suvDriver = await createPerson(server.url, { vehicleClass: 'suv' });
  const host = await createPerson(server.url, { vehicleClass: 'sedan' });

  await topUp(rider, 50_000);
  const fare = await runUpFare(rider, driver);
  await goOnline(driver);
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await goOnline(suvDriver);
  const offeredTrip = await bookTaxi(suvRider, { vehicleClass: 'suv' });
  driver.socket.close();
  suvDriver.socket.close();

  const ride = await offerRide(host, { departAt: inMinutes(20) });
  const booking = await bookSeats(rider, ride);
  await host.startRide({ id: ride.id });

  const things = {
    fare,
    trip,
    offeredTrip,
    ride,
    booking,
    quote: await rider.createQuote({ stops: [koramangala, indiranagar] }),
    commute: await rider.createCommute(commuteTerms(inMinutes(720))),
    rideCheck: await server.ctx.db.one<{ id: string }>(
      `INSERT INTO ride_checks (user_id, trip_ref, reason, asked_at)
       VALUES ($1, $2, 'long_stop', now()) RETURNING id`,
      [rider.id, booking.id],
    ),
    card: await aCard(rider),
    notification: (await rider.listNotifications()).items[0],
    document: await sendDocument(rider),
    savedPlace: await rider.savePlace({ kind: 'home', place: koramangala }),
    contact: await rider.addContact({ name: 'Lakshmi', phone: '9845012345' }),
    alert: await rider.addRideAlert({
      origin: koramangala,
      destination: mysuru,
      date: '2027-03-12',
      seats: 1,
    }),
  };
  return {
    ...things,
    privateIds: [rider, driver, host, ...Object.values(things)].map(({ id }) => id),
    openRide: await offerRide(suvDriver, {
      departAt: inMinutes(300),
      repeat: { weekdays: [2], weeks: 1 },
    }),
  };
}

/** Approved, so that nothing but whose thing it is can be the reason for a refusal. */
export async function aStranger() {
  const stranger = await anApprovedUser({ vehicleClass: 'suv' });
  const quote = await stranger.createQuote({ stops: [koramangala, indiranagar] });
  return { stranger, quoteId: quote.id };
}
