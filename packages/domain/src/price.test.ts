import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPrice, priceOrLoan, PRICE_NEEDED, readPrice } from './price';

test.each([
  '12500',
  '12,500',
  '£12,500',
  '£12,500.00',
  '12 500',
  '12.5k',
  '£12,500 ono',
  '£ 12.5K OVNO',
  'GBP 12500',
  '12500 pounds',
  '12,500 o.n.o.',
  '12.5 grand',
  '£12,500.',
  '12\u00a0500',
])('%s is £12,500', (typed) => expect(readPrice(typed)).toEqual({ ok: true, value: 1_250_000 }));

test.each([
  ['19.99', 1999],
  ['19.9', 1990],
  ['1', 100],
  ['500k', 50_000_000],
])('%s is %d pence', (typed, value) => expect(readPrice(typed)).toEqual({ ok: true, value }));

test.each(['12,50', '12.500', '1e3', '1,2345', '€5000', '5000-6000'])('%s is refused as unclear', (typed) => {
  expect(readPrice(typed)).toEqual({ ok: false, message: expect.stringContaining('unclear') });
});

test.each(['POA', '', '0', '0.99', '500001', '-5', '501k'])('%s is refused with the range', (typed) => {
  expect(readPrice(typed)).toEqual({ ok: false, message: PRICE_NEEDED });
});

test('any price reads back from the way that it is shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 50_000_000 }), (value) => {
      expect(readPrice(formatPrice(value))).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});

test('pence show only when there are some, and a loan has no price', () => {
  expect([1_250_000, 1905, null].map(priceOrLoan)).toEqual(['£12,500', '£19.05', 'Loan']);
});
