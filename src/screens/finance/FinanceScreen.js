import { sumBy } from '@dawnstall/domain/decimal';
import { useTranslation } from 'react-i18next';
import { useAccountsQuery } from '../../api/accounts';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { KeyFigure } from '../../components/KeyFigure';
import { Screen } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import { PaymentMethodAvatar } from '../../components/PaymentMethodAvatar';
import { QueryView } from '../../components/QueryView';
import { formatAccountName } from '../../utils/formatNames';

function AccountRow({ account }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <PaymentMethodAvatar method={account.defaultMethod ?? account.kind} />
      }
      title={formatAccountName(account.name)}
      caption={t(`finance.accountKinds.${account.kind}`)}
    >
      <Amount
        cents={account.balanceCents}
        color={account.balanceCents < 0 ? 'error' : 'text'}
      />
    </ListRow>
  );
}

export function FinanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Finance')} />
      <SyncBanner />
      <QueryView query={useAccountsQuery()}>
        {accounts => (
          <CardList
            header={
              <Card>
                <KeyFigure
                  label={t('finance.totalBalance')}
                  cents={sumBy(accounts, account => account.balanceCents)}
                />
              </Card>
            }
            sections={[{ title: t('finance.accounts'), items: accounts }]}
            renderItem={account => <AccountRow account={account} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
