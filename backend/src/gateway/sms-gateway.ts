export interface SmsGateway {
  /** Resolves once the gateway has accepted the message. The phone number is in E.164 format. */
  sendSignInCode(phone: string, code: string): Promise<void>;
}
