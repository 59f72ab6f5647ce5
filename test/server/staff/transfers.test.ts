import { beforeEach, describe, expect, it } from 'vitest';
import {
  anApprovedUser,
  aUser,
  aVerifier,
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

  it('cannot be confirmed by the one who owes it', async () => {
    const host = await anApprovedUser({ isVerifier: true });
    const { id } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));

    await expect(host.confirmCommission({ id })).rejects.toMatchObject({ code: 'own_case' });
  });
});
