// One record of each kind, with the longest name and largest numbers that the forms accept.
import { MAX_AMOUNT_CENTS } from '@dawnstall/domain/limits';
import {
  createCollection,
  linkBankAccount,
} from '../../../server/test/support/collections.js';
import {
  createCharge,
  createConsignment,
  postConsignmentAction,
  sellConsigned,
  settleConsignment,
} from '../../../server/test/support/consignments.js';
import { createDayClose } from '../../../server/test/support/day-closes.js';
import {
  createAccount,
  createFinanceEntry,
  getToday,
  listAccounts,
  postTransfer,
} from '../../../server/test/support/finance.js';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../../server/test/support/http-linked-trades.js';
import { rejectOnboarding } from '../../../server/test/support/onboarding.js';
import { createRepayment } from '../../../server/test/support/repayments.js';
import { readSuccessBody } from '../../../server/test/support/requests.js';
import {
  createLoss,
  createStockCount,
} from '../../../server/test/support/stock.js';
import {
  buildDeposit,
  createCounterparty,
  createCrateType,
  createLot,
  createProduct,
  createSale,
} from '../../../server/test/support/trades.js';
import { bookApprovedAppointment } from '../traceability.js';

const LONG_NAMES = {
  en: {
    product: 'Shouguang greenhouse vine tomato grade A',
    company: 'Riverside Number Two School Canteen Ltd.',
  },
  'zh-CN': {
    product: '山东寿光大棚自然熟沙瓤普罗旺斯西红柿精品'.repeat(2),
    company: '城东新区第二实验学校后勤餐饮管理有限公司'.repeat(2),
  },
};
const LARGEST_LINE = { qty: '1', unitPriceCents: MAX_AMOUNT_CENTS };

async function createStockRecords(owner, { product: name }) {
  const product = await createProduct(owner, {
    name,
    category: name,
    defaultPriceCents: MAX_AMOUNT_CENTS,
  });
  const lot = await createLot(owner, product, {
    qty: '9999999.999',
    costCents: MAX_AMOUNT_CENTS,
    origin: name,
  });
  return {
    product,
    lot,
    loss: await createLoss(owner, product, { qty: '1234567.891', note: name }),
    stockCount: await createStockCount(owner, [[product, '7654321.987']]),
  };
}

async function createSaleRecords(owner, names, product) {
  const counterparty = await createCounterparty(owner, { name: names.company });
  const crateType = await createCrateType(owner, { name: names.product });
  const issueSale = options =>
    createSale(owner, { counterparty, product, ...LARGEST_LINE, ...options });
  const order = await issueSale();
  const payment = await createRepayment(owner, counterparty, {
    amountCents: 1_234_567_891,
  });
  await issueSale({
    unitPriceCents: 100,
    deposits: [buildDeposit(crateType, 999)],
  });
  await linkBankAccount(owner, { holderName: names.company });
  const collection = await createCollection(owner, await issueSale());
  return { counterparty, crateType, order, payment, collection };
}

/** Has a linked supplier send two sales, of which `owner` confirms the first. */
async function createIncomingOrder(owner, names) {
  const seller = await createHttpBusiness({
    name: names.company,
    role: 'supplier',
  });
  const options = {
    counterparty: await createRecipientCounterparty(seller, owner),
    product: await createProduct(seller, {
      name: names.company,
      offInventory: true,
    }),
    ...LARGEST_LINE,
  };
  const { id } = await createSale(seller, options);
  const purchase = await readSuccessBody(owner.post(`/orders/${id}/confirm`));
  return { purchase, incomingOrder: await createSale(seller, options) };
}

async function createConsignmentRecords(owner, names, product, counterparty) {
  async function createClosedConsignment() {
    const consignment = await createSoldConsignment();
    await readSuccessBody(postConsignmentAction(owner, consignment, 'close'));
    return consignment;
  }

  async function createSoldConsignment() {
    const consignment = await createConsignment(owner, {
      consignor,
      product,
      plate: '鲁V12345',
      origin: names.product,
      note: names.product,
    });
    await sellConsigned(owner, consignment, { counterparty, ...LARGEST_LINE });
    await createCharge(owner, consignment, { amountCents: 1_234_567_891 });
    return consignment;
  }

  const consignor = await createCounterparty(owner, { name: names.product });
  return {
    consignment: await createSoldConsignment(),
    closedConsignment: await createClosedConsignment(),
    settlement: await settleConsignment(owner, await createClosedConsignment()),
  };
}

async function createFinanceRecords(owner, { company: name }) {
  const amountCents = MAX_AMOUNT_CENTS;
  const [cashAccount] = await listAccounts(owner);
  const account = await createAccount(owner, {
    name,
    openingBalanceCents: amountCents,
  });
  await readSuccessBody(
    postTransfer(owner, {
      fromAccount: account,
      toAccount: cashAccount,
      amountCents,
    }),
  );
  await readSuccessBody(
    owner.patch('/budgets', {
      expense: { category: name, budgetCents: amountCents },
    }),
  );
  return {
    account,
    financeEntry: await createFinanceEntry(owner, {
      amountCents,
      category: name,
      note: name,
      fromAccountId: account.id,
    }),
    dayClose: await createDayClose(owner, {
      countedCents: amountCents,
      note: name,
    }),
  };
}

export async function createLargestRecords(language, t) {
  const names = LONG_NAMES[language];
  const name = names.company;
  const owner = await createHttpBusiness({ name, market: name });
  const clerk = await createHttpMember(owner, 'clerk', { name });
  const manager = await createHttpMember(owner, 'manager', { name });
  const stock = await createStockRecords(owner, names);
  const sales = await createSaleRecords(owner, names, stock.product);
  await rejectOnboarding(owner, { rejectReason: name });
  return {
    names,
    owner,
    clerk,
    manager,
    today: getToday(owner),
    ...stock,
    ...sales,
    ...(await createIncomingOrder(owner, names)),
    ...(await createConsignmentRecords(
      owner,
      names,
      stock.product,
      sales.counterparty,
    )),
    ...(await createFinanceRecords(owner, names)),
    appointment: await bookApprovedAppointment(owner, t, {
      produce: names.product,
      origin: names.product,
    }),
  };
}
