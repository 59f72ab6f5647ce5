import type { Clock } from '@humraah/backend/gateway/clock';
import type { SmsGateway, SmsMessage } from '@humraah/backend/gateway/sms-gateway';
import type { SmsKind } from '@humraah/backend/gateway/sms-templates';
import { wordSms } from '@humraah/backend/gateway/word-sms';

export interface Sms {
  phone: string;
  kind: SmsKind | 'sign_in_code';
  text: string;
  sentAt: Date;
}

export interface FakeSms extends SmsGateway {
  sent: Sms[];
}

/** Creates an SMS gateway that keeps its messages in memory instead of sending them. */
export function createFakeSms(clock: Clock, onSms?: (sms: Sms) => void): FakeSms {
  const sent: Sms[] = [];

  async function keep(phone: string, kind: Sms['kind'], text: string): Promise<void> {
    const sms = { phone, kind, text, sentAt: clock.now() };
    sent.push(sms);
    onSms?.(sms);
  }

  return {
    sent,
    sendSignInCode: (phone: string, code: string) =>
      keep(phone, 'sign_in_code', `${code} is your Humraah sign-in code.`),
    canSend: () => true,
    send: (phone: string, message: SmsMessage) => keep(phone, message.kind, wordSms(message)),
  };
}
