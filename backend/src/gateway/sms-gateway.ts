import type { Language } from '@humraah/contract';
import type { SmsKind } from './sms-templates';

/** These fill a template's blanks. A name is the only typed text that may go into an SMS. */
export interface SmsValues {
  name?: string;
  plate?: string;
  pin?: string;
  url?: string;
  /** This is an ISO timestamp. */
  at?: string;
}

export interface SmsMessage {
  kind: SmsKind;
  language: Language;
  values: SmsValues;
  /** The carrier gives up on the text after this long. */
  validityS: number;
}

/** Phone numbers are in E.164 format. Sending resolves once the gateway has accepted the text. */
export interface SmsGateway {
  sendSignInCode(phone: string, code: string): Promise<void>;
  /** Tells whether the operator has registered this kind's template. */
  canSend(kind: SmsKind): boolean;
  send(phone: string, message: SmsMessage): Promise<void>;
}
