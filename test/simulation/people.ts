import { setTimeout as pause } from 'node:timers/promises';
import type { Db } from '@humraah/backend/dao/db';
import { vehicleClassSchema } from '@humraah/contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import type { City } from './city';
import { playCommuteHost, playCommuter } from './commuter';
import { playDriver } from './driver';
import { playHost } from './host';
import { openPhone, type Phone } from './phone';
import { playRider } from './rider';
import { topUp } from './wallet';

const RIDERS = 60;
const DRIVERS_PER_CLASS = 16;
const HOSTS = 12;
const COMMUTERS = 10;
const COMMUTE_HOSTS = 4;
const SECOND_PHONES = 4;

export async function signUpPeople(city: City, seed: string) {
  function signUp(count: number, role: string, input?: DevUserInput) {
    return Array.from({ length: count }, (_, idx) =>
      openPhone(city, `${seed} ${role} ${idx}`, input),
    );
  }

  city.riders = await Promise.all(signUp(RIDERS, 'rider'));
  await Promise.all(city.riders.map(topUp));
  const hosts = await Promise.all(signUp(HOSTS, 'host', { vehicleClass: 'sedan' }));
  city.commuters = await Promise.all(signUp(COMMUTERS, 'commuter'));
  const commuteHosts = await Promise.all(
    signUp(COMMUTE_HOSTS, 'commute host', { vehicleClass: 'sedan' }),
  );
  const drivers = await Promise.all(
    vehicleClassSchema.options.flatMap((vehicleClass) =>
      signUp(DRIVERS_PER_CLASS, vehicleClass, { vehicleClass }),
    ),
  );
  for (const driver of drivers.slice(0, SECOND_PHONES)) {
    city.secondPhones.set(driver.id, await signInAgain(city, seed, driver));
  }
  const phones = [
    ...city.riders,
    ...city.commuters,
    ...hosts,
    ...commuteHosts,
    ...drivers,
    ...city.secondPhones.values(),
  ];
  city.signal.addEventListener('abort', () => phones.forEach((phone) => phone.switchOff()));

  /** Resolves once the city has closed and the last driver has gone home. */
  return async function playEveryone() {
    const travelling = Promise.all([
      ...city.riders.map((rider) => playRider(city, rider)),
      ...hosts.map((host) => playHost(city, host)),
      ...city.commuters.map((commuter) => playCommuter(city, commuter)),
      ...commuteHosts.map((host) => playCommuteHost(city, host)),
    ]).then(() => (city.phase = 'closed'));
    await Promise.all([travelling, ...drivers.map((driver) => playDriver(city, driver))]);
  };
}

async function signInAgain(city: City, seed: string, driver: Phone) {
  const { name, phone, upiId } = await driver.getMe();
  const second = await openPhone(city, seed, { name, phone: String(phone) });
  // Signing in through the dev route clears the UPI ID.
  await second.updateMe({ upiId });
  return second;
}

/** Plays the payers on their banks' pages, who approve three charges in four. */
export async function answerAtBanks(db: Db, signal: AbortSignal) {
  while (!signal.aborted) {
    await db.run(
      `UPDATE fake_card_moves
       SET status = CASE WHEN hashtext(key) % 4 = 0 THEN 'failed' ELSE 'succeeded' END
       WHERE status = 'pending'`,
    );
    await pause(1000);
  }
}
