const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const phoneRules = require('./eslint.phone.config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];
const APP_CODE = { files: ['**/*.ts', '**/*.tsx'], ignores: ['dev/**', 'scripts/**', '*.config.ts', ...TEST_FILES] };

/** A layer imports only from the layers after it. */
const LAYERS = ['dev', 'app', 'bootstrap', 'features', 'store', 'data', 'platform'];
const FEATURE_INDEPENDENT_DIRECTORIES = ['audio', 'components', 'hooks', 'i18n', 'protocol', 'theme', 'utils'];

const restrictedZones = [
    ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
    { target: FEATURE_INDEPENDENT_DIRECTORIES, from: ['dev', 'app', 'bootstrap', 'features', 'store', 'data'] },
    { target: 'index.tsx', from: 'dev' },
    { target: ['app', 'bootstrap', 'features', 'store', 'data', ...FEATURE_INDEPENDENT_DIRECTORIES], from: 'platform/phone' },
];

const lucideBarrel = {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import from lucide-react-native/icons/NAME. The barrel adds 2 MB to each bundle.',
};

const deviceLibraries = {
    regex: '^(expo/fetch|expo-(?!router|status-bar)|@siteed/|@dr.pogodin/|react-native-(quick-|tcp-socket|zeroconf|sherpa-onnx))',
    message: 'Only platform/phone imports device libraries.',
};

module.exports = defineConfig([
    { ignores: ['build', 'android', 'ios', '**/.expo', '.dev-data'] },
    expoConfig,
    prettierConfig,
    {
        settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
        rules: { eqeqeq: 'error', 'import/no-cycle': ['error', { ignoreExternal: true }] },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-restricted-paths': ['error', { zones: restrictedZones }],
            'no-nested-ternary': 'error',
            'no-restricted-imports': ['error', { paths: [lucideBarrel], patterns: [deviceLibraries] }],
        },
    },
    { files: ['platform/phone/**', 'plugins/**', 'dev/**'], rules: { 'no-restricted-imports': ['error', { paths: [lucideBarrel] }] } },
    // System logs are readable outside the app, and an error message can contain a title or a transcript.
    { ...APP_CODE, rules: { 'no-console': 'error' } },
    { ...APP_CODE, rules: phoneRules },
]);
