import { InputError } from './errors.js';

export const ONBOARDING_STATUSES = [
  'draft',
  'submitted',
  'under_review',
  'approved',
  'rejected',
];
export const SETTLEMENT_ACCOUNT_TYPES = ['personal', 'corporate'];
export const MAX_ANSWER_LENGTH = 100;

export const DOCUMENT_TYPES_BY_STEP = {
  license: ['business_license'],
  representative: ['id_front', 'id_back'],
  settlement: ['account_proof'],
  store: ['storefront', 'store_interior'],
};
export const ONBOARDING_STEPS = Object.keys(DOCUMENT_TYPES_BY_STEP);
export const DOCUMENT_TYPES = Object.values(DOCUMENT_TYPES_BY_STEP).flat();

const CREDIT_CODE_ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const CREDIT_CODE_PATTERN = new RegExp(
  `^9[123]\\d{6}[${CREDIT_CODE_ALPHABET}]{10}$`,
);

export function isDocumentRequired(type) {
  return type !== 'account_proof';
}

export function isOnboardingEditable(status) {
  return status === 'draft' || status === 'rejected';
}

export function listIncompleteSteps({ answers, documents }) {
  const isMissing = type => !documents.some(document => document.type === type);
  return ONBOARDING_STEPS.filter(
    step =>
      (step !== 'store' && !answers[step]) ||
      DOCUMENT_TYPES_BY_STEP[step].filter(isDocumentRequired).some(isMissing),
  );
}

/** Funds settle only to the licensed business or its legal representative. */
export function getAccountHolderName({ license, representative, settlement }) {
  return (settlement.accountType === 'corporate' ? license : representative)
    .name;
}

/** Converts full-width characters, removes separators and converts to upper case. */
function normalizeNumber(text) {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

/**
 * Parses a unified social credit code (GB 32100). stdnum's validator is unusable here, because it
 * rejects every code whose check character is 0.
 */
export function parseCreditCode(text) {
  const code = normalizeNumber(text);
  const checksum = [...code].reduce(
    (sum, character, index) =>
      sum +
      CREDIT_CODE_ALPHABET.indexOf(character) * (index < 17 ? 3 ** index : 1),
    0,
  );
  if (
    !CREDIT_CODE_PATTERN.test(code) ||
    checksum % CREDIT_CODE_ALPHABET.length !== 0
  ) {
    throw new InputError(
      'credit_code_invalid',
      'creditCode is not a unified social credit code',
    );
  }
  return code;
}

/**
 * Returns the parsers that need stdnum. The caller passes its functions in, because this package
 * has no dependencies. Their errors omit the value, which is personal data.
 */
export function createNumberParsers({ validateResidentId, validateLuhn }) {
  function parseResidentId(text) {
    const residentId = normalizeNumber(text);
    if (!validateResidentId(residentId).isValid) {
      throw new InputError(
        'resident_id_invalid',
        'residentId is not a resident identity card number',
      );
    }
    return residentId;
  }

  /** A corporate account number has no check digit that all banks share. */
  function parseAccountNumber(text, accountType) {
    const accountNumber = normalizeNumber(text);
    const isValid =
      accountType === 'corporate'
        ? /^\d{8,32}$/.test(accountNumber)
        : /^\d{16,19}$/.test(accountNumber) && validateLuhn(accountNumber);
    if (!isValid) {
      throw new InputError(
        accountType === 'corporate'
          ? 'corporate_account_invalid'
          : 'debit_card_invalid',
        `accountNumber is not valid for accountType (${accountType})`,
      );
    }
    return accountNumber;
  }

  return { parseResidentId, parseAccountNumber };
}
