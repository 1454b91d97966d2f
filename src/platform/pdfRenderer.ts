import { printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '@/types/platform.types';

import { moveToDocumentPath } from './documentPaths';

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, { widthPt, heightPt, marginPt }, outputPath) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's WebView otherwise applies the system font scale to the document.
      textZoom: 100,
    });
    await moveToDocumentPath(uri, outputPath);
  },
};
