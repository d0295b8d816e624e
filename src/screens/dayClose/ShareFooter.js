import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Screen';
import { showError } from '../../components/overlays/Dialog';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../services/ServicesContext';

export function ShareFooter({ message }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const label = t('dayClose.share');
  const action = useAsyncAction(
    () => sharing.shareText({ title: label, message }),
    {
      onError: showError,
    },
  );
  return (
    <Footer>
      <Button label={label} icon={Share2} onPress={action.run} />
    </Footer>
  );
}
