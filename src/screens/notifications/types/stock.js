import PackageMinus from 'lucide-react-native/icons/package-minus';

export const stockNotificationTypes = {
  stock_oversold: {
    icon: PackageMinus,
    tone: 'warning',
    getDestination: orderId => ['OrderDetail', { orderId }],
  },
};
