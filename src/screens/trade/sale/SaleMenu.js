import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Package from 'lucide-react-native/icons/package';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { updateBusiness } from '../../../api/businesses';
import { IconButton } from '../../../components/Button';
import { showError } from '../../../components/overlays/Dialog';
import { showActionMenu } from '../../../components/overlays/OptionSheet';
import { showToast } from '../../../components/overlays/Toast';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useBusiness, useCapability } from '../../../store/session';

export function SaleMenu({ canDiscard, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { usesWeighing } = useBusiness();
  const canManageBusiness = useCapability('manageBusiness');
  const weighingToggle = useAsyncAction(
    async () => {
      await updateBusiness({ usesWeighing: !usesWeighing });
      showToast(usesWeighing ? t('sale.weighingOff') : t('sale.weighingOn'));
    },
    { onError: showError },
  );
  const title = t('sale.options');
  const actions = [
    {
      label: t('prices.title'),
      icon: Tags,
      tone: 'info',
      onPress: () => navigation.navigate('PriceList'),
    },
    canManageBusiness && {
      label: usesWeighing
        ? t('sale.turnWeighingOff')
        : t('sale.turnWeighingOn'),
      caption: usesWeighing
        ? t('sale.weighingOffHint')
        : t('business.weighingHint'),
      icon: Weight,
      tone: 'success',
      onPress: weighingToggle.run,
    },
    {
      label: t('crates.title'),
      icon: Package,
      tone: 'neutral',
      onPress: () => navigation.navigate('Crates'),
    },
    canDiscard && {
      label: t('sale.discard'),
      icon: Trash,
      tone: 'error',
      onPress: onDiscard,
    },
  ];
  return (
    <IconButton
      label={title}
      icon={EllipsisVertical}
      onPress={() => showActionMenu({ title, actions })}
    />
  );
}
