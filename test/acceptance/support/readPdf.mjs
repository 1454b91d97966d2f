// Prints the text and image count of each page of the PDF on standard input. It runs as its own process,
// because PDF.js is an ES module that Jest cannot load.
import { buffer } from 'node:stream/consumers';

import { extractImages, extractText, getDocumentProxy } from 'unpdf';

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const pages = [];
for (const [index, text] of (await extractText(pdf)).text.entries()) {
  pages.push({ text, imageCount: (await extractImages(pdf, index + 1)).length });
}
console.log(JSON.stringify(pages));
