import { Workbook } from 'exceljs/dist/exceljs.bare.min.js';

import { detectMapping, selectDefaultTable } from '@/services/planImport/columnMapping';
import { buildImportPreview } from '@/services/planImport/importPreview';
import { readPlanFile } from '@/services/planImport/readPlanFile';

import { createTestContext } from '../../support/testContext';

const control = { signal: new AbortController().signal, onProgress() {} };

export function buildPickedDocument(platform, content, name = 'plan') {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, sizeBytes: bytes.length, copyTo: async (path) => platform.fileStorage.putFile(path, bytes) };
}

export async function readPlan(content, name = 'plan') {
  const { context, platform } = await createTestContext();
  return readPlanFile(context, buildPickedDocument(platform, content, name), control);
}

export async function previewPlan(content, { mapping = {}, plannedPoints = [] } = {}) {
  const table = selectDefaultTable(await readPlan(content));
  return buildImportPreview(table, { ...detectMapping(table), ...mapping }, plannedPoints, control.signal);
}

export async function buildWorkbook(rowsBySheetName, editWorkbook = (_workbook) => {}) {
  const workbook = new Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) workbook.addWorksheet(name).addRows(rows);
  editWorkbook(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export function buildKml(body) {
  return `<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function buildPlacemark(name, coordinates = '-109.25,36.5,0') {
  return `<Placemark><name>${name}</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
}
