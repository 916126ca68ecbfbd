// Each layer may import only those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'offline',
  'ports',
  'lib',
];
const LEAVES = ['styles', 'i18n'];
const WITHOUT_REACT = ['services', 'offline', 'ports', 'lib'];
const inSrc = names => names.map(name => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: inSrc(LAYERS.slice(0, index + 1)),
  })),
  { target: inSrc(WITHOUT_REACT), from: inSrc(LEAVES) },
  { target: inSrc(LEAVES), from: inSrc(LAYERS.slice(0, -1)) },
  { target: './adapters', from: './src', except: ['./ports', './lib'] },
  { target: './src', from: './adapters' },
  { target: ['./src', './adapters', './index.js'], from: ['./dev', './test', './bench'] },
];

const NATIVE_ONLY = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-compass-heading',
  'react-native-geolocation-service',
  'react-native-localize',
  'react-native-maps',
  'react-native-sqlite-storage',
].map(name => ({ name, message: 'Only adapters/phone imports native-only libraries.' }));

const PACKAGE_ROOTS = [
  {
    name: 'lucide-react-native',
    message: 'Import icons singly; the root adds 1.9 MB.',
    allowTypeImports: true,
  },
  { name: 'txml', message: "Import 'txml/txml'; the root needs Node's streams." },
];

const REACT = ['react', 'react-native'].map(name => ({
  name,
  message: 'This layer runs without React.',
}));

const forbidImports = (...lists) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths: lists.flat() }],
});

// Node and Chromium have these, so tests would pass where the phone throws.
const message = 'Hermes or React Native lacks this.';
const missingOnHermes = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'DOMException',
      'Iterator',
      'ReadableStream',
      'TextDecoder',
      'URL',
      'WebAssembly',
      'crypto',
      'document',
      'structuredClone',
      'window',
    ].map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'AbortSignal.any',
      'AbortSignal.timeout',
      'Array.fromAsync',
      'Intl.ListFormat',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.Segmenter',
      'Map.groupBy',
      'Object.groupBy',
      'signal.reason',
      'response.body',
    ].map(path => {
      const [object, property] = path.split('.');
      return { object, property, message };
    }),
    ...['formatToParts', 'getReader', 'throwIfAborted', 'toSorted'].map(property => ({
      property,
      message,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
      message: 'Hermes lacks iterator helpers.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'test-results'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: { 'import/no-restricted-paths': ['error', { zones }] },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['index.js', 'src/**', 'adapters/**'],
      plugins: ['@typescript-eslint'],
      rules: {
        ...missingOnHermes,
        ...forbidImports(PACKAGE_ROOTS, NATIVE_ONLY),
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-nodejs-modules': 'error',
        'no-console': 'error',
      },
    },
    {
      files: [...WITHOUT_REACT.map(layer => `src/${layer}/**`), 'adapters/**'],
      excludedFiles: 'src/ports/mapView.ts',
      rules: forbidImports(PACKAGE_ROOTS, NATIVE_ONLY, REACT),
    },
    { files: ['adapters/phone/**'], rules: forbidImports(PACKAGE_ROOTS) },
    { files: ['dev/**', 'test/**', 'bench/**'], env: { node: true, browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
