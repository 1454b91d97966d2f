import type { CoordinateAxis, Coordinates, Hemisphere } from './geo.types';
import type { PositionFix } from './location.types';
import type { Photo } from './photo.types';
import type {
  DepthUnit,
  ObservationField,
  OriginalLink,
  QcRole,
  SamplePosition,
  SampleType,
} from './sample.types';

export type PositionTextField = CoordinateAxis | 'zone' | 'easting' | 'northing';
type ProgrammeTextField = 'locationId' | 'depthFrom' | 'depthTo' | 'originalSampleId' | 'collectedBy';
export type SampleTextField =
  'sampleId' | 'description' | ObservationField | 'notes' | PositionTextField | ProgrammeTextField;

export interface FormPhoto extends Omit<Photo, 'sampleId' | 'lat' | 'lon' | 'sortIndex' | 'caption'> {
  /** Null until Save gives it the sample's position. */
  coordinates: Coordinates | null;
  caption: string;
}

export interface SampleIdSuggestion {
  sampleId: string;
  sequenceNumber: number;
}

/** Everything that the Capture and Edit forms hold. Plain data, so that it can be stored as JSON. */
export interface SampleForm {
  mode: 'capture' | 'edit';
  /** Assigned when the form opens, so that saving twice cannot make two samples. */
  sampleUuid: string;
  projectId: string;
  suggestion: SampleIdSuggestion | null;
  /** As typed. */
  texts: Record<SampleTextField, string>;
  type: SampleType;
  qcRole: QcRole;
  plannedId: string | null;
  depthUnit: DepthUnit;
  /** The link that the edited sample had, which stays valid after its original is deleted. */
  storedOriginal: OriginalLink | null;
  /** The optional sections: those that the project turns on, and those that the sample has values for. */
  sections: { hasDepth: boolean; hasQc: boolean; hasCollector: boolean };
  isManual: boolean;
  entryFormat: 'degrees' | 'utm';
  /** For UTM entry. Null until the user chooses, because a zone's letter is ambiguous. */
  hemisphere: Hemisphere | null;
  /** A position that is stored as it is. Null follows the live fix. */
  fixedPosition: SamplePosition | null;
  /** `sampleId` of the sample that `fixedPosition` was copied from. */
  copiedFromSampleId: string | null;
  initialFix: PositionFix | null;
  /** The time of the user's first input; null while the form is untouched. */
  firstInput: { time: string; offsetMinutes: number } | null;
  photos: FormPhoto[];
  /** Every photo file that this form wrote, including those removed since. */
  importedPhotoPaths: string[];
  /** Save deletes only these, so that a photo restored while the draft waited is kept. */
  removedPhotoIds: string[];
  /** True while the camera or gallery is open, so that its result finds this form after a kill. */
  isPickerOpen: boolean;
  /** A resumed form may be far from its sample, so it takes no new fix without a question. */
  isResumed: boolean;
}

export interface Draft {
  /** The project's id for a capture draft and the sample's for an edit draft, so there is one of each. */
  id: string;
  projectId: string;
  /** Deletes an edit draft with its sample. */
  editedSampleUuid: string | null;
  form: SampleForm;
  updatedAt: string;
}
