const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { assertReleaseRelayUrl, readDjRelayUrl } = require('./scripts/buildSettings');

const defaultConfig = getDefaultConfig(__dirname);
const djRelayUrl = readDjRelayUrl(__dirname, process.env);

module.exports = mergeConfig(defaultConfig, {
    // Babel inlines the URL, and Metro's cache key would not otherwise change with it.
    cacheVersion: `DJ_RELAY_URL=${djRelayUrl}`,
    transformer: {
        getTransformOptions(entryFiles, options, getDependencies) {
            if (!options.dev) {
                assertReleaseRelayUrl(djRelayUrl);
            }
            return defaultConfig.transformer.getTransformOptions(
                entryFiles,
                options,
                getDependencies,
            );
        },
    },
});
