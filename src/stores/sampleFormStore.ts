import { createStore, type StoreApi } from 'zustand';

import { isFirstFixLate, refineInitialFix } from '@/services/location/captureFix';
import { isFixStale } from '@/services/location/fixRules';
import type { PositionTracker } from '@/services/location/positionTracker';
import { addPhotoToForm } from '@/services/samples/formPhotos';
import { fixPosition } from '@/services/samples/positionEntry';
import type { PositionFix } from '@/types/location.types';
import type { Unsubscribe } from '@/types/platform.types';
import type { SamplePosition } from '@/types/sample.types';
import type { FormPhoto, SampleForm, SampleTextField } from '@/types/sampleForm.types';
import type { FieldErrors } from '@/types/validation.types';
import { getDeviceOffsetMinutes } from '@/utils/localTime';

export interface SampleFormState {
  form: SampleForm;
  /** Errors that need the database, which arrive a moment after the keystroke. */
  lookupErrors: FieldErrors<SampleTextField>;
  /** Photos that are picked and still being processed. */
  pendingPhotoCount: number;
  /** The draft is written only while "open". Once "closed", leaving needs no question. */
  phase: 'open' | 'saving' | 'closed';
  /** Why the last write of the draft failed. */
  draftError: string | null;
}

export interface SampleFormStore extends StoreApi<SampleFormState> {
  tracker: PositionTracker;
  /** Applies a change made by the user. The first one sets the capture time and `initialFix`. */
  applyInput(changes: Partial<SampleForm>): void;
  setTexts(texts: Partial<SampleForm['texts']>): void;
  setFixedPosition(position: SamplePosition): void;
  /** Drops a copied or averaged position. */
  switchToLiveFix(): void;
  /** Keeps `initialFix` and the manual switch in step with the tracker, until the result is called. */
  followTracker(): Unsubscribe;
  addPhoto(photo: FormPhoto): void;
  removePhoto(photoId: string): void;
  setPhotoCaption(photoId: string, caption: string): void;
}

export function createSampleFormStore(
  initialForm: SampleForm,
  tracker: PositionTracker,
  accuracyWarnM: number,
): SampleFormStore {
  const store = createStore<SampleFormState>(() => ({
    form: initialForm,
    lookupErrors: {},
    pendingPhotoCount: 0,
    phase: 'open',
    draftError: null,
  }));
  const getForm = (): SampleForm => store.getState().form;
  const updateForm = (changes: Partial<SampleForm>): void =>
    store.setState({ form: { ...getForm(), ...changes } });

  function offerFix(fix: PositionFix | null): void {
    const { fixedPosition, firstInput, initialFix, isResumed } = getForm();
    if (fixedPosition || isResumed || !firstInput || !fix || isFixStale(fix, Date.now())) return;
    const refinedFix = refineInitialFix(initialFix, fix, accuracyWarnM);
    if (refinedFix !== initialFix) updateForm({ initialFix: refinedFix });
  }

  /** Opens the manual fields when location is denied, and closes them if it is granted before any is typed. */
  function followPermission(isDenied: boolean): void {
    const { fixedPosition, initialFix, texts } = getForm();
    const isTyped = [texts.lat, texts.lon, texts.easting, texts.northing].some(Boolean);
    if (!fixedPosition && !initialFix && !isTyped) updateForm({ isManual: isDenied });
  }

  const followTracker = (): Unsubscribe =>
    tracker.store.subscribe(({ fix, access }, previous) => {
      if (fix && fix !== previous.fix) {
        if (isFirstFixLate(getForm(), fix)) updateForm({ isResumed: true });
        offerFix(fix);
      }
      if ((access === 'denied') !== (previous.access === 'denied')) followPermission(access === 'denied');
    });

  function applyInput(changes: Partial<SampleForm>): void {
    if (getForm().firstInput) return updateForm(changes);
    const now = new Date();
    updateForm({
      ...changes,
      firstInput: { time: now.toISOString(), offsetMinutes: getDeviceOffsetMinutes(now) },
    });
    offerFix(tracker.store.getState().fix);
  }

  return {
    ...store,
    tracker,
    applyInput,
    setTexts: (texts) => applyInput({ texts: { ...getForm().texts, ...texts } }),
    followTracker,
    setFixedPosition: (position) => applyInput({ ...fixPosition(getForm(), position), isManual: false }),
    switchToLiveFix() {
      applyInput({ ...fixPosition(getForm(), null), isManual: false, initialFix: null, isResumed: false });
      offerFix(tracker.store.getState().fix);
    },
    addPhoto: (photo) => applyInput(addPhotoToForm(getForm(), photo)),
    removePhoto: (photoId) =>
      applyInput({
        photos: getForm().photos.filter((photo) => photo.id !== photoId),
        removedPhotoIds: [...getForm().removedPhotoIds, photoId],
      }),
    setPhotoCaption: (photoId, caption) =>
      applyInput({
        photos: getForm().photos.map((photo) => (photo.id === photoId ? { ...photo, caption } : photo)),
      }),
  };
}

export interface SampleFormProps {
  store: SampleFormStore;
}
