import { isIncomingOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { IconAvatar } from '../Avatar';
import { Card, CardBody, RowCard } from '../Card';
import { DetailRow, ListRow } from '../lists/ListRow';
import { Notice } from '../Notice';
import { openOverlay } from '../overlays/overlayStore';
import { Sheet } from '../overlays/Sheet';
import { ShortHash } from '../receipts/ShortHash';
import { Column } from '../Stack';
import { Text } from '../Text';
import { DifferenceTable } from './DifferenceTable';

function useVerificationHeader({ isAltered }) {
  const { t } = useTranslation();
  return isAltered
    ? {
        title: t('verification.altered'),
        leading: <IconAvatar icon={ShieldAlert} tone="error" />,
      }
    : {
        title: t('verification.verified'),
        leading: <IconAvatar icon={ShieldCheck} tone="info" />,
      };
}

function HashRow({ label, hash }) {
  return (
    <Column gap="xs">
      <Text color="textSecondary">{label}</Text>
      <Text variant="code" selectable>
        {hash}
      </Text>
    </Column>
  );
}

function VerificationSheet({ order, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet {...useVerificationHeader(order)} onDismiss={onClose}>
      <Text color="textSecondary">
        {t('verification.explanation', { context: order.kind })}
      </Text>
      <Card>
        <DetailRow
          label={t('verification.reference')}
          value={order.reference ?? order.number}
        />
        <DetailRow
          label={t('verification.sequenceNumber')}
          value={String(order.verification.sequenceNumber ?? t('common.none'))}
        />
        <HashRow label={t('verification.hash')} hash={order.hash} />
        <HashRow label={t('verification.prevHash')} hash={order.prevHash} />
      </Card>
    </Sheet>
  );
}

export function VerificationCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { failure, differences, sequenceNumber } = order.verification;
  const isSettlement = order.kind === 'settlement';
  return (
    <RowCard style={order.isAltered && styles.altered}>
      <ListRow
        {...useVerificationHeader(order)}
        badge={<ShortHash hash={order.hash} />}
        onPress={() => openOverlay(VerificationSheet, { order })}
        hasChevron
      />
      {order.isAltered && (
        <CardBody>
          <Notice
            tone="error"
            message={
              !isSettlement &&
              order.direction === 'purchase' &&
              failure === 'content_changed'
                ? t('purchases.altered')
                : t(`verification.failures.${failure}`, { context: order.kind })
            }
          />
          <DifferenceTable differences={differences} />
        </CardBody>
      )}
      {sequenceNumber !== null && !isSettlement && !isIncomingOrder(order) && (
        <ListRow
          leading={<IconAvatar icon={Clock} />}
          title={t('verification.history.title')}
          caption={t('verification.history.caption')}
          onPress={() =>
            navigation.navigate('OrderHistory', { orderId: order.id })
          }
          hasChevron
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  altered: { borderColor: colors.error },
});
