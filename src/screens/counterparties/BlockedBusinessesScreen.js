import { useTranslation } from 'react-i18next';
import {
  unblockBusiness,
  useBlockedBusinessesQuery,
} from '../../api/linkedTrades';
import { InitialsAvatar } from '../../components/Avatar';
import { TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import { showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { QueryView } from '../../components/QueryView';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useBusiness, useCanWrite } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';

function BlockedBusinessRow({ id, name, blockedAt }) {
  const { t } = useTranslation();
  const date = formatInstant(blockedAt, useBusiness(), 'date');
  const canUnblock = useCanWrite('manageRecords');
  const unblocking = useAsyncAction(
    async () => {
      await unblockBusiness(id);
      showToast(t('linkedTrades.unblocked', { name }));
    },
    { onError: showError },
  );
  return (
    <ListRow
      leading={<InitialsAvatar name={name} />}
      title={name}
      caption={t('linkedTrades.blockedAt', { date })}
    >
      {canUnblock && (
        <TextButton
          label={t('linkedTrades.unblock')}
          isDisabled={unblocking.isRunning}
          onPress={unblocking.run}
        />
      )}
    </ListRow>
  );
}

export function BlockedBusinessesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('linkedTrades.blockedTitle')} />
      <SyncBanner />
      <QueryView query={useBlockedBusinessesQuery()}>
        {({ items }) => (
          <CardList
            sections={[{ items }]}
            renderItem={item => <BlockedBusinessRow {...item} />}
            emptyState={
              <EmptyState
                illustration="people"
                title={t('linkedTrades.noBlocksTitle')}
                message={t('linkedTrades.noBlocksMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
