// A link is `{ labelKey, icon, routeName }`. One shown as a row adds `hintKey` and `tone`, and a
// shortcut may add route `params`.
import Banknote from 'lucide-react-native/icons/banknote';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useBusiness } from '../../store/session';

const NEW_SALE = { labelKey: 'sale.title', icon: Plus, routeName: 'NewSale' };
const REPAYMENT = {
  labelKey: 'repayments.sides.receivable.title',
  icon: HandCoins,
  routeName: 'Repayment',
};
const RECORD_EXPENSE = {
  labelKey: 'finance.newExpense',
  hintKey: 'home.recordExpenseHint',
  icon: Wallet,
  tone: 'info',
  routeName: 'FinanceEntryForm',
};
const RECORD_LOSS = {
  labelKey: 'losses.record',
  hintKey: 'home.recordLossHint',
  icon: PackageX,
  tone: 'warning',
  routeName: 'LossForm',
};
const ADD_PRODUCTS = {
  labelKey: 'home.addProducts',
  hintKey: 'home.addProductsHint',
  icon: PackagePlus,
  tone: 'info',
  routeName: 'StarterCatalogue',
};
const ADD_CUSTOMERS = {
  labelKey: 'home.addCustomers',
  hintKey: 'home.addCustomersHint',
  icon: UserRoundPlus,
  tone: 'success',
  routeName: 'Counterparties',
};

export const OPENING_BALANCES_LINK = {
  labelKey: 'repayments.openingTitle',
  hintKey: 'home.openingBalancesHint',
  icon: NotebookPen,
  tone: 'success',
  routeName: 'OpeningBalances',
};

const DAY_CLOSE_LINK = {
  labelKey: 'dayClose.title',
  hintKey: 'home.dayCloseHint',
  icon: Calculator,
  tone: 'success',
  routeName: 'DayClose',
};

export const APPOINTMENTS_LINK = {
  labelKey: 'market.appointments',
  hintKey: 'home.appointmentsHint',
  icon: CalendarCheck,
  tone: 'warning',
  routeName: 'Appointments',
};

const REPORTS_LINK = {
  labelKey: 'reports.title',
  hintKey: 'reports.hint',
  icon: ChartColumn,
  tone: 'info',
  routeName: 'Reports',
};

export const CONSIGNMENTS_LINK = {
  labelKey: 'consignments.title',
  hintKey: 'consignments.linkHint',
  icon: Truck,
  tone: 'warning',
  routeName: 'Consignments',
};

export const CLERK_LINKS = [RECORD_EXPENSE, RECORD_LOSS];

/** Opens the receipt form under the shortcut's own label. */
function createReceiptShortcut(labelKey, icon) {
  return {
    labelKey,
    icon,
    routeName: 'ReceiveStock',
    params: { titleKey: labelKey },
  };
}

const SELLER_LAYOUT = {
  direction: 'sale',
  setupLinks: [ADD_PRODUCTS, ADD_CUSTOMERS],
  clerkLinks: [...CLERK_LINKS, DAY_CLOSE_LINK],
};

const LAYOUTS_BY_ROLE = {
  supplier: {
    ...SELLER_LAYOUT,
    shortcuts: [
      NEW_SALE,
      createReceiptShortcut('home.addHarvest', Sprout),
      REPAYMENT,
    ],
    managerLinks: [APPOINTMENTS_LINK, REPORTS_LINK],
  },
  distributor: {
    ...SELLER_LAYOUT,
    shortcuts: [
      NEW_SALE,
      createReceiptShortcut('stock.receive', Truck),
      REPAYMENT,
    ],
    managerLinks: [DAY_CLOSE_LINK, REPORTS_LINK],
  },
  buyer: {
    direction: 'purchase',
    isActivityFirst: true,
    managerLinks: [REPORTS_LINK],
    clerkLinks: CLERK_LINKS,
    shortcuts: [
      createReceiptShortcut('home.newPurchase', Plus),
      { ...RECORD_EXPENSE, labelKey: 'home.addExpense' },
      {
        labelKey: 'repayments.sides.payable.title',
        icon: Banknote,
        routeName: 'Repayment',
      },
    ],
    setupLinks: [
      ADD_PRODUCTS,
      {
        ...ADD_CUSTOMERS,
        labelKey: 'home.addSuppliers',
        hintKey: 'home.addSuppliersHint',
      },
    ],
  },
};

/** Returns the leading order `direction` and the links for the business's role. The first shortcut is its main action. */
export function useRoleLayout() {
  return LAYOUTS_BY_ROLE[useBusiness().role];
}
