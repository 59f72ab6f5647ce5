import { beforeEach, expect, it } from 'vitest';
import {
  anApprovedUser,
  anAssignedTrip,
  anOfferedRide,
  anOnlineDriver,
  aPassenger,
  aUser,
  aVerifier,
  bookSeats,
  resetServer,
  sendRc,
} from '../harness';

beforeEach(resetServer);

async function buyCarOf(seller: { vehicle?: { plate: string } }) {
  const [buyer, verifier] = [await aUser(), await aVerifier()];
  const { id } = await sendRc(buyer, { plate: seller.vehicle!.plate });
  const movePlate = () => verifier.approveDocument({ id, movesPlate: true });
  return { buyer, verifier, id, movePlate };
}

it('shows the verifier who has the plate', async () => {
  const { verifier, id } = await buyCarOf(await anApprovedUser());

  expect((await verifier.getDocumentCase({ id })).plateHolderName).toBe('Ravi Kumar');
});

it('needs no move once the seller has removed the car', async () => {
  const seller = await anApprovedUser();
  const { buyer, verifier, id } = await buyCarOf(seller);
  await seller.removeVehicle({ id: seller.vehicle.id });

  await verifier.approveDocument({ id });

  expect((await buyer.listVehicles()).items).toMatchObject([{ status: 'approved' }]);
});

it('moves the car from the seller to the buyer', async () => {
  const seller = await anApprovedUser();
  const { buyer, movePlate } = await buyCarOf(seller);

  await movePlate();

  expect((await buyer.listVehicles()).items).toMatchObject([{ status: 'approved' }]);
  expect((await seller.listVehicles()).items).toEqual([]);
});

it('tells the seller', async () => {
  const seller = await anApprovedUser();
  const { movePlate } = await buyCarOf(seller);

  await movePlate();

  expect(await seller.notificationKinds()).toEqual(['vehicle_transferred']);
});

it('takes a seller who is online in it offline', async () => {
  const seller = await anOnlineDriver();
  const { movePlate } = await buyCarOf(seller);

  await movePlate();

  expect((await seller.getDriverState()).online).toBe(false);
});

it('refunds the passengers of its upcoming rides', async () => {
  const { host, ride } = await anOfferedRide();
  const passenger = await aPassenger();
  const { walletBalancePaise } = await passenger.getMe();
  await bookSeats(passenger, ride, { paymentMethod: 'wallet' });
  const { movePlate } = await buyCarOf(host);

  await movePlate();

  expect(await passenger.getMe()).toMatchObject({ walletBalancePaise });
});

it('waits for a trip that is under way in it', async () => {
  const { movePlate } = await buyCarOf((await anAssignedTrip()).driver);

  await expect(movePlate()).rejects.toMatchObject({ code: 'plate_on_trip' });
});
