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

/** Creates an SMS gateway that keeps its messages in memory instead of sending them. */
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
