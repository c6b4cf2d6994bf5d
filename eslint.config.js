const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each shipped file or directory, with the others that it may import. */
const ALLOWED_IMPORTS = {
    'index.js': ['App.js', 'device'],
    'App.js': ['pages', 'components', 'theme', 'state', 'model'],
    pages: ['components', 'theme', 'state', 'formats', 'model'],
    components: ['theme', 'state', 'model'],
    theme: ['model'],
    state: ['storage', 'formats', 'model'],
    storage: ['model'],
    formats: ['model'],
    device: ['model'],
    model: [],
};
const SHIPPED_PATHS = Object.keys(ALLOWED_IMPORTS);
const TOOLING_PATHS = ['dev', 'test', 'bench', 'plugins'];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = ['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'];

/** The browser globals that the phone has too and that shipped code may use. */
const PHONE_GLOBALS = [
    'AbortController',
    'TextDecoder',
    'TextEncoder',
    'URL',
    'cancelAnimationFrame',
    'cancelIdleCallback',
    'clearInterval',
    'clearTimeout',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'requestIdleCallback',
    'setInterval',
    'setTimeout',
    'structuredClone',
];
const DOM_GLOBALS = Object.keys(globals.browser).filter(
    (name) => ![...PHONE_GLOBALS, ...NETWORK_GLOBALS, 'console'].includes(name),
);

const PROPERTIES_MISSING_IN_HERMES = [
    { property: 'toSorted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Object', property: 'groupBy' },
    { object: 'RegExp', property: 'escape' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'Segmenter' },
];

const NETWORK_MESSAGE = 'The app uses no network API.';
const HERMES_MESSAGE = 'Hermes does not implement it.';
const BROWSER_MESSAGE = 'Browser code belongs in dev/.';

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedPaths]) => ({
    target,
    from: [...SHIPPED_PATHS, ...TOOLING_PATHS].filter(
        (path) => path !== target && !allowedPaths.includes(path),
    ),
    message: `Allowed imports of ${target}: [${allowedPaths.join(', ')}].`,
}));

const shippedCodeRules = {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
    'import/no-nodejs-modules': 'error',
    'import/named': 'error',
    'no-console': 'error',
    'no-restricted-globals': [
        'error',
        {
            globals: [
                ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
                ...DOM_GLOBALS.map((name) => ({ name, message: BROWSER_MESSAGE })),
                { name: 'Buffer', message: HERMES_MESSAGE },
            ],
            checkGlobalObject: true,
            globalObjects: ['global'],
        },
    ],
    'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
    ],
    'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no regex flag v.' },
        { selector: 'Literal[value="web"]', message: BROWSER_MESSAGE },
        { selector: 'Property[key.name="web"]', message: BROWSER_MESSAGE },
    ],
};

module.exports = defineConfig([
    globalIgnores(['android/', 'ios/', 'build/', '**/.expo/']),
    expoConfig,
    {
        languageOptions: { ecmaVersion: 'latest' },
        rules: {
            // `dayjs.extend` and `fc.assert` are the documented usage of those libraries.
            'import/no-named-as-default-member': 'off',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: SHIPPED_PATHS.map((path) => (path.endsWith('.js') ? path : `${path}/**/*.js`)),
        rules: shippedCodeRules,
    },
    {
        files: ['{model,formats}/**/*.js'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^@?(react|expo|zustand)',
                            message: 'model/ and formats/ import no React, React Native or Expo.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['**/*.web.js'],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: 'Program', message: 'Pass browser code in from dev/index.js.' },
            ],
        },
    },
    {
        files: ['{test,bench,plugins,assets}/**/*.js', '**/*.config.js', 'dev/build_*.js'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['test/**/*.js'],
        languageOptions: { globals: globals.jest },
    },
    {
        files: ['{dev,bench}/**/*.js', 'test/{browser,screenshots}/**/*.js'],
        languageOptions: { globals: globals.browser },
    },
]);
