import type { ScreenPoint, ViewSize } from '@/types/map.types';

const LABEL_PADDING = 6;
// A label must be clearly nearer to its own pin than to any other.
const OTHER_PIN_CLEARANCE = 7;
const LINE_HEIGHT_RATIO = 1.4;

export interface LabelCandidate {
  text: string;
  point: ScreenPoint;
}

export interface PlacedLabel<Candidate> extends ViewSize {
  candidate: Candidate;
  /** From the pin to the centre of the label. */
  offset: ScreenPoint;
}

/** `x` and `y` are its centre. */
export interface Box extends ScreenPoint, ViewSize {}

interface PlacementOptions {
  view: ViewSize;
  fontSize: number;
  /** No label covers a pin of this radius at one of `pinPoints`. */
  pinRadius: number;
  pinPoints: ScreenPoint[];
  maxCount: number;
  /** Other things that no label may overlap. */
  obstacles?: Box[];
}

/** An upper bound in ems. A label is given this width, so it cannot spill onto another. */
function estimateCharacterWidth(character: string): number {
  if (/[MWmw@%]/.test(character)) return 1.05;
  if (/[A-Z&#]/.test(character)) return 0.76;
  if (/[ -.:/]/.test(character)) return 0.5;
  return character <= '~' ? 0.62 : 1.1;
}

export function estimateLabelSize(text: string, fontSize: number): ViewSize {
  const widthEm = Array.from(text).reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
  return {
    width: Math.ceil(widthEm * fontSize) + LABEL_PADDING,
    height: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

export function isInsideView(
  { x, y }: ScreenPoint,
  view: ViewSize,
  { width, height } = { width: 0, height: 0 },
): boolean {
  return x >= width / 2 && x <= view.width - width / 2 && y >= height / 2 && y <= view.height - height / 2;
}

/** Puts each label above, below, right or left of its pin, in candidate order, and drops those that fit nowhere. */
export function placeLabels<Candidate extends LabelCandidate>(
  candidates: Candidate[],
  { view, fontSize, pinRadius, pinPoints, maxCount, obstacles = [] }: PlacementOptions,
): PlacedLabel<Candidate>[] {
  const pinBoxSize = 2 * (pinRadius + OTHER_PIN_CLEARANCE);
  const occupiedBoxes: Box[] = pinPoints.map((point) => ({
    ...point,
    width: pinBoxSize,
    height: pinBoxSize,
  }));
  occupiedBoxes.push(...obstacles);
  const labels: PlacedLabel<Candidate>[] = [];

  for (const candidate of candidates) {
    if (labels.length >= maxCount) break;
    const size = estimateLabelSize(candidate.text, fontSize);
    const dx = pinRadius + size.width / 2 + 1;
    const dy = pinRadius + size.height / 2 + 1;
    const getBox = ({ x, y }: ScreenPoint): Box => ({
      x: candidate.point.x + x,
      y: candidate.point.y + y,
      ...size,
    });
    const isOwnPin = ({ x, y }: Box): boolean => x === candidate.point.x && y === candidate.point.y;
    const offset = [
      { x: 0, y: -dy },
      { x: 0, y: dy },
      { x: dx, y: 0 },
      { x: -dx, y: 0 },
    ].find((sideOffset) => {
      const box = getBox(sideOffset);
      return (
        isInsideView(box, view, size) &&
        !occupiedBoxes.some((other) => doBoxesOverlap(box, other) && !isOwnPin(other))
      );
    });
    if (!offset) continue;
    occupiedBoxes.push(getBox(offset));
    labels.push({ candidate, offset, ...size });
  }
  return labels;
}
