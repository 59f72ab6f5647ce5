import type { Context } from '@humraah/backend/context';
import { getUser } from '@humraah/backend/dao/user-dao';
import { openSession } from '@humraah/backend/service/user/sessions';
import { toUser } from '@humraah/backend/service/user/user-view';
import type { Car } from '../client/car';
import { actAs, type Person } from '../client/person';
import type { RiderPlan } from '../client/rider-plans';
import type { TaxiMishap } from '../client/taxi-mishaps';
import { SIMULATED, type Cast } from '../samples/cast';

/** The simulated people learn from the database what is to be done, and do it on their phones. */
export interface World {
  ctx: Context;
  ids: Record<keyof typeof SIMULATED | 'everyone', string[]>;
  /**
   * The moving cars, by the id of their driver or host. After a restart, each sets off again from
   * its last ping.
   */
  cars: Map<string, { tripId: string; mishap: TaxiMishap; car: Car; pingedAtMs: number }>;
  /** The time since which each real driver who is online has had nothing to do. */
  freeSince: Map<string, Date>;
  /** The mistake that the simulated taxi drivers make, as chosen in the dev menu. */
  taxiDrivers: { mishap: TaxiMishap };
  /** What the simulated riders book, and whether it is over 30 km, as chosen in the dev menu. */
  taxiRiders: { plan: RiderPlan; goFar: boolean };
  phoneOf(userId: string): Promise<Person>;
  /** Closes every socket. A phone that is needed again signs in afresh. */
  disconnectPhones(): void;
}

export function createWorld(ctx: Context, serverUrl: string, cast: Cast): World {
  const phones = new Map<string, Person>();
  const drivers = SIMULATED.drivers.map((key) => cast[key]);
  const hosts = SIMULATED.hosts.map((key) => cast[key]);
  const travellers = SIMULATED.travellers.map((key) => cast[key]);

  async function signIn(userId: string): Promise<Person> {
    const token = await openSession(ctx.db, userId, ctx.clock.now());
    const phone = actAs(serverUrl, { token, user: toUser(await getUser(ctx.db, userId)) });
    phones.set(userId, phone);
    // The new session takes the duty, because an earlier session may have begun a trip that is
    // still running.
    await phone.takeDuty();
    return phone;
  }

  return {
    ctx,
    ids: { drivers, hosts, travellers, everyone: [...drivers, ...hosts, ...travellers] },
    cars: new Map(),
    freeSince: new Map(),
    taxiDrivers: { mishap: 'none' },
    taxiRiders: { plan: 'one_way', goFar: false },
    phoneOf: async (userId) => phones.get(userId) ?? signIn(userId),
    disconnectPhones() {
      for (const { socket } of phones.values()) socket.close();
      phones.clear();
    },
  };
}
