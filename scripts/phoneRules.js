// ESLint rules against code that works in Node and the browser preview but fails on a phone.
const HERMES_MESSAGE = 'Hermes does not implement it on both platforms.';
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { property: 'toBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
];
const BROWSER_AND_NODE_GLOBALS = [
  'Buffer',
  'document',
  'localStorage',
  'location',
  'navigator',
  'window',
];

// Without types, only a value's name shows that it can be 0 or ''.
const NUMBER_OR_TEXT_NAME =
  '/^(?!(is|has|can|should|shows)[A-Z]).*([lL]ength|[sS]ize|[cC]ents|[qQ]ty|[iI]ndex|[pP]ercent|Count|Days|Ms|Seconds|Id|[nN]ame|[tT]itle|[cC]aption|[lL]abel|[mM]essage|Text|[pP]hone)$|^(count|note|text|value)$/';
const JSX_CONDITION = 'LogicalExpression[operator="&&"][right.type=/^JSX/]';
const NUMBER_OR_TEXT = ['name', 'property.name', 'expression.property.name']
  .map(path => `[${path}=${NUMBER_OR_TEXT_NAME}]`)
  .join();
const LEAKED_CONDITIONS = [
  JSX_CONDITION,
  `${JSX_CONDITION} > LogicalExpression`,
].map(parent => ({
  selector: `${parent} > :matches(${NUMBER_OR_TEXT})`,
  message:
    'A falsy number or string would be rendered outside Text. Compare it, or use Boolean().',
}));

module.exports.hermesRules = {
  'no-restricted-properties': [
    'error',
    ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
  ],
  'no-restricted-globals': [
    'error',
    ...BROWSER_AND_NODE_GLOBALS,
    { name: 'URL', message: "React Native's URL is nonstandard." },
  ],
};

module.exports.textRules = {
  'react-native/no-raw-text': ['error', { skip: ['Caption'] }],
  'no-restricted-syntax': ['error', ...LEAKED_CONDITIONS],
};
