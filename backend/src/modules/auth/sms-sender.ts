/** "unconfirmed": no answer came in time, so the message may have gone. `cause` is logged, so it holds no number or code. */
export type SmsOutcome = { status: 'sent' } | { status: 'refused' | 'unconfirmed'; cause: string };

export interface SmsSender {
  sendCode(phone: string, code: string): Promise<SmsOutcome>;
}

export const SMS_SENDER = Symbol('SMS sender');
