import { useNavigation } from '@react-navigation/native';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { PaymentMethodAvatar } from '../../components/PaymentMethodAvatar';
import { useCapability } from '../../store/session';

const STATE_TONES = {
  ready: 'success',
  setup_required: 'warning',
  under_review: 'info',
  rejected: 'error',
  unavailable: 'neutral',
};

export function formatChannelName({ channel, providerName }) {
  return providerName ?? translate(`collections.channels.${channel}`);
}

export function isChannelAvailable({ state }) {
  return state !== 'unavailable';
}

export function getSetupRouteName({ channel, state }) {
  if (channel === 'acquirer') {
    return 'Onboarding';
  }
  return state === 'ready' ? 'BankLink' : 'BankAccountForm';
}

/** One of the business's own channels. For the owner it leads to the channel's setup. */
export function ChannelRow({ option }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useCapability('manageBusiness');
  const { channel, state } = option;
  const canOpen = isOwner && isChannelAvailable(option);
  return (
    <ListRow
      leading={<PaymentMethodAvatar method={channel} />}
      title={formatChannelName(option)}
      caption={
        !isOwner && ['setup_required', 'rejected'].includes(state)
          ? t('collections.askOwner')
          : t(`collections.stateHints.${state}`, { context: channel })
      }
      badge={
        <Badge
          label={t(`collections.states.${state}`)}
          tone={STATE_TONES[state]}
        />
      }
      hasChevron={canOpen}
      onPress={
        canOpen
          ? () => navigation.navigate(getSetupRouteName(option))
          : undefined
      }
    />
  );
}
