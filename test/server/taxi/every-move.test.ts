import type { TaxiStatus, TaxiTrip } from '@humraah/contract';
import type { Refused } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';
import { beforeEach, expect, it } from 'vitest';
import {
  acceptTrip,
  anApprovedUser,
  anArrivingTrip,
  anAssignedTrip,
  anOfferedTrip,
  anOrder,
  aScheduledTrip,
  aTripInProgress,
  clock,
  declineTrip,
  inMinutes,
  resetServer,
} from '../harness';

beforeEach(resetServer);

interface Scene {
  rider: Person;
  driver: Person;
  trip: TaxiTrip;
}

const actions = {
  change: async ({ rider, trip }: Scene) =>
    rider.changeTaxiTrip({
      id: trip.id,
      ...(await anOrder(rider, { scheduledAt: inMinutes(90) })),
    }),
  accept: ({ driver, trip }: Scene) => acceptTrip(driver, trip),
  decline: ({ driver, trip }: Scene) => declineTrip(driver, trip),
  arrive: ({ driver, trip }: Scene) => driver.arriveAtPickup({ id: trip.id }),
  start: ({ driver, trip }: Scene) => driver.startTaxiTrip({ id: trip.id, pin: String(trip.pin) }),
  driverEnd: ({ driver, trip }: Scene) => driver.endTaxiTrip({ id: trip.id }),
  riderEnd: ({ rider, trip }: Scene) => rider.endTaxiTrip({ id: trip.id }),
  riderCancel: ({ rider, trip }: Scene) => rider.cancelTaxiTrip({ id: trip.id }),
  driverCancel: ({ driver, trip }: Scene) => driver.cancelTaxiTrip({ id: trip.id }),
  noShow: ({ driver, trip }: Scene) =>
    driver.cancelTaxiTrip({ id: trip.id, reason: 'rider_no_show' }),
};
type Action = keyof typeof actions;

async function after(build: () => Promise<Scene>, act: (scene: Scene) => Promise<unknown>) {
  const scene = await build();
  await act(scene);
  return scene;
}

const aTripThatIs: Record<TaxiStatus, () => Promise<Scene>> = {
  scheduled: async () => ({ ...(await aScheduledTrip()), driver: await anApprovedUser() }),
  requested: anOfferedTrip,
  assigned: anAssignedTrip,
  arriving: anArrivingTrip,
  in_progress: aTripInProgress,
  completed: () => after(aTripInProgress, actions.driverEnd),
  cancelled: () => after(anAssignedTrip, actions.riderCancel),
  no_driver: () => after(anOfferedTrip, () => clock.advance({ minutes: 5 })),
};

const allowed: [TaxiStatus, Action, TaxiStatus][] = [
  ['scheduled', 'change', 'scheduled'],
  ['scheduled', 'riderCancel', 'cancelled'],
  ['requested', 'accept', 'assigned'],
  ['requested', 'decline', 'requested'],
  ['requested', 'riderCancel', 'cancelled'],
  ['assigned', 'arrive', 'arriving'],
  ['assigned', 'riderCancel', 'cancelled'],
  ['assigned', 'driverCancel', 'requested'],
  ['arriving', 'start', 'in_progress'],
  ['arriving', 'riderCancel', 'cancelled'],
  ['arriving', 'driverCancel', 'requested'],
  ['in_progress', 'driverEnd', 'completed'],
  ['in_progress', 'riderEnd', 'completed'],
];

// What a phone sends again when it missed the answer.
const repeats: [TaxiStatus, Action][] = [
  ['assigned', 'accept'],
  ['arriving', 'accept'],
  ['arriving', 'arrive'],
  ['in_progress', 'accept'],
  ['in_progress', 'start'],
  ['completed', 'driverEnd'],
  ['completed', 'riderEnd'],
  ['cancelled', 'riderCancel'],
  ['cancelled', 'driverCancel'],
  ['cancelled', 'noShow'],
];

const refused = (Object.keys(aTripThatIs) as TaxiStatus[])
  .flatMap((status) =>
    (Object.keys(actions) as Action[]).map((action) => [status, action] as const),
  )
  .filter(
    ([status, action]) =>
      ![...allowed, ...repeats].some((row) => row[0] === status && row[1] === action),
  );

it.each(allowed)('%s: %s leads to %s', async (from, action, status) => {
  const scene = await aTripThatIs[from]();

  await actions[action](scene);

  expect(await scene.rider.getTaxiTrip({ id: scene.trip.id })).toMatchObject({ status });
});

it.each(repeats)('%s: %s is answered and changes nothing', async (status, action) => {
  const scene = await aTripThatIs[status]();
  const before = await scene.rider.getTaxiTrip({ id: scene.trip.id });

  await actions[action](scene);

  expect(await scene.rider.getTaxiTrip({ id: scene.trip.id })).toEqual(before);
});

it.each(refused)('%s: %s is refused and changes nothing', async (status, action) => {
  const scene = await aTripThatIs[status]();
  const before = await scene.rider.getTaxiTrip({ id: scene.trip.id });

  const code = await actions[action](scene).then(
    () => 'allowed',
    (refusal: Refused) => refusal.code,
  );

  expect([`taxi_is_${status}`, 'offer_gone', 'no_show_too_early', 'not_found']).toContain(code);
  expect(await scene.rider.getTaxiTrip({ id: scene.trip.id })).toEqual(before);
});
