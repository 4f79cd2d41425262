const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** A directory of src/ can import its own layer and the layers after it. */
const LAYERS = [
    ['routes'],
    ['screens'],
    ['hooks', 'components', 'stores', 'theme'],
    ['session'],
    ['recording', 'crud'],
    ['sync'],
    ['api', 'storage', 'services', 'locale'],
    ['domain'],
];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
    target: getSourcePaths(directories),
    from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'A layer cannot import an earlier layer; see docs/architecture.md.',
}));

/** src/widgets is in the layer of src/services, and also reads the theme's constants. */
const widgetZones = [
    {
        target: './src/widgets',
        from: './src',
        except: [
            './widgets',
            './services',
            './locale',
            './domain',
            './theme/colors.ts',
            './theme/typography.ts',
        ],
        message: 'Widgets receive their data as arguments; see docs/widgets.md.',
    },
    { target: './src/domain', from: './src/widgets' },
];

const devZone = {
    target: ['./src', './functions/src', './modules', './index.ts'],
    from: ['./dev', './tests'],
    message: 'Production code cannot import dev/ or tests/.',
};

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/lib', '**/.expo', 'ios', 'android', 'test-results']),
    expoConfig,
    prettierConfig,
    { settings: { 'import/resolver': { typescript: true } } },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-restricted-paths': [
                'error',
                { zones: [...layerZones, ...widgetZones, devZone] },
            ],
        },
    },
    {
        files: ['src/**', 'index.ts'],
        ignores: ['src/api/**', ...TEST_FILES],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^@?firebase', message: 'Only src/api imports Firebase.' }] },
            ],
        },
    },
    {
        files: ['src/domain/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^@?(react|expo|firebase)',
                            message: 'src/domain also runs in Cloud Functions.',
                        },
                    ],
                },
            ],
        },
    },
]);
