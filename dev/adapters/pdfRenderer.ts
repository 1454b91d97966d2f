import type { FileStorage } from '@/types/fileStorage.types';
import type { PdfRenderer } from '@/types/platform.types';

import { writeBlob } from './fileStorage';

// Served by server/pdfEndpoint.js.
const PDF_ENDPOINT = '/api/pdf';

export function createPdfRenderer(fileStorage: FileStorage): PdfRenderer {
  return {
    async renderPdf(html, pageLayout, outputPath) {
      const response = await fetch(PDF_ENDPOINT, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html, pageLayout }),
      });
      if (!response.ok) {
        throw new Error(`POST ${PDF_ENDPOINT} returned ${response.status}: ${await response.text()}`);
      }
      await writeBlob(fileStorage, outputPath, await response.blob());
    },
  };
}
