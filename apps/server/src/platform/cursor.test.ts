import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { decodeCursor, encodeCursor } from './cursor';

const shape = z.tuple([z.int().nullable(), z.string()]);

test('a cursor gives back the values put in it, and needs no escaping in an address', () => {
  fc.assert(
    fc.property(fc.option(fc.maxSafeInteger()), fc.string({ unit: 'binary' }), (number, text) => {
      const cursor = encodeCursor([number, text]);
      expect(encodeURIComponent(cursor)).toBe(cursor);
      expect(decodeCursor(shape, cursor)).toEqual([number, text]);
    }),
    { seed: 1 },
  );
});

test('any other text is refused with a 400 that names the cursor', () => {
  const otherJson = fc.jsonValue().filter((value) => !shape.safeParse(value).success);
  const encoded = otherJson.map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), encoded), (text) => {
      expect(() => decodeCursor(shape, text)).toThrow(
        expect.objectContaining({ status: 400, fields: { cursor: expect.any(String) } }),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
