import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, TextButton } from '../../components/Button';
import { Footer } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/overlays/Dialog';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../store/connection';

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

export function NoticeFooter(props) {
  return (
    <Footer>
      <Notice {...props} />
    </Footer>
  );
}

/** `checkout` is the result of `usePlanPurchase`. */
export function PurchaseFooter({ plan, checkout }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { product, purchase, restoration, reloadProduct } = checkout;
  if (!isOnline) {
    return <NoticeFooter tone="warning" message={t('plan.offline')} />;
  }
  if (!checkout.isStoreConfigured) {
    return (
      <NoticeFooter tone="warning" message={t('plan.storeUnconfigured')} />
    );
  }
  if (checkout.isStoreUnavailable) {
    return (
      <NoticeFooter
        tone="warning"
        message={t('plan.errors.store_unavailable')}
        action={{ label: t('common.retry'), onPress: reloadProduct }}
      />
    );
  }
  return (
    <Footer>
      <Column gap="xs">
        <Row isSpread canWrap gap="xs">
          <Text variant="title" color="primary">
            {product &&
              t(`plan.prices.${product.period}`, {
                price: product.displayPrice,
                defaultValue: product.displayPrice,
              })}
          </Text>
          <TextButton
            label={t('plan.restore')}
            isDisabled={purchase.isRunning || restoration.isRunning}
            onPress={restoration.run}
          />
        </Row>
        <Button
          label={plan.planExpiresAt ? t('plan.buyAgain') : t('plan.buy')}
          icon={Crown}
          isBusy={!product || purchase.isRunning || restoration.isRunning}
          onPress={purchase.run}
        />
      </Column>
    </Footer>
  );
}

export function ManagementFooter({ plan: { subscription } }) {
  const { t } = useTranslation();
  if (!subscription) {
    return null;
  }
  const isInGrace = subscription.status === 'grace';
  return (
    <Footer>
      <Button
        label={isInGrace ? t('plan.fixPayment') : t('plan.manage')}
        icon={ExternalLink}
        variant={isInGrace ? 'primary' : 'secondary'}
        onPress={() =>
          Linking.openURL(MANAGEMENT_URLS[subscription.store]).catch(showError)
        }
      />
    </Footer>
  );
}
