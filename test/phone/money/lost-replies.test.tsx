import { aCard, runUpFare, type CardToken } from '../../steps/money';
import {
  airport,
  anApprovedUser,
  aUser,
  clock,
  koramangala,
  launchApp,
  openScreen,
  phone,
  relaunchApp,
  see,
  seeNo,
  serverUrl,
  tap,
  type,
} from '../harness';
import { openTopUp } from './open-top-up';

async function loseTopUpReply(token?: CardToken) {
  const user = await openTopUp(token);
  phone.loseNextReply('POST /wallet/topups');
  await tap('Add ₹500');
  await see(/can’t reach Humraah|was successful|was declined/);
  return user;
}

async function addAgain() {
  await openScreen('TopUp', { amountPaise: 50_000 });
  await tap('Add ₹500');
  await see('₹500 added to your wallet');
}

describe('before the outcome is known', () => {
  beforeEach(() => phone.failEveryCall('GET /me/attempt'));

  it('the same top-up is charged once', async () => {
    const user = await loseTopUpReply();

    await addAgain();

    expect(await user.getWallet()).toMatchObject({ balancePaise: 50_000 });
  });

  it('the same top-up is charged once after a relaunch', async () => {
    const user = await loseTopUpReply();
    await relaunchApp();

    await addAgain();

    expect(await user.getWallet()).toMatchObject({ balancePaise: 50_000 });
  });

  it('another amount is another top-up', async () => {
    const user = await loseTopUpReply();
    await type('Amount', '200');

    await tap('Add ₹200');

    await see('₹200 added to your wallet');
    expect(await user.getWallet()).toMatchObject({ balancePaise: 70_000 });
  });
});

describe('once the app has learnt the outcome', () => {
  it('the form closes', async () => {
    await loseTopUpReply();

    await see('Your top-up of ₹500 was successful.');

    await seeNo('Top up wallet');
  });

  it('a declined card is reported as declined', async () => {
    await loseTopUpReply('tok_declines');

    expect(await see(/Your card was declined/)).toBeOnTheScreen();
  });

  it('the same top-up is a second one', async () => {
    const user = await loseTopUpReply();
    await see('Your top-up of ₹500 was successful.');
    await clock.advance({ minutes: 30 });

    await addAgain();

    expect(await user.getWallet()).toMatchObject({ balancePaise: 100_000 });
  });

  it('the same withdrawal is a second one', async () => {
    const [rider, driver] = [await aUser(), await anApprovedUser()];
    await aCard(rider);
    await runUpFare(
      rider,
      driver,
      { paymentMethod: 'card', stops: [koramangala, airport] },
      serverUrl(),
    );
    await launchApp({ signedInAs: driver });
    async function withdraw() {
      await openScreen('Withdraw');
      await type('Amount', '100');
      await tap('Withdraw ₹100');
    }
    phone.loseNextReply('POST /wallet/payouts');
    await withdraw();
    await see('We received your request to withdraw ₹100.');

    await withdraw();

    await see(/^₹100 will be sent/);
    expect((await driver.listPayouts()).items).toHaveLength(2);
  });
});
