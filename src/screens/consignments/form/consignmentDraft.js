// Converts between a consignment and its form's values. A lot with `isNewProduct` names a product
// that saving creates, and one whose `qty` is empty must be completed by the user.
import {
  MAX_PLATE_LENGTH,
  normalizePlate,
} from '@dawnstall/domain/appointments';
import { assertCommissionApplies } from '@dawnstall/domain/consignments';
import {
  MAX_BASIS_POINTS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@dawnstall/domain/limits';
import { serializeAmount } from '@dawnstall/domain/money';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty, listCompatibleUnits } from '@dawnstall/domain/units';
import { mapValues, pick, pickBy } from 'es-toolkit';
import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createProduct } from '../../../api/products';
import {
  createAmountSchema,
  createTextSchema,
  selectionSchema,
  tryParse,
} from '../../../components/forms/schemas';
import {
  createCertificateValues,
  uploadCertificates,
} from '../../../components/traceability/CertificateFields';
import { assertDependenciesSynced } from '../../../sync/assertDependenciesSynced';
import { trimDecimal } from '../../../utils/formatNumbers';

/** A weight unit stands for a commission per that unit. */
export const COMMISSION_BASES = ['percentage', 'jin', 'kg', 'per_package'];

export function createCommissionValues({ kind, unit, basisPoints, rateCents }) {
  return {
    commissionBasis: unit ?? kind,
    commissionRate: trimDecimal(serializeAmount(basisPoints ?? rateCents)),
  };
}

/** `commissionRate` is in hundredths: of a percent, or of a yuan. */
export function buildCommission({ commissionBasis, commissionRate }) {
  if (commissionBasis === 'percentage') {
    return { kind: 'percentage', basisPoints: commissionRate };
  }
  return commissionBasis === 'per_package'
    ? { kind: 'per_package', rateCents: commissionRate }
    : { kind: 'per_weight', rateCents: commissionRate, unit: commissionBasis };
}

/** Matches a line of an appointment to one of `products` by name. */
function createLotFromLine({ name, qty, unit }, products) {
  const productName = name.slice(0, MAX_NAME_LENGTH).trim();
  const product = products.find(
    candidate => candidate.name.toLowerCase() === productName.toLowerCase(),
  );
  if (!product) {
    return {
      productId: createUuid(),
      productName,
      unit,
      qty: qty ?? '',
      isNewProduct: true,
    };
  }
  const isConvertible =
    Boolean(qty) && listCompatibleUnits(product.unit).includes(unit);
  return {
    productId: product.id,
    productName: product.name,
    unit: product.unit,
    qty: isConvertible
      ? serializeQty(convertQty(parseQty(qty), unit, product.unit))
      : '',
  };
}

export function createNewConsignmentValues(
  { appointmentId, plate, origin, lines = [] },
  { products, today },
) {
  return {
    consignor: null,
    plate: plate ?? '',
    commissionBasis: 'percentage',
    commissionRate: '',
    date: today,
    note: '',
    // An appointment brings its own certificates.
    ...(!appointmentId && createCertificateValues()),
    lots: lines.map(line => ({
      ...createLotFromLine(line, products),
      id: createUuid(),
      origin: origin || undefined,
    })),
  };
}

export function createStoredConsignmentValues(consignment) {
  return {
    consignor: {
      id: consignment.counterpartyId,
      name: consignment.counterpartyName,
    },
    plate: consignment.plate ?? '',
    ...createCommissionValues(consignment.commission),
    date: consignment.businessDate,
    note: consignment.note ?? '',
    ...createCertificateValues(consignment),
    storedCertificateUrls: pick(consignment, ['certUrl', 'originUrl']),
    lots: consignment.lots,
  };
}

export function createDetailsSchema({ commissionBasis }) {
  return z.looseObject({
    consignor: selectionSchema,
    plate: z
      .string()
      .transform(normalizePlate)
      .pipe(
        createTextSchema({ maxLength: MAX_PLATE_LENGTH, emptyValue: null }),
      ),
    commissionRate: createAmountSchema().refine(
      rate => commissionBasis !== 'percentage' || rate <= MAX_BASIS_POINTS,
      { error: () => t('consignments.form.percentageTooLarge') },
    ),
    note: createTextSchema({ maxLength: MAX_NOTE_LENGTH, emptyValue: null }),
  });
}

function findLotsError(values) {
  if (values.lots.length === 0) {
    return t('consignments.form.noLots');
  }
  return values.lots.some(lot => !lot.qty)
    ? t('consignments.form.qtyMissing')
    : tryParse(() =>
        assertCommissionApplies(buildCommission(values), values.lots),
      ).errorText;
}

export function createConsignmentSchema(values) {
  const errorText = findLotsError(values);
  return createDetailsSchema(values).extend({
    lots: z.custom(() => !errorText, errorText),
  });
}

/** Creates the new products of `lots`. A retry repeats their ids, so it adds none twice. */
async function createMissingProducts(lots) {
  for (const { productId, productName, unit } of lots.filter(
    lot => lot.isNewProduct,
  )) {
    await createProduct({
      id: productId,
      name: productName,
      unit,
      defaultPriceCents: 0,
    });
  }
}

/** Resolves to the `ConsignmentUpdate` of the parsed values, once the server has the records that it names. */
export async function prepareConsignmentInput(values) {
  const { consignor, plate, note, lots } = values;
  assertDependenciesSynced([consignor.id, ...lots.map(lot => lot.productId)]);
  await createMissingProducts(lots);
  return {
    consignorId: consignor.id,
    plate,
    note,
    commission: buildCommission(values),
    lots: lots.map(lot =>
      pick(lot, ['id', 'productId', 'qty', 'unit', 'packageCount', 'origin']),
    ),
  };
}

/**
 * Resolves to the certificate URLs that an edit changed, with null for a removed one. It omits the
 * others, so that a form opened from the cache keeps a photo that another device has added.
 */
export async function uploadChangedCertificates(values, businessId) {
  const urls = await uploadCertificates(values, businessId);
  return pickBy(
    mapValues(urls, url => url ?? null),
    (url, fieldName) =>
      url !== (values.storedCertificateUrls[fieldName] ?? null),
  );
}
