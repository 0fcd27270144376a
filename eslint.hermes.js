const message = 'Phones run Hermes, which lacks this. Keep it to a .web file.';

const GLOBALS = [
  ...['window', 'document', 'navigator', 'location', 'history', 'screen', 'matchMedia', 'getSelection'],
  ...['addEventListener', 'removeEventListener', 'localStorage', 'sessionStorage', 'indexedDB', 'caches'],
  ...['crypto', 'structuredClone', 'Buffer', 'Worker', 'BroadcastChannel', 'Notification', 'DOMParser'],
  ...[
    'WebAssembly',
    'CompressionStream',
    'DecompressionStream',
    'FinalizationRegistry',
    'Iterator',
    'Temporal',
  ],
];

const STATICS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Promise: ['withResolvers', 'try'],
  URL: ['canParse', 'parse'],
  Intl: [
    'Segmenter',
    'ListFormat',
    'RelativeTimeFormat',
    'DisplayNames',
    'DurationFormat',
    'Locale',
    'supportedValuesOf',
  ],
};

const METHODS = [
  ...['toSorted', 'toReversed', 'toSpliced', 'with', 'isWellFormed', 'toWellFormed', 'throwIfAborted'],
  ...[
    'formatToParts',
    'formatRange',
    'formatRangeToParts',
    'isSubsetOf',
    'isSupersetOf',
    'symmetricDifference',
  ],
];

/** For all code that a phone runs. Browser tests and jest both run on V8, and would not notice. */
export const hermes = {
  files: ['apps/mobile/src/**', 'packages/{core,pack,api}/src/**'],
  ignores: ['**/*.web.{ts,tsx}', '**/*.test.{ts,tsx}', '**/testing/**', '**/sqliteWorker/**'],
  rules: {
    'no-restricted-globals': ['error', ...GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...Object.entries(STATICS).flatMap(([object, names]) =>
        names.map((property) => ({ object, property, message })),
      ),
      ...METHODS.map((property) => ({ property, message })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'NewExpression[callee.name="TextDecoder"] > :first-child.arguments:not([value=/^utf-?8$/i])',
        message: 'On phones, TextDecoder reads only UTF-8.',
      },
      { selector: 'Literal[regex.flags=/v/]', message },
      {
        selector:
          'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|some|every|find|reduce|forEach|take|drop|toArray)$/]',
        message: 'Hermes has no iterator helpers: spread into an array first.',
      },
    ],
  },
};
