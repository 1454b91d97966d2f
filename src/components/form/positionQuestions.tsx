import { PositionComparison } from '@/components/location/PositionComparison';
import type { Dialogs } from '@/hooks/useDialogs';
import { decideFixToStore, type FixDecision } from '@/services/location/captureFix';
import { convertFixToPosition } from '@/services/location/fixRules';
import { getEnteredPosition } from '@/services/samples/positionEntry';
import { detectOutlier } from '@/services/samples/positionOutlier';
import { listDisplacedPhotos, type SaveRequest } from '@/services/samples/saveSample';
import type { ServiceContext } from '@/services/serviceContext';
import type { PositionFix } from '@/types/location.types';
import type { SamplePosition } from '@/types/sample.types';
import type { SampleForm } from '@/types/sampleForm.types';
import { formatAge } from '@/utils/displayTime';
import { UserFacingError } from '@/utils/errors';
import { areCoordinatesEqual, formatLength, measureDistanceM } from '@/utils/geometry';
import { formatCount } from '@/utils/text';

async function confirmFix({ askQuestion }: Dialogs, decision: FixDecision): Promise<PositionFix | null> {
  switch (decision.kind) {
    case 'unavailable':
      throw new UserFacingError('There is no GPS fix yet.');
    case 'store':
      return decision.fix;
    case 'confirmStale':
      return askQuestion({
        title: 'Use the last fix?',
        message: `The last GPS fix was ${formatAge(Date.now() - decision.fix.receivedAtMs)}. If you have moved since, wait for a new one.`,
        details: <PositionComparison positions={[{ label: 'Last fix', position: decision.fix }]} />,
        answers: [{ value: decision.fix, label: 'Use last fix' }],
        dismissLabel: 'Wait for GPS',
      });
    case 'confirmResumed':
      return askQuestion({
        title: 'Are you at this sample?',
        message:
          'There was no GPS fix when you started it. If you have moved since, type its coordinates instead.',
        details: <PositionComparison positions={[{ label: 'Where I am now', position: decision.fix }]} />,
        answers: [{ value: decision.fix, label: 'Use this position' }],
        dismissLabel: 'Keep editing',
      });
    case 'chooseAfterMove': {
      const { initialFix, liveFix } = decision;
      const positions = [
        { label: 'Where I started', position: initialFix },
        { label: 'Where I am now', position: liveFix },
      ];
      return askQuestion({
        title: 'Where was this sample taken?',
        message: `You have moved ${formatLength(measureDistanceM(initialFix, liveFix))} since you started it.`,
        details: <PositionComparison positions={positions} />,
        answers: positions.map(({ label, position }) => ({ label, value: position, variant: 'secondary' })),
      });
    }
  }
}

async function choosePosition(
  dialogs: Dialogs,
  form: SampleForm,
  liveFix: PositionFix | null,
): Promise<SamplePosition | null> {
  const enteredPosition = getEnteredPosition(form);
  if (enteredPosition) return enteredPosition;
  const fix = await confirmFix(dialogs, decideFixToStore({ ...form, liveFix, nowMs: Date.now() }));
  return fix && convertFixToPosition(fix);
}

async function confirmManualPosition(
  context: ServiceContext,
  { askQuestion }: Dialogs,
  form: SampleForm,
  position: SamplePosition,
): Promise<SamplePosition | null> {
  const outlier = await detectOutlier(context, form, position);
  if (!outlier) return position;
  const { distanceM, correction } = outlier;
  const suggestions = correction
    ? [{ label: correction.label, position: { ...position, ...correction.coordinates } }]
    : [];
  return askQuestion({
    title: 'Is this position right?',
    message: `It is ${formatLength(distanceM)} from the nearest sample in this project.`,
    details: <PositionComparison positions={[{ label: 'As typed', position }, ...suggestions]} />,
    answers: [
      ...suggestions.map((suggestion) => ({
        value: suggestion.position,
        label: 'Use the corrected position',
      })),
      { value: position, label: 'Save as typed', variant: 'secondary' },
    ],
    dismissLabel: 'Keep editing',
  });
}

function askToMovePhotos({ askQuestion }: Dialogs, photoCount: number): Promise<boolean | null> {
  return askQuestion({
    title: 'Move the photos too?',
    message: `${formatCount(photoCount, 'photo')} took the sample’s old position.`,
    answers: [
      { value: true, label: 'Move photos' },
      { value: false, label: 'Keep their position', variant: 'secondary' },
    ],
  });
}

interface SaveCandidates {
  form: SampleForm;
  liveFix: PositionFix | null;
  /** The stored position of the sample being edited. */
  storedPosition: SamplePosition | null;
}

/** Asks whatever the position needs before Save. Null when the user cancels. */
export async function confirmSaveRequest(
  context: ServiceContext,
  dialogs: Dialogs,
  { form, liveFix, storedPosition }: SaveCandidates,
): Promise<SaveRequest | null> {
  let position = await choosePosition(dialogs, form, liveFix);
  const isNewlyTyped = position?.positionSource === 'manual' && position !== form.fixedPosition;
  if (position && isNewlyTyped) position = await confirmManualPosition(context, dialogs, form, position);
  if (!position) return null;

  const isCorrected = storedPosition !== null && !areCoordinatesEqual(storedPosition, position);
  const displacedCount = isCorrected ? listDisplacedPhotos(form, position).length : 0;
  const shouldMovePhotos = displacedCount > 0 ? await askToMovePhotos(dialogs, displacedCount) : false;
  return shouldMovePhotos === null ? null : { form, position, shouldMovePhotos };
}
