const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'features',
  'components',
  'state',
  'services',
  'formatting',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const designSystemZone = {
  target: './src/components/ui',
  from: ['./src/state', './src/services', './src/formatting', './src/domain'],
};

const productionZone = { target: ['./src', './index.ts'], from: ['./dev', './test'] };

module.exports = defineConfig([
  globalIgnores(['**/build', 'ios', 'screenshots', 'test-results', '**/.expo', '**/*.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['^city-timezones$', '/assets/'] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'A space is a text node, which React Native rejects outside a Text component.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, designSystemZone, productionZone] },
      ],
    },
  },
]);
