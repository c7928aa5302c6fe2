const { cpSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies the map style to where MapLibre's offline downloader resolves local://style.json. */
module.exports = function withOfflineMapStyle(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      cpSync(
        path.join(projectRoot, 'assets/map/style.json'),
        path.join(platformProjectRoot, 'app/src/main/assets/integration/style.json'),
      );
      return modConfig;
    },
  ]);
};
