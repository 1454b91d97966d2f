import type { PositionFix } from '@/types/location.types';
import type { SampleForm } from '@/types/sampleForm.types';

import { doFixesAgree, isFixStale, pickMoreAccurateFix } from './fixRules';

// A cold GPS start takes a minute or two. After much longer, the user may have left the sample.
const MAX_FIRST_FIX_DELAY_MS = 5 * 60_000;

/** Such a form is treated as resumed, so that it takes no position without a question. */
export function isFirstFixLate(
  { firstInput, initialFix, fixedPosition, isResumed }: SampleForm,
  fix: PositionFix,
): boolean {
  if (!firstInput || initialFix || fixedPosition || isResumed) return false;
  return fix.receivedAtMs - Date.parse(firstInput.time) > MAX_FIRST_FIX_DELAY_MS;
}

/** The form's `initialFix` after `newFix` arrives. It improves only while it is worse than the threshold. */
export function refineInitialFix(
  initialFix: PositionFix | null,
  newFix: PositionFix,
  accuracyWarnM: number,
): PositionFix {
  if (!initialFix) return newFix;
  const isAccurateEnough = (initialFix.accuracyM ?? Infinity) <= accuracyWarnM;
  if (isAccurateEnough || !doFixesAgree(initialFix, newFix)) return initialFix;
  return pickMoreAccurateFix(initialFix, newFix);
}

export type FixDecision =
  | { kind: 'unavailable' }
  | { kind: 'store'; fix: PositionFix }
  | { kind: 'confirmStale' | 'confirmResumed'; fix: PositionFix }
  | { kind: 'chooseAfterMove'; initialFix: PositionFix; liveFix: PositionFix };

interface FixCandidates {
  initialFix: PositionFix | null;
  liveFix: PositionFix | null;
  nowMs: number;
  /** The form was restored from a draft, possibly far from its sample. */
  isResumed: boolean;
}

/** Which fix Save stores, or what it must ask first. */
export function decideFixToStore({ initialFix, liveFix, nowMs, isResumed }: FixCandidates): FixDecision {
  if (!liveFix || isFixStale(liveFix, nowMs)) {
    if (initialFix) return { kind: 'store', fix: initialFix };
    return liveFix ? { kind: 'confirmStale', fix: liveFix } : { kind: 'unavailable' };
  }
  if (!initialFix) return { kind: isResumed ? 'confirmResumed' : 'store', fix: liveFix };
  if (!doFixesAgree(initialFix, liveFix)) return { kind: 'chooseAfterMove', initialFix, liveFix };
  return { kind: 'store', fix: isResumed ? initialFix : pickMoreAccurateFix(initialFix, liveFix) };
}
