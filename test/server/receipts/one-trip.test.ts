import { formatRupees, formatTripReference } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { refundOnReport, runUpFee } from '../../steps/money';
import {
  aCard,
  aCompletedRide,
  aCompletedTrip,
  anApprovedUser,
  aTripInProgress,
  aUser,
  aVerifier,
  db,
  koramangala,
  mandya,
  mgRoad,
  resetServer,
  server,
  type TestPerson,
} from '../harness';
import { readPdf } from './read-files';

beforeEach(resetServer);

const company = { name: 'Example Ltd', gstin: '27AAPFU0939F1ZV' };
const byWallet = { paymentMethod: 'wallet', balancePaise: 50_000 } as const;

async function readReceipt(reader: TestPerson, { id }: { id: string }) {
  return (await readPdf(reader.getReceipt({ tripRef: id }))).join(' ');
}

async function aBusinessTrip() {
  const scene = await aCompletedTrip(byWallet);
  await scene.rider.saveCompany(company);
  await scene.rider.tagTrip({ tripRef: scene.trip.id, business: { note: 'Client meeting' } });
  return scene;
}

describe('a receipt', () => {
  it('names the rider, their company, the operator, the route and the payment', async () => {
    const { rider, trip } = await aBusinessTrip();
    const facts = [
      'Asha Rao',
      'Example Ltd GSTIN 27AAPFU0939F1ZV',
      server.ctx.config.support.email,
      formatTripReference(trip.id),
      'Client meeting',
      'From Koramangala To Indiranagar',
      `Paid · Wallet ${formatRupees(Number(trip.finalFarePaise))}`,
    ];

    const text = await readReceipt(rider, trip);

    expect(facts.filter((fact) => !text.includes(fact))).toEqual([]);
  });

  it('does not call itself an invoice', async () => {
    const { rider, trip } = await aBusinessTrip();

    expect(await readReceipt(rider, trip)).not.toMatch(/invoice/i);
  });

  it.each([
    ['a Hindi name as it is', 'आशा राव', 'आशा राव'],
    ['a Kannada name as it is', 'ಕಮಲಾ', 'ಕಮಲಾ'],
    ['a Tamil name with an English initial', 'R.கமலா', 'R.கமலா'],
    ['an Urdu name from right to left', 'محمد اسلم', 'محمد اسلم'],
    ['a name with its accents', 'Zoë Nguyễn', 'Zoë Nguyễn'],
    ['a name without its emoji', 'Asha🌸 Rao', 'Asha Rao'],
  ])('prints %s', async (_, name, printed) => {
    const { rider, trip } = await aCompletedTrip({ rider: await aUser({ name }) });

    expect(await readReceipt(rider, trip)).toContain(printed);
  });

  it('shows tolls on a line of their own', async () => {
    const { rider, driver, trip } = await aTripInProgress({ stops: [koramangala, mandya] });
    await driver.endTaxiTrip({ id: trip.id, tollsPaise: 12_000 });

    expect(await readReceipt(rider, trip)).toContain('Tolls and parking ₹120');
  });

  it('shows a change of stops', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    await rider.changeStops({ id: trip.id, stops: [koramangala, mgRoad] });
    await driver.endTaxiTrip({ id: trip.id });

    expect(await readReceipt(rider, trip)).toContain('The route was Koramangala – Indiranagar.');
  });

  it('does not say that unmarked cash was paid', async () => {
    const { rider, trip } = await aCompletedTrip();

    expect(await readReceipt(rider, trip)).toMatch(/Payment Still to pay ₹\d+$/);
  });

  it('shows a refund', async () => {
    const { rider, trip } = await aCompletedTrip(byWallet);
    await refundOnReport(await aVerifier(), rider, trip.payments[0]);

    expect(await readReceipt(rider, trip)).toContain(
      `Refunded ${formatRupees(-Number(trip.finalFarePaise))}`,
    );
  });

  it('is made for a cancellation fee', async () => {
    const rider = await aUser();
    await runUpFee(server.url, rider, await anApprovedUser());
    const [trip] = (await rider.listTrips({ when: 'past' })).items;

    expect(await readReceipt(rider, trip)).toContain('Cancellation fee ₹30 Total ₹30');
  });

  it('is made for a carpool seat', async () => {
    const { passenger, booking } = await aCompletedRide({ paymentMethod: 'wallet' });

    expect(await readReceipt(passenger, booking)).toContain(
      `Paid · Wallet ${formatRupees(booking.amountPaise)}`,
    );
  });

  it('is refused until the trip is billed', async () => {
    const { rider, trip } = await aTripInProgress();

    await expect(rider.getReceipt({ tripRef: trip.id })).rejects.toMatchObject({
      code: 'no_receipt',
    });
  });
});

describe('the driver’s copy', () => {
  it('does not show the rider’s card number', async () => {
    const rider = await aUser();
    await aCard(rider);
    const { driver, trip } = await aCompletedTrip({ rider, paymentMethod: 'card' });

    expect(await readReceipt(driver, trip)).toContain('Paid · Card ₹');
  });

  it('does not say where the rider went on the trip that left a due', async () => {
    const rider = await aUser();
    await runUpFee(server.url, rider, await anApprovedUser());
    const { driver, trip } = await aCompletedTrip({ rider });

    expect(await readReceipt(driver, trip)).toMatch(/Cancellation fee[^·]* ₹30 Total/i);
  });
});

describe('a rider’s company and note', () => {
  it('are left off the driver’s copy', async () => {
    const { driver, trip } = await aBusinessTrip();

    expect(await readReceipt(driver, trip)).not.toMatch(/Example Ltd|GSTIN|Client meeting/);
  });

  it('are not in the driver’s view of the trip', async () => {
    const { driver, trip } = await aBusinessTrip();

    expect((await driver.getTaxiTrip({ id: trip.id })).business).toBeNull();
  });

  it('are erased with the account', async () => {
    const { rider } = await aBusinessTrip();

    await rider.deleteMe();

    const kept = await db.rows(
      'SELECT FROM companies UNION ALL SELECT FROM taxi_trips WHERE business IS NOT NULL',
    );
    expect(kept).toEqual([]);
  });
});

describe('a GSTIN', () => {
  it.each(['27aapfu0939f1zv', 'GSTIN: 27 AAPFU 0939 F1ZV\u200b', '२७-AAPFU0939F-1ZV'])(
    'is read from %s',
    async (gstin) => {
      const rider = await aUser();

      await rider.saveCompany({ ...company, gstin });

      expect(await rider.getCompany()).toEqual(company);
    },
  );

  it('is refused with one character mistyped', async () => {
    const saving = (await aUser()).saveCompany({ ...company, gstin: '27AAPFU0989F1ZV' });

    await expect(saving).rejects.toMatchObject({ code: 'invalid_gstin' });
  });
});
