import { expect, test } from 'vitest';
import { COUNTY_NAMES, countiesWithin, describeDistance, milesBetween } from './counties';

test('London is about 332 miles from Edinburgh, either way', () => {
  expect(Math.abs(milesBetween('Greater London', 'City of Edinburgh') - 332)).toBeLessThan(5);
  expect(milesBetween('City of Edinburgh', 'Greater London')).toBe(milesBetween('Greater London', 'City of Edinburgh'));
});

test('a distance takes in the chosen counties and those near any of them', () => {
  expect(countiesWithin(['Surrey'], 25)).toEqual(['Greater London', 'Surrey', 'West Sussex']);
  expect(countiesWithin(['Surrey', 'Shetland Islands'], 25)).toHaveLength(4);
  expect(countiesWithin(['Kent'], 1000)).toEqual(COUNTY_NAMES);
});

test('a distance is told to the nearest ten miles, and never as none', () => {
  expect(describeDistance('Kent', 'Kent')).toBe('your county');
  expect(describeDistance('Kent', 'Surrey')).toBe('about 50 miles');
  expect(describeDistance('Glasgow City', 'East Dunbartonshire')).toBe('about 10 miles');
});

test('names are unique and have no comma, which separates them in an address', () => {
  expect(new Set(COUNTY_NAMES.filter((name) => !name.includes(','))).size).toBe(COUNTY_NAMES.length);
});
