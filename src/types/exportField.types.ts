export interface ZonedTime {
  isoTime: string;
  offsetMinutes: number;
}

export type FieldKind = 'text' | 'degrees' | 'metres' | 'number' | 'count' | 'time';
export type FieldValue = string | number | ZonedTime | null;

export interface ExportField<Row> {
  /** The name in a spreadsheet header or a GIS attribute table. */
  columnName: string;
  /** The name that people read, in a balloon or a report. */
  label: string;
  kind: FieldKind;
  /** Null when the row has no value. */
  getValue(row: Row): FieldValue;
  /** Replaces the value where people read it. */
  getDisplayText?(row: Row): string;
}
