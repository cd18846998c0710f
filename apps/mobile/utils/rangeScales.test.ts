import fc from 'fast-check';
import { edgesOf, MEASURES, scaleFor, valueAtEdge } from './rangeScales';
import { applyTyped } from './typedBounds';

const SCALES = ['height', 'price', 'age'].flatMap((measure) =>
  [undefined, 'horse', 'pony'].map((species) => ({ measure, scale: scaleFor(measure, { species }) })),
);

it('puts the thumbs back on the edges that their boxes came from', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SCALES), fc.nat(), fc.nat(), ({ measure, scale }, a, b) => {
      const low = a % scale.bars.length;
      const high = low + 1 + (b % (scale.bars.length - low));
      const text = (value) => (value === undefined ? 'Any' : MEASURES[measure].format(value));
      const { search, errors } = applyTyped(
        {},
        {
          [`${measure}Min`]: text(valueAtEdge(scale, 'min', low)),
          [`${measure}Max`]: text(valueAtEdge(scale, 'max', high)),
        },
      );
      expect(errors).toEqual({});
      expect(edgesOf(scale, search[`${measure}Min`], search[`${measure}Max`])).toEqual([low, high]);
    }),
    { seed: 7, numRuns: 500 },
  );
});

it('follows 14.3 hands with 15.0', () => {
  const heights = scaleFor('height', { species: 'horse' }).bars.map(({ min }) => min);
  expect(heights.slice(0, 3)).toEqual([14.3, 15, 15.1]);
});

it('keeps the thumbs on the slider for values beyond its ends', () => {
  expect(edgesOf(scaleFor('height', { species: 'horse' }), 10, 12)).toEqual([0, 1]);
  expect(edgesOf(scaleFor('height', { species: 'pony' }), 16, 17)).toEqual([30, 31]);
});

it('reads the boxes as people type, and leaves a range with an error as it was', () => {
  const typed = { heightMin: '148cm', priceMin: '£0', priceMax: '12.5k', ageMin: '9yo' };
  expect(applyTyped({ ageMax: 6, priceMin: 500 }, typed)).toEqual({
    search: { heightMin: 14.2, priceMax: 1_250_000, ageMax: 6 },
    errors: { age: { at: 'ageMin', message: 'The minimum age is above the maximum' } },
  });
});
