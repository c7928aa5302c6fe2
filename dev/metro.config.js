const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('tflite', 'wasm');

// LiteRT.js loads its WebAssembly by URL, outside the bundle.
const serveLiteRt = require('serve-static')(
  path.resolve(__dirname, '../node_modules/@litertjs/core/wasm'),
);
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  serveLiteRt(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
