import { randomInt } from 'node:crypto';
import type { Context } from '@humraah/backend/context';
import { insertPhoto } from '@humraah/backend/dao/photo-dao';
import { setVerifierRole } from '@humraah/backend/dao/standing-dao';
import { getUser, saveCallConsent, updateProfile } from '@humraah/backend/dao/user-dao';
import { findOwnVehicle, insertVehicle } from '@humraah/backend/dao/vehicle-dao';
import { insertDocument, saveDecision } from '@humraah/backend/dao/verification-dao';
import { saveWomanRecord } from '@humraah/backend/dao/woman-record-dao';
import { openAccount } from '@humraah/backend/service/account/returning-number';
import { openSession } from '@humraah/backend/service/user/sessions';
import { toUser } from '@humraah/backend/service/user/user-view';
import { refreshVerification } from '@humraah/backend/service/verification/status';
import type { DocType, Vehicle } from '@humraah/contract';
import type { DevUser, DevUserInput } from './client/dev-user';
import { drawDocument } from './draw-document';

const specimen = await drawDocument('Sample document', [], 160);

const CARS = {
  mini: { make: 'Renault', model: 'Triber', colour: 'White' },
  sedan: { make: 'Maruti', model: 'Ertiga', colour: 'Silver' },
  suv: { make: 'Toyota', model: 'Innova', colour: 'Grey' },
};

/**
 * Creates a signed-in user without a sign-in code. If a vehicle class is given, the user is also
 * approved to drive without a verifier.
 */
export function createUser(ctx: Context, input: DevUserInput): Promise<DevUser> {
  const { vehicleClass, phone = `+91${randomInt(7e9, 9e9)}` } = input;
  const name = input.name ?? (vehicleClass ? 'Ravi Kumar' : 'Asha Rao');
  const now = ctx.clock.now();

  return ctx.db.transaction(async (tx) => {
    const { id } = await openAccount(ctx, tx, phone, 'en');
    await updateProfile(tx, {
      id,
      name,
      upiId: vehicleClass ? `driver.${id.slice(0, 6)}@example` : null,
    });
    if (input.isVerifier) await setVerifierRole(tx, phone, true);
    if (input.isWoman) await saveWomanRecord(tx, id, 'approved');
    if (input.allowsCalls !== undefined) await saveCallConsent(tx, id, input.allowsCalls);

    async function approve(docType: DocType, vehicleId: string | null = null): Promise<void> {
      const photoId = await insertPhoto(tx, { ownerId: id, kind: 'document', jpeg: specimen });
      const sent = await insertDocument(tx, { userId: id, docType, vehicleId, photoId }, now);
      await saveDecision(tx, sent.id, {
        status: 'approved',
        reason: null,
        reviewedBy: null,
        expiresOn: null,
        expiryCheckAt: null,
      });
      await refreshVerification(tx, id);
    }
    if (input.idVerified || input.isWoman || vehicleClass) await approve('id');

    let vehicle: Vehicle | undefined;
    if (vehicleClass) {
      const details = {
        ...CARS[vehicleClass],
        plate: randomPlate(),
        seats: 7,
        class: vehicleClass,
        ...input.vehicle,
      };
      const added = await insertVehicle(tx, id, details, now);
      await approve('licence');
      await approve('vehicle_rc', added.id);
      vehicle = await findOwnVehicle(tx, id, added.id);
    }
    return { token: await openSession(tx, id, now), user: toUser(await getUser(tx, id)), vehicle };
  });
}

function randomPlate(): string {
  const series = String.fromCharCode(randomInt(65, 91), randomInt(65, 91));
  return `KA${randomInt(10, 72)}${series}${randomInt(1000, 10_000)}`;
}
