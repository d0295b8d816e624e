import { groupBy } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useAccountsQuery } from '../../../api/accounts';
import { useAccountStatementQuery } from '../../../api/ledger';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { StatementRow } from '../../../components/finance/AccountEntryRow';
import { KeyFigure } from '../../../components/KeyFigure';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList } from '../../../components/lists/CardList';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { useCanWrite, useToday } from '../../../store/session';
import { formatRelativeDate } from '../../../utils/formatDates';
import { formatAccountName } from '../../../utils/formatNames';
import { AddButton } from '../AddButton';

function BalanceCard({ account: { kind, balanceCents, archived } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyFigure
        label={t('finance.balance')}
        badge={
          <Badge
            label={
              archived
                ? t('common.archived')
                : t(`finance.accountKinds.${kind}`)
            }
          />
        }
        cents={balanceCents}
        color={balanceCents < 0 ? 'error' : 'primary'}
      />
      {kind === 'cash' && balanceCents < 0 && (
        <Notice tone="warning" message={t('finance.negativeCash')} />
      )}
    </Card>
  );
}

const renderEntry = entry => <StatementRow entry={entry} />;

function Statement({ account }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useAccountStatementQuery(account);
  const entriesByTitle = groupBy(query.data ?? [], entry =>
    entry.kind === 'opening_balance'
      ? t('finance.opening')
      : formatRelativeDate(entry.businessDate, today),
  );
  return (
    <CardList
      header={<BalanceCard account={account} />}
      sections={Object.entries(entriesByTitle).map(([title, items]) => ({
        title,
        items,
      }))}
      renderItem={renderEntry}
      emptyState={
        <QueryView query={query} isInline>
          {() => (
            <EmptyState
              illustration="receipt"
              title={t('finance.emptyStatementTitle')}
              message={t('finance.emptyStatementMessage')}
              isCompact
            />
          )}
        </QueryView>
      }
      pagedQuery={query}
      hasFloatingButton
    />
  );
}

export function AccountDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const canEdit = useCanWrite();
  const accountsQuery = useAccountsQuery();
  const account = accountsQuery.data?.find(({ id }) => id === accountId);
  if (!account) {
    return (
      <Screen>
        <StackHeader title={t('finance.account')} />
        <QueryView query={accountsQuery}>
          {() => (
            <ScreenContent>
              <Notice tone="neutral" message={t('errors.not_found')} />
            </ScreenContent>
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={formatAccountName(account.name)}>
        {canEdit && (
          <IconButton
            label={t('finance.editAccount')}
            icon={Pencil}
            onPress={() =>
              navigation.navigate('AccountForm', { recordId: accountId })
            }
          />
        )}
      </StackHeader>
      <SyncBanner />
      <Statement account={account} />
      <AddButton
        label={t('finance.kinds.transfer')}
        icon={ArrowLeftRight}
        routeName="FinanceEntryForm"
        params={{ kind: 'transfer', fromAccountId: accountId }}
      />
    </Screen>
  );
}
