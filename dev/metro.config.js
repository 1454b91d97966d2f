const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { servePdfEndpoint } = require('./server/pdfEndpoint');

const config = getDefaultConfig(__dirname);
// Expo watches only the workspaces and node_modules; it reads other files once and misses their edits.
config.watchFolders.push(path.join(__dirname, '../src'));
config.resolver.assetExts.push('wasm', 'pmtiles');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  servePdfEndpoint(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
