import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { showActionMenu } from '../../components/overlays/OptionSheet';
import { useCanWrite } from '../../store/session';

export function CounterpartiesMenu({ side }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('orderDetail.moreActions');
  const actions = [
    {
      label: t('repayments.openingTitle'),
      icon: NotebookPen,
      onPress: () => navigation.navigate('OpeningBalances', { side }),
    },
    {
      label: t('linkedTrades.blockedTitle'),
      icon: UserRoundX,
      onPress: () => navigation.navigate('BlockedBusinesses'),
    },
  ];
  return (
    useCanWrite('manageRecords') && (
      <IconButton
        label={title}
        icon={EllipsisVertical}
        onPress={() => showActionMenu({ title, actions })}
      />
    )
  );
}
