import { t } from 'i18next';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Eraser from 'lucide-react-native/icons/eraser';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const CREDIT_KIND_AVATARS = {
  return_to_stock: { icon: Undo2, tone: 'info' },
  return_as_waste: { icon: Trash, tone: 'error' },
  allowance: { icon: BadgePercent, tone: 'warning' },
  crate_return: { icon: PackageCheck, tone: 'success' },
  waiver: { icon: Eraser, tone: 'neutral' },
};

export function formatCreditKind(kind, { direction }) {
  return t(`creditNotes.kinds.${kind}`, { context: direction });
}
