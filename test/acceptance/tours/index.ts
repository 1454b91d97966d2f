import { BACKUP_TOURS } from './backupTours';
import { CAPTURE_TOURS } from './captureTours';
import { MAP_TOURS } from './mapTours';
import { PLAN_TOURS } from './planTours';
import { PROGRAMME_TOURS } from './programmeTours';
import { REVIEW_TOURS } from './reviewTours';

export const TOURS = [
  ...CAPTURE_TOURS,
  ...REVIEW_TOURS,
  ...MAP_TOURS,
  ...BACKUP_TOURS,
  ...PROGRAMME_TOURS,
  ...PLAN_TOURS,
];
