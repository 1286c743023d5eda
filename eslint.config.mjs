import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

function forbidWorkspaces(...workspaces) {
  return {
    regex: `^(@glimmerlane/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'mobile and server import core only; core imports no other workspace.',
  };
}

// Node and Chromium have these APIs, so no test would detect that Hermes lacks them.
const hermesRules = {
  'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder', 'crypto', 'document'],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toReversed', 'toSpliced', 'isWellFormed'].map(property => ({ property })),
    ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
    ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
      object: 'Intl',
      property,
    })),
  ],
};

export default typescript.config(
  { ignores: ['**/dist', '**/.cache', 'mobile/android', 'mobile/ios'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{core,server,mobile,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['core/**'],
    rules: {
      ...hermesRules,
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            forbidWorkspaces('server', 'mobile', 'dev', 'test'),
            { regex: '^(node:|react|axios)', message: 'core has no React, Node or network code.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'core reads no clock: take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['server/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [forbidWorkspaces('mobile', 'dev', 'test')] }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      ...hermesRules,
      'no-restricted-imports': [
        'error',
        {
          patterns: [forbidWorkspaces('server', 'dev', 'test')],
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use the kit Dialog.' },
            {
              name: '@maplibre/maplibre-react-native',
              importNames: [
                'UserLocation',
                'NativeUserLocation',
                'useCurrentPosition',
                'LocationManager',
              ],
              message: "These start the map's own location engine, which outlives the walk.",
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXAttribute[name.name='trackUserLocation']",
          message: "trackUserLocation starts the map's own location engine.",
        },
        { selector: "Identifier[name='__DEV__']", message: 'Pass stand-ins in from dev/.' },
      ],
    },
  },
);
