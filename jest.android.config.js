const baseConfig = require('./jest.config');

// The preset loads React Native's iOS files; this runs the acceptance checks with Android's.
module.exports = {
    ...baseConfig,
    roots: ['<rootDir>/test/acceptance'],
    haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
};
