import { beforeEach, describe, expect, it } from 'vitest';
import {
  anOfferedRide,
  aRideOffer,
  aUser,
  bookSeats,
  inMinutes,
  journey,
  koramangala,
  mysuru,
  resetServer,
} from '../harness';
import { aWoman, aWomenOnlyRide } from './women';

beforeEach(resetServer);

const search = { ...journey(koramangala, mysuru), date: '2027-03-09' };
const alert = { origin: koramangala, destination: mysuru, date: '2027-03-09', seats: 1 };

describe('someone with no record', () => {
  it('cannot offer a women-only ride', async () => {
    await expect(anOfferedRide({ womenOnly: true })).rejects.toMatchObject({
      code: 'woman_record_needed',
    });
  });

  it.each([undefined, 'women'] as const)('finds none with the filter %s', async (only) => {
    const [, man] = [await aWomenOnlyRide(), await aUser()];

    expect((await man.searchRides({ ...search, only })).items).toEqual([]);
  });

  it('is suggested none', async () => {
    const [, man] = [await aWomenOnlyRide(), await aUser()];

    expect((await man.suggestSeats(journey(koramangala, mysuru))).items).toEqual([]);
  });

  it('is not pointed to its day', async () => {
    const [, man] = [await aWomenOnlyRide({ departAt: inMinutes(1440) }), await aUser()];

    expect((await man.searchOtherDays(search)).nearestDate).toBeNull();
  });

  it('gets no alert for one', async () => {
    const man = await aUser();
    await man.addRideAlert(alert);

    await aWomenOnlyRide();

    expect(await man.notificationKinds()).toEqual([]);
  });

  it('cannot learn its route by matching alerts against it', async () => {
    const [{ ride }, man] = [await aWomenOnlyRide(), await aUser()];
    await man.addRideAlert(alert);

    expect((await man.listRideAlerts({ rideId: ride.id })).items).toEqual([]);
  });

  it.each(['getRide', 'getHostProfile'] as const)('is refused %s by its link', async (call) => {
    const [{ ride }, man] = [await aWomenOnlyRide(), await aUser()];

    await expect(man[call]({ id: ride.id })).rejects.toMatchObject({ code: 'women_only' });
  });

  it('cannot book one', async () => {
    const [{ ride }, man] = [await aWomenOnlyRide(), await aUser()];

    await expect(bookSeats(man, ride)).rejects.toMatchObject({ code: 'women_only' });
  });

  it('cannot book one while the request for a record is in review', async () => {
    const [{ ride }, applicant] = [await aWomenOnlyRide(), await aUser({ idVerified: true })];
    await applicant.requestWomanRecord();

    await expect(bookSeats(applicant, ride)).rejects.toMatchObject({ code: 'women_only' });
  });
});

describe('a woman', () => {
  it('finds women-only rides among the others', async () => {
    const [, , woman] = [await aWomenOnlyRide(), await anOfferedRide(), await aWoman()];

    const { items } = await woman.searchRides(search);

    expect(items.map(({ womenOnly }) => womenOnly)).toEqual([true, false]);
  });

  it('can filter for them', async () => {
    const [{ ride }, , woman] = [await aWomenOnlyRide(), await anOfferedRide(), await aWoman()];

    const { items } = await woman.searchRides({ ...search, only: 'women' });

    expect(items).toMatchObject([{ id: ride.id }]);
  });

  it('gets a filtered alert for them alone', async () => {
    const woman = await aWoman();
    await woman.addRideAlert({ ...alert, womenOnly: true });

    const [{ ride }] = [await aWomenOnlyRide(), await anOfferedRide()];

    expect((await woman.listNotifications()).items).toMatchObject([{ trip: { id: ride.id } }]);
  });

  it('can book one', async () => {
    const [{ ride }, woman] = [await aWomenOnlyRide(), await aWoman()];

    expect((await bookSeats(woman, ride)).status).toBe('confirmed');
  });
});

describe('a women-only ride', () => {
  it('makes its return women-only too', async () => {
    const { host } = await aWomenOnlyRide({ returnAt: inMinutes(600) });

    const { items } = await host.listOfferedRides({ when: 'upcoming' });

    expect(items.map(({ womenOnly }) => womenOnly)).toEqual([true, true]);
  });

  it('stays so after an edit that does not mention it', async () => {
    const { host, ride } = await aWomenOnlyRide();

    const edited = await host.changeRide({
      ...aRideOffer(host, { departAt: ride.departAt }),
      id: ride.id,
    });

    expect(edited.womenOnly).toBe(true);
  });

  it('cannot be opened to all once a woman has booked', async () => {
    const { host, ride } = await aWomenOnlyRide();
    await bookSeats(await aWoman(), ride);
    const opened = aRideOffer(host, { departAt: ride.departAt, womenOnly: false });

    await expect(host.changeRide({ ...opened, id: ride.id })).rejects.toMatchObject({
      code: 'women_only_fixed',
    });
  });
});
