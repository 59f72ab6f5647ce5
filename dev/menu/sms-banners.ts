import { formatPhone } from '@humraah/contract';
import { serverNow } from '@humraah/frontend/src/clock/server-clock';
import type { Unsubscribe } from '@humraah/frontend/src/device/device';

import { hideBanner, showBanner } from './banner';
import { readLatestSms } from './dev-server';

const CHECK_EVERY_MS = 1000;
const FRESH_FOR_MS = 5000;
const TIME_TO_TYPE_MS = 60_000;

/** Shows each text message that the dev server sends from now on, to whichever number. */
export function showSmsBanners(): Unsubscribe {
  let shownSentAt: string | undefined;

  const timer = setInterval(async () => {
    const sms = await readLatestSms().catch(() => null);
    if (!sms || sms.sentAt === shownSentAt) return;
    if (serverNow().getTime() - Date.parse(sms.sentAt) > FRESH_FOR_MS) return;
    shownSentAt = sms.sentAt;
    showBanner({
      title: `SMS to ${formatPhone(sms.phone)}`,
      body: sms.text,
      shownForMs: TIME_TO_TYPE_MS,
    });
  }, CHECK_EVERY_MS);

  return () => {
    clearInterval(timer);
    hideBanner();
  };
}
