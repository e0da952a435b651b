const { withXcodeProject } = require('expo/config-plugins');

/** Without a source map file, Hermes embeds about 1 MB of debug information in the iOS bundle. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
};
