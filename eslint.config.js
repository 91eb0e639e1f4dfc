import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** Directories of apps/mobile/src. A layer may import only itself and the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'data', 'lib', 'constants'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the root import adds 2.3 MB.',
            },
          ],
          patterns: [
            { regex: '(^|/)(dev|test)/', message: 'Shipped code must not import dev/ or test/.' },
            ...patterns,
          ],
        },
      ],
    },
  };
}

function restrictAppLayer(layer, layerIndex) {
  const upperLayers = APP_LAYERS.slice(0, layerIndex);
  return restrictImports(
    [`apps/mobile/src/${layer}/**/*.{ts,tsx}`],
    [
      { regex: '^\\.\\./(?!.*assets/)', message: 'Use the @/ alias across directories.' },
      { group: ['@spinetick/server/*'], message: 'The app reaches the server over HTTP only.' },
      ...upperLayers.map((upperLayer) => ({
        group: [`@/${upperLayer}/*`],
        message: `The ${layer} layer must not import the ${upperLayer} layer.`,
      })),
    ],
  );
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test/output/']),
  expoConfig,
  {
    rules: {
      // TypeScript and the test runners resolve modules; these rules would repeat that work.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  APP_LAYERS.map(restrictAppLayer),
  restrictImports(
    ['apps/server/**/*.ts'],
    [{ group: ['@spinetick/mobile/*', '@/*'], message: 'The server must not import the app.' }],
  ),
  restrictImports(
    ['packages/core/**/*.ts'],
    [
      {
        regex: '^(node:|react|expo|@expo/|@spinetick/|@/)',
        message: 'Core must not import React, Expo, Node or the apps.',
      },
    ],
  ),
]);
