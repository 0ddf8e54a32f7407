import { afterEach, beforeEach, expect, test } from 'vitest';
import { readSettings, type Environment } from '../../backend/src/config/settings';
import { GatewaySender } from '../../backend/src/sms/gateway-sender';
import { gatewaySettingsSchema } from '../../backend/src/sms/gateway-settings';
import { startMockGateway, type MockGateway } from '../support/mock-gateway';

let gateway: MockGateway;
beforeEach(async () => void (gateway = await startMockGateway()));
afterEach(() => gateway.close());

const SMS_TEXT = '<#> {code} is "your" code & key';
const TEXT = '<#> 012345 is "your" code & key';
const sender = (settings?: Environment) =>
  new GatewaySender(
    readSettings(gatewaySettingsSchema, { ...gateway.settings, SMS_TEXT, SMS_TIMEOUT_SEC: '60', ...settings }),
  );
const send = (settings?: Environment) => sender(settings).sendCode('+919876543210', '012345');

async function posted(contentType: string, SMS_BODY: string) {
  const SMS_HEADERS = JSON.stringify({ 'content-type': contentType, Authorization: 'Basic abc' });
  await send({ SMS_URL: gateway.url, SMS_HEADERS, SMS_BODY });
  expect(gateway.requests.at(-1)).toMatchObject({ method: 'POST', headers: { authorization: 'Basic abc' } });
  return gateway.requests.at(-1)!.body;
}

test.each([200, 202])('a GET that is answered %i has sent the code', async (status) => {
  gateway.answer = status;
  expect(await send()).toEqual({ status: 'sent' });
  expect(gateway.requests[0].method).toBe('GET');
  expect(Object.fromEntries(gateway.requests[0].query)).toEqual({ to: '+919876543210', text: TEXT });
});

test('values are escaped for the body that they go in', async () => {
  const json = await posted('application/json', '{"to":"{digits}","content":"{text}"}');
  expect(JSON.parse(json)).toEqual({ to: '919876543210', content: TEXT });
  const form = await posted('application/x-www-form-urlencoded', 'to={phone}&text={text}');
  expect(Object.fromEntries(new URLSearchParams(form))).toEqual({ to: '+919876543210', text: TEXT });
  expect(await posted('text/xml', '<sms to="{phone}">{text}</sms>')).toBe(
    '<sms to="+919876543210">&#60;#&#62; 012345 is &#34;your&#34; code &#38; key</sms>',
  );
});

test.each([302, 403, 500])('%i is a refusal', async (status) => {
  gateway.answer = status;
  expect(await send()).toEqual({ status: 'refused', cause: `HTTP ${status}` });
});

test('a gateway that hangs leaves the message unconfirmed', async () => {
  gateway.answer = 'hang';
  expect((await send({ SMS_TIMEOUT_SEC: '0.05' })).status).toBe('unconfirmed');
});

test('settings that could never send a code are refused at the start', () => {
  expect(() => sender({ SMS_URL: `${gateway.url}?to={phone}` })).toThrow('{text} or {code}');
  expect(() => sender({ SMS_URL: `${gateway.url}?to={number}&text={text}` })).toThrow('holds {number}');
  expect(() => sender({ SMS_URL: `${gateway.url}?to={{phone}}&text={text}` })).toThrow('holds {{phone}}');
  expect(() => sender({ SMS_URL: gateway.settings.SMS_URL.replace('//', '//me:secret@') })).toThrow('Authorization');
  expect(() => sender({ SMS_BODY: 'to={phone}' })).toThrow('Content-Type');
  expect(() => sender({ SMS_HEADERS: 'Accept: */*' })).toThrow('SMS_HEADERS: must be a JSON object');
});
