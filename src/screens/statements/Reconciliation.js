import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useReconciliationQuery } from '../../api/statements';
import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { CardBody, RowCard } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { ListRow } from '../../components/lists/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAmount } from '../../utils/formatNumbers';

function formatDifference({ sellerCents, ownCents }) {
  return formatAmount(Math.abs(sellerCents - ownCents));
}

function DifferenceRow({ reason, recordCount, amountCents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActionable = reason === 'unconfirmed_orders';
  return (
    <ListRow
      title={t(`statements.differences.${reason}.title`, {
        count: recordCount,
      })}
      caption={t(`statements.differences.${reason}.caption`)}
      hasChevron={isActionable}
      onPress={
        isActionable ? () => navigation.navigate('TradeActionItems') : undefined
      }
    >
      <Amount cents={amountCents} hasPlusSign />
    </ListRow>
  );
}

/** The linked seller's current balance beside this business's, with the reasons for a difference. */
export function ReconciliationCard({ counterpartyId }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useReconciliationQuery(counterpartyId);
  if (!data) {
    return (
      <ErrorNotice
        error={error}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <RowCard>
      <CardBody>
        <Row isSpread canWrap>
          <Text role="heading" weight="bold" color="primary">
            {t('statements.comparison')}
          </Text>
          {data.differences.length === 0 ? (
            <Badge
              label={t('statements.booksAgree')}
              tone="success"
              icon={Check}
            />
          ) : (
            <Badge
              label={t('statements.booksDiffer', {
                amount: formatDifference(data),
              })}
              tone="warning"
            />
          )}
        </Row>
        <FigureStrip
          figures={[
            { label: t('statements.sellerBalance'), cents: data.sellerCents },
            { label: t('statements.ownBalance'), cents: data.ownCents },
          ]}
        />
      </CardBody>
      {data.differences.map(difference => (
        <DifferenceRow key={difference.reason} {...difference} />
      ))}
    </RowCard>
  );
}

export function DifferenceNotice({ counterpartyId, onOpen }) {
  const { t } = useTranslation();
  const { data } = useReconciliationQuery(counterpartyId);
  return data?.differences.length > 0 ? (
    <Notice
      tone="warning"
      message={t('statements.differenceNotice', {
        amount: formatDifference(data),
      })}
      action={{ label: t('statements.seeWhy'), onPress: onOpen }}
    />
  ) : null;
}
