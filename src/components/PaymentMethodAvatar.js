import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wallet from 'lucide-react-native/icons/wallet';
import { IconAvatar } from './Avatar';

const AVATARS = {
  cash: { icon: Banknote, tone: 'success' },
  wechat: { icon: MessageCircle, tone: 'success' },
  alipay: { icon: ScanLine, tone: 'info' },
  bank: { icon: Landmark, tone: 'info' },
  acquirer: { icon: CreditCard, tone: 'warning' },
};

/** `method` is a payment method or an account kind. */
export function PaymentMethodAvatar({ method }) {
  return <IconAvatar {...(AVATARS[method] ?? { icon: Wallet })} />;
}
