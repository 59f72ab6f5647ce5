import type { Context } from '@humraah/backend/context';
import { getUser } from '@humraah/backend/dao/user-dao';
import { openSession } from '@humraah/backend/service/account/sessions';
import { toUser } from '@humraah/backend/service/account/user-view';
import type { Car } from '../client/car';
import { actAs, type Person } from '../client/person';
import type { TaxiMishap } from '../client/taxi-mishaps';
import { SIMULATED, type Cast } from '../samples/cast';

/** The simulated people learn from the database what is to be done, and do it on their phones. */
export interface World {
  ctx: Context;
  ids: Record<keyof typeof SIMULATED | 'everyone', string[]>;
  /** By driver or host. A restart loses them, and each sets off again from its last ping. */
  cars: Map<string, { tripId: string; car: Car; pingedAtMs: number }>;
  /** Since when each person who is online as a driver has had nothing to do. */
  freeSince: Map<string, Date>;
  /** What the taxi drivers get wrong, as chosen in the dev menu. */
  taxiDrivers: { mishap: TaxiMishap };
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
    // They may be in the middle of a trip that an earlier session began.
    await phone.takeDuty();
    return phone;
  }

  return {
    ctx,
    ids: { drivers, hosts, travellers, everyone: [...drivers, ...hosts, ...travellers] },
    cars: new Map(),
    freeSince: new Map(),
    taxiDrivers: { mishap: 'none' },
    phoneOf: async (userId) => phones.get(userId) ?? signIn(userId),
    disconnectPhones() {
      for (const { socket } of phones.values()) socket.close();
      phones.clear();
    },
  };
}
