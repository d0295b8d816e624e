// The labelled amounts that both the cards and the shared summary show.
import {
  CASH_FLOW_KINDS,
  sumTakings,
  TAKINGS_FIELDS,
} from '@dawnstall/domain/day-closes';
import { sumBy } from '@dawnstall/domain/decimal';
import { PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { groupBy, orderBy } from 'es-toolkit';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { formatMemberName } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';

const OUTCOMES_BY_SIGN = {
  [-1]: { name: 'shortage', tone: 'error', icon: CircleMinus },
  0: { name: 'balanced', tone: 'success', icon: CircleCheck },
  1: { name: 'surplus', tone: 'warning', icon: CirclePlus },
};

/** Returns the `label`, `tone` and `icon` of a count's difference. */
export function describeDifference(differenceCents) {
  const { name, tone, icon } = OUTCOMES_BY_SIGN[Math.sign(differenceCents)];
  const amount = formatAmount(Math.abs(differenceCents));
  return { label: t(`dayClose.outcomes.${name}`, { amount }), tone, icon };
}

/** Lists the balance brought forward and the day's movements, which add up to `expectedCents`. */
export function listCashFigures({ expectedCents, cashFlows }) {
  const figures = CASH_FLOW_KINDS.filter(kind => cashFlows[kind]).map(kind => ({
    label: t(`dayClose.cashFlows.${kind}`),
    cents: cashFlows[kind],
    hasPlusSign: true,
  }));
  const openingCents = expectedCents - sumBy(figures, figure => figure.cents);
  return [{ label: t('dayClose.opening'), cents: openingCents }, ...figures];
}

export function listCountFigures({ expectedCents, countedCents }) {
  return [
    { label: t('dayClose.expected'), cents: expectedCents },
    { label: t('dayClose.counted'), cents: countedCents },
  ];
}

/** Lists sales and repaid debt, then prepayments and refunds unless they are 0. */
export function listTakingsFigures(rows) {
  const [sales, repayments, ...otherFigures] = TAKINGS_FIELDS.map(field => ({
    label: t(`dayClose.parts.${field}`),
    cents: sumBy(rows, row => row[field]),
  }));
  return [
    sales,
    repayments,
    ...otherFigures.filter(({ cents }) => cents !== 0),
  ];
}

export function groupTakingsByMethod(rows) {
  const rowsByMethod = groupBy(rows, row => row.method);
  return PAYMENT_METHODS.filter(method => rowsByMethod[method]).map(method => ({
    key: method,
    label: t(`payments.methods.${method}`),
    cents: sumTakings(rowsByMethod[method]),
    rows: rowsByMethod[method],
  }));
}

export function groupTakingsByMember(rows) {
  const groups = Object.entries(groupBy(rows, row => row.member?.userId)).map(
    ([key, memberRows]) => ({
      key,
      label: formatMemberName(memberRows[0].member),
      cents: sumTakings(memberRows),
      rows: memberRows,
    }),
  );
  return orderBy(groups, ['cents'], ['desc']);
}
