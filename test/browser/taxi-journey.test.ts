import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { startDevServerProcess } from '../dev-server-process';
import { openPhone } from './harness';
import { planAirportTrip, signUp, skipFromMenu } from './harness/new-user';

let server: Awaited<ReturnType<typeof startDevServerProcess>>;

// A server of its own, because simulated drivers would take the other journeys' trips.
beforeAll(async () => {
  server = await startDevServerProcess({ env: { SAMPLES: 'on' } });
  vi.stubEnv('API_URL', server.url);
}, 120_000);

afterAll(async () => {
  vi.unstubAllEnvs();
  await server.stop();
});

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
