/**
 * @typedef {object} ScreenEntry
 * @property {string} name The route's name, then `-<view>` when the route has several entries.
 * @property {string} routeName
 * @property {object} [params]
 */

function listParamsByName(records) {
  const { today, names } = records;
  const period = { startDate: today, endDate: today };
  const orderId = records.order.id;
  const productId = records.product.id;
  const counterpartyId = records.counterparty.id;
  const consignmentId = records.consignment.id;
  const settlementId = records.settlement.id;
  const appointmentId = records.appointment.id;
  return {
    Home: {},
    Trade: {},
    'Trade-purchases': { direction: 'purchase' },
    Stock: {},
    Finance: {},
    'Finance-transfers': { tab: 'transfers' },
    'Finance-accounts': { tab: 'accounts' },
    Profile: {},

    AccountDetail: { accountId: records.account.id },
    AccountForm: { recordId: records.account.id },
    AppointmentDetail: { appointmentId },
    AppointmentForm: { template: records.appointment },
    Appointments: {},
    BankAccountForm: {},
    BankLink: {},
    BlockedBusinesses: {},
    Budgets: {},
    BusinessProfile: {},
    CollectableOrders: {},
    CollectionDetail: { collectionId: records.collection.id },
    Collections: {},
    ConsignedLotDetail: {
      consignmentId,
      lotId: records.consignment.lots[0].id,
    },
    ConsignmentChargeForm: { consignmentId, consignorName: names.product },
    ConsignmentDetail: { consignmentId },
    ConsignmentForm: { consignmentId },
    Consignments: {},
    Counterparties: {},
    'Counterparties-receivable': { side: 'receivable' },
    CounterpartyDetail: { counterpartyId },
    CounterpartyForm: { recordId: counterpartyId },
    Crates: {},
    CrateTypeForm: { recordId: records.crateType.id },
    CreateBusiness: {},
    CreditNoteForm: { orderId },
    DayClose: {},
    DayCloseDetail: { dayCloseId: records.dayClose.id },
    DayCloseHistory: {},
    DeleteAccount: {},
    EntryPass: { appointmentId },
    Export: {},
    FinanceEntryDetail: { entryId: records.financeEntry.id },
    FinanceEntryForm: {},
    'FinanceEntryForm-transfer': { kind: 'transfer' },
    ImportForm: {},
    LossDetail: { lossId: records.loss.id },
    Losses: {},
    LossForm: { productId },
    LotDetail: { lotId: records.lot.id },
    MemberForm: {},
    Membership: {},
    NewCollection: { orderId },
    NewSale: { copyOrderId: orderId },
    'NewSale-blank': {},
    Notifications: {},
    Onboarding: {},
    OnboardingDetail: {},
    OnboardingForm: {},
    OpeningBalances: {},
    OrderDetail: { orderId },
    'OrderDetail-incoming': { orderId: records.incomingOrder.id },
    OrderHistory: { orderId },
    PaymentDetail: { paymentId: records.payment.id },
    Plan: {},
    PriceHistory: { productId: records.purchase.lines[0].productId },
    PriceList: {},
    PriceProducts: {},
    Printer: {},
    PrinterSearch: {},
    ProductDetail: { productId },
    ProductForm: { recordId: productId },
    ReceiveStock: { copyOrderId: records.purchase.id },
    Repayment: { counterpartyId },
    'Repayment-picker': {},
    'Report-expenses': { report: 'expenses' },
    'Report-losses': { report: 'losses' },
    'Report-profit': { report: 'profit' },
    'Report-purchases': { report: 'purchases' },
    'Report-sales': { report: 'sales' },
    ReportRecords: {
      ...period,
      report: 'sales',
      groupBy: 'product',
      rowKey: productId,
      title: names.product,
    },
    Reports: {},
    SettlementDetail: { settlementId },
    SettlementForm: { consignmentId: records.closedConsignment.id },
    SettlementImage: { settlementId },
    Staff: {},
    StarterCatalogue: {},
    Statement: { counterpartyId },
    StatementImage: { counterpartyId, ledger: 'receivable', period },
    StockCountDetail: { stockCountId: records.stockCount.id },
    StockCountForm: {},
    StockCounts: {},
    SyncQueue: {},
    TradeActionItems: { kind: 'order_to_confirm' },
    VerifyRecords: {},
  };
}

/**
 * Lists every screen of a signed-in member, showing the result of `createLargestRecords`.
 * @returns {ScreenEntry[]}
 */
export function listScreens(records) {
  return Object.entries(listParamsByName(records)).map(([name, params]) => ({
    name,
    routeName: name.split('-')[0],
    params,
  }));
}

export function findScreen(records, screenName) {
  return listScreens(records).find(({ name }) => name === screenName);
}
