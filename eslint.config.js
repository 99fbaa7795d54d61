const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** The directories that each production directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'stores', 'services', 'domain'],
  components: ['hooks', 'stores', 'services', 'domain'],
  hooks: ['stores', 'services', 'domain'],
  stores: ['services', 'domain'],
  services: ['domain'],
  functions: ['domain'],
  domain: [],
  locales: ['domain'],
  styles: ['domain'],
};
const PRODUCTION_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const LAYERS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'functions',
];
const PRODUCTION_FILES = [
  'index.ts',
  ...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**`),
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(
  ([directory, allowedLayers]) => ({
    target: directory,
    from: LAYERS.filter(
      (layer) => layer !== directory && !allowedLayers.includes(layer),
    ),
    message: `Of the layers, ${directory}/ may import only [${allowedLayers.join(', ')}].`,
  }),
);
const toolingZone = {
  target: ['index.ts', ...PRODUCTION_DIRECTORIES],
  from: ['dev', 'test', 'bench'],
  message: 'Production code must not import dev/, test/ or bench/.',
};

module.exports = defineConfig([
  globalIgnores([
    'build/',
    '**/dist/',
    '**/lib/',
    '**/.expo/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'zod',
          message:
            "Import 'zod/v3': Metro bundles all of the main entry, including every locale.",
        },
      ],
      // The type checker reports these; the rules reparse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, toolingZone] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
