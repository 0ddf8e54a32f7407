import type { App, SmsOutcome, SmsSender } from '@billetwise/backend';
import { normalisePhone } from '@billetwise/core';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** Keeps each number's last code instead of sending it. */
export class SmsStandIn implements SmsSender {
  private readonly codes = new Map<string, string>();

  constructor(private readonly onCode?: (phone: string, code: string) => void) {}

  async sendCode(phone: string, code: string): Promise<SmsOutcome> {
    this.codes.set(phone, code);
    this.onCode?.(phone, code);
    return { status: 'sent' };
  }

  /** Adds GET /dev/sms?phone=, for this machine alone, and not for other sites open in its browser. */
  serve(app: App): void {
    const server = app.getHttpAdapter().getInstance();
    server.get<{ Querystring: { phone?: string } }>(
      '/dev/sms',
      { config: { cors: false } as object },
      ({ socket, query }, reply) => {
        // A "+" that was not escaped arrives as a space.
        const phone = normalisePhone(String(query.phone).replace(/^[ +]*/, '+'));
        const code = LOOPBACK.test(socket.remoteAddress ?? '') && phone && this.codes.get(phone);
        if (code) reply.send({ code });
        else reply.callNotFound();
      },
    );
  }
}
