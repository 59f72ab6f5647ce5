import { z } from 'zod';
import type { SmsGateway } from './sms-gateway';

const TIMEOUT_MS = 8000;
const ACCEPTED = '0:';
/**
 * Text with any other character, such as Hindi or ₹, must be sent as UCS-2, or that character
 * arrives as "?".
 */
const PLAIN_TEXT = /^[ -~\n]*$/;

export const kannelSettings = z.object({
  KANNEL_URL: z.url({ protocol: /^https?$/ }),
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER: z.string(),
  SMS_TEMPLATE: z.string().includes('{code}'),
  DLT_ENTITY_ID: z.string().regex(/^\d+$/),
  DLT_TEMPLATE_ID: z.string().regex(/^\d+$/),
});

/**
 * Sends sign-in codes through the operator's Kannel. A message that is not delivered within
 * `validityS` is dropped, because its code has expired.
 */
export function createKannelGateway(
  settings: z.infer<typeof kannelSettings>,
  validityS: number,
): SmsGateway {
  return {
    async sendSignInCode(phone: string, code: string): Promise<void> {
      const text = settings.SMS_TEMPLATE.replaceAll('{code}', code);
      const url = new URL('/cgi-bin/sendsms', settings.KANNEL_URL);
      url.search = new URLSearchParams({
        username: settings.KANNEL_USERNAME,
        password: settings.KANNEL_PASSWORD,
        from: settings.SMS_SENDER,
        to: phone,
        text,
        charset: 'UTF-8',
        coding: PLAIN_TEXT.test(text) ? '0' : '2',
        validity: String(Math.ceil(validityS / 60)),
        // Indian carriers drop a message that lacks its registered entity and template.
        'meta-data': `?smpp?pe_id=${settings.DLT_ENTITY_ID}&template_id=${settings.DLT_TEMPLATE_ID}`,
      }).toString();

      const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      const answer = await reply.text();
      // Kannel also answers 202, with "3: Queued", while its link to the carrier is down.
      if (reply.status !== 202 || !answer.startsWith(ACCEPTED)) {
        throw new Error(`Kannel answered ${reply.status}: ${answer.replace(/\d{4,}/g, '…')}`);
      }
    },
  };
}
