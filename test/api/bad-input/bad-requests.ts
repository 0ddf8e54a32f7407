import fc from 'fast-check';
import { formBytes, MULTIPART } from '../../support/samples';
import { awkwardText, nearlyValid, type JsonSchema } from './nearly-valid';

interface Operation {
  parameters: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface OpenApi {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

/** Real values, so that a request gets past the first check. */
export interface Known {
  id: string;
  words: string[];
  images: Buffer[];
}

const mostly = <Value>(usual: fc.Arbitrary<Value>, odd: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 6, arbitrary: usual }, { weight: 1, arbitrary: odd });

function damaged(bytes: Buffer) {
  const place = fc.nat(bytes.length);
  return fc.oneof(
    place.map((end) => bytes.subarray(0, end)),
    fc
      .tuple(place, fc.uint8Array({ minLength: 1, maxLength: 4 }))
      .map(([at, noise]) => Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(at + noise.length)])),
  );
}

function bodies({ requestBody }: Operation, api: OpenApi, known: Known) {
  const json = requestBody?.content['application/json'];
  const isForm = requestBody && !json;
  const whole: fc.Arbitrary<Buffer> = isForm
    ? fc
        .tuple(mostly(fc.constant('drawing'), awkwardText), fc.constantFrom(...known.images).chain(damaged))
        .map((parts) => formBytes(...parts))
    : nearlyValid(json?.schema ?? {}, api.components.schemas, known.words).map((value) =>
        Buffer.from(JSON.stringify(value) ?? ''),
      );
  return fc.record({
    bytes: mostly(whole, whole.chain(damaged)),
    type: mostly<string>(
      fc.constant(isForm ? MULTIPART : 'application/json'),
      fc.constantFrom('text/plain', 'multipart/form-data', 'application/json; charset=utf-16', ';', ''),
    ),
  });
}

export function badRequests(path: string, method: string, api: OpenApi, known: Known) {
  const operation = api.paths[path][method];
  const given = (place: string, value: fc.Arbitrary<string>) =>
    fc.array(
      fc.tuple(
        fc.constantFrom('other', ...operation.parameters.filter((one) => one.in === place).map(({ name }) => name)),
        value,
      ),
      { maxLength: 2 },
    );
  const inUrl = awkwardText.map((text) => text.replace(/[/\\?#.]/g, ''));
  return fc
    .record({
      id: fc.oneof(fc.constant(known.id), inUrl),
      query: given('query', inUrl),
      headers: given('header', fc.oneof(fc.string(), fc.constant('k'.repeat(3000)))),
      body: bodies(operation, api, known),
    })
    .map(({ id, query, headers, body }) => ({
      url: `${path.replace('{id}', () => id)}?${query.map((pair) => pair.join('=')).join('&')}`,
      headers: { ...Object.fromEntries(headers), 'Content-Type': body.type },
      body: method === 'get' ? undefined : new Uint8Array(body.bytes),
    }));
}
