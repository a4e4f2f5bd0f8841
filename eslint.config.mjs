import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const BASE_LAYERS = ['domain', 'utility', 'platform'];
const UI_LAYERS = [...BASE_LAYERS, 'theme', 'localisation', 'assets'];
const STORE_LAYERS = [...BASE_LAYERS, 'media-servers', 'playback', 'dj', 'AppConfig.ts'];

/** The entries of src/ that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
    domain: [],
    utility: ['domain'],
    platform: ['domain', 'utility'],
    localisation: BASE_LAYERS,
    theme: BASE_LAYERS,
    components: UI_LAYERS,
    'media-servers': BASE_LAYERS,
    playback: [...BASE_LAYERS, 'media-servers'],
    dj: [...BASE_LAYERS, 'media-servers'],
    store: STORE_LAYERS,
    screens: [...STORE_LAYERS, 'theme', 'localisation', 'assets', 'components', 'store'],
};

const IMPORT_ZONES = [
    ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
        target: `./src/${layer}`,
        from: './src',
        except: [layer, ...dependencies].map(entry => `./${entry}`),
    })),
    { target: './src', from: ['./dev', './test', './server', './e2e', './benchmarks'] },
];

const NATIVE_ONLY_IMPORTS = {
    group: [
        '**/platform/native',
        '@d11/react-native-fast-image',
        '@react-native-async-storage/async-storage',
        '@react-native-clipboard/clipboard',
        '@react-native-community/netinfo',
        '@sbaiahmed1/react-native-blur',
        'react-native-device-info',
        'react-native-keychain',
        'react-native-video',
        'react-native-webview',
    ],
    message: 'Use PlatformServices; only src/platform/native imports native-only libraries.',
};

const ROOT_IMPORTS = ['lucide-react-native', 'date-fns', '@jellyfin/sdk'].map(name => ({
    name,
    allowTypeImports: true,
    message: 'Metro does not tree-shake: import the single module, or types only.',
}));

const HERMES_MESSAGE = 'Missing or incomplete in Hermes and React Native.';

const PHONE_RUNTIME_RULES = {
    'no-console': 'error',
    'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams', 'TextDecoder', 'structuredClone', 'crypto', 'Iterator'].map(
            name => ({ name, message: HERMES_MESSAGE }),
        ),
        { name: 'fetch', message: 'fetch stalls in the background on Android; use sendRequest.' },
        { name: 'process', message: 'Settings reach src/ through AppConfig.' },
    ],
    'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'throwIfAborted'].map(property => ({
            property,
            message: HERMES_MESSAGE,
        })),
        {
            object: 'Intl',
            allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
            message: HERMES_MESSAGE,
        },
        { object: 'AbortSignal', message: HERMES_MESSAGE },
        {
            object: 'FastImage',
            property: 'preload',
            message: 'iOS sends its headers to every later host.',
        },
        { property: 'isInternetReachable', message: 'Always false on iOS; read isConnected.' },
    ],
    'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
            selector: "Property[key.name='notation'][value.value='compact']",
            message: HERMES_MESSAGE,
        },
        {
            selector:
                'Property[key.name=/^font(Weight|Style)$/], TemplateElement[value.raw=/font-(weight|style):/]',
            message:
                'Android then ignores the bundled font; select the font file in typography.ts.',
        },
        {
            selector:
                'JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=/^(aria-label|accessibilityHint|label|title|subtitle|message|placeholder)$/] > Literal[value=/[A-Za-z]/]',
            message: 'Text that users see belongs in the catalog; read it with t().',
        },
        {
            selector: "Property[key.name='maxRedirects']",
            message: 'Phones always follow redirects; check finalUrl.',
        },
        {
            selector:
                'ImportSpecifier[imported.name=/^(getUniqueId|getAndroidId|getInstallReferrer)/]',
            message: 'Foyer reads no device identifier.',
        },
        {
            selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'The preview injects its own services; src/ is phone code.',
        },
    ],
};

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

export default defineConfig(
    globalIgnores(['server', '**/build', '**/dist', 'coverage', 'vendor', '**/*.generated.*']),
    js.configs.recommended,
    {
        rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' },
    },
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: { globals: { ...globals.node, __DEV__: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx,mts}'],
        extends: [tseslint.configs.strict, reactHooks.configs.flat.recommended],
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
            '@typescript-eslint/no-invalid-void-type': 'off',
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/resolver-next': [createTypeScriptImportResolver()],
        },
        rules: {
            ...PHONE_RUNTIME_RULES,
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            'no-restricted-imports': [
                'error',
                { paths: ROOT_IMPORTS, patterns: [NATIVE_ONLY_IMPORTS] },
            ],
        },
    },
    {
        files: ['src/platform/native/**/*.{ts,tsx}'],
        rules: { 'no-restricted-imports': ['error', { paths: ROOT_IMPORTS }] },
    },
    {
        files: ['src/playback/music/**/*.ts'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': [
                ...PHONE_RUNTIME_RULES['no-restricted-globals'],
                ...['setTimeout', 'setInterval', 'requestAnimationFrame'].map(name => ({
                    name,
                    message: 'Android stops timers in the background; use player events.',
                })),
            ],
        },
    },
    {
        files: TEST_FILES,
        rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
    },
);
