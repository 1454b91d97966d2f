import { CAPTURE_TOURS } from './captureTours';
import { REVIEW_TOURS } from './reviewTours';

export const TOURS = [...CAPTURE_TOURS, ...REVIEW_TOURS];
