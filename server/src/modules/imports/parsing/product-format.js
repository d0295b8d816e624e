import { parseDecimal } from '@dawnstall/domain/decimal';
import { InputError } from '@dawnstall/domain/errors';
import { MAX_NAME_LENGTH } from '@dawnstall/domain/limits';
import {
  assertAmountInRange,
  MONEY_DECIMAL_PLACES,
  parseTypedAmount,
  prorateCents,
} from '@dawnstall/domain/money';
import {
  MILLI_PER_UNIT,
  parseTypedQty,
  serializeQty,
} from '@dawnstall/domain/quantity';
import { convertQty, listCompatibleUnits } from '@dawnstall/domain/units';
import {
  parseCents,
  parseName,
  parseNonNegativeFigure,
  runForField,
} from './cells.js';
import { FIGURE_DECIMAL_PLACES, parseUnit } from './figures.js';
import { findBuiltInCategory, findUnit } from './vocabulary.js';

const FIGURE_STEPS_PER_CENT =
  10 ** (FIGURE_DECIMAL_PLACES - MONEY_DECIMAL_PLACES);

// These may hold a cost for each unit, a total cost, or a total at the selling price.
const AMBIGUOUS_HEADER =
  /^(cost|amount|(total)?value|(期初)?成本|总?金额|总价|货值)$/;

function parseCategory(cell) {
  return findBuiltInCategory(cell) ?? parseName(cell);
}

const FIELDS = {
  name: {
    parse: parseName,
    headers: [
      /^((product(service)?|item|goods|produce)?name|(商品|产品|货品|货物|存货|物品|物料|蔬菜|水果|菜品|食材|品种)?(名称|名字|名|全名)|[品菜货]名)$/,
      /^(products?|productservice|items?|goods|produce|commodity|商品|产品|货品|货物|菜品)$/,
      /^((product|item)?description|variety|品种)$/,
    ],
  },
  variant: {
    parse: parseName,
    headers: [/^(grade|size|spec(ification)?|(商品)?规格(型号)?|等级)$/],
  },
  category: {
    parse: parseCategory,
    headers: [
      /^((product|item)?(category|group)|(商品|产品|货品|一级)?(分类|类别|品类|种类|大类))$/,
      /^((product|item)?type|(商品|产品|货品)?类型)$/,
    ],
  },
  unit: {
    parse: parseUnit,
    headers: [
      /^(units?|uo?m|unitofmeasure|sold(by|per)|(计量|基本|销售|计价|库存|主)?单位)$/,
    ],
  },
  price: {
    parse: parseNonNegativeFigure,
    headers: [
      /^((sell(ing)?|sales?|wholesale|default)price(rate)?|(默认|参考)?(售价|卖价|(销售|批发)(价|价格|单价)))(perunit)?$/,
      /^((unit|retail|list)?price|rate|单价|价格?|报价|零售价)(perunit)?$/,
    ],
  },
  qty: {
    parse: parseNonNegativeFigure,
    headers: [
      /^((qty|quantity)?(in)?(stock|inventory)(qty|quantity|level)?|(qty|quantity|stock)?onhand|(库存|存货|结存|结余|现存|实存|实盘)(数量|数|量|重量|余量)?)$/,
      /^(qty|quantity|(net)?weight|(账面|盘点)?(数量|重量)|净重)$/,
    ],
  },
  unitCost: {
    parse: parseNonNegativeFigure,
    headers: [
      /^((unit|average|avg|purchase)cost|(cost|purchase|buy(ing)?)price|(参考|平均)?(进价|(成本|进货|采购|入库|拿货)(价|价格|单价|均价)|单位成本)|(期初|期末|结存)(库存)?单价)(perunit)?$/,
      /^(cost|成本)perunit$/,
    ],
  },
  totalCost: {
    parse: parseCents,
    headers: [
      /^(totalcost|(stock|inventory)(cost|value)|(opening|closing)(cost|value)|valueat(start|end)|(库存)?(总成本|成本(金额|总额|合计))|(期初|期末|结存|盘点|库存|进货)(总?金额|总额|总值|价值)|库存成本)$/,
    ],
  },
  origin: {
    parse: parseName,
    headers: [/^((placeof|countryof)?origin|source|原?产地|来源地?)$/],
  },
  tare: {
    parse: parseNonNegativeFigure,
    headers: [
      /^(tare(weight|(per|foreach)package)?|(每件|单件)?(皮重|筐重|包装重量?)|去皮)$/,
    ],
  },
};

