const UNTRANSPILED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@react-navigation',
    '@shopify/flash-list',
    'crypto-es',
    'react-error-boundary',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];
const modulePathIgnorePatterns = ['<rootDir>/build/'];

function createPhoneProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/{screens,device}/**/*.test.js'],
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/phone_setup.js'],
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns,
        modulePathIgnorePatterns,
    };
}

const nodeProject = {
    displayName: 'node',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/test/{model,formats,theme,storage,state,reliability}/**/*.test.js'],
    transform: { '\\.m?js$': 'babel-jest' },
    transformIgnorePatterns,
    modulePathIgnorePatterns,
};

module.exports = {
    projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
    testTimeout: 120_000,
};
