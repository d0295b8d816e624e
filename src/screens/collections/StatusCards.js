import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, useWindowDimensions } from 'react-native';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/overlays/Dialog';
import { ProgressPanel } from '../../components/ProgressPanel';
import { QrCode } from '../../components/QrCode';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useRemainingSeconds } from '../../components/useRemainingSeconds';
import { useServices } from '../../services/ServicesContext';
import { useBusiness } from '../../store/session';
import { sizes, spacing } from '../../theme';
import { formatAmount } from '../../utils/formatNumbers';
import { formatChannelName } from './ChannelRow';
import { getOutcome } from './outcomes';

const QR_CODE_HEIGHT_FRACTION = 0.3;

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function OutcomeHeading({ collection }) {
  const { t } = useTranslation();
  const { name, tone } = getOutcome(collection);
  return (
    <Column style={styles.centered}>
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        color={tone}
        align="center"
      >
        {t(`collections.headings.${name}`, { context: collection.direction })}
      </Text>
      <Amount
        cents={collection.amountCents}
        variant="figure"
        color={collection.status === 'failed' ? 'textSecondary' : 'primary'}
        hasSmallCents
        numberOfLines={1}
        adjustsFontSizeToFit
      />
    </Column>
  );
}

/** The seller sends the link to its customer, and the buyer opens it. */
function PaymentLinkButton({ collection }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const business = useBusiness();
  const { amountCents, direction, orderNumber, paymentUrl } = collection;
  const isSeller = direction === 'sale';
  const shareLink = () =>
    sharing.shareText({
      title: t('collections.requestTitle'),
      message: t('collections.shareMessage', {
        name: business.name,
        amount: formatAmount(amountCents),
        orderNumber,
        paymentUrl,
      }),
    });
  const openLink = () => Linking.openURL(paymentUrl);
  const action = useAsyncAction(isSeller ? shareLink : openLink, {
    onError: showError,
  });
  return (
    <TextButton
      label={t('collections.paymentLink', { context: direction })}
      icon={isSeller ? Share2 : ExternalLink}
      onPress={action.run}
    />
  );
}

/** Counts down from `fetchedAtMs`, so that a wrong device clock does not change the time left. */
export function PendingCard({ collection, fetchedAtMs }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { createdAt, direction, expiresAt, paymentUrl } = collection;
  const remainingSeconds = useRemainingSeconds(
    fetchedAtMs + collection.expiresInMs,
  );
  const hasCode = Boolean(paymentUrl) && remainingSeconds > 0;
  const textOptions = {
    context: direction,
    provider: formatChannelName(collection),
  };
  return (
    <Card>
      <Column gap="xs" style={styles.centered}>
        {!hasCode && (
          <IconAvatar
            {...getOutcome(collection)}
            size={sizes.illustrationSmall}
          />
        )}
        <OutcomeHeading collection={collection} />
        {hasCode && (
          <QrCode
            value={paymentUrl}
            size={Math.round(height * QR_CODE_HEIGHT_FRACTION)}
            accessibilityLabel={t('collections.qrCode')}
          />
        )}
        <Text color="textSecondary" align="center">
          {hasCode
            ? t('collections.scanHint', textOptions)
            : t('collections.waitHint', textOptions)}
        </Text>
      </Column>
      <ProgressPanel
        label={t('collections.timeLeft')}
        valueLabel={formatCountdown(remainingSeconds)}
        fraction={
          (remainingSeconds * 1000) /
          (Date.parse(expiresAt) - Date.parse(createdAt))
        }
        tone="warning"
      />
      {hasCode && <PaymentLinkButton collection={collection} />}
    </Card>
  );
}

export function ResultCard({ collection }) {
  const { t } = useTranslation();
  const { direction, failureReason, prepaymentCents, providerMessage } =
    collection;
  const provider = formatChannelName(collection);
  return (
    <Card>
      <Column gap="md" style={[styles.centered, styles.result]}>
        <IconAvatar
          {...getOutcome(collection)}
          size={sizes.illustrationSmall}
        />
        <OutcomeHeading collection={collection} />
        <Text color="textSecondary" align="center">
          {t(`collections.results.${failureReason ?? 'succeeded'}`, {
            context: direction,
            provider,
          })}
        </Text>
      </Column>
      {Boolean(providerMessage) && (
        <Notice
          tone="error"
          message={t('collections.providerMessage', {
            message: providerMessage,
          })}
        />
      )}
      {prepaymentCents > 0 && (
        <Notice
          tone="warning"
          message={t('collections.prepayment', {
            amount: formatAmount(prepaymentCents),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'stretch', alignItems: 'center' },
  result: { paddingVertical: spacing.sm },
});
