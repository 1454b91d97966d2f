import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type { Photo } from '@/types/photo.types';
import type { SamplePosition } from '@/types/sample.types';
import type { FormPhoto, SampleForm, SampleTextField } from '@/types/sampleForm.types';
import { formatDecimalDegrees } from '@/utils/coordinateFormat';

import { suggestSampleId } from './sampleIds';

const EMPTY_TEXTS: Record<SampleTextField, string> = {
  sampleId: '',
  description: '',
  lithology: '',
  colour: '',
  moisture: '',
  condition: '',
  notes: '',
  lat: '',
  lon: '',
};

const UNTOUCHED_STATE = {
  initialFix: null,
  firstInput: null,
  importedPhotoPaths: [],
  removedPhotoIds: [],
  isPickerOpen: false,
  isResumed: false,
} satisfies Partial<SampleForm>;

export function getSamplePosition({
  lat,
  lon,
  altitude,
  accuracyM,
  positionSource,
}: SamplePosition): SamplePosition {
  return { lat, lon, altitude, accuracyM, positionSource };
}

/** What the manual fields hold for `position` until the user changes them. */
export function getCoordinateTexts(position: SamplePosition): Pick<SampleForm['texts'], 'lat' | 'lon'> {
  return { lat: formatDecimalDegrees(position.lat), lon: formatDecimalDegrees(position.lon) };
}

function convertToFormPhoto({ sampleId, sortIndex, lat, lon, caption, ...fields }: Photo): FormPhoto {
  return { ...fields, coordinates: { lat, lon }, caption: caption ?? '' };
}

export async function createCaptureForm(context: ServiceContext, projectId: string): Promise<SampleForm> {
  const suggestion = await suggestSampleId(context, await requireRecord(context, 'projects', projectId));
  return {
    mode: 'capture',
    sampleUuid: context.device.generateUuid(),
    projectId,
    suggestion,
    texts: { ...EMPTY_TEXTS, sampleId: suggestion.sampleId },
    type: 'soil',
    isManual: false,
    fixedPosition: null,
    photos: [],
    ...UNTOUCHED_STATE,
  };
}

export async function createEditForm(context: ServiceContext, sampleUuid: string): Promise<SampleForm> {
  const sample = await requireRecord(context, 'samples', sampleUuid);
  const photos = await context.repository.listSamplePhotos(sampleUuid);
  return {
    mode: 'edit',
    sampleUuid,
    projectId: sample.projectId,
    suggestion: null,
    texts: {
      sampleId: sample.sampleId,
      description: sample.description,
      lithology: sample.lithology ?? '',
      colour: sample.colour ?? '',
      moisture: sample.moisture ?? '',
      condition: sample.condition ?? '',
      notes: sample.notes,
      ...getCoordinateTexts(sample),
    },
    type: sample.type,
    isManual: sample.positionSource === 'manual',
    fixedPosition: getSamplePosition(sample),
    photos: photos.map(convertToFormPhoto),
    ...UNTOUCHED_STATE,
  };
}
