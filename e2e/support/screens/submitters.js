import { BANK_ACCOUNT } from '../../../server/test/support/collections.js';
import {
  fillField,
  getControl,
  pressButton,
  pressKeys,
  selectOption,
} from '../app.js';
import { addPhoto } from '../images.js';

const LARGEST_AMOUNT = '99999999.99';

function pressProduct(page, { names }) {
  return pressButton(page, new RegExp(names.product));
}

function createSubmitter(labelKey) {
  return (page, t) => pressButton(page, t(labelKey));
}

async function saveRenamedRecord(page, t, { names }) {
  await page.getByRole('textbox').first().fill(names.company.slice(0, -1));
  await pressButton(page, t('common.save'));
}

/** Each takes `(page, t, records)`, fills in its screen of `listScreens` and submits it. */
export const SUBMITTERS_BY_SCREEN = {
  AccountForm: saveRenamedRecord,
  async BankAccountForm(page, t, { names }) {
    await fillField(page, t('collections.bank.holderName'), names.company);
    await fillField(
      page,
      t('collections.bank.accountNumber'),
      BANK_ACCOUNT.accountNumber,
    );
    await pressButton(page, t('collections.bank.submit'));
  },
  async AppointmentForm(page, t) {
    await selectOption(page, '04:00–06:00');
    await addPhoto(page, t);
    await addPhoto(page, t);
    await pressButton(page, t('market.submit'));
  },
  BusinessProfile: saveRenamedRecord,
  async ConsignmentChargeForm(page, t) {
    await page.getByRole('textbox').first().fill(LARGEST_AMOUNT);
    await pressButton(page, t('common.save'));
  },
  CounterpartyForm: saveRenamedRecord,
  CrateTypeForm: saveRenamedRecord,
  async CreditNoteForm(page, t, records) {
    await pressProduct(page, records);
    await pressKeys(page, '1');
    await pressButton(page, t('common.done'));
    await pressButton(page, t('creditNotes.save'));
  },
  Export: createSubmitter('exports.exportToExcel'),
  async FinanceEntryForm(page, t) {
    await fillField(page, t('finance.amount'), LARGEST_AMOUNT);
    await selectOption(page, t('finance.categories.expense.freight'));
    await pressButton(page, t('common.save'));
  },
  async LossForm(page, t) {
    await fillField(page, t('losses.qty'), '1234567.891');
    await pressButton(page, t('losses.save'));
  },
  async MemberForm(page, t) {
    await fillField(page, t('staff.phone'), '13900001234');
    await pressButton(page, t('staff.submitInvitation'));
  },
  NewCollection: createSubmitter('collections.create'),
  NewSale: createSubmitter('sale.save'),
  async PriceList(page, t, records) {
    await getControl(
      page,
      'button',
      new RegExp(`${records.names.product}.*¥`),
    ).click();
    await pressKeys(page, '88888888');
    await pressButton(page, t('common.done'));
    await pressButton(page, t('prices.save', { count: 1 }));
  },
  ProductForm: saveRenamedRecord,
  ReceiveStock: createSubmitter('purchases.save'),
  async Repayment(page, t) {
    await pressButton(page, '1');
    await pressButton(page, t('repayments.next'));
    await pressButton(page, t('common.save'));
  },
  SettlementForm: createSubmitter('consignments.settlement.post'),
  async StarterCatalogue(page, t) {
    await page.getByRole('checkbox').first().check();
    await pressButton(page, t('catalogue.submit', { count: 1 }));
  },
  async StockCountForm(page, t, records) {
    await pressProduct(page, records);
    await pressKeys(page, '1');
    await pressButton(page.getByRole('dialog'), t('common.close'));
    await pressButton(page, t('stock.count.save'));
    await pressButton(page, t('stock.count.confirm'));
  },
};
