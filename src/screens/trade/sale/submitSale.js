import { exceedsCreditLimit } from '@dawnstall/domain/orders';
import { listShortages } from '@dawnstall/domain/shortages';
import { t } from 'i18next';
import { replaceOrder } from '../../../api/orders';
import { DetailRow } from '../../../components/lists/ListRow';
import { confirmAction } from '../../../components/overlays/Dialog';
import { Column } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { selectBusiness, useSessionStore } from '../../../store/session';
import { assertDependenciesSynced } from '../../../sync/assertDependenciesSynced';
import { submitRecord } from '../../../sync/submitRecord';
import { formatAmount, formatQty } from '../../../utils/formatNumbers';
import { calculateDraftFigures, listDependencyIds } from '../editor/orderDraft';
import { buildSaleRequest } from './saleRequest';

function confirmShortages({ shortages }) {
  return confirmAction({
    title: t('sale.shortageTitle'),
    message: t('sale.shortageMessage'),
    confirmLabel: t('sale.sellAnyway'),
    cancelLabel: t('common.goBack'),
    content: shortages.map(
      ({ productId, name, unit, requestedQty, onHand }) => (
        <Column key={productId}>
          <Text variant="name">{name}</Text>
          <Caption>
            {t('sale.shortageLine', {
              requestedQty: formatQty(requestedQty, unit),
              onHand: formatQty(onHand, unit),
            })}
          </Caption>
        </Column>
      ),
    ),
  });
}

function confirmCreditLimit({ creditLimitCents, receivableCents }, draft) {
  const { totalCents, paidCents } = calculateDraftFigures(draft);
  const amountsByLabel = {
    [t('sale.creditLimit')]: creditLimitCents,
    [t('sale.owedNow')]: receivableCents,
    [t('sale.unpaidOnSale')]: totalCents - paidCents,
  };
  return confirmAction({
    title: t('sale.creditLimitTitle'),
    message: t('sale.creditLimitMessage', {
      name: draft.counterparty.name,
      context: selectBusiness(useSessionStore.getState()).permission,
    }),
    confirmLabel: t('sale.sellAnyway'),
    cancelLabel: t('common.goBack'),
    content: Object.entries(amountsByLabel).map(([label, cents]) => (
      <DetailRow key={label} label={label} value={formatAmount(cents)} />
    )),
  });
}

/** For each refusal that the user may override: its request flag and its dialog. */
const CONSENTS_BY_CODE = {
  stock_shortage: { flag: 'allowNegativeStock', confirm: confirmShortages },
  credit_limit_exceeded: {
    flag: 'allowOverCreditLimit',
    confirm: confirmCreditLimit,
  },
};

/**
 * Calls `sendSale(consentFlags)` once the user has consented to each of `refusals`, and again for
 * any other that the server finds. Resolves to its result, or to null when the user declines.
 */
async function sendWithConsent(draft, sendSale, refusals, givenFlags) {
  const consentFlags = { ...givenFlags };
  for (const { code, details } of refusals) {
    if (!(await CONSENTS_BY_CODE[code].confirm(details, draft))) {
      return null;
    }
    consentFlags[CONSENTS_BY_CODE[code].flag] = true;
  }
  try {
    return await sendSale(consentFlags);
  } catch (error) {
    const flag = CONSENTS_BY_CODE[error.code]?.flag;
    if (flag && !consentFlags[flag]) {
      return sendWithConsent(draft, sendSale, [error], consentFlags);
    }
    throw error;
  }
}

/** Queues the sale. Resolves to `{ isSynced }`, or to null when the user withholds consent. */
export function submitSale(draft, { products, customer }) {
  const request = buildSaleRequest(draft);
  const { totalCents, paidCents } = calculateDraftFigures(draft);
  const shortages = listShortages(
    draft.lines,
    new Map(products.map(product => [product.id, product])),
  );
  const knownRefusals = [
    shortages.length > 0 && { code: 'stock_shortage', details: { shortages } },
    exceedsCreditLimit(customer, totalCents - paidCents) && {
      code: 'credit_limit_exceeded',
      details: customer,
    },
  ];
  return sendWithConsent(
    draft,
    consentFlags =>
      submitRecord({ ...request, body: { ...request.body, ...consentFlags } }),
    knownRefusals.filter(Boolean),
  );
}

/** Resolves to the new order, or to null when the user withholds consent. */
export function submitSaleReplacement(draft, replacedOrder) {
  assertDependenciesSynced(listDependencyIds(draft));
  const { body } = buildSaleRequest(draft);
  // The device's stock and balances still include `replacedOrder`, so only the server can check them.
  return sendWithConsent(
    draft,
    consentFlags =>
      replaceOrder(replacedOrder.id, { ...body, ...consentFlags }),
    [],
  );
}
