import { sumBy } from '@dawnstall/domain/decimal';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountsQuery } from '../../../api/accounts';
import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { KeyFigure } from '../../../components/KeyFigure';
import { CardList } from '../../../components/lists/CardList';
import { createArchiveSections } from '../../../components/lists/createArchiveSections';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { PaymentMethodAvatar } from '../../../components/PaymentMethodAvatar';
import { QueryView } from '../../../components/QueryView';
import { useCanWrite } from '../../../store/session';
import { formatAccountName } from '../../../utils/formatNames';
import { AddButton } from '../AddButton';

function AccountRow({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, balanceCents, isPending } = account;
  return (
    <ListRow
      leading={<PaymentMethodAvatar method={account.defaultMethod ?? kind} />}
      title={formatAccountName(account.name)}
      caption={t(`finance.accountKinds.${kind}`)}
      onPress={
        isPending
          ? undefined
          : () => navigation.navigate('AccountDetail', { accountId: id })
      }
    >
      <Amount
        cents={balanceCents}
        color={balanceCents < 0 ? 'error' : 'text'}
      />
      {isPending && <Badge label={t('sync.statuses.pending')} />}
    </ListRow>
  );
}

function AccountsHeader({ accounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const totalCents = sumBy(accounts, account => account.balanceCents);
  const cashAccount = accounts.find(
    account => account.defaultMethod === 'cash',
  );
  return (
    <>
      <Card>
        <KeyFigure
          label={t('finance.totalBalance')}
          cents={totalCents}
          color={totalCents < 0 ? 'error' : 'primary'}
        />
      </Card>
      {canWrite &&
        cashAccount.openingBalanceCents === 0 &&
        cashAccount.balanceCents <= 0 && (
          <Notice
            message={t('finance.openingCashPrompt')}
            action={{
              label: t('finance.enterOpeningCash'),
              onPress: () =>
                navigation.navigate('AccountForm', {
                  recordId: cashAccount.id,
                }),
            }}
          />
        )}
    </>
  );
}

const renderAccount = account => <AccountRow account={account} />;

export function AccountsTab() {
  const { t } = useTranslation();
  return (
    <QueryView query={useAccountsQuery()}>
      {accounts => (
        <>
          <CardList
            header={<AccountsHeader accounts={accounts} />}
            sections={createArchiveSections(accounts)}
            renderItem={renderAccount}
            hasFloatingButton
          />
          <AddButton label={t('finance.addAccount')} routeName="AccountForm" />
        </>
      )}
    </QueryView>
  );
}
