const { once } = require('node:events');
const { createReadStream, existsSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');

const { servePdfEndpoint } = require('../../../dev/server/pdfEndpoint');

// Chromium infers the type of images and fonts.
const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

function serveFile(rootDirectory, request, response) {
  const { pathname } = new URL(request.url, 'http://127.0.0.1');
  const relativePath = pathname === '/' ? 'index.html' : path.posix.normalize(decodeURIComponent(pathname));
  const filePath = path.join(rootDirectory, relativePath);
  if (!existsSync(filePath)) {
    response.writeHead(404).end();
    return;
  }
  response.writeHead(200, {
    'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  });
  createReadStream(filePath)
    .on('error', (error) => response.destroy(error))
    .pipe(response);
}

/** Serves `rootDirectory` and the PDF endpoint on a free loopback port. */
async function startStaticServer(rootDirectory) {
  const server = createServer((request, response) =>
    servePdfEndpoint(request, response, () => serveFile(rootDirectory, request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

module.exports = { startStaticServer };
