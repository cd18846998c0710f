import { BREED_CHOICES, COUNTY_CHOICES, groupMatches, onlyMatch } from './choiceGroups';

const found = (choices, typed) => groupMatches(choices, typed).flatMap(({ members }) => members.map((m) => m.label));

test('every breed and county is found by its name and by each alias, however it is cased and spaced', () => {
  for (const choices of [BREED_CHOICES, COUNTY_CHOICES])
    for (const { label, aliases } of choices)
      for (const name of [label, ...aliases]) expect(found(choices, `  ${name.toUpperCase()} `)).toContain(label);
});

test('the starts of words are enough, in any order', () => {
  expect(found(COUNTY_CHOICES, 'sus ea')).toEqual(['East Sussex']);
});

test('a region finds its counties when no county has that name', () => {
  expect(found(COUNTY_CHOICES, 'scotland')).toContain('Fife');
});

test('nothing typed lists everything, and nonsense lists nothing', () => {
  expect(found(BREED_CHOICES, '')).toHaveLength(BREED_CHOICES.length);
  expect(found(BREED_CHOICES, 'zzz')).toEqual([]);
});

test.each([
  ['cob', 'cob'],
  ['ISH', 'irishSportHorse'],
  ['irish sport h', 'irishSportHorse'],
  ['welsh section', undefined],
  ['', undefined],
])('submitting %j in the breed list chooses %s', (typed, breed) => {
  expect(onlyMatch(BREED_CHOICES, typed)).toBe(breed);
});
