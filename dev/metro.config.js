const { getDefaultConfig } = require('expo/metro-config');

const { servePdfEndpoint } = require('./server/pdfEndpoint');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'pmtiles');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  servePdfEndpoint(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
