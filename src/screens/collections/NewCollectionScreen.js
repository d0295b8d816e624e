import { useIsFocused, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  createCollection,
  useCollectionOptionsQuery,
} from '../../api/collections';
import { Button, TextButton } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { CounterpartyBar } from '../../components/counterparties/CounterpartyBar';
import { EmptyState } from '../../components/EmptyState';
import { RadioRow } from '../../components/forms/RadioCardField';
import { useRecordId } from '../../components/forms/useForm';
import { KeyFigure } from '../../components/KeyFigure';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionHeading } from '../../components/lists/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { openOverlay } from '../../components/overlays/overlayStore';
import { PaymentMethodAvatar } from '../../components/PaymentMethodAvatar';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useIsOnline } from '../../store/connection';
import { useCapability } from '../../store/session';
import { spacing } from '../../theme';
import { formatCounterpartyName } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { AmountSheet } from './AmountSheet';
import {
  ChannelRow,
  formatChannelName,
  getSetupRouteName,
  isChannelAvailable,
} from './ChannelRow';

const BLOCKER_ILLUSTRATIONS = {
  offline: 'offline',
  nothingDue: 'synced',
  unavailable: 'locked',
  sellerNotReady: 'stall',
};

function findBlocker({ payableCents, channels, direction }) {
  if (payableCents === 0) {
    return 'nothingDue';
  }
  if (!channels.some(isChannelAvailable)) {
    return direction === 'sale' ? 'unavailable' : 'sellerNotReady';
  }
  return null;
}

function BlockedState({ blocker, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenContent>
      <EmptyState
        illustration={BLOCKER_ILLUSTRATIONS[blocker]}
        title={t(`collections.blockers.${blocker}.title`)}
        message={t(`collections.blockers.${blocker}.message`)}
        action={{
          label: onRetry ? t('common.retry') : t('common.back'),
          variant: 'secondary',
          onPress: onRetry ?? navigation.goBack,
        }}
      />
    </ScreenContent>
  );
}

function ChannelPicker({ options, value, onChange }) {
  const { t } = useTranslation();
  const label = t('collections.channel', { context: options.direction });
  return (
    <>
      <SectionHeading title={label} />
      <RowCard role="radiogroup" aria-label={label}>
        {options.channels.map(option =>
          option.state === 'ready' ? (
            <RadioRow
              key={option.channel}
              leading={<PaymentMethodAvatar method={option.channel} />}
              title={formatChannelName(option)}
              caption={t(`collections.channelHints.${option.channel}`)}
              isChecked={option.channel === value}
              onPress={() => onChange(option.channel)}
            />
          ) : (
            <ChannelRow key={option.channel} option={option} />
          ),
        )}
      </RowCard>
    </>
  );
}

function CollectionForm({ options, submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOwner = useCapability('manageBusiness');
  const [selectedChannel, setSelectedChannel] = useState();
  const [requestedCents, setRequestedCents] = useState(Infinity);
  const { channels, direction, payableCents } = options;
  const amountCents = Math.min(requestedCents, payableCents);
  const channel =
    selectedChannel ?? channels.find(({ state }) => state === 'ready')?.channel;
  const setupOption = !channel && isOwner && channels.find(isChannelAvailable);

  async function changeAmount() {
    setRequestedCents(
      (await openOverlay(AmountSheet, { amountCents, payableCents })) ??
        requestedCents,
    );
  }

  return (
    <>
      <ScreenContent>
        <Card style={styles.amountCard}>
          <KeyFigure
            label={t('collections.amountLabel', { context: direction })}
            cents={amountCents}
          />
          <Row isSpread canWrap>
            <Caption>
              {t('orders.amountDue', {
                amount: formatAmount(options.dueCents),
              })}
            </Caption>
            <TextButton
              label={t('collections.changeAmount')}
              icon={Pencil}
              onPress={changeAmount}
            />
          </Row>
        </Card>
        <ChannelPicker
          options={options}
          value={channel}
          onChange={setSelectedChannel}
        />
        <Notice tone="neutral" message={t('collections.lifetimeHint')} />
      </ScreenContent>
      <Footer>
        {isOnline ? (
          <ErrorNotice error={submission.error} />
        ) : (
          <Notice
            tone="warning"
            message={t('collections.blockers.offline.message')}
          />
        )}
        {setupOption ? (
          <Button
            label={t(`collections.setup.${setupOption.channel}`)}
            onPress={() => navigation.navigate(getSetupRouteName(setupOption))}
          />
        ) : (
          <Button
            label={t('collections.create', { context: direction })}
            isBusy={submission.isRunning}
            isDisabled={!channel || !isOnline}
            onPress={() => submission.run({ channel, amountCents })}
          />
        )}
      </Footer>
    </>
  );
}

/** Starts a collection for the `orderId` param, or opens the one that is already pending. */
export function NewCollectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const id = useRecordId();
  const isFocused = useIsFocused();
  const query = useCollectionOptionsQuery(orderId);
  const [isCreated, setIsCreated] = useState(false);
  const submission = useAsyncAction(async input => {
    await createCollection({ id, orderId, ...input });
    setIsCreated(true);
  });
  const collectionId = isCreated ? id : query.data?.pendingCollectionId;

  useEffect(() => {
    if (collectionId && isFocused) {
      navigation.replace('CollectionDetail', { collectionId });
    }
  }, [collectionId, isFocused, navigation]);

  function renderOptions(options) {
    const blocker = findBlocker(options);
    return (
      <>
        <CounterpartyBar
          name={formatCounterpartyName(options.counterparty)}
          note={options.orderNumber}
        />
        {!blocker && (
          <CollectionForm options={options} submission={submission} />
        )}
        {blocker && !collectionId && !submission.isRunning && (
          <BlockedState blocker={blocker} />
        )}
      </>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('collections.requestTitle', {
          context: query.data?.direction,
        })}
      />
      {!query.data && query.error?.code === 'connection_failed' ? (
        <BlockedState blocker="offline" onRetry={query.refetch} />
      ) : (
        <QueryView query={query}>{renderOptions}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  amountCard: { gap: 0, paddingBottom: spacing.xs },
});
