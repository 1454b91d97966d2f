// Prints the text and image count of each page of the PDF on standard input. It runs as its own process,
// because PDF.js is an ES module that Jest cannot load.
import { buffer } from 'node:stream/consumers';

import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const { OPS } = await getResolvedPDFJS();

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const pages = [];
for (const [index, text] of (await extractText(pdf)).text.entries()) {
  const { fnArray: operators } = await (await pdf.getPage(index + 1)).getOperatorList();
  pages.push({ text, imageCount: operators.filter((operator) => operator === OPS.paintImageXObject).length });
}
// PDF.js prints its own notices to standard output, so the result is the last line.
console.log(JSON.stringify(pages));
