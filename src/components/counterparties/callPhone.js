import { t } from 'i18next';
import { Linking } from 'react-native';
import { formatPhone } from '../../utils/formatNames';
import { showMessage } from '../overlays/Dialog';

export function callPhone(phone) {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showMessage({
      title: t('counterparties.callFailedTitle'),
      message: t('counterparties.callFailedMessage', {
        phone: formatPhone(phone),
      }),
    }),
  );
}
