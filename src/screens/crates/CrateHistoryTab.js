import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCrateMovementsQuery } from '../../api/crates';
import { IconAvatar } from '../../components/Avatar';
import { CrateAvatar } from '../../components/crates/CrateAvatar';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import { CREDIT_KIND_AVATARS } from '../../components/orders/creditKinds';
import { QueryView } from '../../components/QueryView';
import { Caption, Text } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatCounterpartyName } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';

function MovementRow({ movement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { kind, direction, count, orderId } = movement;
  const isReturn = kind === 'return';
  return (
    <ListRow
      leading={
        isReturn ? (
          <IconAvatar {...CREDIT_KIND_AVATARS.crate_return} />
        ) : (
          <CrateAvatar />
        )
      }
      title={formatCounterpartyName(movement.counterparty)}
      caption={movement.crateTypeName}
      badge={
        <Caption>
          {formatInstant(movement.occurredAt, business, 'monthDayTime')}
        </Caption>
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    >
      <Text variant="name" color={isReturn ? 'success' : 'text'}>
        {t(`crates.movements.${direction}.${kind}`, { count })}
      </Text>
      <Caption>{formatAmount(movement.amountCents)}</Caption>
    </ListRow>
  );
}

const renderMovement = movement => <MovementRow movement={movement} />;

export function CrateHistoryTab() {
  const { t } = useTranslation();
  const query = useCrateMovementsQuery();
  return (
    <QueryView query={query}>
      {({ pages }) => (
        <CardList
          sections={[{ items: pages.flatMap(page => page.items) }]}
          renderItem={renderMovement}
          pagedQuery={query}
          emptyState={
            <EmptyState
              illustration="receipt"
              title={t('crates.noHistoryTitle')}
              message={t('crates.noHistoryMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
