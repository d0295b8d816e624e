import { sumTakings } from '@dawnstall/domain/day-closes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount';
import { InitialsAvatar } from '../../components/Avatar';
import { Card, CardBody, Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyFigure } from '../../components/KeyFigure';
import { SplitRow } from '../../components/lists/ListRow';
import { PaymentMethodAvatar } from '../../components/PaymentMethodAvatar';
import { Column, Row } from '../../components/Stack';
import { CardHeading, Tabs } from '../../components/Tabs';
import { Caption, Text } from '../../components/Text';
import { useCapability } from '../../store/session';
import { formatAmount } from '../../utils/formatNumbers';
import { FigureRows } from './FigureRows';
import {
  groupTakingsByMember,
  groupTakingsByMethod,
  listTakingsFigures,
} from './figures';

const GROUPINGS = {
  byMethod: {
    listGroups: groupTakingsByMethod,
    listFigures: rows =>
      listTakingsFigures(rows).filter(({ cents }) => cents !== 0),
    renderAvatar: group => <PaymentMethodAvatar method={group.key} />,
  },
  byMember: {
    listGroups: groupTakingsByMember,
    listFigures: groupTakingsByMethod,
    renderAvatar: group => <InitialsAvatar name={group.label} />,
  },
};

function GroupRow({ group, grouping }) {
  const figures = grouping.listFigures(group.rows);
  return (
    <CardBody>
      <Row gap="md" style={styles.group}>
        {grouping.renderAvatar(group)}
        <Column gap="xxs" isFlexible>
          <SplitRow trailing={<Amount cents={group.cents} weight="bold" />}>
            <Text variant="name" numberOfLines={2}>
              {group.label}
            </Text>
          </SplitRow>
          {figures.map(({ label, cents }) => (
            <SplitRow
              key={label}
              trailing={
                figures.length > 1 && (
                  <Amount
                    cents={cents}
                    variant="caption"
                    color="textSecondary"
                  />
                )
              }
            >
              <Caption>{label}</Caption>
            </SplitRow>
          ))}
        </Column>
      </Row>
    </CardBody>
  );
}

/** The total of `rows`, then their breakdown. A clerk's rows are all their own. */
export function TakingsCards({ rows, takenAfterCountCents = 0 }) {
  const { t } = useTranslation();
  const canViewFinance = useCapability('viewFinance');
  const [groupingName, setGroupingName] = useState('byMethod');
  const grouping = GROUPINGS[groupingName];
  if (rows.length === 0) {
    return (
      <Card>
        <EmptyState
          illustration="receipt"
          title={t('dayClose.noTakingsTitle')}
          message={t('dayClose.noTakingsMessage')}
          isCompact
        />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <KeyFigure
          label={
            canViewFinance ? t('dayClose.takings') : t('dayClose.ownTakings')
          }
          cents={sumTakings(rows)}
        />
        <Divider />
        <FigureRows figures={listTakingsFigures(rows)} />
        {takenAfterCountCents !== 0 && (
          <Caption>
            {t('dayClose.takenAfterCount', {
              amount: formatAmount(takenAfterCountCents),
            })}
          </Caption>
        )}
      </Card>
      <Card isPadded={false}>
        {canViewFinance ? (
          <Tabs
            options={Object.keys(GROUPINGS).map(value => ({
              value,
              label: t(`dayClose.${value}`),
            }))}
            value={groupingName}
            onChange={setGroupingName}
            isInCard
          />
        ) : (
          <CardHeading title={t('dayClose.byMethod')} />
        )}
        {grouping.listGroups(rows).map((group, index) => (
          <Column key={group.key}>
            {index > 0 && <Divider isInset />}
            <GroupRow group={group} grouping={grouping} />
          </Column>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'flex-start' },
});
