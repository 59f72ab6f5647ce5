import { apiAt } from '@humraah/dev-server/client/http';

import { topUp } from '../../steps/money';
import {
  aUser,
  codeSentTo,
  eventually,
  launchApp,
  phone,
  relaunchApp,
  screen,
  see,
  serverUrl,
  tap,
  type,
  untilStored,
} from '../harness';

const BANNER = 'No connection. Booking and payment are paused.';
const NO_ANSWER = /We can’t reach Humraah/;

describe('the banner', () => {
  beforeEach(async () => {
    await launchApp({ signedInAs: await aUser() });
    await phone.goOffline();
  });

  it('shows when the signal goes', async () => {
    expect(await see(BANNER)).toBeOnTheScreen();
  });

  it('goes when the signal returns', async () => {
    await phone.goOnline();

    expect(screen.queryByText(BANNER)).toBeNull();
  });
});

it('shows what it last knew after a cold start with no signal', async () => {
  const asha = await aUser();
  await topUp(asha, 50_000);
  await launchApp({ signedInAs: asha });
  await tap('Wallet');
  await see('₹500');
  await untilStored('balanceAfterPaise');
  await untilStored('"balancePaise"');
  await phone.goOffline();

  await relaunchApp();

  await tap('Wallet');
  expect(await see('₹500')).toBeOnTheScreen();
});

describe('an action', () => {
  const SAVE = 'PATCH /me';

  beforeEach(async () => {
    const api = apiAt(serverUrl());
    await api.requestCode({ phone: '9123456789' });
    const code = await codeSentTo('+919123456789');
    const { token, user } = await api.verifyCode({ phone: '9123456789', code });
    await launchApp({ signedInAs: { token, id: user.id } });
    await type('Your name', 'Asha Rao');
  });

  it('fails at once with no signal, and is not sent when the signal returns', async () => {
    await phone.goOffline();
    await tap('Continue');
    await see(NO_ANSWER);
    phone.line.calls.length = 0;

    await phone.goOnline();

    await eventually(() => expect(phone.callsTo('GET /me')).not.toEqual([]));
    expect(phone.callsTo(SAVE)).toEqual([]);
  });
});
