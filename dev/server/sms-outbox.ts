import type { Clock } from '@humraah/backend/gateway/clock';
import type { SmsGateway } from '@humraah/backend/gateway/sms-gateway';

export interface Sms {
  phone: string;
  text: string;
  sentAt: Date;
}

export interface SmsOutbox extends SmsGateway {
  sent: Sms[];
}

/** Keeps messages where a carrier would deliver them. */
export function createSmsOutbox(clock: Clock, onSms?: (sms: Sms) => void): SmsOutbox {
  const sent: Sms[] = [];
  return {
    sent,
    async sendSignInCode(phone: string, code: string): Promise<void> {
      const sms = { phone, text: `${code} is your Humraah sign-in code.`, sentAt: clock.now() };
      sent.push(sms);
      onSms?.(sms);
    },
  };
}
