module.exports = {
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: [
                '<rootDir>/{src,dev,functions/src,tests/rules,tests/functions}/**/*.test.ts',
            ],
            moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
            transform: { '\\.m?[jt]sx?$': 'babel-jest' },
            transformIgnorePatterns: ['/node_modules/(?!(nanoid|cheap-ruler|d3-|internmap))'],
        },
    ],
};
