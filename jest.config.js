module.exports = {
    preset: '@react-native/jest-preset',
    roots: [
        '<rootDir>/src',
        '<rootDir>/test',
        '<rootDir>/dev',
        '<rootDir>/scripts',
        '<rootDir>/benchmarks',
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['./test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|lucide-react-native|immer|react-redux|@reduxjs|i18n-js|make-plural))',
    ],
    // The default leaves one core idle, which is half of a small CI machine.
    maxWorkers: '100%',
    // A screen test renders the whole app, and the first one in a file also loads it.
    testTimeout: 120_000,
};
