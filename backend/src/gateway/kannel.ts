import { LANGUAGES } from '@humraah/contract';
import { z } from 'zod';
import { jsonSetting } from '../config/read-settings';
import type { SmsGateway, SmsMessage } from './sms-gateway';
import { SMS_KINDS, type SmsKind } from './sms-templates';
import { wordSms } from './word-sms';

const TIMEOUT_MS = 8000;
const ACCEPTED = '0:';
/**
 * Text with any other character, such as Hindi or ₹, must be sent as UCS-2, or that character
 * arrives as "?".
 */
const PLAIN_TEXT = /^[ -~\n]*$/;

const dltId = z.string().regex(/^\d+$/);

export const kannelSettings = z.object({
  KANNEL_URL: z.url({ protocol: /^https?$/ }),
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER: z.string(),
  SMS_TEMPLATE: z.string().includes('{code}'),
  DLT_ENTITY_ID: dltId,
  DLT_TEMPLATE_ID: dltId,
  DLT_TEMPLATE_IDS: jsonSetting(
    z.partialRecord(z.enum(SMS_KINDS), z.record(z.enum(LANGUAGES), dltId)),
  ),
});

interface Submission {
  phone: string;
  text: string;
  templateId: string;
  validityS: number;
}

/**
 * Sends texts through the operator's Kannel. A sign-in code that is not delivered within
 * `codeExpiryS` is dropped.
 */
export function createKannelGateway(
  settings: z.infer<typeof kannelSettings>,
  codeExpiryS: number,
): SmsGateway {
  /** Resolves to Kannel's answer if it has taken the text, either to send now or to queue. */
  async function submit({ phone, text, templateId, validityS }: Submission): Promise<string> {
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
      'meta-data': `?smpp?pe_id=${settings.DLT_ENTITY_ID}&template_id=${templateId}`,
    }).toString();

    const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    const answer = (await reply.text()).replace(/\d{4,}/g, '…');
    if (reply.status !== 202) throw new Error(`Kannel answered ${reply.status}: ${answer}`);
    return answer;
  }

  return {
    async sendSignInCode(phone: string, code: string): Promise<void> {
      const text = settings.SMS_TEMPLATE.replaceAll('{code}', code);
      const templateId = settings.DLT_TEMPLATE_ID;
      const answer = await submit({ phone, text, templateId, validityS: codeExpiryS });
      // Kannel answers "3: Queued" while its link to the carrier is down, and the user is waiting.
      if (!answer.startsWith(ACCEPTED)) throw new Error(`Kannel answered 202: ${answer}`);
    },

    canSend: (kind: SmsKind): boolean => kind in settings.DLT_TEMPLATE_IDS,

    // A text that Kannel has only queued counts as sent, because a retry would deliver it twice.
    async send(phone: string, message: SmsMessage): Promise<void> {
      const templateId = settings.DLT_TEMPLATE_IDS[message.kind]?.[message.language];
      if (!templateId) throw new Error(`DLT_TEMPLATE_IDS lacks ${message.kind}`);
      await submit({ phone, text: wordSms(message), templateId, validityS: message.validityS });
    },
  };
}
