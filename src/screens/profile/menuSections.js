import { hasCapability } from '@dawnstall/domain/permissions';
import Boxes from 'lucide-react-native/icons/boxes';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Contact from 'lucide-react-native/icons/contact';
import Crown from 'lucide-react-native/icons/crown';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { isRouteLocked } from '../../components/plan/writeRoutes';

/** `capability` is the one that the screen's server routes need, by default `trade`. */
const ITEMS_BY_ROUTE_NAME = {
  Appointments: { labelKey: 'market.title', icon: CalendarCheck },
  BusinessProfile: { labelKey: 'business.profile', icon: Store },
  Collections: { labelKey: 'collections.title', icon: QrCode },
  Consignments: { labelKey: 'consignments.title', icon: Truck },
  Counterparties: { labelKey: 'counterparties.title', icon: Contact },
  Crates: { labelKey: 'crates.title', icon: Boxes },
  DayClose: { labelKey: 'dayClose.title', icon: Calculator },
  Export: {
    labelKey: 'exports.title',
    icon: FileSpreadsheet,
    capability: 'viewFinance',
  },
  ImportForm: {
    labelKey: 'imports.title',
    icon: FileUp,
    capability: 'manageRecords',
  },
  Membership: {
    labelKey: 'staff.ownPermission',
    icon: KeyRound,
    isStaffOnly: true,
  },
  Onboarding: {
    labelKey: 'onboarding.title',
    icon: Landmark,
    capability: 'manageBusiness',
  },
  Plan: { labelKey: 'plan.title', icon: Crown, capability: 'manageBusiness' },
  PriceList: { labelKey: 'prices.title', icon: Tags },
  Printer: { labelKey: 'printer.title', icon: Printer },
  Reports: {
    labelKey: 'reports.title',
    icon: ChartColumn,
    capability: 'viewFinance',
  },
  Staff: { labelKey: 'staff.title', icon: Users, capability: 'manageBusiness' },
  VerifyRecords: { labelKey: 'verification.verifyAll', icon: ShieldCheck },
};

const SELLER_FINANCE = [
  'Reports',
  'Collections',
  'Onboarding',
  'ImportForm',
  'Export',
  'VerifyRecords',
];
const SETTINGS = ['BusinessProfile', 'Staff', 'Membership', 'Plan', 'Printer'];

/** Every role reaches every screen; only the grouping and the order differ. */
const SECTIONS_BY_ROLE = {
  supplier: {
    daily: [
      'Counterparties',
      'Appointments',
      'Consignments',
      'PriceList',
      'Crates',
      'DayClose',
    ],
    finance: SELLER_FINANCE,
    settings: SETTINGS,
  },
  distributor: {
    daily: [
      'Counterparties',
      'PriceList',
      'Consignments',
      'Crates',
      'DayClose',
      'Appointments',
    ],
    finance: SELLER_FINANCE,
    settings: SETTINGS,
  },
  buyer: {
    daily: ['Counterparties', 'Reports', 'Crates'],
    finance: ['ImportForm', 'Export', 'VerifyRecords'],
    settings: SETTINGS,
    sales: [
      'PriceList',
      'DayClose',
      'Consignments',
      'Collections',
      'Onboarding',
      'Appointments',
    ],
  },
};

/** Returns the `{ name, items }` sections that the member sees in `business`. */
export function listMenuSections(business) {
  const { role, permission } = business;
  const isPermitted = ({ routeName, capability = 'trade', isStaffOnly }) =>
    hasCapability(permission, capability) &&
    !isRouteLocked(routeName, business) &&
    !(isStaffOnly && permission === 'owner');
  return Object.entries(SECTIONS_BY_ROLE[role]).map(([name, routeNames]) => ({
    name,
    items: routeNames
      .map(routeName => ({ routeName, ...ITEMS_BY_ROUTE_NAME[routeName] }))
      .filter(isPermitted),
  }));
}