function convertToQtyMilli({ magnitude, unit: statedUnit }, unit) {
  const fromUnit = statedUnit ?? unit;
  const qtyMilli = convertQty(
    parseTypedQty(magnitude, fromUnit),
    fromUnit,
    unit,
  );
  // Checks the range again, because a conversion to jin doubles the quantity.
  return parseTypedQty(serializeQty(qtyMilli), unit);
}

/** A converted price that is not a whole number of cents is refused instead of rounded. */
function calculatePriceCents(price, unit) {
  const ratio = convertQty(1, unit, price.unit ?? unit);
  return parseTypedAmount(
    (Number(price.magnitude) * ratio).toFixed(FIGURE_DECIMAL_PLACES),
  );
}

/** An average cost may have more decimal places than a price, so only the total is rounded. */
function calculateCostCents({ unitCost, totalCost }, qtyMilli, unit) {
  if (totalCost > 0 && qtyMilli === 0) {
    throw new InputError(
      'import_cost_without_stock',
      `totalCost (${totalCost}) has no qty`,
    );
  }
  if (!unitCost) {
    return totalCost ?? 0;
  }
  const pricedMilli = convertQty(qtyMilli, unit, unitCost.unit ?? unit);
  const costCents = prorateCents(
    parseDecimal(unitCost.magnitude, FIGURE_DECIMAL_PLACES),
    pricedMilli,
    MILLI_PER_UNIT * FIGURE_STEPS_PER_CENT,
  );
  assertAmountInRange('costCents', costCents);
  // A unit cost that was rounded to the cent is off by up to half a cent for each unit.
  const toleranceCents = Math.ceil(pricedMilli / MILLI_PER_UNIT / 2);
  if (
    totalCost !== undefined &&
    Math.abs(totalCost - costCents) > toleranceCents
  ) {
    throw new InputError(
      'import_cost_mismatch',
      `totalCost (${totalCost}) differs from qty × unitCost (${costCents})`,
      { costCents },
    );
  }
  return totalCost ?? costCents;
}

function chooseUnit(values, defaultUnit, columnsByField) {
  const statedUnits = ['price', 'qty', 'unitCost'].map(
    field => values[field]?.unit ?? columnsByField[field]?.measure.unit,
  );
  const chosenUnit = [
    values.unit,
    ...statedUnits,
    findUnit(values.variant),
    defaultUnit,
  ].find(Boolean);
  if (!chosenUnit) {
    throw new InputError(
      'import_unit_missing',
      'row has no unit, and defaultUnit is not set',
    );
  }
  return chosenUnit;
}

/** A size column that holds only a unit, such as 斤, adds nothing to the name. */
function createName({ name, variant }) {
  return variant && !findUnit(variant) && !name.includes(variant)
    ? parseName(`${name} ${variant}`)
    : name;
}

function createRecord(values, { defaultUnit }, columnsByField) {
  const unit = runForField('unit', () =>
    chooseUnit(values, defaultUnit, columnsByField),
  );
  const convertField = (field, convert) =>
    values[field] ? runForField(field, () => convert(values[field], unit)) : 0;
  const qtyMilli = convertField('qty', convertToQtyMilli);
  const isWeighed = listCompatibleUnits(unit).includes('kg');
  const tareMilli = isWeighed ? convertField('tare', convertToQtyMilli) : 0;
  return {
    name: runForField('variant', () => createName(values)),
    category: values.category ?? null,
    unit,
    defaultPriceCents: convertField('price', calculatePriceCents),
    offInventory: !values.qty,
    qty: serializeQty(qtyMilli),
    costCents: runForField(
      values.totalCost === undefined ? 'unitCost' : 'totalCost',
      () => calculateCostCents(values, qtyMilli, unit),
    ),
    origin: qtyMilli > 0 ? (values.origin ?? null) : null,
    tare: tareMilli > 0 ? serializeQty(tareMilli) : null,
  };
}

function parseSection(label, isMarked) {
  const isCategory =
    isMarked || label.endsWith('类') || findBuiltInCategory(label);
  return isCategory && label.length <= MAX_NAME_LENGTH
    ? { category: parseCategory(label) }
    : null;
}

/** @type {import('./parse-import.js').Format} */
export const productFormat = {
  fields: FIELDS,
  isSuperseded: ({ isOpening, match }, columns) =>
    isOpening &&
    match.field !== 'unitCost' &&
    columns.some(column => column.isClosing && column.match?.field === 'qty'),
  isAmbiguous: (key, assignedFields) =>
    AMBIGUOUS_HEADER.test(key) &&
    assignedFields.includes('qty') &&
    !assignedFields.some(field => ['unitCost', 'totalCost'].includes(field)),
  parseSection,
  createRecord,
  hasOpeningFigure: product => Number(product.qty) > 0,
};
