import { memoize, orderBy } from 'es-toolkit';
import englishProducts from '../../i18n/en/products.json';
import chineseProducts from '../../i18n/zh-CN/products.json';
import { PRODUCE_BY_CATEGORY } from './produce';

/** Products without a drawing whose names contain the name of one that has a drawing. */
const UNRELATED_NAMES = [
  'custard apple',
  'water spinach',
  'garlic chive',
  'garlic scape',
  'pea shoot',
  '葡萄柚',
  '菠萝蜜',
  '鳄梨',
  '蒜苗',
  '蒜苔',
  '蒜薹',
  '蒜黄',
  '青蒜',
  '豌豆苗',
  '豌豆尖',
  '红薯叶',
  '地瓜叶',
  '羽衣甘蓝',
];

function removePluralEnding(word) {
  // Both "berry" and "berries" become "berri", and both "chilli" and "chillies" become "chilli".
  return word.replace(/(ies|y)$/, 'i').replace(/(o)es$|s$/, '$1');
}

/** Surrounds each Latin word with spaces, so that a substring match is a whole-word match. */
function normalizeName(name) {
  const tokens = name.toLowerCase().match(/[a-z]+|[^\s-]/g) ?? [];
  return tokens
    .map(token =>
      /[a-z]/.test(token) ? ` ${removePluralEnding(token)} ` : token,
    )
    .join('');
}

function createTerms(names, fields) {
  return names.map(name => ({ text: normalizeName(name), ...fields }));
}

function listProduceTerms({ key, synonyms = [], varieties = [] }) {
  const names = [englishProducts.produce[key], chineseProducts.produce[key]];
  return [
    ...createTerms([...names, ...synonyms], { key, isSynonym: true }),
    ...createTerms(varieties, { key }),
  ];
}

const TERMS = [
  ...Object.values(PRODUCE_BY_CATEGORY).flat().flatMap(listProduceTerms),
  ...createTerms(UNRELATED_NAMES),
];

/**
 * Returns the key of the produce that `productName` mentions, if any. The longest match wins, and
 * then the last, because both languages put the noun after its modifiers.
 */
export const findMentionedProduceKey = memoize(productName => {
  const text = normalizeName(productName);
  const [bestTerm] = orderBy(
    TERMS.filter(term => text.includes(term.text)),
    [term => term.text.length, term => text.lastIndexOf(term.text)],
    ['desc', 'desc'],
  );
  return bestTerm?.key;
});

/** Returns the key of the produce whose name or synonym is the whole of `productName`, if any. */
export function findExactProduceKey(productName) {
  const text = normalizeName(productName);
  return TERMS.find(term => term.isSynonym && term.text === text)?.key;
}
