import { readBirthYear } from '@horse-marketplace/domain/age';
import { formatHands } from '@horse-marketplace/domain/height';
import { missingForPublish } from '@horse-marketplace/domain/listingRules';
import { listingFields } from '@horse-marketplace/domain/schemas/listings';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededDice } from '../dice';
import { inventAdvert } from './inventAdvert';

const now = new Date('2027-03-01T12:00:00Z');
const forEveryAdvert = (check) =>
  fc.assert(
    fc.property(fc.integer(), (seed) => void check(inventAdvert(seededDice(seed), now))),
    { seed: 1, numRuns: 2000 },
  );
const market = (seed, length) => {
  const dice = seededDice(seed);
  return Array.from({ length }, () => inventAdvert(dice, now));
};

test('every advert passes the schema unchanged and is ready to publish', () => {
  forEveryAdvert((advert) => {
    expect(listingFields.parse(advert)).toEqual(advert);
    expect(missingForPublish({ ...advert, photoCount: 1 })).toEqual({});
    expect(readBirthYear(String(advert.birthYear), now).ok).toBe(true);
    expect(advert.type === 'sale' ? advert.loanTerms : advert.pricePence).toBeNull();
  });
});

test('a description agrees with the facts beside it', () => {
  forEveryAdvert(({ description, name, heightHands, colour, sex, traits, loanTerms }) => {
    for (const fact of [name, formatHands(heightHands), colour.toLowerCase()]) expect(description).toContain(fact);
    expect(description).not.toMatch(sex === 'mare' ? /\b(he|his|gelding|colt)\b/i : /\b(she|her|mare|filly)\b/i);
    expect(/vetting/.test(description)).toBe(traits.includes('openToVetting'));
    expect(description + loanTerms).not.toMatch(/[{}]|undefined/);
  });
});

test('a seed always gives the same adverts, and another seed gives others', () => {
  expect(market(7, 20)).toEqual(market(7, 20));
  expect(market(7, 20)).not.toEqual(market(8, 20));
});

test('the market has about one loan in eight, and horses that suit their breeds', () => {
  const adverts = market(1, 10_000);
  const ofBreed = (id) => adverts.filter(({ breed }) => breed === id);
  expect(adverts.filter(({ type }) => type === 'loan').length / adverts.length).toBeCloseTo(1 / 8, 1);
  expect(Math.max(...ofBreed('shetland').map(({ heightHands }) => heightHands))).toBeLessThanOrEqual(10.2);
  expect(new Set(ofBreed('friesian').map(({ colour }) => colour))).toEqual(new Set(['Black']));
  expect(ofBreed('cob').length).toBeGreaterThan(ofBreed('shire').length * 10);
});
