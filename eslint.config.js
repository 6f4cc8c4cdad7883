const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer imports only from those after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'db', 'services', 'theme', 'i18n', 'domain'];
const TESTS = ['**/__tests__/**', 'e2e/**'];

const layers = (names, message) => ({ regex: `^(@/|(\\.\\./)+(src/)?)(${names.join('|')})(/|$)`, message });
const aliased = (names, message) => ({ regex: `^@/(${names.join('|')})(/|$)`, message });
const NO_SERVER = { regex: '^(\\.\\./)+server/', message: 'The app never imports the server.' };
const NO_RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'TouchableOpacity', 'Alert'],
  message: 'Use Text, Tappable or Dialog from components/ui.',
};

function layerRules(layer, index) {
  const above = LAYERS.slice(0, index);
  const patterns = [NO_SERVER];
  if (above.length > 0) patterns.push(layers(above, 'A layer imports only from those below it.'));
  const drawsScreens = layer === 'app' || layer === 'components';
  if (drawsScreens) patterns.push(aliased(['db'], 'Screens reach stored rows through hooks.'));
  if (layer === 'domain')
    patterns.push({ regex: '^(react|expo|@react|node:|zustand|axios)', message: 'The domain is pure.' });
  return {
    files: [`src/${layer}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: drawsScreens ? [NO_RAW_TEXT] : [] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', '.data/', 'ios/', 'android/', 'test-results/', 'playwright-report/'] },
  expo,
  {
    // The compiler checks imports, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...LAYERS.map(layerRules),
  {
    files: ['src/components/ui/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_SERVER, aliased(['app', 'db'], 'Primitives stay low.')] }],
    },
  },
  {
    files: ['src/{app,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colors come from the theme.' },
        { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Text goes through i18next.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take a seed as a parameter.' },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [aliased(LAYERS.slice(0, -1), 'The server shares only the domain.')] },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**', 'server/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
