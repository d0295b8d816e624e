// A link is `{ labelKey, icon, routeName, params }`. One shown as a row adds `hintKey` and `tone`.
import Banknote from 'lucide-react-native/icons/banknote';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useBusiness } from '../../store/session';

const NEW_SALE = { labelKey: 'sale.title', icon: Plus, routeName: 'NewSale' };
const TAKE_PAYMENT = {
  labelKey: 'home.takePayment',
  icon: HandCoins,
  routeName: 'Trade',
  params: { direction: 'sale', status: 'unpaid' },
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

export const CLERK_LINKS = [RECORD_EXPENSE, RECORD_LOSS];

const SELLER_LAYOUT = {
  direction: 'sale',
  setupLinks: [ADD_PRODUCTS, ADD_CUSTOMERS],
};

const LAYOUTS_BY_ROLE = {
  supplier: {
    ...SELLER_LAYOUT,
    shortcuts: [
      NEW_SALE,
      { labelKey: 'home.addHarvest', icon: Sprout, routeName: 'ReceiveStock' },
      TAKE_PAYMENT,
    ],
  },
  distributor: {
    ...SELLER_LAYOUT,
    shortcuts: [
      NEW_SALE,
      { labelKey: 'stock.receive', icon: Truck, routeName: 'ReceiveStock' },
      TAKE_PAYMENT,
    ],
  },
  buyer: {
    direction: 'purchase',
    shortcuts: [
      { labelKey: 'home.newPurchase', icon: Plus, routeName: 'ReceiveStock' },
      { ...RECORD_EXPENSE, labelKey: 'home.addExpense' },
      {
        labelKey: 'home.paySupplier',
        icon: Banknote,
        routeName: 'Trade',
        params: { direction: 'purchase', status: 'unpaid' },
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
