import { readFileSync } from 'node:fs';
import type { DocType, VehicleDetails } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';

/** Any picture will do. Tests run from the project's root. */
const PICTURE = 'frontend/assets/notification-icon.png';

export const swift: VehicleDetails = {
  make: 'Maruti',
  model: 'Swift',
  plate: 'KA 01 AB 1234',
  colour: 'White',
  seats: 5,
  class: 'mini',
};

export function asUpload(bytes: Buffer | string = readFileSync(PICTURE)) {
  return { photo: new Blob([Buffer.from(bytes)]) };
}

export function sendDocument(person: Person, docType: DocType = 'id', vehicleId?: string) {
  return person.sendDocument({ docType, vehicleId }, asUpload());
}

export async function sendRc(person: Person, details: Partial<VehicleDetails> = {}) {
  const vehicle = await person.addVehicle({ ...swift, ...details });
  return sendDocument(person, 'vehicle_rc', vehicle.id);
}

export async function sendAllDocuments(person: Person, details: Partial<VehicleDetails> = {}) {
  return {
    id: await sendDocument(person, 'id'),
    licence: await sendDocument(person, 'licence'),
    rc: await sendRc(person, details),
  };
}

export async function approvePending(verifier: Person, person: Person) {
  const { items } = await person.listDocuments();
  for (const { id } of items.filter(({ status }) => status === 'pending')) {
    await verifier.approveDocument({ id });
  }
}
