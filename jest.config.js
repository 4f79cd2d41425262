/** Packages that are published as ES modules, Flow or JSX, by the start of their names. */
const UNTRANSPILED_PACKAGES = ['nanoid', 'cheap-ruler', 'd3-', 'internmap'];
const UNTRANSPILED_NATIVE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify/flash-list',
    '@gorhom',
    'lucide-react-native',
    'firebase',
    '@firebase',
];

const SCREEN_TESTS = [
    '<rootDir>/{src,dev,tests/support}/**/*.test.tsx',
    '<rootDir>/tests/{acceptance,screens}/**/*.test.{ts,tsx}',
];

const createIgnorePattern = (packages) => `/node_modules/(?!(${packages.join('|')}))`;

const sharedOptions = {
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

const nodeProject = {
    ...sharedOptions,
    displayName: 'node',
    testEnvironment: 'node',
    testMatch: [
        '<rootDir>/{src,dev,functions/src,tests/rules,tests/functions,tests/faults}/**/*.test.ts',
    ],
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: [createIgnorePattern(UNTRANSPILED_PACKAGES)],
};

const createNativeProject = (platform, testMatch) => ({
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/jest/native-environment.js',
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/native-setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
        createIgnorePattern([...UNTRANSPILED_PACKAGES, ...UNTRANSPILED_NATIVE_PACKAGES]),
        '/node_modules/@react-native/babel-preset/',
    ],
});

module.exports = {
    // The first test of a file loads the app, which takes over 60 s without a transform cache.
    testTimeout: 180_000,
    projects: [
        nodeProject,
        createNativeProject('ios', [
            ...SCREEN_TESTS,
            '<rootDir>/tests/sync/**/*.test.ts',
            '<rootDir>/tests/faults/**/*.test.tsx',
        ]),
        createNativeProject('android', SCREEN_TESTS),
    ],
};
