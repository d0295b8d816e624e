// A statement's summary as translated text, for the screen, the image and the PDF.
import { calculateBusinessDate } from '@dawnstall/domain/dates';
import dayjs from 'dayjs';
import { uniq } from 'es-toolkit';
import { t } from 'i18next';
import {
  formatAmountInCapitals,
  formatIssuerLocation,
} from '../../components/sharing/formatDocument';
import { formatDate, formatInstant } from '../../utils/formatDates';
import { formatPhone, joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';

const BALANCE_STATES_BY_SIGN = { [-1]: 'prepaid', 0: 'settled', 1: 'due' };

export function getBalanceState({ closingCents }) {
  return BALANCE_STATES_BY_SIGN[Math.sign(closingCents)];
}

/** A period that is not over yet ends on the date on which the statement was generated. */
export function getClosingDate({ endDate, generatedAt }, business) {
  const generatedDate = calculateBusinessDate(generatedAt, business);
  return endDate < generatedDate ? endDate : generatedDate;
}

export function formatSignedAmount(cents) {
  return `${cents > 0 ? '+' : ''}${formatAmount(cents)}`;
}

export function formatBalance(cents) {
  const amount = formatAmount(Math.abs(cents));
  return cents < 0
    ? t('statements.runningPrepayment', { amount })
    : t('statements.runningBalance', { amount });
}

/** Returns the `{ label, value }` rows that add up to the closing balance. */
export function listTotalRows({ side, broughtForwardCents, totals }) {
  return [
    {
      label: t('statements.broughtForward'),
      value: formatAmount(broughtForwardCents),
    },
    ...totals.map(({ category, amountCents }) => ({
      label: t(`statements.categories.${category}`, { context: side }),
      value: formatSignedAmount(amountCents),
    })),
  ];
}

export function listCrateRows({ crates }) {
  return crates.map(({ name, count, depositCents }) => ({
    label: `${name} × ${count}`,
    value: t('statements.deposit', { amount: formatAmount(depositCents) }),
  }));
}

/** Returns `{ headings, rows }`, where each row is an array of four texts. */
export function createSubtotalTable({ side, subtotalUnit, subtotals }) {
  const formatCell = cents => (cents === 0 ? '–' : formatAmount(cents));
  return {
    headings: [
      t('statements.columns.date'),
      t('statements.columns.charges', { context: side }),
      t('statements.columns.deductions'),
      t('statements.columns.balance'),
    ],
    rows: subtotals.map(
      ({ firstDate, chargeCents, deductionCents, balanceCents }) => [
        dayjs(firstDate).format(
          t(`statements.subtotalFormats.${subtotalUnit}`),
        ),
        formatCell(chargeCents),
        formatCell(deductionCents),
        formatAmount(balanceCents),
      ],
    ),
  };
}

/** Returns the texts around the entries of a shared statement, worded for its recipient. */
export function formatDocumentTexts(statement, business) {
  const {
    side,
    issuer,
    startDate,
    closingCents,
    generatedAt,
    unsyncedSaleCount,
  } = statement;
  return {
    period: uniq([startDate, getClosingDate(statement, business)])
      .map(date => formatDate(date))
      .join(' – '),
    issuerLocation: formatIssuerLocation(issuer),
    closingLabel: t(`statements.closing.${getBalanceState(statement)}`, {
      context: side,
    }),
    closingAmount: formatAmount(Math.abs(closingCents)),
    closingBalance: formatAmount(closingCents),
    closingInCapitals: formatAmountInCapitals(closingCents),
    notes: [
      unsyncedSaleCount > 0 &&
        t('statements.unsyncedNote', { count: unsyncedSaleCount }),
      issuer.contactPhone
        ? t('statements.checkAndCall', {
            phone: formatPhone(issuer.contactPhone),
          })
        : t('statements.check'),
    ].filter(Boolean),
    generatedNote: joinCaption(
      t('common.appName'),
      t('statements.generatedAt', {
        time: formatInstant(generatedAt, business),
      }),
    ),
  };
}

export function isWithinOneYear({ startDate, endDate }) {
  return dayjs(startDate).isSame(endDate, 'year');
}
