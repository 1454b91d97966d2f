import { decideFixToStore, refineInitialFix } from '@/services/location/captureFix';

import { buildFix, moveNorth } from '../../support/formBuilders';

const NOW_MS = 1_000_000;
const buildFixAt = (distanceM, accuracyM, ageMs = 0) =>
  buildFix({ lat: moveNorth(-33.5, distanceM), accuracyM, receivedAtMs: NOW_MS - ageMs });
const decideFix = (initialFix, liveFix, isResumed = false) =>
  decideFixToStore({ initialFix, liveFix, nowMs: NOW_MS, isResumed });

describe('refineInitialFix', () => {
  test('replaces a fix worse than the threshold with a better one that agrees', () => {
    const betterFix = buildFixAt(30, 5);

    expect(refineInitialFix(buildFixAt(0, 40), betterFix, 20)).toBe(betterFix);
  });

  test('keeps a poor fix when the better one is elsewhere', () => {
    const initialFix = buildFixAt(0, 40);

    expect(refineInitialFix(initialFix, buildFixAt(80, 5), 20)).toBe(initialFix);
  });

  test('keeps a fix that is within the threshold', () => {
    const initialFix = buildFixAt(0, 20);

    expect(refineInitialFix(initialFix, buildFixAt(5, 3), 20)).toBe(initialFix);
  });
});

describe('decideFixToStore', () => {
  test('has nothing to store without a fix', () => {
    expect(decideFix(null, null)).toEqual({ kind: 'unavailable' });
  });

  test('stores the live fix of an untouched form', () => {
    const liveFix = buildFixAt(0, 4);

    expect(decideFix(null, liveFix)).toEqual({ kind: 'store', fix: liveFix });
  });

  test.each([
    ['initial', 2, 3],
    ['live', 3, 2],
  ])('stores the %s fix when the two are within 10 m and it is more accurate', (_name, initialM, liveM) => {
    expect(decideFix(buildFixAt(0, initialM), buildFixAt(9, liveM)).fix.accuracyM).toBe(2);
  });

  test('asks which position is right after a walk of 80 m', () => {
    expect(decideFix(buildFixAt(0, 4), buildFixAt(80, 4)).kind).toBe('chooseAfterMove');
  });

  test('asks which position is right when two accurate fixes are 11 m apart', () => {
    expect(decideFix(buildFixAt(0, 2), buildFixAt(11, 2)).kind).toBe('chooseAfterMove');
  });

  test('stores a fix that is exactly 10 s old', () => {
    expect(decideFix(null, buildFixAt(0, 4, 10_000)).kind).toBe('store');
  });

  test('asks before storing a fix older than 10 s', () => {
    expect(decideFix(null, buildFixAt(0, 4, 10_001)).kind).toBe('confirmStale');
  });

  test('keeps the initial fix of a resumed draft over a better one nearby', () => {
    expect(decideFix(buildFixAt(0, 30), buildFixAt(25, 3), true).fix.accuracyM).toBe(30);
  });

  test('asks before giving the live fix to a resumed draft that has none', () => {
    expect(decideFix(null, buildFixAt(0, 3), true).kind).toBe('confirmResumed');
  });

  test('stores the initial fix when the signal is lost', () => {
    const initialFix = buildFixAt(0, 8, 60_000);

    expect(decideFix(initialFix, buildFixAt(50, 3, 30_000))).toEqual({ kind: 'store', fix: initialFix });
  });
});
