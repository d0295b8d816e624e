import { useNavigation } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { Card, RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/lists/ListRow';

export function GettingStarted() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card isPadded={false}>
        <EmptyState
          illustration="stall"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
          action={{
            label: t('sale.title'),
            onPress: () => navigation.navigate('NewSale'),
          }}
        />
      </Card>
      <RowCard>
        <ListRow
          leading={<IconAvatar icon={PackagePlus} tone="info" />}
          title={t('home.addProducts')}
          caption={t('home.addProductsHint')}
          onPress={() => navigation.navigate('StarterCatalogue')}
          hasChevron
        />
        <ListRow
          leading={<IconAvatar icon={UserRoundPlus} tone="success" />}
          title={t('home.addCustomers')}
          caption={t('home.addCustomersHint')}
          onPress={() => navigation.navigate('Counterparties')}
          hasChevron
        />
      </RowCard>
    </>
  );
}
