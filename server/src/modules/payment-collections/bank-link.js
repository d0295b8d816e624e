import { createNumberParsers } from '@dawnstall/domain/onboarding';
import { luhnChecksumValidate as validateLuhn } from 'stdnum/lib/cjs/util/checksum.js';
import { runBusinessTransaction } from '../../db/transactions.js';
import {
  findProviderDisplayName,
  requireProvider,
} from '../../providers/availability.js';
import {
  deleteBankLink,
  findBankAccount,
  upsertBankLink,
} from './bank-link-queries.js';
import { PROVIDER_NAMES } from './channels.js';

const { parseAccountNumber } = createNumberParsers({ validateLuhn });

function maskAccount({ accountNumber, ...account }) {
  return { ...account, accountNumberSuffix: accountNumber.slice(-4) };
}

export async function getBankLink(context) {
  const account = await findBankAccount(context);
  return {
    providerName: findProviderDisplayName(context, PROVIDER_NAMES.bank),
    account: account ? maskAccount(account) : null,
  };
}

export function linkBankAccount(context, input) {
  requireProvider(context, PROVIDER_NAMES.bank);
  const accountNumber = parseAccountNumber(
    input.accountNumber,
    input.accountType,
  );
  return runBusinessTransaction(context, async transaction => {
    await upsertBankLink(transaction, { ...input, accountNumber });
    return getBankLink(transaction);
  });
}

export function unlinkBankAccount(context) {
  return runBusinessTransaction(context, deleteBankLink);
}
