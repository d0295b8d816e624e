import { t } from 'i18next';
import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import Carrot from 'lucide-react-native/icons/carrot';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Salad from 'lucide-react-native/icons/salad';
import Sprout from 'lucide-react-native/icons/sprout';

/** Built-in categories are stored by key and translated; any other is the user's own text. */
export const BUILT_IN_CATEGORIES = new Map([
  ['vegetables', { icon: Salad, tone: 'success' }],
  ['leafy_greens', { icon: LeafyGreen, tone: 'success' }],
  ['roots', { icon: Carrot, tone: 'warning' }],
  ['beans', { icon: Bean, tone: 'success' }],
  ['aromatics', { icon: Sprout, tone: 'warning' }],
  ['fruit', { icon: Apple, tone: 'error' }],
]);

export function formatCategory(category) {
  return BUILT_IN_CATEGORIES.has(category)
    ? t(`products.categories.${category}`)
    : category;
}
