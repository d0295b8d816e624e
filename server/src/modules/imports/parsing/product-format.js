import { parseDecimal } from '@dawnstall/domain/decimal';
import { InputError } from '@dawnstall/domain/errors';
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
import { findBuiltInCategory } from './vocabulary.js';

const FIGURE_STEPS_PER_CENT =
  10 ** (FIGURE_DECIMAL_PLACES - MONEY_DECIMAL_PLACES);

const FIELDS = {
  name: {
    parse: parseName,
    headers: [
      /^((product|item|goods|produce)?name|(商品|产品|货品|货物|存货|蔬菜|水果|菜品)?(名称|名字|名|全名)|品名|菜名)$/,
      /^(products?|items?|goods|produce|商品|产品|货品|货物|菜品)$/,
      /^(description|variety|品种)$/,
    ],
  },
  category: {
    parse: cell => findBuiltInCategory(cell) ?? parseName(cell),
    headers: [
      /^((product|item)?(category|type|group)|(商品|产品|货品)?(分类|类别|品类|种类|类型|大类))$/,
    ],
  },
  unit: {
    parse: parseUnit,
    headers: [/^(units?|uom|unitofmeasure|(计量|基本|销售|计价|库存)?单位)$/],
  },
  price: {
    parse: parseNonNegativeFigure,
    headers: [
      /^((selling|sales?|wholesale|default)price|(默认|参考)?(售价|卖价|(销售|批发)(价|价格|单价)))(perunit)?$/,
      /^((unit|retail|list)?price|单价|价格|零售价)(perunit)?$/,
    ],
  },
  qty: {
    parse: parseNonNegativeFigure,
    headers: [
      /^((opening|initial|current|in)?(stock|inventory)(qty|quantity)?|(qty|quantity|stock)?onhand|(期初|初始|当前|现有)?(库存|存货|结存)(数量|数|量|重量)?)$/,
      /^((opening)?(qty|quantity)|(net)?weight|(期初)?(数量|重量)|净重)$/,
    ],
  },
  unitCost: {
    parse: parseNonNegativeFigure,
    headers: [
      /^((unit|average)cost|(cost|purchase|buying)price|(期初|参考)?(进价|(成本|进货|采购)(价|价格|单价|均价)|单位成本)|期初(库存)?单价)(perunit)?$/,
      /^(cost|成本)perunit$/,
    ],
  },
  totalCost: {
    parse: parseCents,
    headers: [
      /^(totalcost|(opening)?(stock|inventory)(cost|value)|opening(cost|value)|(期初|库存|期初库存)?(总成本|成本(金额|总额|合计))|(期初|库存|期初库存|进货)(总?金额|总额|总值|价值)|库存成本)$/,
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
  const chosenUnit = [values.unit, ...statedUnits, defaultUnit].find(Boolean);
  if (!chosenUnit) {
    throw new InputError(
      'import_unit_missing',
      'row has no unit, and defaultUnit is not set',
    );
  }
  return chosenUnit;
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
    name: values.name,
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

/** @type {import('./parse-import.js').Format} */
export const productFormat = {
  fields: FIELDS,
  // These may hold a cost for each unit, a total cost, or a total at the selling price.
  ambiguousHeader:
    /^(cost|amount|(total)?value|(期初)?成本|总?金额|总价|货值)$/,
  createRecord,
  hasOpeningFigure: product => Number(product.qty) > 0,
};
