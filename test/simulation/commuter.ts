// Commuters change their minds while hosts cancel, so that both race with the servers' own booking.
import { setTimeout as pause } from 'node:timers/promises';
import { isLegOpen, istParts, type Commute, type CommuteLeg } from '@humraah/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { commuteTerms } from '../steps/commutes';
import { noteMishap, type City } from './city';
import { STOPS } from './host';
import { unlessRefused, type Phone } from './phone';
import { driveRide } from './shared-ride';
import { choosePayment, topUp, visitWallet } from './wallet';

/** Commutes and their rides are made this long ahead, which is twice the city's time to fall back. */
const AHEAD_MINUTES = 30;
const LOOK_EVERY_MS = 500;

const WHIMS: Record<string, (phone: Phone, commute: Commute, leg: CommuteLeg) => Promise<unknown>> =
  {
    async 'leg skipped and restored'(phone, _commute, { id }) {
      await phone.skipLeg({ id });
      await phone.restoreLeg({ id });
    },
    async 'seat swapped while a taxi is booked'(phone, _commute, { id }) {
      const { items } = await phone.listLegSeats({ id });
      const swaps = items.map((ride) => unlessRefused(phone.swapLegSeat({ id, rideId: ride.id })));
      await Promise.all([...swaps, unlessRefused(phone.bookLegTaxi({ id }))]);
    },
    async 'commute paused and resumed'(phone, { id }) {
      await phone.pauseCommute({ id });
      await phone.resumeCommute({ id });
    },
    'commute paid another way': (phone, commute) =>
      phone.changeCommute({ ...commute, ...choosePayment(phone) }),
  };

/** A city's day takes minutes of real time, so each commute is stopped after its first leg. */
export async function playCommuter(city: City, phone: Phone) {
  while (city.phase === 'busy') {
    await topUp(phone);
    await visitWallet(phone);
    const commute = await setUpCommute(city, phone);
    if (!commute) continue;

    await followFirstLeg(city, phone, commute);
    await phone.stopCommute({ id: commute.id });
    while ((await phone.listTrips({ when: 'upcoming' })).items.length > 0)
      await pause(LOOK_EVERY_MS);
    city.tripsEnded++;
  }
}

function setUpCommute(city: City, phone: Phone) {
  const at = addMinutes(city.clock.now(), AHEAD_MINUTES);
  const terms = commuteTerms(at.toISOString(), {
    origin: STOPS[0],
    destination: STOPS[2],
    weekdays: [istParts(at).weekday],
    fallback: phone.dice.pick(['ask', 'taxi']),
    ...choosePayment(phone),
  });
  return phone.create((options) => phone.createCommute(terms, options));
}

async function followFirstLeg(city: City, phone: Phone, { id }: Commute) {
  const untilMs = addMinutes(city.clock.now(), AHEAD_MINUTES + 10).getTime();
  while (city.clock.now().getTime() < untilMs) {
    await pause(LOOK_EVERY_MS);
    const commute = await phone.getCommute({ id });
    const leg = commute.legs.find((each) => isLegOpen(each) && Date.parse(each.at) < untilMs);
    if (!leg) return;

    if (leg.question) {
      await Promise.all([1, 2].map(() => unlessRefused(phone.bookLegTaxi({ id: leg.id }))));
    } else if (phone.dice.chance(0.08)) {
      const [name, whim] = phone.dice.pick(Object.entries(WHIMS));
      noteMishap(city, name);
      await unlessRefused(whim(phone, commute, leg));
    }
  }
}

/** Offers rides along the commuters' way, and cancels some of them at any time before they leave. */
export async function playCommuteHost(city: City, host: Phone) {
  const { dice } = host;
  while (city.phase === 'busy') {
    const departAt = addMinutes(city.clock.now(), AHEAD_MINUTES);
    const offer = {
      stops: STOPS,
      departAt: departAt.toISOString(),
      seatsTotal: 2,
      pricePerSeatPaise: 5000,
      vehicleId: host.vehicleId,
      instantBook: dice.chance(0.6),
    };
    const ride = await host.create((options) => host.offerRide(offer, options));
    await visitWallet(host);
    if (!ride) continue;

    const willCancel = dice.chance(0.4);
    const decideAt = addMinutes(departAt, willCancel ? -dice.below(AHEAD_MINUTES) : -6);
    while (city.clock.now() < decideAt) await answerRequests(host, ride.id);
    if (willCancel) await unlessRefused(host.cancelRide({ id: ride.id }));
    else await driveRide(city, host, ride.id, []);
  }
}

async function answerRequests(host: Phone, rideId: string) {
  await pause(LOOK_EVERY_MS);
  const { items } = await host.listRideBookings({ id: rideId });
  for (const { id } of items.filter(
    ({ status }) => status === 'requested' && host.dice.chance(0.5),
  )) {
    await unlessRefused(
      host.dice.chance(0.98) ? host.acceptBooking({ id }) : host.rejectBooking({ id }),
    );
  }
}
