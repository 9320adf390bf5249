const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const SOURCE_FILES = ['src/**/*.{ts,tsx}'];
const SOURCE_TEST_FILES = ['src/**/tests/**'];
const NATIVE_DIRECTORY = 'src/shared/infrastructure/native';

/** The features that each feature may import, through their index.ts. */
const FEATURE_DEPENDENCIES = {
  backup: [],
  categories: [],
  gantt: ['projects'],
  ideas: ['categories', 'sketch'],
  projects: ['sketch'],
  settings: ['categories'],
  sketch: [],
};

const listIndexFiles = features => features.map(name => `./${name}/index.ts`);

const LAYER_ZONES = [
  {
    target: 'src/shared',
    from: ['src/app', 'src/features'],
    message: 'Imports point from app to features to shared.',
  },
  {
    target: 'src/features',
    from: 'src/app',
    message: 'Imports point from app to features to shared.',
  },
  {
    target: 'src/app',
    from: 'src/features',
    except: listIndexFiles(Object.keys(FEATURE_DEPENDENCIES)),
    message: 'Import a feature through its index.ts.',
  },
  ...Object.entries(FEATURE_DEPENDENCIES).map(([name, dependencies]) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [`./${name}`, ...listIndexFiles(dependencies)],
    message: `${name} may import only the index.ts of: [${dependencies.join(', ')}].`,
  })),
  {
    target: ['src/app', 'src/features'],
    from: 'src/shared/infrastructure',
    message: 'Use the services that App receives.',
  },
];

function restrictPaths(zones, toolingDirectories) {
  const toolingZone = {
    target: ['src', 'index.js'],
    from: toolingDirectories,
    message: 'The app must build without its development tooling.',
  };
  return ['error', { basePath: __dirname, zones: [...zones, toolingZone] }];
}

const BARREL_IMPORTS = {
  regex: '^(lucide-react-native(/icons)?|date-fns(/locale)?)$',
  allowTypeImports: true,
  message:
    'Metro does not tree-shake: import the single icon, function or locale.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(react-native-(sqlite-storage|share|localize)|@react-native-community/datetimepicker|@react-native-async-storage/async-storage)(/|$)',
  message: `Only the adapters in ${NATIVE_DIRECTORY} import native packages.`,
};
const WEB_IMPORTS = {
  regex: '^(react-dom|react-native-web|sql\\.js|idb-keyval|node:.*)(/|$)',
  message: 'This package does not exist on a phone.',
};
const REACT_IMPORTS = {
  // react-native-uuid is plain JavaScript.
  regex: '^(?!\\.|react-native-uuid$).*react',
  message: 'domain/ is independent of React and React Native.',
};

const restrictImports = (...patterns) => [
  'error',
  { patterns: [BARREL_IMPORTS, WEB_IMPORTS, ...patterns] },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_GLOBALS = ['structuredClone', 'TextDecoder', 'Iterator'].map(
  name => ({ name, message: HERMES_MESSAGE }),
);
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
].map(name => ({ name, message: 'Jotline makes no network request.' }));

const restrictGlobals = (...entries) => [
  'error',
  { globals: entries, checkGlobalObject: true, globalObjects: ['global'] },
];

const RESTRICTED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    // An iterator helper, as in map.values().filter(). Object.values() is an array.
    selector:
      'MemberExpression[property.name=/^(map|filter|reduce|forEach|find|some|every|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    message: HERMES_MESSAGE,
  },
  {
    selector:
      'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'Correct browser differences in dev/.',
  },
];
const COLOR_LITERAL = {
  selector:
    'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]',
  message: 'Use a theme token.',
};

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.js'],
    ignores: ['index.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
  },
  {
    files: [...SOURCE_FILES, 'dev/**/*.{ts,tsx}', 'test/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: SOURCE_FILES,
    ignores: SOURCE_TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      // It reports the x and y of every react-native-svg shape, which are not deprecated.
      '@typescript-eslint/no-deprecated': 'off',
      // Ports and hooks declare callbacks in method syntax, and none uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: [...SOURCE_FILES, 'index.js'],
    ignores: SOURCE_TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': restrictPaths(LAYER_ZONES, [
        'dev',
        'test',
        'e2e',
        'bench',
      ]),
      'no-restricted-imports': restrictImports(NATIVE_IMPORTS),
      'no-restricted-globals': restrictGlobals(
        ...HERMES_GLOBALS,
        ...NETWORK_GLOBALS,
      ),
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
        ].map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/{app,features}/**/*.tsx', 'src/shared/forms/**/*.tsx'],
    ignores: SOURCE_TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL],
    },
  },
  {
    files: ['src/**/domain/**'],
    ignores: SOURCE_TEST_FILES,
    rules: {
      'no-restricted-imports': restrictImports(NATIVE_IMPORTS, REACT_IMPORTS),
    },
  },
  {
    files: [`${NATIVE_DIRECTORY}/**`],
    ignores: SOURCE_TEST_FILES,
    rules: { 'no-restricted-imports': restrictImports() },
  },
  {
    // It reads a content: or file: URL with XMLHttpRequest.
    files: [`${NATIVE_DIRECTORY}/fileUrlReader.ts`],
    rules: { 'no-restricted-globals': restrictGlobals(...HERMES_GLOBALS) },
  },
  {
    files: SOURCE_TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': restrictPaths(
        [],
        ['dev', 'e2e', 'bench'],
      ),
    },
  },
);
