import { cleanText, countCharacters, formatInteger } from '@/utils/text';

export const TEXT_LIMITS = {
  projectName: 100,
  idPrefix: 30,
  sampleId: 40,
  singleLine: 500,
  paragraph: 10_000,
} as const;

/** Inputs have no maxLength, which would cut pasted text silently; they show this message. */
export function checkTextLength(label: string, text: string, maxLength: number): string | undefined {
  if (text.length <= maxLength) return undefined;
  const length = countCharacters(cleanText(text));
  if (length <= maxLength) return undefined;
  return `${label} can have up to ${formatInteger(maxLength)} characters. This has ${formatInteger(length)}`;
}
