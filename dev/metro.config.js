const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Playwright's output would otherwise trigger Fast Refresh in the middle of a test.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](screenshots|test-results)[\\/]/,
].flat();
config.resolver.assetExts.push('tflite', 'wasm');

// LiteRT.js loads its WebAssembly by URL, outside the bundle.
const serveLiteRt = require('serve-static')(
  path.resolve(__dirname, '../node_modules/@litertjs/core/wasm'),
);
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  serveLiteRt(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
