import { formatTripReference } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { runUpFee } from '../../steps/money';
import {
  aCompletedRide,
  aCompletedTrip,
  anApprovedUser,
  aUser,
  clock,
  resetServer,
  server,
} from '../harness';
import { readCsv, readPdf } from './read-files';

beforeEach(resetServer);

const MARCH_CSV = { month: '2027-03', format: 'csv' } as const;

/** The rider takes a business trip and another in March, and one in April's first hour in India. */
async function threeTrips() {
  const { rider, driver, trip: business } = await aCompletedTrip();
  await rider.tagTrip({ tripRef: business.id, business: { note: '' } });
  const { trip: personal } = await aCompletedTrip({ rider, driver });
  await clock.advanceTo('2027-04-01T00:01:00+05:30');
  await aCompletedTrip({ rider, driver });
  return { rider, driver, business, personal };
}

describe('the list of trips', () => {
  it('is filtered by India’s month', async () => {
    const { rider, business, personal } = await threeTrips();

    const { items } = await rider.listTrips({ when: 'past', month: '2027-03' });

    expect(items.map(({ id }) => id)).toEqual([personal.id, business.id]);
  });

  it('is filtered to business trips', async () => {
    const { rider, business } = await threeTrips();

    const { items } = await rider.listTrips({ when: 'past', tag: 'business' });

    expect(items).toMatchObject([{ id: business.id, isBusiness: true }]);
  });

  it('does not tell a driver which trips their riders tagged', async () => {
    const { driver } = await threeTrips();

    const { items } = await driver.listTrips({ when: 'past', role: 'driver', tag: 'business' });

    expect(items).toEqual([]);
  });

  it('shows a tagged carpool seat as business', async () => {
    const { passenger, booking } = await aCompletedRide();

    await passenger.tagTrip({ tripRef: booking.id, business: { note: '' } });

    expect((await passenger.listTrips({ when: 'past' })).items).toMatchObject([
      { isBusiness: true },
    ]);
  });
});

describe('a month of receipts', () => {
  it('is listed with its counts', async () => {
    const { rider } = await threeTrips();

    expect((await rider.listReceiptMonths()).items).toEqual([
      { month: '2027-04', trips: 1, businessTrips: 0 },
      { month: '2027-03', trips: 2, businessTrips: 1 },
    ]);
  });

  it('is one PDF, with a summary and a page for each trip', async () => {
    const { rider, business, personal } = await threeTrips();

    expect(await readPdf(rider.getMonthOfReceipts({ month: '2027-03' }))).toEqual([
      expect.stringContaining('Total of 2 trips'),
      expect.stringContaining(formatTripReference(business.id)),
      expect.stringContaining(formatTripReference(personal.id)),
    ]);
  });

  it('can hold the business trips alone', async () => {
    const { rider, business } = await threeTrips();

    const rows = await readCsv(rider.getMonthOfReceipts({ ...MARCH_CSV, tag: 'business' }));

    expect(rows).toMatchObject([{ Reference: `#${formatTripReference(business.id)}` }]);
  });

  it('counts once a fee that a later trip collected', async () => {
    const [rider, driver] = [await aUser(), await anApprovedUser()];
    await runUpFee(server.url, rider, driver);
    const { trip } = await aCompletedTrip({ rider, driver });

    const rows = await readCsv(rider.getMonthOfReceipts(MARCH_CSV));

    expect(rows.map(({ Total }) => Number(Total))).toEqual([
      0,
      Number(trip.finalFarePaise) / 100 + 30,
    ]);
  });

  it('is refused when it is empty', async () => {
    const asking = (await aUser()).getMonthOfReceipts(MARCH_CSV);

    await expect(asking).rejects.toMatchObject({ code: 'no_receipts_in_month' });
  });
});

describe('a note in the CSV', () => {
  async function cellFor(note: string) {
    const { rider, trip } = await aCompletedTrip();
    await rider.tagTrip({ tripRef: trip.id, business: { note } });
    const [row] = await readCsv(rider.getMonthOfReceipts(MARCH_CSV));
    return row.Note;
  }

  it.each([
    '=SUM(A1:A9)',
    '+91 call',
    '-2+3',
    '@home',
    '007',
    '12/3',
    'March 2027',
    '5-Jan',
    '10 am',
  ])('stays text when it is %s', async (note) => {
    expect(await cellFor(note)).toBe(`'${note}`);
  });

  it('keeps its Hindi, commas and quotes', async () => {
    expect(await cellFor('मीटिंग, "शर्मा जी"')).toBe('मीटिंग, "शर्मा जी"');
  });
});
