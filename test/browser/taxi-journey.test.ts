import { beforeAll, expect, it } from 'vitest';

import { openPhone, startServer } from './harness';
import { planAirportTrip, signUp, skipFromMenu } from './harness/new-user';

beforeAll(() => startServer({ SAMPLES: 'on' }));

it('takes a new user from sign-in, by two stops, to the airport and a paid receipt', async () => {
  const phone = await openPhone({ devMenu: true });
  const { t, tap, see, text } = phone;
  await signUp(phone, 'Asha Rao');
  await planAirportTrip(phone);

  await tap(/^Book Mini/);
  await see(t('taxi.live.pin'));
  await skipFromMenu(phone, '15 min');
  await see(/^Next stop in/);
  await skipFromMenu(phone, '6 hours');

  await expect.poll(() => text(t('taxi.receipt.paid')).isVisible()).toBe(true);
});
