import type { ServiceContext } from '@/services/serviceContext';
import type { Sample } from '@/types/sample.types';
import { logError } from '@/utils/errors';
import { areCoordinatesEqual } from '@/utils/geometry';

/** Runs after Save and never rejects: a failed lookup leaves `placeName` empty. */
export async function fillPlaceName(context: ServiceContext, sample: Sample): Promise<void> {
  if (!context.reverseGeocoder || sample.placeName !== null) return;
  try {
    const placeName = await context.reverseGeocoder.lookUpPlaceName({ lat: sample.lat, lon: sample.lon });
    if (placeName === null) return;
    await context.runExclusive(async () => {
      // The sample may have been edited, moved or deleted during the lookup.
      const currentSample = await context.repository.getRecord('samples', sample.id);
      if (!currentSample || !areCoordinatesEqual(currentSample, sample)) return;
      await context.commitChanges({ save: { samples: [{ ...currentSample, placeName }] } });
    });
  } catch (error) {
    logError('lookUpPlaceName', error);
  }
}
