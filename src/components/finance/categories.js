import { BUILT_IN_FINANCE_CATEGORIES } from '@dawnstall/domain/finance';
import { t } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Recycle from 'lucide-react-native/icons/recycle';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

const CATEGORY_AVATARS = new Map([
  ['freight', { icon: Truck, tone: 'info' }],
  ['labour', { icon: Users, tone: 'success' }],
  ['rent', { icon: Store, tone: 'warning' }],
  ['packaging', { icon: Package, tone: 'warning' }],
  ['marketFees', { icon: Ticket, tone: 'info' }],
  ['coldStorage', { icon: Snowflake, tone: 'info' }],
  ['utilities', { icon: Zap, tone: 'warning' }],
  ['meals', { icon: Utensils, tone: 'success' }],
  ['scrap', { icon: Recycle, tone: 'success' }],
  ['serviceFees', { icon: Percent, tone: 'info' }],
  ['subsidy', { icon: Gift, tone: 'warning' }],
  ['other', { icon: Coins }],
]);

/** Returns the `IconAvatar` props of a finance entry. */
export function getEntryAvatar({ kind, category }) {
  return kind === 'transfer'
    ? { icon: ArrowLeftRight, tone: 'info' }
    : (CATEGORY_AVATARS.get(category) ?? { icon: Tag });
}

export function formatFinanceCategory({ kind, category }) {
  return BUILT_IN_FINANCE_CATEGORIES[kind].includes(category)
    ? t(`finance.categories.${kind}.${category}`)
    : category;
}

export function formatEntryTitle(entry) {
  return entry.kind === 'transfer'
    ? t('finance.kinds.transfer')
    : formatFinanceCategory(entry);
}
