import { launchAsDriver } from '../driver/driving';
import { eventually, launchApp, phone, setRules } from '../harness';

function untilTrackedEvery(intervalMs: number) {
  return eventually(() => expect(phone.trackingIntervalMs).toBe(intervalMs));
}

describe('the operator’s pingEveryS', () => {
  it('sets how often a driver’s phone reports', async () => {
    await setRules({ tracking: { pingEveryS: 12 } });

    await launchAsDriver();

    await untilTrackedEvery(12_000);
  });

  it('takes effect for a driver who is already online', async () => {
    await launchAsDriver();
    await untilTrackedEvery(5000);
    await phone.sendAppToBackground();
    await setRules({ tracking: { pingEveryS: 2 } });

    await phone.bringAppToFront();

    await untilTrackedEvery(2000);
  });

  it('still holds when the phone starts the app with no screen', async () => {
    await setRules({ tracking: { pingEveryS: 12 } });
    await launchAsDriver();
    await untilTrackedEvery(12_000);

    await launchApp({ headless: true });

    await eventually(() => expect(phone.getWantedIntervalMs?.()).toBe(12_000));
  });
});
