import { sumBy } from '@dawnstall/domain/decimal';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAccountsQuery } from '../../../api/accounts';
import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { KeyFigure } from '../../../components/KeyFigure';
import { FloatingButton } from '../../../components/layout/Screen';
import { CardList } from '../../../components/lists/CardList';
import { createArchiveSections } from '../../../components/lists/createArchiveSections';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { PaymentMethodAvatar } from '../../../components/PaymentMethodAvatar';
import { QueryView } from '../../../components/QueryView';
import { formatAccountName } from '../../../utils/formatNames';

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
  const cashAccount = accounts.find(
    account => account.defaultMethod === 'cash',
  );
  return (
    <>
      <Card>
        <KeyFigure
          label={t('finance.totalBalance')}
          cents={sumBy(accounts, account => account.balanceCents)}
        />
      </Card>
      {cashAccount.openingBalanceCents === 0 &&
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
  const navigation = useNavigation();
  return (
    <>
      <QueryView query={useAccountsQuery()}>
        {accounts => (
          <CardList
            header={<AccountsHeader accounts={accounts} />}
            sections={createArchiveSections(accounts)}
            renderItem={renderAccount}
            hasFloatingButton
          />
        )}
      </QueryView>
      <FloatingButton
        label={t('finance.addAccount')}
        icon={Plus}
        onPress={() => navigation.navigate('AccountForm')}
      />
    </>
  );
}
