import { InputError } from '@dawnstall/domain/errors';
import { assertAmountInRange } from '@dawnstall/domain/money';
import {
  parseCents,
  parseName,
  parsePhone,
  parseSignedCents,
  parseTermDays,
  runForField,
} from './cells.js';
import { findRole } from './vocabulary.js';

const DEBT_FIELDS = ['balance', 'receivable', 'payable'];
const PAID_HEADER =
  /^((amount)?(paid|received)|payments|(本[期月])?([已实][收付还]款?|[回还收付]款)(金额)?)$/;
// The names that a whole-business export gives the built-in walk-in counterparty.
const WALK_IN_NAMES = ['Walk-in customer', '散客'];

const FIELDS = {
  name: {
    parse: parseName,
    headers: [
      /^((customer|client|buyer|supplier|vendor|counterparty|company|business|account|display|full)?name|(客户|供应商|供货商|货主|往来单位|单位|公司|客商)?(名称|姓名|名字|名))$/,
      /^((customer|client|buyer|supplier|vendor)s?|customer(or)?supplier|counterparty|company|客户|供应商|供货商|客户或?供应商|货主|买家|往来单位|往来方|客商|店名|欠款人|欠款单位)$/,
      /^(contact(name|person)?|联系人|单位)$/,
    ],
  },
  phone: {
    parse: parsePhone,
    headers: [
      /^((mobile|cell)(phone)?(number|no)?|(客户|联系人?)?手机(号码?)?|移动电话)$/,
      /^((contact)?(phone|telephone|tel)(number|no)?|contactnumber|(客户|联系人?)?电话(号码?)?|联系方式)$/,
    ],
  },
  role: {
    // Any other kind, such as "restaurant", is harmless unless the row needs a side.
    parse: findRole,
    headers: [
      /^((counterparty|contact)?(kind|type|role)|category|(往来|单位|客商|客户)?(类型|类别|分类)|身份|角色)$/,
    ],
  },
  balance: {
    parse: parseSignedCents,
    headers: [
      /^((outstanding|open|total)?balance(due)?|debt|(total|amount)?(due|owed|owing|outstanding|unpaid)|(总|合计)?(余额|欠款|欠账|赊欠|[结尚还下]欠|未[付结还]款?)(金额|余额|总额|合计)?|期初|期末)$/,
      /^(amount|total|金额|合计)$/,
    ],
  },
  receivable: {
    parse: parseSignedCents,
    headers: [
      /^((accounts)?receivables?(balance)?|(they)?owes?(us|me|you)|theyowe|([应未]收(款|账款|欠款)?|客户欠款|(对方|他)?欠我方?)(金额|余额)?)$/,
    ],
  },
  payable: {
    parse: parseSignedCents,
    headers: [
      /^((accounts)?payables?(balance)?|(we|i|you)owe(them)?|(应付(款|账款|欠款)?|我方?欠(对方|他|款)?)(金额|余额)?)$/,
    ],
  },
  creditLimit: {
    parse: parseCents,
    headers: [/^((credit)?limit|(信用|赊欠|赊账|欠款|授信)?(额度|上限|限额))$/],
  },
  termDays: {
    parse: parseTermDays,
    headers: [
      /^((payment|credit)?(terms?(days)?|days)|daystopay|(账期|帐期|(付款|还款|结算|信用)(期限|周期))(天数)?)$/,
    ],
  },
};

/** Returns the balance with a debt to the business as positive. */
function calculateNetCents(balanceCents, role) {
  if (!role) {
    throw new InputError(
      'import_role_missing',
      `balance (${balanceCents}) has no customer or supplier role`,
    );
  }
  return role === 'customer' ? balanceCents : -balanceCents;
}

/** An opening balance cannot be negative, so a negative amount goes to the other side. */
function calculateSides({ balance = 0, receivable = 0, payable = 0 }, role) {
  const hasSides = receivable !== 0 || payable !== 0;
  if (balance !== 0 && !hasSides) {
    return calculateSides({ receivable: calculateNetCents(balance, role) });
  }
  if (balance !== 0 && Math.abs(balance) !== Math.abs(receivable - payable)) {
    throw new InputError(
      'import_balance_mismatch',
      `balance (${balance}) differs from receivable (${receivable}) less payable (${payable})`,
    );
  }
  const receivableCents = Math.max(receivable, 0) + Math.max(-payable, 0);
  const payableCents = Math.max(payable, 0) + Math.max(-receivable, 0);
  assertAmountInRange('amountCents', Math.max(receivableCents, payableCents));
  return { receivableCents, payableCents };
}

function createRecord(values, { defaultRole }, columnsByField) {
  // A name column headed "Supplier name" or 客户名称 states the role of its rows.
  const role =
    values.role ??
    defaultRole ??
    findRole(columnsByField.name.key.replace(/(name|名称|姓名|名字|名)$/, ''));
  return {
    name: values.name,
    phone: values.phone ?? null,
    ...runForField(values.balance ? 'balance' : 'receivable', () =>
      calculateSides(values, role),
    ),
    creditLimitCents: values.creditLimit ?? null,
    paymentTermDays: values.termDays ?? null,
  };
}

/** True for a debt before the period's changes: an opening one, or a billed one beside what was paid. */
function isSuperseded({ match, isOpening, isClosing }, columns) {
  const isDebt = column => DEBT_FIELDS.includes(column.match?.field);
  if (isClosing || !isDebt({ match })) {
    return false;
  }
  const hasPaidColumn = columns.some(({ key }) => PAID_HEADER.test(key));
  return isOpening
    ? hasPaidColumn ||
        columns.some(column => isDebt(column) && column.isClosing)
    : hasPaidColumn && (match.field !== 'balance' || match.rank > 0);
}

function hasOpeningFigure({ receivableCents, payableCents }) {
  return receivableCents + payableCents > 0;
}

/** @type {import('./parse-import.js').Format} */
export const counterpartyFormat = {
  fields: FIELDS,
  isSuperseded,
  parseSection: label => (findRole(label) ? { role: findRole(label) } : null),
  createRecord,
  hasOpeningFigure,
  isBuiltIn: record =>
    WALK_IN_NAMES.includes(record.name) && !hasOpeningFigure(record),
};
