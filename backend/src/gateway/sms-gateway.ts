export interface SmsGateway {
  /** Resolves once the gateway has taken the message. The phone number is in E.164. */
  sendSignInCode(phone: string, code: string): Promise<void>;
}
