import { format } from 'date-fns/format';

import type { ExportFormat } from '@/types/export.types';
import type { Sample } from '@/types/sample.types';

import { escapeFileName } from './escaping';

// NFKD can expand one character into many, and file systems allow 255 bytes.
const MAX_STEM_LENGTH = 100;

function buildStem(text: string, fallback: string): string {
  return escapeFileName(text, fallback).slice(0, MAX_STEM_LENGTH);
}

/** "North-Ridge_2026-03-02_0830", in the device's zone. */
export function buildProjectFileStem(projectName: string, date: Date): string {
  return `${buildStem(projectName, 'Samples')}_${format(date, 'yyyy-MM-dd_HHmm')}`;
}
export function buildExportFileName(projectName: string, exportFormat: ExportFormat, date: Date): string {
  return `${buildProjectFileStem(projectName, date)}.${exportFormat}`;
}

/**
 * Maps each `Sample.id` to a file name stem that is unique in any letter case. An ID that needs no escaping keeps
 * its own text, so that a photo is never named after another sample; the others take "--2", "--3" on a collision.
 */
export function assignPhotoStems(samples: readonly Sample[]): Map<string, string> {
  const candidates = samples.map(({ id, sampleId }) => {
    const baseStem = buildStem(sampleId, 'sample');
    return { id, baseStem, isVerbatim: baseStem === sampleId };
  });
  const stems = new Map<string, string>();
  const usedKeys = new Set<string>();
  const lastSuffixes = new Map<string, number>();

  for (const { id, baseStem } of candidates.sort((a, b) => Number(b.isVerbatim) - Number(a.isVerbatim))) {
    let suffix = lastSuffixes.get(baseStem) ?? 1;
    let stem = baseStem;
    while (usedKeys.has(stem.toLowerCase())) {
      suffix += 1;
      stem = `${baseStem}--${suffix}`;
    }
    lastSuffixes.set(baseStem, suffix);
    usedKeys.add(stem.toLowerCase());
    stems.set(id, stem);
  }
  return stems;
}
