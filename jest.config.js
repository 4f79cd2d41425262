/** Packages that are published as ES modules, by the start of their names. */
const ES_MODULE_PACKAGES = ['nanoid', 'cheap-ruler', 'd3-', 'internmap'];
/** Packages that are published as ES modules, TypeScript or JSX, and need no Babel plugin. */
const SWC_PACKAGES = [
    ...ES_MODULE_PACKAGES,
    '@?firebase',
    '@gorhom',
    '@shopify/flash-list',
    'lucide-react-native',
    'react-native-(gesture-handler|reanimated|svg|worklets)',
];
/** Packages that need babel-preset-expo, which removes Flow types and inlines the platform. */
const BABEL_PACKAGES = ['@?react-native', '@?expo', 'standard-navigation'];

const SWC_TRANSFORM = ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }];

/** These run on both platforms. `npm run test:android` runs the other screen tests on Android. */
const CROSS_PLATFORM_TESTS = [
    '<rootDir>/{src,dev,tests/support}/**/*.test.tsx',
    '<rootDir>/tests/acceptance/recording.test.tsx',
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
    // The widget layouts need Babel's plugin for the 'widget' directive.
    transform: { '\\.tsx$': 'babel-jest', '\\.(ts|m?js)$': SWC_TRANSFORM },
    transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
};

const createNativeProject = (platform, testMatch) => ({
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/jest/native-environment.js',
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/native-setup.ts'],
    // SWC halves the time of a first run. The preset sends every other file to Babel.
    transform: { [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.(m?js|tsx?)$`]: SWC_TRANSFORM },
    transformIgnorePatterns: [
        createIgnorePattern([...SWC_PACKAGES, ...BABEL_PACKAGES]),
        '/node_modules/@react-native/babel-preset/',
    ],
});

module.exports = {
    // Jest's default leaves one core free, which runs the files in series on a 2-core machine.
    maxWorkers: '100%',
    // A worker retains memory from each screen test file, and would grow to 3 GB.
    workerIdleMemoryLimit: '1GB',
    // The first test of a file loads the app, which is slow without a transform cache.
    testTimeout: 180_000,
    projects: [
        nodeProject,
        createNativeProject('ios', [
            ...CROSS_PLATFORM_TESTS,
            '<rootDir>/tests/{acceptance,screens,faults}/**/*.test.tsx',
            '<rootDir>/tests/sync/**/*.test.ts',
        ]),
        createNativeProject('android', CROSS_PLATFORM_TESTS),
    ],
};
