import type { ServiceContext } from '@/services/serviceContext';
import type { ParseResult } from '@/types/validation.types';
import type { Settings } from '@/types/settings.types';

const MAX_ACCURACY_WARNING_M = 1000;

const DEFAULT_SETTINGS: Settings = {
  coordFormat: 'dd',
  photoQuality: 'compressed',
  accuracyWarnM: 20,
  placeLookup: false,
  siteMapId: null,
};

export async function loadSettings({ repository }: ServiceContext): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await repository.getSettings()) };
}

export function parseAccuracyThreshold(text: string): ParseResult<number> {
  const thresholdM = Number(/^\s*(\d+)\s*m?\s*$/i.exec(text)?.[1]);
  return thresholdM >= 1 && thresholdM <= MAX_ACCURACY_WARNING_M
    ? { value: thresholdM }
    : { error: 'Enter a whole number of metres from 1 to 1,000' };
}
