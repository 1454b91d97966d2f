import { isAccuracyLow } from '@/services/location/fixRules';

test.each([
  [20, false],
  [20.1, true],
  [null, false],
])('with a threshold of 20 m, an accuracy of %s m is low: %s', (accuracyM, expected) => {
  expect(isAccuracyLow(accuracyM, 20)).toBe(expected);
});
