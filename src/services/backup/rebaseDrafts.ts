import { shallow } from 'zustand/vanilla/shallow';

import { listDrafts } from '@/services/drafts/drafts';
import { SAMPLE_TEXT_FIELDS } from '@/services/samples/formValidation';
import { ENTRY_FIELDS, fixPosition, getEnteredPosition } from '@/services/samples/positionEntry';
import { fillEditForm } from '@/services/samples/sampleForm';
import type { ServiceContext } from '@/services/serviceContext';
import type { Draft, FormPhoto, SampleForm, SampleTextField } from '@/types/sampleForm.types';

import type { SampleConflict } from './restorePlan';

const POSITION_FIELDS: SampleTextField[] = Object.values(ENTRY_FIELDS).flat();
const DEPTH_FIELDS: SampleTextField[] = ['depthFrom', 'depthTo'];

function rebasePhoto(photo: FormPhoto, oldBase: SampleForm, newBase: SampleForm): FormPhoto {
  const [oldPhoto, newPhoto] = [oldBase, newBase].map(({ photos }) =>
    photos.find(({ id }) => id === photo.id),
  );
  if (!oldPhoto || !newPhoto) return photo;
  return photo.caption === oldPhoto.caption ? newPhoto : { ...newPhoto, caption: photo.caption };
}

/** A three-way merge: a value that `form` changed from `oldBase` stays, and any other comes from `newBase`. */
function rebaseForm(form: SampleForm, oldBase: SampleForm, newBase: SampleForm): SampleForm {
  const isTextEdited = (field: SampleTextField): boolean => form.texts[field] !== oldBase.texts[field];
  const isPositionEdited = !shallow(getEnteredPosition(form), oldBase.fixedPosition);
  // Both depths and their unit come from one version.
  const depthSource = DEPTH_FIELDS.some(isTextEdited) ? form : newBase;
  const texts = { ...form.texts };
  for (const field of SAMPLE_TEXT_FIELDS) {
    if (DEPTH_FIELDS.includes(field)) texts[field] = depthSource.texts[field];
    else if (!isTextEdited(field) && !POSITION_FIELDS.includes(field)) texts[field] = newBase.texts[field];
  }
  const mergedForm = {
    ...form,
    texts,
    type: form.type === oldBase.type ? newBase.type : form.type,
    qcRole: form.qcRole === oldBase.qcRole ? newBase.qcRole : form.qcRole,
    depthUnit: depthSource.depthUnit,
    plannedId: newBase.plannedId,
    storedOriginal: newBase.storedOriginal,
    sections: newBase.sections,
    photos: form.photos.map((photo) => rebasePhoto(photo, oldBase, newBase)),
  };
  if (isPositionEdited) return mergedForm;
  const { isManual, entryFormat, fixedPosition } = newBase;
  return fixPosition({ ...mergedForm, isManual, entryFormat }, fixedPosition);
}

/** The edit drafts of the samples that a restore replaces, updated so that saving them does not undo it. */
export async function rebaseEditDrafts(
  context: ServiceContext,
  replacements: SampleConflict[],
): Promise<Draft[]> {
  return (await listDrafts(context)).flatMap((draft) => {
    const replacement = replacements.find(({ stored }) => stored.sample.id === draft.editedSampleUuid);
    if (!replacement) return [];
    const { form } = draft;
    const [oldBase, newBase] = [
      fillEditForm(form, replacement.stored),
      fillEditForm(form, replacement.backup),
    ];
    return { ...draft, form: rebaseForm(form, oldBase, newBase) };
  });
}
