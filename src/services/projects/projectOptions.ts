import { TEXT_LIMITS, checkTextLength } from '@/services/textLimits';
import type { Project, ProjectOptions } from '@/types/project.types';
import type { FieldErrors } from '@/types/validation.types';
import { parseInteger } from '@/utils/numberParser';
import { cleanOptionalText } from '@/utils/text';

// With the longest prefix, the longest number still fits the 40 characters of a sample ID.
export const MAX_DIGIT_COUNT = 10;
const MAX_SEQUENCE_NUMBER = 999_999_999;

export const DEFAULT_PROJECT_OPTIONS: ProjectOptions = {
  seqDigitCount: 3,
  collectedBy: null,
  isDepthEnabled: false,
  depthUnit: 'm',
  isQcEnabled: false,
};

type TypedOption = 'nextSeq' | 'seqDigitCount' | 'collectedBy';

export type ProjectOptionsInput = Omit<ProjectOptions, TypedOption> & Record<TypedOption, string>;

export function getOptionsInput(project: Project): ProjectOptionsInput {
  const { nextSeq, seqDigitCount, collectedBy, isDepthEnabled, depthUnit, isQcEnabled } = project;
  return {
    nextSeq: String(nextSeq),
    seqDigitCount: String(seqDigitCount),
    collectedBy: collectedBy ?? '',
    isDepthEnabled,
    depthUnit,
    isQcEnabled,
  };
}

/** `options` is null while any field has an error. */
export function parseOptionsInput(input: ProjectOptionsInput): {
  options: (ProjectOptions & Pick<Project, 'nextSeq'>) | null;
  errors: FieldErrors<TypedOption>;
} {
  const nextSeq = parseInteger(input.nextSeq, { name: 'Next number', min: 0, max: MAX_SEQUENCE_NUMBER });
  const digitCount = parseInteger(input.seqDigitCount, { name: 'Digits', min: 1, max: MAX_DIGIT_COUNT });
  const collectorError = checkTextLength('Collected by', input.collectedBy, TEXT_LIMITS.singleLine);
  const errors = { nextSeq: nextSeq.error, seqDigitCount: digitCount.error, collectedBy: collectorError };
  if (nextSeq.value === undefined || digitCount.value === undefined || collectorError)
    return { options: null, errors };
  const collectedBy = cleanOptionalText(input.collectedBy);
  return {
    options: { ...input, nextSeq: nextSeq.value, seqDigitCount: digitCount.value, collectedBy },
    errors,
  };
}
