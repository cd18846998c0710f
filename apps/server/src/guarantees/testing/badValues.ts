import fc from 'fast-check';
import * as z from 'zod';

// prettier-ignore
const AWKWARD = [
  null, true, false, [], [[]], [null], {}, { length: 1e9 }, { toString: 1 }, { $gt: '' },
  0, -1, 0.5, 15.4, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324,
  '', ' ', '\n', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u202e', '\ufffd', 'İß', '🐴'.repeat(41), 'x'.repeat(5000),
  'null', 'NaN', 'Infinity', '-0', '1e999', '0x10', '99999999999999999999', '__proto__', 'constructor',
  '%', '%_\\', "'", '"', '{a,b}', ',', '..', '../..', '<b>', '(((', '$1', '00000000-0000-0000-0000-000000000000',
];

const anything = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

const around = (...bounds) => bounds.flatMap((bound) => (bound === undefined ? [] : [bound - 1, bound, bound + 1]));

/** Values of the right kind, which get further in than the wrong kind does: at, inside and just past each bound. */
function nearly(schema) {
  const { type, anyOf, properties, items, minimum, maximum, minLength, maxLength } = schema;
  if (anyOf) return fc.oneof(...anyOf.map(nearly));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (properties) return fieldsOf(schema);
  if (type === 'array') return fc.array(valueOf(items), { maxLength: 15 });
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || type === 'number') {
    return fc.oneof(fc.constantFrom(1, ...around(minimum, maximum)), fc.integer(), fc.double({ min: 0, max: 40 }));
  }
  const lengths = fc.constantFrom(12, ...around(minLength, maxLength).filter((length) => length >= 0));
  return fc.tuple(fc.constantFrom('a', '🐴', 'e\u0301', '9', ' '), lengths).map(([unit, count]) => unit.repeat(count));
}

const valueOf = (schema) => fc.oneof({ weight: 3, arbitrary: anything }, { weight: 2, arbitrary: nearly(schema) });

function fieldsOf({ properties }) {
  const field = ([name, schema]) => fc.tuple(fc.constant(name), fc.option(valueOf(schema), { nil: undefined }));
  return fc
    .array(fc.oneof(...Object.entries(properties).map(field)), { minLength: 1, maxLength: 3 })
    .map(Object.fromEntries);
}

/** New values for one to three of a schema's fields, to lay over a well-formed request. Undefined leaves one out. */
export function faultsIn(schema) {
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return fieldsOf(described.anyOf?.[0] ?? described);
}

const FORM_START = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

/** Whole bodies that are cut short, too large, of the wrong shape or labelled as something else. */
export const brokenBodies = fc.record({
  body: fc.oneof(
    anything.map((value) => JSON.stringify(value)),
    fc.tuple(fc.json(), fc.nat(20)).map(([json, length]) => json.slice(0, length)),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.constantFrom('['.repeat(30_000), `"${'x'.repeat(70_000)}"`, '{"__proto__":{}}'),
    fc.constantFrom(
      FORM_START,
      `${FORM_START}abc`,
      `${FORM_START}\r\n--cut--\r\n`,
      '--cut\r\nbad\r\n\r\n\r\n--cut--',
      '--cut--',
    ),
  ),
  headers: fc.record({
    'content-type': fc.constantFrom(
      'application/json',
      'multipart/form-data; boundary=cut',
      'multipart/form-data',
      'text/plain',
      'application/xml',
      ';',
    ),
  }),
});

const instants = fc.oneof(
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9999999Z', '2024-02-30T00:00:00Z', '2024-02-29T00:00Z'),
  fc.constant(`2024-01-01T00:00:00.${'1'.repeat(300)}Z`),
);
const sortValues = fc.oneof(instants, fc.maxSafeInteger(), fc.nat(), fc.constantFrom(...around(2 ** 31)), anything);
const ids = fc.oneof({ weight: 5, arbitrary: fc.uuid() }, { weight: 1, arbitrary: anything });

/** Cursors in the shapes that the lists give out, with any values in them. */
export const forgedCursors = fc
  .oneof(fc.tuple(sortValues, ids), fc.tuple(fc.constantFrom('newest', 'priceAsc', 'priceDesc'), sortValues, ids))
  .map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'));
