import { OperatorError } from '../common/run-command';
import type { SmsOutcome, SmsSender } from '../modules/auth/sms-sender';
import type { GatewaySettings } from './gateway-settings';

type Escape = (value: string) => string;

const PLACEHOLDER = /\{(phone|digits|text|code)\}/g;

const ESCAPES: [contentType: RegExp, escape: Escape][] = [
  [/json/i, (value) => JSON.stringify(value).slice(1, -1)],
  [/x-www-form-urlencoded/i, encodeURIComponent],
  [/xml/i, (value) => value.replace(/[<>&'"]/g, (sign) => `&#${sign.charCodeAt(0)};`)],
];

function fill(template: string, values: Record<string, string>, escape: Escape): string {
  return template.replace(PLACEHOLDER, (_, name: string) => escape(values[name]));
}

function checkTemplates({ SMS_URL, SMS_BODY = '', SMS_METHOD }: GatewaySettings): void {
  const templates = SMS_URL + SMS_BODY;
  const unknown = /\{\{\w+\}\}/.exec(templates) ?? /\{\w+\}/.exec(templates.replace(PLACEHOLDER, ''));
  if (unknown)
    throw new OperatorError(`SMS_URL or SMS_BODY holds ${unknown[0]}. Use {phone}, {digits}, {text} or {code}.`);
  if (!/\{(phone|digits)\}/.test(templates) || !/\{(text|code)\}/.test(templates)) {
    throw new OperatorError('Between them, SMS_URL and SMS_BODY must hold {phone} or {digits}, and {text} or {code}.');
  }
  if (new URL(SMS_URL).username) {
    throw new OperatorError('SMS_URL cannot start with user:password@. Put an Authorization header in SMS_HEADERS.');
  }
  if (SMS_BODY && SMS_METHOD === 'GET') throw new OperatorError('SMS_BODY cannot be sent with SMS_METHOD=GET.');
}

function bodyEscape({ SMS_HEADERS }: GatewaySettings): Escape {
  const known = ESCAPES.find(([contentType]) => contentType.test(SMS_HEADERS.get('Content-Type') ?? ''));
  if (!known)
    throw new OperatorError('With SMS_BODY, SMS_HEADERS must give a Content-Type of JSON, XML or a URL-encoded form.');
  return known[1];
}

/** Sends through any HTTP gateway that the settings describe. */
export class GatewaySender implements SmsSender {
  private readonly body?: { template: string; escape: Escape };

  constructor(private readonly settings: GatewaySettings) {
    checkTemplates(settings);
    if (settings.SMS_BODY) this.body = { template: settings.SMS_BODY, escape: bodyEscape(settings) };
  }

  async sendCode(phone: string, code: string): Promise<SmsOutcome> {
    const { SMS_URL, SMS_METHOD, SMS_HEADERS, SMS_TEXT, SMS_TIMEOUT_SEC } = this.settings;
    const values = { phone, digits: phone.slice(1), code, text: SMS_TEXT.replaceAll('{code}', code) };
    const signal = AbortSignal.timeout(Math.ceil(SMS_TIMEOUT_SEC * 1000));
    try {
      const response = await fetch(fill(SMS_URL, values, encodeURIComponent), {
        method: SMS_METHOD ?? (this.body ? 'POST' : 'GET'),
        headers: SMS_HEADERS,
        body: this.body && fill(this.body.template, values, this.body.escape),
        // A redirect to a login page would otherwise end in a 200.
        redirect: 'manual',
        signal,
      });
      await response.body?.cancel().catch(() => undefined);
      return response.ok ? { status: 'sent' } : { status: 'refused', cause: `HTTP ${response.status}` };
    } catch (error) {
      if (signal.aborted) return { status: 'unconfirmed', cause: `no answer in ${SMS_TIMEOUT_SEC} s` };
      // Only the code of the failure: its message may quote the URL, and so the number.
      return { status: 'refused', cause: (error as { cause?: { code?: string } }).cause?.code ?? 'no connection' };
    }
  }
}
