import type { ServiceContext } from '@/services/serviceContext';
import { loadSettings } from '@/services/settings/settingsService';
import { requireRecord } from '@/services/storage/requireRecord';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { FormPhoto, SampleForm, SampleTextField } from '@/types/sampleForm.types';
import { convertToUtm } from '@/utils/utm';

import { SAMPLE_TEXT_FIELDS } from './formValidation';
import { fixPosition } from './positionEntry';
import { loadSampleDetail, type SampleDetail } from './sampleDetail';
import { suggestSampleId } from './sampleIds';

/** Every text field, filled from `values` where it has one. */
function buildTexts(values: Partial<Record<SampleTextField, string | number | null>>): SampleForm['texts'] {
  return Object.fromEntries(
    SAMPLE_TEXT_FIELDS.map((field) => [field, String(values[field] ?? '')]),
  ) as SampleForm['texts'];
}

function convertToFormPhoto({ sampleId, sortIndex, lat, lon, caption, ...fields }: Photo): FormPhoto {
  return { ...fields, coordinates: { lat, lon }, caption: caption ?? '' };
}

async function createEmptyForm(context: ServiceContext, project: Project): Promise<SampleForm> {
  const { coordFormat } = await loadSettings(context);
  return {
    mode: 'capture',
    sampleUuid: context.device.generateUuid(),
    projectId: project.id,
    suggestion: null,
    texts: buildTexts({}),
    type: 'soil',
    qcRole: 'primary',
    plannedId: null,
    depthUnit: project.depthUnit,
    storedOriginal: null,
    sections: {
      hasDepth: project.isDepthEnabled,
      hasQc: project.isQcEnabled,
      hasCollector: project.collectedBy !== null,
    },
    isManual: false,
    entryFormat: coordFormat === 'utm' ? 'utm' : 'degrees',
    hemisphere: null,
    fixedPosition: null,
    copiedFromSampleId: null,
    initialFix: null,
    firstInput: null,
    photos: [],
    importedPhotoPaths: [],
    removedPhotoIds: [],
    isPickerOpen: false,
    isResumed: false,
  };
}

export async function createCaptureForm(context: ServiceContext, projectId: string): Promise<SampleForm> {
  const project = await requireRecord(context, 'projects', projectId);
  const suggestion = await suggestSampleId(context, project);
  const texts = buildTexts({ sampleId: suggestion.sampleId, collectedBy: project.collectedBy });
  return { ...(await createEmptyForm(context, project)), suggestion, texts };
}

/** Gives `form` the stored values of `sample`, and turns on the sections that they need. */
export function fillEditForm(
  form: SampleForm,
  { sample, photos }: Omit<SampleDetail, 'project'>,
): SampleForm {
  const { hasDepth, hasQc, hasCollector } = form.sections;
  const filledForm: SampleForm = {
    ...form,
    mode: 'edit',
    sampleUuid: sample.id,
    texts: buildTexts(sample),
    type: sample.type,
    qcRole: sample.qcRole,
    plannedId: sample.plannedId,
    depthUnit: sample.depthUnit ?? form.depthUnit,
    storedOriginal: { originalUuid: sample.originalUuid, originalSampleId: sample.originalSampleId },
    sections: {
      hasDepth: hasDepth || sample.locationId !== null || sample.depthUnit !== null,
      hasQc: hasQc || sample.qcRole !== 'primary',
      hasCollector: hasCollector || sample.collectedBy !== null,
    },
    isManual: sample.positionSource === 'manual',
    entryFormat: convertToUtm(sample) ? form.entryFormat : 'degrees',
    photos: photos.map(convertToFormPhoto),
  };
  return fixPosition(filledForm, sample);
}

export async function createEditForm(context: ServiceContext, sampleUuid: string): Promise<SampleForm> {
  const detail = await loadSampleDetail(context, sampleUuid);
  return fillEditForm(await createEmptyForm(context, detail.project), detail);
}
