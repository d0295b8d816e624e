// The words that spreadsheets use for units, roles, categories and payment terms.

/** Folds width, letter case and spacing, so that equal names compare equal. */
export function createTextKey(text) {
  return String(text).normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

function createLookup(wordsByValue) {
  const valuesByWord = new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      words.split(' ').map(word => [word, value]),
    ),
  );
  return text => valuesByWord.get(createTextKey(text).replace(/\.$/, ''));
}

export const findUnit = createLookup({
  kg: 'kg kgs kilo kilos kilogram kilograms 公斤 千克',
  jin: 'jin catty catties 斤 市斤 500g 500克',
  box: 'box boxes case cases carton cartons ctn bx crate crates tray trays punnet punnets 箱 盒 筐 篮',
  bag: 'bag bags sack sacks pack packs 袋 包',
  piece:
    'piece pieces pc pcs each ea bunch bunches bundle bundles head heads 件 个 只 颗 棵 根 把 捆 扎 份',
});

export const findRole = createLookup({
  customer:
    'customer customers client clients buyer buyers 客户 顾客 买家 买方 采购商 下家',
  supplier:
    'supplier suppliers vendor vendors seller grower consignor 供应商 供货商 供货方 货主 卖家 卖方 农户 上家',
});

export const findBuiltInCategory = createLookup({
  vegetables: 'vegetables vegetable 蔬菜 蔬菜类',
  leafy_greens: 'leafygreens leafy_greens 叶菜 叶菜类',
  roots: 'roots 根茎 根茎类',
  beans: 'beans 豆类',
  aromatics: 'aromatics 葱姜蒜 葱姜蒜类',
  fruit: 'fruit fruits 水果 水果类',
});

/** Returns a number of days as text. */
export const findNamedTerm = createLookup({
  0: 'cash cod dueonreceipt 货到付款 现结 现金 现款 日结',
  7: 'weekly 周结 一周',
  15: '半月结 半个月',
  30: 'monthly 月结 一个月',
});
