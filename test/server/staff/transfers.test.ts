import { beforeEach, describe, expect, it } from 'vitest';
import {
  anApprovedUser,
  aUser,
  aVerifier,
  claimTopUp,
  inMinutes,
  oweCommissionByUpi,
  resetServer,
} from '../harness';

beforeEach(resetServer);

describe('commission paid by UPI', () => {
  it('is counted on the desk', async () => {
    await oweCommissionByUpi(await anApprovedUser(), await aUser(), inMinutes(20));

    expect((await (await aVerifier()).getDeskCounts()).commission).toBe(1);
  });

  it('stops being due when staff confirm it', async () => {
    const host = await anApprovedUser();
    const { id } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));

    await (await aVerifier()).confirmCommission({ id });

    expect((await host.getWallet()).duesPaise).toBe(0);
  });

  it('can share one transfer with another due', async () => {
    const [host, verifier] = [await anApprovedUser(), await aVerifier()];
    const first = await oweCommissionByUpi(host, await aUser(), inMinutes(20));
    await verifier.confirmCommission({ id: first.id, reference: '412345678901' });
    const second = await oweCommissionByUpi(host, await aUser(), inMinutes(20));

    await verifier.confirmCommission({ id: second.id, reference: '412345678901' });

    expect((await host.getWallet()).duesPaise).toBe(0);
  });

  it('cannot be confirmed by the one who owes it', async () => {
    const host = await anApprovedUser({ isVerifier: true });
    const { id } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));

    await expect(host.confirmCommission({ id })).rejects.toMatchObject({ code: 'own_case' });
  });
});

describe('one transfer that is given for both a due and a top-up', () => {
  const reference = '412345678901';

  async function aDue() {
    const host = await anApprovedUser();
    const { id } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));
    return { host, verifier: await aVerifier(), id };
  }

  it('tops up no wallet once it has settled the due', async () => {
    const { host, verifier, id } = await aDue();
    await verifier.confirmCommission({ id, reference });

    await expect(claimTopUp(host, { reference })).rejects.toMatchObject({ code: 'reference_used' });
  });

  it('settles no due while the top-up is pending', async () => {
    const { host, verifier, id } = await aDue();
    await claimTopUp(host, { reference });

    await expect(verifier.confirmCommission({ id, reference })).rejects.toMatchObject({
      code: 'reference_used',
    });
  });

  it('settles no due once the top-up is credited', async () => {
    const { host, verifier, id } = await aDue();
    await verifier.confirmUpiTopUp({ id: (await claimTopUp(host, { reference })).id });

    await expect(verifier.confirmCommission({ id, reference })).rejects.toMatchObject({
      code: 'reference_used',
    });
  });
});
