const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Lowest first. A directory of src/ may import only from its own layer and those before it. */
const LAYERS = [
  ['domain'],
  ['services', 'styles', 'i18n'],
  ['store', 'api', 'map'],
  ['account', 'sync', 'import-export'],
  ['components', 'hooks', 'contexts'],
  ['screens', 'navigation'],
  ['platform'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(index + 1).flat()),
}));

const productionZone = {
  target: ['./src', './modules', './index.ts'],
  from: ['./dev', './test', './bench', './server'],
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['server', 'dist', '.cache', 'src/api/generated', '**/.expo', 'dev/browser/public'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
    },
  },
]);
