import { UserFacingError } from '@/utils/errors';

const REFUSAL_MESSAGES = {
  unsupported: 'This kind of file cannot be imported. Choose a CSV, XLSX, KML, KMZ, GPX or GeoJSON file.',
  notUtf8:
    'This file is not UTF-8 text. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”. In other programs, set the encoding to UTF-8 when you save.',
  oldWorkbook: 'This is an old Excel file (.xls). In Excel, choose Save As, then “Excel Workbook (.xlsx)”.',
  damaged: 'This file is damaged or cut short. Save or copy it again.',
};

export class PlanRefusedError extends UserFacingError {
  constructor(reason: keyof typeof REFUSAL_MESSAGES, cause?: unknown) {
    super(REFUSAL_MESSAGES[reason], { cause });
  }
}
