import { decodePolyline, measureLine, pointAlong, type LatLon } from '@humraah/contract';
import type { DevServer } from '@humraah/dev-server/start-dev-server';
import type { Browser } from 'playwright-core';

import { launchPhone, type PhoneOptions } from '../browser/harness/phone';
import { attachMeter } from './meter';

const PING_EVERY_S = 5;

export type OpenMeteredPhone = (options: PhoneOptions) => ReturnType<typeof openMeteredPhone>;

/** Opens the app with its traffic counted, and with timers that run as the server's clock skips. */
export async function openMeteredPhone(browser: Browser, server: DevServer, options: PhoneOptions) {
  const phone = await launchPhone(browser, { size: { width: 360, height: 640 }, ...options });
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.page.clock.install();
  const meter = attachMeter(phone.page, server.url);
  await phone.page.reload();

  /** Lets minutes pass one ping at a time. `onStep` is told what share of them has gone by. */
  async function pass(minutes: number, onStep?: (share: number) => Promise<unknown>) {
    const steps = (minutes * 60) / PING_EVERY_S;
    for (let step = 1; step <= steps; step++) {
      server.clock.skip(PING_EVERY_S);
      await phone.page.clock.fastForward(PING_EVERY_S * 1000);
      await onStep?.(step / steps);
      await meter.untilQuiet();
    }
  }

  /** Moves a car along a line at an even speed. */
  function drive(polyline: string, minutes: number, moveTo: (to: LatLon) => Promise<unknown>) {
    const line = measureLine(decodePolyline(polyline));
    return pass(minutes, (share) => {
      const { lat, lon } = pointAlong(line, share * (line.at(-1)?.alongM ?? 0));
      return moveTo({ lat, lon });
    });
  }

  return { ...phone, ...meter, pass, drive, now: () => server.clock.now().toISOString() };
}
