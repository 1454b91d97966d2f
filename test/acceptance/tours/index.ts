import { BACKUP_TOURS } from './backupTours';
import { CAPTURE_TOURS } from './captureTours';
import { FAULT_TOURS } from './faultTours';
import { IMPORT_TOURS } from './importTours';
import { LIMIT_TOURS } from './limitTours';
import { MAP_TOURS } from './mapTours';
import { PLAN_TOURS } from './planTours';
import { PROGRAMME_TOURS } from './programmeTours';
import { REVIEW_TOURS } from './reviewTours';
import { SITE_MAP_TOURS } from './siteMapTours';

/** Each tour walks through the app and calls `visit(name)` in every state that it reaches. */
export const TOURS = [
  ...CAPTURE_TOURS,
  ...REVIEW_TOURS,
  ...MAP_TOURS,
  ...BACKUP_TOURS,
  ...PROGRAMME_TOURS,
  ...IMPORT_TOURS,
  ...PLAN_TOURS,
  ...SITE_MAP_TOURS,
  ...LIMIT_TOURS,
  ...FAULT_TOURS,
];
