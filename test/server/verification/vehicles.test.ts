import { beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedTrip,
  anApprovedUser,
  anAssignedTrip,
  anOfferedRide,
  anOnlineDriver,
  approvePending,
  aUser,
  aVerifier,
  resetServer,
  sendRc,
  swift,
} from '../harness';

beforeEach(resetServer);

describe('a plate', () => {
  it.each(['MH 12 AB 1234', 'DL 3C AB 1234', 'KA 01 A 0001', '22 BH 1234 AB'])(
    'may be %s',
    async (plate) => {
      expect(await (await aUser()).addVehicle({ ...swift, plate })).toMatchObject({
        status: 'none',
      });
    },
  );

  it.each([
    ['mh-12-ab-1234', 'MH 12 AB 1234'],
    ['DL03CAB1234', 'DL 3C AB 1234'],
  ])('typed as %s is a duplicate of %s', async (again, plate) => {
    const user = await aUser();
    await user.addVehicle({ ...swift, plate });

    await expect(user.addVehicle({ ...swift, plate: again })).rejects.toMatchObject({
      code: 'vehicle_already_added',
    });
  });

  it('goes to its real owner though someone else added it first', async () => {
    await sendRc(await aUser());
    const owner = await aUser();
    await sendRc(owner);

    await approvePending(await aVerifier(), owner);

    expect((await owner.listVehicles()).items).toMatchObject([{ status: 'approved' }]);
  });

  it('cannot be approved for two people', async () => {
    const [first, second] = [await sendRc(await aUser()), await sendRc(await aUser())];
    const verifier = await aVerifier();
    await verifier.approveDocument({ id: first.id });

    await expect(verifier.approveDocument({ id: second.id })).rejects.toMatchObject({
      code: 'plate_has_owner',
    });
  });
});

describe('changing a vehicle', () => {
  it('puts its RC back in the queue, beside the new details', async () => {
    const owner = await anApprovedUser();

    await owner.changeVehicle({ ...owner.vehicle, class: 'suv' });

    expect((await (await aVerifier()).listPendingDocuments()).items).toMatchObject([
      { vehicle: { class: 'suv', status: 'pending' } },
    ]);
  });

  it('stops its owner driving until then', async () => {
    const owner = await anApprovedUser();

    await owner.changeVehicle({ ...owner.vehicle, colour: 'Red' });

    expect((await owner.getMe()).roles).toEqual(['rider', 'passenger']);
  });

  it('needs a new RC for a new plate', async () => {
    const owner = await anApprovedUser();

    await owner.changeVehicle({ ...owner.vehicle, plate: swift.plate });

    expect((await owner.listVehicles()).items).toMatchObject([{ status: 'none' }]);
  });

  it('keeps the approval when nothing differs', async () => {
    const owner = await anApprovedUser();

    expect(await owner.changeVehicle(owner.vehicle)).toEqual(owner.vehicle);
  });

  it('cannot be approved by a verifier who saw the old details', async () => {
    const owner = await aUser();
    const { id, vehicleId } = await sendRc(owner);

    await owner.changeVehicle({ ...swift, id: vehicleId!, class: 'suv' });

    await expect((await aVerifier()).approveDocument({ id })).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  it('leaves past trips with the vehicle as it was', async () => {
    const { rider, driver, trip } = await aCompletedTrip();
    await driver.emit('driver:online', { online: false });

    await driver.changeVehicle({ ...swift, id: trip.vehicle!.id });

    expect((await rider.getTaxiTrip({ id: trip.id })).vehicle).toEqual(trip.vehicle);
  });
});

async function anOfflineDriverOnATrip() {
  const { driver } = await anAssignedTrip();
  await driver.emit('driver:online', { online: false });
  return driver;
}

describe.each([
  ['is online', anOnlineDriver],
  ['is on a trip', anOfflineDriverOnATrip],
  ['has offered a ride', async () => (await anOfferedRide()).host],
])('a vehicle whose owner %s in it', (_, anOwner) => {
  it('cannot be changed', async () => {
    const owner = await anOwner();

    await expect(owner.changeVehicle({ ...swift, id: owner.vehicle!.id })).rejects.toMatchObject({
      code: 'vehicle_in_use',
    });
  });

  it('cannot be removed', async () => {
    const owner = await anOwner();

    await expect(owner.removeVehicle({ id: owner.vehicle!.id })).rejects.toMatchObject({
      code: 'vehicle_in_use',
    });
  });
});

it('erases a removed vehicle’s RC', async () => {
  const owner = await anApprovedUser();

  await owner.removeVehicle({ id: owner.vehicle.id });

  expect((await owner.listDocuments()).items).toMatchObject([
    { docType: 'id' },
    { docType: 'licence' },
  ]);
});
