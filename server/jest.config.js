const shared = {
    preset: 'ts-jest',
    testEnvironment: 'node',
    restoreMocks: true,
    setupFiles: ['reflect-metadata'],
};

module.exports = {
    testTimeout: 60_000,
    projects: [
        { ...shared, displayName: 'unit', testMatch: ['<rootDir>/(src|dev)/**/*.spec.ts'] },
        { ...shared, displayName: 'e2e', testMatch: ['<rootDir>/test/**/*.e2e-spec.ts'] },
    ],
};
