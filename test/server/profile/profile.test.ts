import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  aCompletedRide,
  aCompletedTrip,
  aUser,
  hebbal,
  koramangala,
  mysuru,
  resetServer,
} from '../harness';

beforeEach(resetServer);

it.each(['Deleted user', ' deleted  USER', 'हटाया गया खाता'])(
  'refuses the name “%s”',
  async (name) => {
    await expect((await aUser()).updateMe({ name })).rejects.toMatchObject({
      code: 'reserved_name',
    });
  },
);

describe('saved places', () => {
  it.each(['Home', ' work ', 'घर'])('refuses another place named “%s”', async (name) => {
    const saving = (await aUser()).savePlace({ kind: 'other', name, place: hebbal });

    await expect(saving).rejects.toMatchObject({ code: 'place_name_reserved' });
  });

  it('lists Home and Work before the others', async () => {
    const user = await aUser();
    await user.savePlace({ kind: 'other', name: 'Gym', place: hebbal });
    await user.savePlace({ kind: 'work', place: mysuru });
    await user.savePlace({ kind: 'home', place: koramangala });

    const { items } = await user.listSavedPlaces();

    expect(items.map(({ kind }) => kind)).toEqual(['home', 'work', 'other']);
  });

  it('replaces Home with a new Home', async () => {
    const user = await aUser();
    await user.savePlace({ kind: 'home', place: koramangala });

    await user.savePlace({ kind: 'home', place: hebbal });

    expect((await user.listSavedPlaces()).items).toMatchObject([{ place: hebbal }]);
  });

  it('keeps a flat or gate line with the place', async () => {
    const user = await aUser();

    await user.savePlace({ kind: 'home', place: hebbal, pickupNote: ' Tower B ' });

    expect((await user.listSavedPlaces()).items).toMatchObject([{ pickupNote: 'Tower B' }]);
  });

  it('stops at twenty, even when more are sent at once', async () => {
    const user = await aUser();
    const names = Array.from({ length: 22 }, (_, idx) => `Client ${idx}`);

    await Promise.allSettled(
      names.map((name) => user.savePlace({ kind: 'other', name, place: hebbal })),
    );

    expect((await user.listSavedPlaces()).items).toHaveLength(20);
  });
});

describe('emergency contacts', () => {
  it('keeps a number once, however it is typed', async () => {
    const user = await aUser();
    await user.addContact({ name: 'Amma', phone: '9845012345' });

    await user.addContact({ name: 'Amma', phone: '+91 98450-12345' });

    expect((await user.listContacts()).items).toMatchObject([
      { name: 'Amma', phone: '+919845012345' },
    ]);
  });

  it('refuses a second contact with the first one’s number, and names the first', async () => {
    const user = await aUser();
    await user.addContact({ name: 'Amma', phone: '9845012345' });

    const adding = user.addContact({ name: 'Lakshmi', phone: '+91 98450-12345' });

    await expect(adding).rejects.toMatchObject({
      code: 'contact_exists',
      message: expect.stringContaining('Amma'),
    });
  });

  it('refuses the user’s own number', async () => {
    const user = await aUser();

    await expect(user.addContact({ name: 'Me', phone: user.user.phone })).rejects.toMatchObject({
      code: 'contact_is_self',
    });
  });

  it('refuses a sixth', async () => {
    const user = await aUser();
    const add = (digit: number) => user.addContact({ name: 'Cousin', phone: `984501234${digit}` });
    await Promise.all([1, 2, 3, 4, 5].map(add));

    await expect(add(6)).rejects.toMatchObject({ code: 'too_many_contacts' });
  });
});

describe('a user’s figures', () => {
  it('count taxi trips and carpools together', async () => {
    const { passenger } = await aCompletedRide();

    await aCompletedTrip({ rider: passenger });

    expect((await passenger.getStats()).tripsTaken).toBe(2);
  });

  it('count as saved what a taxi would have cost beyond the seat', async () => {
    const { passenger, booking } = await aCompletedRide();

    expect((await passenger.getStats()).savedBySharingPaise).toBe(booking.taxiFarePaise - 30_000);
  });

  it('leave out a ride that has yet to happen', async () => {
    const { passenger } = await aBookedSeat();

    expect(await passenger.getStats()).toEqual({ tripsTaken: 0, savedBySharingPaise: 0 });
  });
});
